import { useState, type ReactElement } from 'react'
import { exportKindSchema, type ExportKind } from '@domain/dataTransfer/actions'
import { ChoiceChips } from '@/components/ChoiceChips'
import { listOptions } from '@/components/options'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { Text } from '@/components/Text'
import { fetchExport } from '@/services/dataTransfer/fetchExport'
import { showWarning } from '@/services/notices'
import { shareFile } from '@/services/shareFile'
import { ExportControls } from './ExportControls'
import { exportPeriodSchema } from './exportPeriods'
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

export function DataExportScreen(): ReactElement {
  const [kind, setKind] = useState<ExportKind>('members')
  const { label, periodHint } = KIND_DETAILS[kind]
  const form = useExportForm({
    initialPeriod: 'allTime',
    subject: kind,
    async shareExport(transfer, range, fileStem) {
      const file = await fetchExport(transfer, { kind, range })
      if (!file) return
      if (file.rowCount === 0) return showWarning(`There are no ${kind} in this period.`)
      await shareFile({ fileName: `${fileStem}.csv`, mime: 'text/csv', content: file.csv })
    },
  })
  return (
    <Screen title="Export data">
      <ScrollContent>
        <ChoiceChips
          label="What to export"
          options={KIND_OPTIONS}
          value={kind}
          onChange={setKind}
        />
        <ExportControls
          form={form}
          periods={exportPeriodSchema.options}
          periodHint={periodHint}
          buttonLabel={`Export ${label.toLowerCase()}`}
        />
        <Text variant="caption" color="secondary">
          You get a CSV file for your spreadsheet, with each record as it is now. Dates and times
          are in the time zone of your business.
        </Text>
      </ScrollContent>
    </Screen>
  )
}
