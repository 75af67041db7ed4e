import { createHash } from 'node:crypto'

/**
 * A stable document id for an outside entity, such as a storefront's order. The dot keeps it apart
 * from every id that a client may choose.
 */
export function deriveId(businessId: string, ...keyParts: string[]): string {
  const hash = createHash('sha256').update(JSON.stringify([businessId, ...keyParts]))
  return `d.${hash.digest('hex').slice(0, 32)}`
}
