import { useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { reportPeriodSchema } from '@domain/reports/periods'
import { Button } from '@/components/Button'
import { ChoiceChips } from '@/components/ChoiceChips'
import { DayRangePicker } from '@/components/form/DayRangePicker'
import { listOptions, type Option } from '@/components/options'
import { Sheet, type SheetProps } from '@/components/Sheet'
import { useToday } from '@/store/hooks/useBusiness'
import { useBusinesses } from '@/store/hooks/useBusinesses'
import { spacing } from '@/theme'
import {
  PERIOD_PRESETS,
  PRESET_LABELS,
  resolvePeriod,
  type PeriodPreset,
  type ReportSelection,
} from './reportSelection'

const PERIOD_OPTIONS: Option<PeriodPreset | 'custom'>[] = [
  ...listOptions(PERIOD_PRESETS, PRESET_LABELS),
  { value: 'custom', label: 'Choose dates' },
]
const COMPARISON_OPTIONS: Option<ReportSelection['comparison']>[] = [
  { value: 'previousPeriod', label: 'The period before' },
  { value: 'previousYear', label: 'A year earlier' },
]
const BUSINESS_OPTIONS: Option<boolean>[] = [
  { value: false, label: 'This business' },
  { value: true, label: 'All businesses' },
]

interface ReportOptionsProps {
  selection: ReportSelection
  onChange: (selection: ReportSelection) => void
}

export function ReportOptionsSheet({
  selection,
  onChange,
  ...sheetProps
}: ReportOptionsProps & Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  function applySelection(nextSelection: ReportSelection): void {
    onChange(nextSelection)
    sheetProps.onClose()
  }

  return (
    <Sheet {...sheetProps} title="Report options">
      <ReportOptions selection={selection} onChange={applySelection} />
    </Sheet>
  )
}

function ReportOptions({ selection, onChange }: ReportOptionsProps): ReactElement {
  const [draft, setDraft] = useState(selection)
  const period = resolvePeriod(draft.period, useToday())
  const hasOtherBusinesses = useBusinesses().businesses.length > 1
  const periodChoice = typeof draft.period === 'string' ? draft.period : 'custom'
  const error = reportPeriodSchema.safeParse(period).error?.issues[0]?.message
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <ChoiceChips<PeriodPreset | 'custom'>
        label="Period"
        options={PERIOD_OPTIONS}
        value={periodChoice}
        onChange={(value) => setDraft({ ...draft, period: value === 'custom' ? period : value })}
      />
      {periodChoice === 'custom' && (
        <DayRangePicker
          {...period}
          error={error}
          onChange={([firstDay, lastDay]) => setDraft({ ...draft, period: { firstDay, lastDay } })}
        />
      )}
      <ChoiceChips
        label="Compare with"
        options={COMPARISON_OPTIONS}
        value={draft.comparison}
        onChange={(comparison) => setDraft({ ...draft, comparison })}
      />
      {hasOtherBusinesses && (
        <ChoiceChips
          label="Businesses"
          options={BUSINESS_OPTIONS}
          value={draft.hasAllBusinesses}
          onChange={(hasAllBusinesses) => setDraft({ ...draft, hasAllBusinesses })}
        />
      )}
      <Button
        label="Show report"
        isDisabled={error !== undefined}
        onPress={() => onChange(draft)}
      />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg },
})
