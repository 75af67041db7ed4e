import { useCallback, useEffect, useMemo, type ReactElement } from 'react'
import type { StoredRecord } from '@domain/core/records/collection'
import { TouchableCard } from '@/components/Card'
import type { EmptyStateProps } from '@/components/EmptyState'
import { RecordList } from '@/components/RecordList'
import { Screen } from '@/components/Screen'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { openRecord } from '@/navigation/links'
import type { ScreenProps } from '@/navigation/routes'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useBusiness, useToday } from '@/store/hooks/useBusiness'
import { useRecordList } from '@/store/hooks/useRecordList'
import { createRowSource, type RowSource } from './recordRows'
import { formatDays } from './reportFormat'

const NO_RECORDS: EmptyStateProps = {
  icon: 'bar-chart-outline',
  title: 'Nothing here',
  explanation: 'Nothing counts towards this figure. Go back to choose another one.',
}

/** Lists the records behind one figure of a report. */
export function ReportRecordsScreen({
  route: { params },
}: ScreenProps<'ReportRecords'>): ReactElement {
  const business = useBusiness()
  const today = useToday()
  const source = useMemo(() => createRowSource(params, business, today), [params, business, today])
  const list = useRecordList(source.query)
  const records = list.records.filter((record) => source.isCounted?.(record) ?? true)
  const renderRow = useCallback(
    (record: StoredRecord) => <ReportRecordRow source={source} record={record} />,
    [source],
  )

  // A page of nothing but spam must not look like the end of the list.
  const { hasMore, loadMore } = list
  const shouldSkipPage = hasMore && records.length === 0
  useEffect(() => {
    if (shouldSkipPage) loadMore()
  }, [shouldSkipPage, loadMore])

  const subtitle = params.selection.kind === 'invoices' ? 'Invoices' : formatDays(params.period)
  return (
    <Screen title={params.title} subtitle={subtitle}>
      <RecordList list={{ ...list, records }} renderRow={renderRow} empty={NO_RECORDS} />
    </Screen>
  )
}

interface ReportRecordRowProps {
  source: RowSource
  record: StoredRecord
}

function ReportRecordRow({ source, record }: ReportRecordRowProps): ReactElement {
  const navigation = useAppNavigation()
  const { title, customer, date, value } = source.describeRecord(record)
  return (
    <TouchableCard
      label={title}
      aria-valuetext={[value, customer, date].join(', ')}
      onPress={() => openRecord(navigation, { kind: source.kind, id: record.id })}
    >
      <Stack gap="xs">
        <Row gap="md">
          <Text variant="subheading" isFlexible numberOfLines={1}>
            {title}
          </Text>
          <Text variant="label">{value}</Text>
        </Row>
        <Row gap="md">
          <Text variant="caption" color="secondary" isFlexible numberOfLines={1}>
            {customer}
          </Text>
          <Text variant="caption" color="secondary">
            {date}
          </Text>
        </Row>
      </Stack>
    </TouchableCard>
  )
}
