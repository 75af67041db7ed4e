import type { ReactElement } from 'react'
import { ChoiceChips } from '@/components/ChoiceChips'
import { DayRangePicker } from '@/components/form/DayRangePicker'
import { listOptions, type Option } from '@/components/options'
import { Stack } from '@/components/Stack'
import { useToday } from '@/store/hooks/useBusiness'
import {
  getPeriodDays,
  ORDER_PERIODS,
  PERIOD_LABELS,
  type OrderFilter,
  type OrderPeriod,
} from './orderFilter'

type PeriodChoice = OrderPeriod | 'range' | undefined

const PERIOD_OPTIONS: Option<PeriodChoice>[] = [
  { value: undefined, label: 'Any time' },
  ...listOptions(ORDER_PERIODS, PERIOD_LABELS),
  { value: 'range', label: 'Choose dates' },
]

interface PeriodPickerProps {
  period: OrderFilter['period']
  onChange: (period: OrderFilter['period']) => void
}

export function PeriodPicker({ period, onChange }: PeriodPickerProps): ReactElement {
  const today = useToday()
  const [firstDay, lastDay] = getPeriodDays(period ?? 'month', today)
  const choice = Array.isArray(period) ? 'range' : period
  return (
    <Stack>
      <ChoiceChips<PeriodChoice>
        label="Placed"
        options={PERIOD_OPTIONS}
        value={choice}
        onChange={(value) => onChange(value === 'range' ? [firstDay, lastDay] : value)}
      />
      {choice === 'range' && (
        <DayRangePicker firstDay={firstDay} lastDay={lastDay} onChange={onChange} />
      )}
    </Stack>
  )
}
