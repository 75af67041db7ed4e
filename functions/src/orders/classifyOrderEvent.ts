import { parseEventVersion } from '@functions/webhooks/eventVersion'
import type { OrderEvent } from './orderEvent'
import type { OrderSyncState } from './orderSyncState'

export interface IngestionOptions {
  /**
   * `restore` is a webhook that takes the order out of the trash, and `action` the response to an
   * order action. `history` sends no push, recovers no cart and is not recent activity.
   */
  mode?: 'webhook' | 'restore' | 'history' | 'reconciliation' | 'action'
  /**
   * A time before which the storefront did not build the event, such as the start of the request for
   * it. The event then replaces a version with the same `updatedAt` that was stored before.
   */
  readAt?: number
}

/** Whether `event` deletes the order, is its latest version, or is older than what is stored. */
export function classifyOrderEvent(
  event: Pick<OrderEvent, 'updatedAt' | 'isDeleted'>,
  eventVersion: string,
  state: Pick<OrderSyncState, 'eventVersion' | 'updatedAt' | 'deletion' | 'isFromFile'> | undefined,
  { mode = 'webhook', readAt = 0 }: IngestionOptions,
): 'deletion' | 'latest' | 'outdated' {
  if (!state) return event.isDeleted ? 'deletion' : 'latest'
  const storedTime = parseEventVersion(state.eventVersion).updatedAt
  const isReadLater = readAt >= state.updatedAt
  const isRequestedLater = isReadLater && mode !== 'webhook' && mode !== 'restore'

  if (event.isDeleted) {
    return event.updatedAt >= storedTime || isRequestedLater ? 'deletion' : 'outdated'
  }
  if (state.deletion) {
    const isChangedLater = event.updatedAt > Math.max(storedTime, state.deletion.deletedAt)
    const isRestored = mode === 'restore' || isRequestedLater || isChangedLater
    return isRestored && !state.deletion.isPermanent ? 'latest' : 'outdated'
  }
  if (event.updatedAt === storedTime && eventVersion !== state.eventVersion) {
    if (isReadLater || state.isFromFile) return 'latest'
  }
  return eventVersion > state.eventVersion ? 'latest' : 'outdated'
}
