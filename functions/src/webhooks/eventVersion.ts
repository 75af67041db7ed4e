import { createHash } from 'node:crypto'

const MAX_DIGIT_COUNT = String(Number.MAX_SAFE_INTEGER).length

/** A string that sorts as the list of non-negative integers `ranks` does. */
export function formatRanks(ranks: number[]): string {
  return ranks.map((rank) => String(rank).padStart(MAX_DIGIT_COUNT, '0')).join('.')
}

/**
 * A string that orders the events of one record: by time, then by the non-negative integers `ranks`,
 * then by content. The order is total, so every delivery sequence ends with the same event.
 */
export function createEventVersion(event: { updatedAt: number }, ranks: number[] = []): string {
  const contentHash = createHash('sha256').update(JSON.stringify(event)).digest('hex')
  return `${formatRanks([event.updatedAt, ...ranks])}.${contentHash.slice(0, 16)}`
}

/** The numbers from which `createEventVersion` made `eventVersion`. An empty one has the time 0. */
export function parseEventVersion(eventVersion: string): { updatedAt: number; ranks: number[] } {
  const [updatedAt = 0, ...ranks] = eventVersion.split('.').slice(0, -1).map(Number)
  return { updatedAt, ranks }
}
