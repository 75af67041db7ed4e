import type { ConnectionSettings } from '@domain/connections/settings'
import { getWebhookAddress } from '@domain/connections/webhookAddress'
import { Refusal } from '@domain/core/refusal'
import { SECOND_MS } from '@domain/core/values/time'
import type { ConnectionTest } from '@functions/connections/connectionTest'
import { createSignature } from '@functions/core/security/signature'
import type { WebhookKind, WebhookRequest } from './webhookSource'

const TEST_BODY = '{"type":"connectionTest"}'
const TEST_TIMEOUT_MS = 60 * SECOND_MS

/** Every source responds to this body, once its signature is verified, without any write. */
export function isTestRequest({ body }: WebhookRequest): boolean {
  return body.equals(Buffer.from(TEST_BODY))
}

/**
 * Posts a signed test request to the business's own public address. That proves nothing about the
 * sender, so the connection's status is left to real deliveries, and `nextStep` says how to get one.
 */
function createWebhookTest(
  kind: WebhookKind,
  signatureHeader: string,
  nextStep: string,
): ConnectionTest<ConnectionSettings<WebhookKind>> {
  return {
    kind,
    updatesStatus: false,
    async run({ secret }, server, businessId) {
      const address = getWebhookAddress(server.getFunctionsOrigin(), businessId, kind)
      const response = await fetch(address, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          [signatureHeader]: createSignature(secret, TEST_BODY),
        },
        body: TEST_BODY,
        signal: AbortSignal.timeout(TEST_TIMEOUT_MS),
      }).catch(() => {
        throw new Refusal('failed-precondition', 'The address did not answer. Try again later.')
      })
      await response.body?.cancel()
      if (!response.ok) {
        throw new Refusal(
          'failed-precondition',
          'The address turned down a correctly signed request. Ask whoever runs your Tilldesk server to check that it is public.',
        )
      }
      return `The address is reachable and accepts the saved secret. ${nextStep}`
    },
  }
}

export const WEBHOOK_TESTS: ConnectionTest[] = [
  createWebhookTest(
    'storefront',
    'X-Tilldesk-Signature',
    'To check your storefront too, place a test order.',
  ),
  createWebhookTest(
    'shopify',
    'X-Shopify-Hmac-SHA256',
    'To check that Shopify uses the same secret, edit a customer or an order there.',
  ),
  createWebhookTest(
    'woocommerce',
    'X-WC-Webhook-Signature',
    'To check that WooCommerce uses the same secret, update an order there.',
  ),
  createWebhookTest(
    'email',
    'X-Tilldesk-Signature',
    'To check your mail server too, write to one of your sender addresses.',
  ),
]
