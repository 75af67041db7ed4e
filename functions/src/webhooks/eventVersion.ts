import { createHash } from 'node:crypto'

const MAX_DIGIT_COUNT = String(Number.MAX_SAFE_INTEGER).length

/**
 * A string that orders the events of one record: by time, then by the non-negative integers `ranks`,
 * then by content. The order is total, so every delivery sequence ends with the same event.
 */
export function createEventVersion(event: { updatedAt: number }, ranks: number[] = []): string {
  const numbers = [event.updatedAt, ...ranks].map((value) =>
    String(value).padStart(MAX_DIGIT_COUNT, '0'),
  )
  const contentHash = createHash('sha256').update(JSON.stringify(event)).digest('hex')
  return [...numbers, contentHash.slice(0, 16)].join('.')
}
