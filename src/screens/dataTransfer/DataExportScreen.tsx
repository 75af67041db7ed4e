import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { exportKindSchema, type ExportKind } from '@domain/dataTransfer/actions'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { ChipsField } from '@/components/form/ChipsField'
import { DayField } from '@/components/form/DayField'
import { listOptions } from '@/components/options'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { Text } from '@/components/Text'
import { exportPeriodSchema } from './exportPeriods'
import { TransferProgressCard } from './TransferProgressCard'
import { useExportForm } from './useExportForm'

const KIND_DETAILS: Record<ExportKind, { label: string; periodHint: string }> = {
  members: { label: 'Members', periodHint: 'By the day a member was added.' },
  orders: { label: 'Orders', periodHint: 'By the day an order was placed.' },
  invoices: {
    label: 'Invoices',
    periodHint: 'By the day an invoice was sent. “All time” also includes drafts.',
  },
}
const KIND_OPTIONS = listOptions(exportKindSchema.options, KIND_DETAILS)
const PERIOD_OPTIONS = listOptions(exportPeriodSchema.options, {
  allTime: { label: 'All time' },
  thisMonth: { label: 'This month' },
  lastMonth: { label: 'Last month' },
  thisYear: { label: 'This year' },
  lastYear: { label: 'Last year' },
  custom: { label: 'Choose dates' },
})

export function DataExportScreen(): ReactElement {
  const { control, progress, errorMessage, startExport, stopTransfer } = useExportForm()
  const [kind, period] = useWatch({ control, name: ['kind', 'period'] })
  const { label, periodHint } = KIND_DETAILS[kind]
  return (
    <Screen title="Export data">
      <ScrollContent>
        <ChipsField control={control} name="kind" label="What to export" options={KIND_OPTIONS} />
        <ChipsField
          control={control}
          name="period"
          label="Period"
          hint={periodHint}
          options={PERIOD_OPTIONS}
        />
        {period === 'custom' && (
          <>
            <DayField control={control} name="customRange.firstDay" label="First day" />
            <DayField control={control} name="customRange.lastDay" label="Last day" />
          </>
        )}
        {errorMessage !== undefined && <Banner tone="red" message={errorMessage} />}
        {progress ? (
          <TransferProgressCard title="Exporting" progress={progress} onStop={stopTransfer} />
        ) : (
          <Button
            label={`Export ${label.toLowerCase()}`}
            icon="share-outline"
            onPress={startExport}
          />
        )}
        <Text variant="caption" color="secondary">
          You get a CSV file for your spreadsheet. Dates and times are in the time zone of your
          business.
        </Text>
      </ScrollContent>
    </Screen>
  )
}
