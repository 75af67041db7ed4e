import { z } from 'zod'
import { resourceSchema, type ShopClient } from './ShopClient'

const WEBHOOK_TOPICS = [
  'order.created',
  'order.updated',
  'order.deleted',
  'order.restored',
  'customer.created',
  'customer.updated',
]

const webhookSchema = resourceSchema.extend({
  name: z.string().catch(''),
  topic: z.string(),
  status: z.string(),
  delivery_url: z.string(),
})
type Webhook = z.infer<typeof webhookSchema>

interface WebhookTarget {
  deliveryUrl: string
  secret: string
  /** WooCommerce never returns a secret, so a wrong one cannot be detected from the list. */
  shouldResetSecret: boolean
}

/** Leaves one active webhook for each topic. It adopts those that the owner made by hand. */
export async function registerWebhooks(
  client: ShopClient,
  { deliveryUrl, secret, shouldResetSecret }: WebhookTarget,
): Promise<void> {
  const webhooks = await listWebhooks(client, deliveryUrl)
  for (const topic of WEBHOOK_TOPICS) {
    const [webhook, ...duplicates] = webhooks.filter((candidate) => candidate.topic === topic)
    const fields = { name: getWebhookName(topic), status: 'active', secret }
    if (!webhook) {
      await client.write('POST', 'webhooks', { ...fields, topic, delivery_url: deliveryUrl })
    } else if (shouldResetSecret || webhook.status !== 'active') {
      await client.write('PUT', `webhooks/${webhook.id}`, fields)
    }
    await deleteWebhooks(client, duplicates)
  }
}

/** Deletes the webhooks that `registerWebhooks` created or adopted. */
export async function unregisterWebhooks(client: ShopClient, deliveryUrl: string): Promise<void> {
  const webhooks = await listWebhooks(client, deliveryUrl)
  const ownWebhooks = webhooks.filter(({ name, topic }) => name === getWebhookName(topic))
  await deleteWebhooks(client, ownWebhooks)
}

function getWebhookName(topic: string): string {
  return `Tilldesk: ${topic.replace('.', ' ')}`
}

async function listWebhooks(client: ShopClient, deliveryUrl: string): Promise<Webhook[]> {
  const webhooks = await client.readAll('webhooks', webhookSchema, { orderby: 'id', order: 'asc' })
  return webhooks.filter((webhook) => webhook.delivery_url === deliveryUrl)
}

async function deleteWebhooks(client: ShopClient, webhooks: Webhook[]): Promise<void> {
  for (const { id } of webhooks) await client.write('DELETE', `webhooks/${id}?force=true`)
}
