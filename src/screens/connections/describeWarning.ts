import { getSilenceMs, type ConnectionWarning } from '@domain/connections/health'
import type { Connection } from '@domain/connections/records'
import { formatCount } from '@domain/core/values/text'
import { DAY_MS } from '@domain/core/values/time'
import { formatDateTime } from '@domain/core/values/timeFormat'

const MAX_LISTED_ORDER_COUNT = 5

export function describeWarning(
  warning: ConnectionWarning,
  connection: Connection,
  now: number,
): string {
  const { lastRejectedAt, sync } = connection
  switch (warning) {
    case 'wrongSignature':
      return `A request with a wrong signature was turned down on ${formatDateTime(lastRejectedAt ?? now)}. ${getSignatureAdvice(connection)}`
    case 'silence': {
      const dayCount = Math.floor(getSilenceMs(connection, now) / DAY_MS)
      return `Nothing has arrived for ${formatCount(dayCount, 'day')}, which is unusual. If you have had orders since, check that your shop’s webhooks are still turned on.`
    }
    case 'missingWebhooks':
      return `Webhooks could not be set up, so new orders can take 15 minutes to show. ${sync?.webhookError}`
    case 'unreadableOrders': {
      const ids = sync?.unreadableOrderIds ?? []
      const examples = ids.slice(0, MAX_LISTED_ORDER_COUNT).map((id) => `#${id}`)
      return `${formatCount(ids.length, 'order')} could not be read. Check the currency, dates and amounts of ${examples.join(', ')} in your shop.`
    }
  }
}

function getSignatureAdvice({ kind, sync }: Connection): string {
  if (sync) return 'Tilldesk resets its webhooks’ secret at the next sync.'
  if (kind === 'shopify') return 'Tap Replace secret, and paste the key that Shopify shows.'
  if (kind === 'sms') return 'Enter the gateway’s signing key again.'
  return 'Tap Replace secret, and give every webhook the new one.'
}
