import type { Aggregate } from '@domain/core/query/query'
import { dealsByStageQuery } from '@domain/deals/queries'
import type { Deal, DealStage } from '@domain/deals/records'
import { useAggregate } from '@/store/hooks/useAggregate'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useRecordList, type ListState } from '@/store/hooks/useRecordList'
import { adjustStageTotals, calculateStageTotals } from './stageTotals'
import { useUncountedChanges } from './useUncountedChanges'

export interface PipelineColumn {
  stage: DealStage
  list: ListState<Deal>
  /** Of the whole stage, including deals that are not loaded. Undefined until it is known. */
  totals: Aggregate | undefined
}

function usePipelineColumn(stage: DealStage): PipelineColumn {
  const query = dealsByStageQuery({ businessId: useBusiness().id, stage })
  const list = useRecordList(query)
  const { aggregate, resultCount, refresh: refreshTotals } = useAggregate(query)
  const changes = useUncountedChanges(resultCount)

  async function refresh(): Promise<void> {
    await Promise.all([list.refresh(), refreshTotals()])
  }

  // A complete list has a listener, so it is more current than an aggregate.
  const isComplete = list.status === 'ready' && !list.hasMore
  const totals = isComplete
    ? calculateStageTotals(stage, list.records)
    : aggregate && adjustStageTotals(stage, aggregate, changes)
  return { stage, list: { ...list, refresh }, totals }
}

export function usePipelineColumns(): PipelineColumn[] {
  return [
    usePipelineColumn('lead'),
    usePipelineColumn('qualified'),
    usePipelineColumn('proposal'),
    usePipelineColumn('won'),
    usePipelineColumn('lost'),
  ]
}
