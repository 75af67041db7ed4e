import type { ConnectionKind } from '@domain/core/tenancy/connectionKind'

export function getWebhookAddress(
  functionsOrigin: string,
  businessId: string,
  kind: ConnectionKind,
): string {
  return `${functionsOrigin}/webhooks/${businessId}/${kind}`
}
