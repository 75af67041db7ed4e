import type { Aggregate } from '@domain/core/query/query'
import { formatMoney } from '@domain/core/values/money'
import { formatCount } from '@domain/core/values/text'
import type { Figure } from './MetricCard'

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
