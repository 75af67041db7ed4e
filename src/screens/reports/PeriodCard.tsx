import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { Report } from '@domain/reports/records'
import { TouchableCard } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useToday } from '@/store/hooks/useBusiness'
import { sizes, spacing } from '@/theme'
import { formatDays } from './reportFormat'
import { createReportRequest, type ReportSelection } from './reportSelection'

interface PeriodCardProps {
  selection: ReportSelection
  /** A report that was cached on an earlier day has other periods than `selection` has today. */
  report: Report | undefined
  onPress: () => void
}

export function PeriodCard({ selection, report, onPress }: PeriodCardProps): ReactElement {
  const request = createReportRequest(selection, useToday())
  const periodText = formatDays(report?.current.period ?? request.period)
  const comparisonText = `vs ${formatDays(report?.comparison.period ?? request.comparisonPeriod)}`
  return (
    <TouchableCard
      label="Report options"
      aria-valuetext={`${periodText}, ${comparisonText}`}
      onPress={() => onPress()}
      style={styles.card}
    >
      <Row gap="md">
        <Icon name="calendar-outline" color="blue" />
        <Stack gap="none" isFlexible>
          <Text variant="label">{periodText}</Text>
          <Text variant="caption" color="secondary">
            {comparisonText}
          </Text>
        </Stack>
        <Icon name="chevron-down" size={sizes.smallIcon} />
      </Row>
    </TouchableCard>
  )
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
})
