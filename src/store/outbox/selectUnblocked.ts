import { getRecordPath, type RecordReference } from '../../../domain/records/collection'
import { isPending, resolveCommand, type OutboxEntry } from './outboxEntry'

/**
 * The queued entries that may be sent now. An entry waits for an earlier one if they share a record
 * that at least one of them writes, so a failed command or a slow upload blocks nothing else.
 */
export function selectUnblocked(entries: OutboxEntry[]): OutboxEntry[] {
  const writtenPaths = new Set<string>()
  const readPaths = new Set<string>()
  return entries.filter(isPending).filter((entry) => {
    const { command, payload } = resolveCommand(entry) ?? {}
    const targets = listPaths(command?.listTargets(payload, entry.businessId))
    const reads = listPaths(command?.listReads?.(payload, entry.businessId))
    const isBlocked =
      targets.some((path) => writtenPaths.has(path) || readPaths.has(path)) ||
      reads.some((path) => writtenPaths.has(path))
    for (const path of targets) writtenPaths.add(path)
    for (const path of reads) readPaths.add(path)
    return entry.status === 'queued' && !isBlocked
  })
}

function listPaths(references: RecordReference[] = []): string[] {
  return references.flatMap(([collection, id]) => (id ? [getRecordPath(collection, id)] : []))
}
