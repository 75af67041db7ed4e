import type { Aggregate } from '@domain/core/query/query'
import type { Deal, DealStage } from '@domain/deals/records'

type CountedDeal = Pick<Deal, 'stage' | 'value'>

/** The versions of some deals before and after local changes. A deleted or new deal has only one. */
export interface DealChanges {
  before: CountedDeal[]
  after: CountedDeal[]
}

export function calculateStageTotals(stage: DealStage, deals: CountedDeal[]): Aggregate {
  const values = deals.filter((deal) => deal.stage === stage).map((deal) => deal.value)
  return { count: values.length, sum: values.reduce((sum, value) => sum + value, 0) }
}

/** Corrects `aggregate`, which counted `changes.before`, so that it counts `changes.after`. */
export function adjustStageTotals(
  stage: DealStage,
  aggregate: Aggregate,
  changes: DealChanges,
): Aggregate {
  const removed = calculateStageTotals(stage, changes.before)
  const added = calculateStageTotals(stage, changes.after)
  // A cached aggregate may be older than the deals that are subtracted from it.
  return {
    count: Math.max(0, aggregate.count - removed.count) + added.count,
    sum: Math.max(0, aggregate.sum - removed.sum) + added.sum,
  }
}
