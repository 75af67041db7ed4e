import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { ChipsField } from '@/components/form/ChipsField'
import { DayField } from '@/components/form/DayField'
import { listOptions } from '@/components/options'
import type { ExportPeriod } from './exportPeriods'
import { TransferProgressCard } from './TransferProgressCard'
import type { ExportForm } from './useExportForm'

const PERIOD_LABELS = {
  allTime: { label: 'All time' },
  thisMonth: { label: 'This month' },
  lastMonth: { label: 'Last month' },
  thisYear: { label: 'This year' },
  lastYear: { label: 'Last year' },
  custom: { label: 'Choose dates' },
}

interface ExportControlsProps {
  form: ExportForm
  periods: ExportPeriod[]
  periodHint: string
  buttonLabel: string
}

/** The period of an export, and its button or its progress. */
export function ExportControls({
  form,
  periods,
  periodHint,
  buttonLabel,
}: ExportControlsProps): ReactElement {
  const { control, progress, errorMessage, startExport, stopTransfer } = form
  const period = useWatch({ control, name: 'period' })
  return (
    <>
      <ChipsField
        control={control}
        name="period"
        label="Period"
        hint={periodHint}
        options={listOptions(periods, PERIOD_LABELS)}
      />
      {period === 'custom' && (
        <>
          <DayField control={control} name="customRange.firstDay" label="First day" />
          <DayField control={control} name="customRange.lastDay" label="Last day" />
        </>
      )}
      {errorMessage !== undefined && <Banner tone="red" message={errorMessage} />}
      {progress ? (
        <TransferProgressCard
          title="Exporting"
          noun="item"
          progress={progress}
          onStop={stopTransfer}
        />
      ) : (
        <Button label={buttonLabel} icon="share-outline" onPress={startExport} />
      )}
    </>
  )
}
