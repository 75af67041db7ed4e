import type { Control } from 'react-hook-form'
import { z } from 'zod'
import { getMonth } from '@domain/core/values/dayRange'
import { truncateText } from '@domain/core/values/text'
import { exportRangeSchema, type ExportRange } from '@domain/dataTransfer/actions'
import { useValidatedForm } from '@/components/form/useValidatedForm'
import type { Transfer } from '@/services/dataTransfer/transfer'
import { useBusiness, useToday } from '@/store/hooks/useBusiness'
import { exportPeriodSchema, getPeriodRange, type ExportPeriod } from './exportPeriods'
import { useTransfer, type TransferState } from './useTransfer'

const MAX_FILE_PREFIX_LENGTH = 40

/** The order of the two days is checked only while their fields are shown. */
const exportFormSchema = z.discriminatedUnion('period', [
  z.object({ period: z.literal('custom'), customRange: exportRangeSchema }),
  z.object({
    period: exportPeriodSchema.exclude(['custom']),
    customRange: z.object(exportRangeSchema.shape),
  }),
])
type ExportFormValues = z.infer<typeof exportFormSchema>

export interface ExportForm extends TransferState {
  control: Control<ExportFormValues, unknown, ExportFormValues>
  startExport: () => Promise<void>
}

interface ExportOptions {
  initialPeriod: ExportPeriod
  /** Names the contents in the file name. */
  subject: string
  /** `range` is null for all time, and `fileStem` is the file name without its extension. */
  shareExport: (transfer: Transfer, range: ExportRange | null, fileStem: string) => Promise<void>
}

export function useExportForm({ initialPeriod, subject, shareExport }: ExportOptions): ExportForm {
  const filePrefix = truncateText(useBusiness().name, MAX_FILE_PREFIX_LENGTH)
  const today = useToday()
  const { startTransfer, ...transferState } = useTransfer()
  const { control, handleSubmit } = useValidatedForm(exportFormSchema, {
    period: initialPeriod,
    customRange: { firstDay: `${getMonth(today)}-01`, lastDay: today },
  })

  const startExport = handleSubmit(({ period, customRange }) => {
    const range = getPeriodRange(period, today, customRange)
    const days = range ? `${range.firstDay} to ${range.lastDay}` : today
    return startTransfer((transfer) =>
      shareExport(transfer, range, `${filePrefix} ${subject} ${days}`),
    )
  })

  return { ...transferState, control, startExport }
}
