import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { formatMoney } from '@domain/core/values/money'
import { formatCount } from '@domain/core/values/text'
import { IconTile } from '@/components/IconTile'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useBusiness } from '@/store/hooks/useBusiness'
import { spacing } from '@/theme'
import { STAGE_LABELS } from './stageLabels'
import type { PipelineColumn } from './usePipelineColumns'

export function StageHeader({ stage, totals }: Omit<PipelineColumn, 'list'>): ReactElement {
  const { currency } = useBusiness()
  const { label, icon, tone } = STAGE_LABELS[stage]
  const figures = totals
    ? [formatCount(totals.count, 'deal'), formatMoney(totals.sum, currency)]
    : ['Total not loaded yet']
  return (
    <Row
      accessible
      role="heading"
      aria-label={[label, ...figures].join(', ')}
      gap="md"
      style={styles.header}
    >
      <IconTile icon={icon} tone={tone} />
      <Stack gap="none" isFlexible>
        <Text variant="subheading">{label}</Text>
        <Text variant="caption" color="secondary">
          {figures.join(' · ')}
        </Text>
      </Stack>
    </Row>
  )
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
})
