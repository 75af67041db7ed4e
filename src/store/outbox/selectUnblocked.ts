import { getRecordAccess } from '@domain/core/commands/applyCommand'
import { isPending, resolveCall, type OutboxEntry } from './outboxEntry'

/**
 * The queued entries that may be sent now. An entry waits for an earlier one if they share a record
 * that at least one of them writes, so a failed command or a slow upload blocks nothing else.
 */
export function selectUnblocked(entries: OutboxEntry[], userId: string): OutboxEntry[] {
  const writtenPaths = new Set<string>()
  const readPaths = new Set<string>()
  return entries.filter(isPending).filter((entry) => {
    const call = resolveCall(entry, userId)
    const access = call && getRecordAccess(call)
    const targets = [...(access?.targetPaths ?? [])]
    const reads = [...(access?.readPaths ?? [])]
    const isBlocked =
      targets.some((path) => writtenPaths.has(path) || readPaths.has(path)) ||
      reads.some((path) => writtenPaths.has(path))
    for (const path of targets) writtenPaths.add(path)
    for (const path of reads) readPaths.add(path)
    return entry.status === 'queued' && !isBlocked
  })
}
