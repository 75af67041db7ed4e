import type { Aggregate } from '@domain/core/query/query'
import { formatMoney } from '@domain/core/values/money'
import { formatCount } from '@domain/core/values/text'
import type { Figure } from './MetricCard'
import type { TextColor } from './Text'

export type ChangeDirection = 'up' | 'down'

export interface FigureChange {
  direction: ChangeDirection | 'unchanged'
  text: string
  color: TextColor
}

/** The change in percent. Undefined if a value is unknown, or `previousValue` is zero. */
export function createChange(
  value: number | null | undefined,
  previousValue: number | null | undefined,
  improvement: ChangeDirection | null,
  suffix = '',
): FigureChange | undefined {
  if (typeof value !== 'number' || !previousValue) return undefined
  const percent = Math.round((100 * Math.abs(value - previousValue)) / previousValue)
  const text = `${percent.toLocaleString()}% ${suffix}`.trim()
  if (percent === 0) return { direction: 'unchanged', text, color: 'secondary' }
  const direction = value > previousValue ? 'up' : 'down'
  if (improvement === null) return { direction, text, color: 'secondary' }
  return { direction, text, color: direction === improvement ? 'green' : 'red' }
}

/** What a screen reader announces for `figure`. */
export function describeFigure({ value, caption, change }: Figure): string {
  return [value, caption, ...(change ? [`${change.direction} ${change.text}`] : [])].join(', ')
}

/** The sum as the value, over a caption such as "3 invoices". */
export function createMoneyFigure(
  aggregate: Aggregate | undefined,
  currency: string,
  noun: string,
): Figure | undefined {
  if (!aggregate) return undefined
  return {
    value: formatMoney(aggregate.sum, currency),
    caption: formatCount(aggregate.count, noun),
  }
}

export function createCountFigure(
  aggregate: Aggregate | undefined,
  captions: { zero: string; other: string },
): Figure | undefined {
  if (!aggregate) return undefined
  const { count } = aggregate
  return { value: count.toLocaleString(), caption: count === 0 ? captions.zero : captions.other }
}

export function getFigurePlaceholder(isOnline: boolean, hasError: boolean): string {
  if (!isOnline) return 'Offline'
  return hasError ? 'Not loaded' : 'Loading…'
}
