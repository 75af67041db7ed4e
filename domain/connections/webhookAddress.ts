import type { ConnectionKind } from './records'

export function getWebhookAddress(
  functionsOrigin: string,
  businessId: string,
  kind: ConnectionKind,
): string {
  return `${functionsOrigin}/webhooks/${businessId}/${kind}`
}
