import { useMemo, useState, type ReactElement, type ReactNode } from 'react'
import { FilterChips } from '@/components/FilterChips'
import { ListPlaceholder, NO_MATCHES } from '@/components/ListPlaceholder'
import type { Option } from '@/components/options'
import { ScrollContent } from '@/components/ScrollContent'
import { Text } from '@/components/Text'
import { useDisclosure } from '@/components/useDisclosure'
import { useRefreshControl } from '@/components/useRefreshControl'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useBusinesses } from '@/store/hooks/useBusinesses'
import { BusinessComparison } from './BusinessComparison'
import { InvoiceAges } from './InvoiceAges'
import { SALES_METRICS, SUPPORT_METRICS } from './metrics'
import { PeriodCard } from './PeriodCard'
import { ReportNotice } from './ReportNotice'
import { ReportOptionsSheet } from './ReportOptionsSheet'
import { DEFAULT_SELECTION } from './reportSelection'
import { SalesReport } from './SalesReport'
import { SupportReport } from './SupportReport'
import { useReports, type BusinessReport } from './useReports'

type Topic = 'sales' | 'support' | 'invoices'

const TOPIC_OPTIONS: Option<Topic>[] = [
  { value: 'sales', label: 'Sales' },
  { value: 'support', label: 'Support' },
  { value: 'invoices', label: 'Unpaid invoices' },
]

export function ReportsScreen(): ReactElement {
  const openBusinessId = useBusiness().id
  const accesses = useBusinesses().businesses
  const optionsSheet = useDisclosure()
  const [topic, setTopic] = useState<Topic>('sales')
  const [selection, setSelection] = useState(DEFAULT_SELECTION)
  const { hasAllBusinesses } = selection
  const businesses = useMemo(
    () =>
      accesses
        .map(({ business }) => business)
        .filter(({ id }) => hasAllBusinesses || id === openBusinessId),
    [accesses, hasAllBusinesses, openBusinessId],
  )
  const state = useReports(businesses, selection)
  const refreshControl = useRefreshControl(state.refresh)
  const { reports } = state

  return (
    <>
      <FilterChips options={TOPIC_OPTIONS} value={topic} onChange={setTopic} />
      <ScrollContent key={topic} refreshControl={refreshControl}>
        <PeriodCard
          selection={selection}
          report={reports[0]?.report}
          onPress={optionsSheet.onOpen}
        />
        <ReportNotice state={state} businessCount={businesses.length} />
        {reports.length === 0 ? (
          <ListPlaceholder list={state} empty={NO_MATCHES} />
        ) : (
          <TopicContent topic={topic} reports={reports} isSideBySide={businesses.length > 1} />
        )}
      </ScrollContent>
      <ReportOptionsSheet {...optionsSheet} selection={selection} onChange={setSelection} />
    </>
  )
}

interface TopicContentProps {
  topic: Topic
  reports: BusinessReport[]
  isSideBySide: boolean
}

function TopicContent({ topic, reports, isSideBySide }: TopicContentProps): ReactNode {
  if (topic === 'invoices') {
    return (
      <>
        {reports.map((entry) => {
          const title = isSideBySide ? entry.business.name : 'Amount due by age'
          return <InvoiceAges {...entry} key={entry.business.id} title={title} />
        })}
        <Text variant="caption" color="secondary">
          These are the amounts due now, whichever period you choose.
        </Text>
      </>
    )
  }
  if (isSideBySide) {
    const metrics = topic === 'sales' ? SALES_METRICS : SUPPORT_METRICS
    return <BusinessComparison reports={reports} metrics={metrics} />
  }
  const TopicReport = topic === 'sales' ? SalesReport : SupportReport
  return reports[0] && <TopicReport {...reports[0]} />
}
