import type { ReactElement } from 'react'
import { aiRunsQuery } from '@domain/ai/queries'
import type { AiRun } from '@domain/ai/records'
import type { EmptyStateProps } from '@/components/EmptyState'
import { RecordList } from '@/components/RecordList'
import { useMembership } from '@/store/hooks/useBusiness'
import { useRecordList } from '@/store/hooks/useRecordList'
import { AiCenterHeader } from './AiCenterHeader'
import { AiRunRow } from './AiRunRow'

const NO_RUNS: EmptyStateProps = {
  icon: 'time-outline',
  title: 'No results yet',
  explanation: 'Choose a tool above. What it writes is kept here, and only you can see it.',
}

function renderRow(run: AiRun): ReactElement {
  return <AiRunRow run={run} />
}

export function AiCenterScreen(): ReactElement {
  const { businessId, userId } = useMembership()
  const list = useRecordList(aiRunsQuery({ businessId, userId }))
  return (
    <RecordList list={list} renderRow={renderRow} header={<AiCenterHeader />} empty={NO_RUNS} />
  )
}
