import type { Unsubscribe } from '../Backend'
import type { RecordStore } from '../records/RecordStore'
import type { Outbox } from './Outbox'
import { resolveCommand, type OutboxEntry } from './outboxEntry'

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

  /** Changes at most one entry. The change triggers the next check. */
  function checkEntries(): void {
    clearTimeout(timer)
    const entries = outbox.listEntries()
    const arrived = entries.find((entry) => entry.status === 'failed' && isAppliedOnServer(entry))
    const expired = entries.find((entry) => getRemainingMs(entry) <= 0)
    if (arrived) {
      outbox.remove(arrived.id)
    } else if (expired) {
      outbox.update(expired.id, {
        status: 'failed',
        errorMessage: 'This could not be sent in time.',
      })
    } else {
      const delayMs = Math.min(...entries.map(getRemainingMs))
      if (delayMs !== Infinity) timer = setTimeout(checkEntries, delayMs)
    }
  }

  const subscriptions = [
    outbox.state.subscribe(checkEntries),
    records.state.subscribe(checkEntries),
  ]
  checkEntries()
  return () => {
    clearTimeout(timer)
    for (const unsubscribe of subscriptions) unsubscribe()
  }
}

function getRemainingMs(entry: OutboxEntry): number {
  const deadline = resolveCommand(entry)?.command.deadline
  if (!deadline || entry.status !== 'queued') return Infinity
  // The absolute value keeps a clock that was set back from postponing the deadline.
  return deadline.timeoutMs - Math.abs(Date.now() - entry.queuedAt)
}
