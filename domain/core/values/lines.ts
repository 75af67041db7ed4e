import { z } from 'zod'

/** A stored line of an order, a cart or an invoice. `unitPrice` is in minor units. */
export const lineSchema = z.object({ name: z.string(), qty: z.number(), unitPrice: z.int() })
export type Line = z.infer<typeof lineSchema>

export function sumLines(lines: Line[]): number {
  return lines.reduce((sum, line) => sum + line.qty * line.unitPrice, 0)
}
