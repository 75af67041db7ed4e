import { Router } from 'express'
import { createSignature } from '@functions/core/security/signature'
import { fetchLocal } from '../../client/fetchLocal'
import { sendList } from './sendList'
import { getResource, webhookSchema, type Shop, type ShopWebhook } from './shopState'

const MAX_FAILURE_COUNT = 7

/** Like WooCommerce, it never retries, and disables a webhook after consecutive failures. */
export async function deliverEvent(shop: Shop, topic: string, payload: object): Promise<void> {
  const body = JSON.stringify(payload)
  for (const webhook of shop.webhooks) {
    if (webhook.topic !== topic || webhook.status !== 'active') continue
    const headers = {
      'Content-Type': 'application/json',
      'X-WC-Webhook-Topic': topic,
      'X-WC-Webhook-Signature': createSignature(webhook.secret, body),
    }
    const response = await fetchLocal(webhook.delivery_url, {
      method: 'POST',
      headers,
      body,
    }).catch(() => undefined)
    await response?.body?.cancel()
    webhook.failureCount = response?.ok ? 0 : webhook.failureCount + 1
    if (webhook.failureCount >= MAX_FAILURE_COUNT) webhook.status = 'disabled'
  }
}

function formatWebhook({ secret, failureCount, ...webhook }: ShopWebhook): object {
  return webhook
}

export function createWebhookRoutes(shop: Shop): Router {
  return Router()
    .get('/', (request, response) => sendList(request, response, shop.webhooks, formatWebhook))
    .post('/', (request, response) => {
      const webhook = webhookSchema.parse({ ...request.body, id: ++shop.lastId })
      shop.webhooks.push(webhook)
      response.status(201).json(formatWebhook(webhook))
    })
    .put('/:id', (request, response) => {
      const webhook = getResource(shop.webhooks, request.params.id, 'shop_webhook')
      Object.assign(webhook, webhookSchema.parse({ ...webhook, ...request.body }))
      response.json(formatWebhook(webhook))
    })
    .delete('/:id', (request, response) => {
      const webhook = getResource(shop.webhooks, request.params.id, 'shop_webhook')
      shop.webhooks = shop.webhooks.filter((other) => other !== webhook)
      response.json(formatWebhook(webhook))
    })
}
