import type { ReactElement } from 'react'
import { formatMoney } from '@domain/core/values/money'
import { formatCount } from '@domain/core/values/text'
import { OPEN_DEAL_STAGES } from '@domain/deals/records'
import { Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useBusiness } from '@/store/hooks/useBusiness'
import type { PipelineColumn } from './usePipelineColumns'

interface PipelineSummaryProps {
  columns: PipelineColumn[]
}

/** The value and the count of the deals that are neither won nor lost. */
export function PipelineSummary({ columns }: PipelineSummaryProps): ReactElement {
  const { currency } = useBusiness()
  const stageTotals = columns
    .filter(({ stage }) => OPEN_DEAL_STAGES.includes(stage))
    .flatMap(({ totals }) => totals ?? [])
  const isLoaded = stageTotals.length === OPEN_DEAL_STAGES.length
  const dealCount = stageTotals.reduce((total, { count }) => total + count, 0)
  const totalValue = stageTotals.reduce((total, { sum }) => total + sum, 0)
  return (
    <Stack accessible gap="none" isFlexible>
      <Text variant="title">{isLoaded ? formatMoney(totalValue, currency) : '–'}</Text>
      <Text variant="caption" color="secondary">
        {isLoaded ? formatCount(dealCount, 'open deal') : 'Open deals'}
      </Text>
    </Stack>
  )
}
