import type { Control } from 'react-hook-form'
import { z } from 'zod'
import { getMonth } from '@domain/core/values/dayRange'
import { truncateText } from '@domain/core/values/text'
import { exportKindSchema, exportRangeSchema } from '@domain/dataTransfer/actions'
import { useValidatedForm } from '@/components/form/useValidatedForm'
import { fetchExport } from '@/services/dataTransfer/fetchExport'
import { showWarning } from '@/services/notices'
import { shareFile } from '@/services/shareFile'
import { useBusiness, useToday } from '@/store/hooks/useBusiness'
import { exportPeriodSchema, getPeriodRange } from './exportPeriods'
import { useTransfer, type TransferState } from './useTransfer'

const MAX_FILE_PREFIX_LENGTH = 40

/** The order of the two days is checked only while their fields are shown. */
const exportFormSchema = z.discriminatedUnion('period', [
  z.object({ kind: exportKindSchema, period: z.literal('custom'), customRange: exportRangeSchema }),
  z.object({
    kind: exportKindSchema,
    period: exportPeriodSchema.exclude(['custom']),
    customRange: z.object(exportRangeSchema.shape),
  }),
])
type ExportFormValues = z.infer<typeof exportFormSchema>

interface ExportForm extends TransferState {
  control: Control<ExportFormValues, unknown, ExportFormValues>
  startExport: () => Promise<void>
}

export function useExportForm(): ExportForm {
  const filePrefix = truncateText(useBusiness().name, MAX_FILE_PREFIX_LENGTH)
  const today = useToday()
  const { startTransfer, ...transferState } = useTransfer()
  const { control, handleSubmit } = useValidatedForm(exportFormSchema, {
    kind: 'members',
    period: 'allTime',
    customRange: { firstDay: `${getMonth(today)}-01`, lastDay: today },
  })

  const startExport = handleSubmit(({ kind, period, customRange }) =>
    startTransfer(async (transfer) => {
      const range = getPeriodRange(period, today, customRange)
      const file = await fetchExport(transfer, { kind, range })
      if (!file) return
      if (file.rowCount === 0) return showWarning(`There are no ${kind} in this period.`)
      const days = range ? `${range.firstDay} to ${range.lastDay}` : today
      const fileName = `${filePrefix} ${kind} ${days}.csv`
      await shareFile({ fileName, mime: 'text/csv', content: file.csv })
    }),
  )

  return { ...transferState, control, startExport }
}
