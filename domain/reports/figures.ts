import { z } from 'zod'

const figureSchema = z.number().default(0)

/** Each figure is a sum, so those of days, agents and months can be added. */
export const figuresSchema = z.object({
  revenue: figureSchema,
  orderCount: figureSchema,
  /** The orders whose revenue is above zero. */
  paidOrderCount: figureSchema,
  refundedAmount: figureSchema,
  recoveredValue: figureSchema,
  newTicketCount: figureSchema,
  resolvedTicketCount: figureSchema,
  firstReplyCount: figureSchema,
  firstReplyTotalMs: figureSchema,
})
export type Figures = z.infer<typeof figuresSchema>

const FIGURE_NAMES = figuresSchema.keyof().options

export function sumFigures(addends: Partial<Figures>[]): Figures {
  const sums = figuresSchema.parse({})
  for (const addend of addends) {
    for (const name of FIGURE_NAMES) sums[name] += addend[name] ?? 0
  }
  return sums
}

export function getAverageOrder({ revenue, paidOrderCount }: Figures): number | null {
  return paidOrderCount === 0 ? null : Math.round(revenue / paidOrderCount)
}

export function getAverageFirstReplyMs(figures: Figures): number | null {
  const { firstReplyTotalMs, firstReplyCount } = figures
  return firstReplyCount === 0 ? null : Math.round(firstReplyTotalMs / firstReplyCount)
}
