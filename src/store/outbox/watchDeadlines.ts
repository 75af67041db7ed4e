import type { Unsubscribe } from '../Backend'
import type { RecordStore } from '../records/RecordStore'
import type { Outbox } from './Outbox'
import { getQueuedDurationMs, resolveCommand, type OutboxEntry } from './outboxEntry'
import { createScanScheduler } from './scanScheduler'

/**
 * Marks an entry as failed when its command's deadline passes, and removes such an entry once the
 * server's records show that it did arrive.
 */
export function watchDeadlines(outbox: Outbox, records: RecordStore): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined

  function isAppliedOnServer(entry: OutboxEntry): boolean {
    const { command, payload } = resolveCommand(entry) ?? {}
    const isApplied = command?.deadline?.isApplied(payload, (collection, id) =>
      records.findRecord(entry.businessId, collection, id),
    )
    return isApplied === true
  }

  function checkEntries(): void {
    for (const { id } of outbox.listEntries()) {
      // A change below may have caused a nested check.
      const entry = outbox.findEntry(id)
      if (entry?.status === 'failed' && isAppliedOnServer(entry)) {
        outbox.remove(id)
      } else if (entry && getRemainingMs(entry) <= 0) {
        outbox.update(id, { status: 'failed', errorMessage: 'This could not be sent in time.' })
      }
    }
    clearTimeout(timer)
    const delayMs = Math.min(...outbox.listEntries().map(getRemainingMs))
    if (delayMs !== Infinity) timer = setTimeout(checkEntries, delayMs)
  }

  const { requestScan, cancelScan } = createScanScheduler(outbox, checkEntries)
  const subscriptions = [outbox.state.subscribe(requestScan), records.state.subscribe(requestScan)]
  checkEntries()
  return () => {
    cancelScan()
    clearTimeout(timer)
    for (const unsubscribe of subscriptions) unsubscribe()
  }
}

function getRemainingMs(entry: OutboxEntry): number {
  const deadline = resolveCommand(entry)?.command.deadline
  if (!deadline || entry.status !== 'queued') return Infinity
  return deadline.timeoutMs - getQueuedDurationMs(entry)
}
