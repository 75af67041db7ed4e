import type { ReactElement } from 'react'
import type { ExportRange } from '@domain/dataTransfer/actions'
import type { IconName } from '@/components/Icon'
import { IconTile } from '@/components/IconTile'
import { ListGroup } from '@/components/ListGroup'
import { ListItem } from '@/components/ListItem'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { Section } from '@/components/Section'
import { shareArchive } from '@/services/dataTransfer/shareArchive'
import type { Transfer } from '@/services/dataTransfer/transfer'
import { writeMonthEndArchive } from '@/services/dataTransfer/writeMonthEndArchive'
import { showWarning } from '@/services/notices'
import type { Tone } from '@/theme'
import { ExportControls } from './ExportControls'
import type { ExportPeriod } from './exportPeriods'
import { useExportForm } from './useExportForm'

const PERIODS: ExportPeriod[] = ['lastMonth', 'thisMonth', 'lastYear', 'thisYear', 'custom']

const CONTENTS: [title: string, subtitle: string, icon: IconName, tone: Tone][] = [
  [
    'Transactions',
    'Sales, refunds, invoices, payments and credit notes',
    'swap-vertical-outline',
    'blue',
  ],
  [
    'Invoice tax by rate',
    'For each invoice and credit note, and in total',
    'calculator-outline',
    'amber',
  ],
  ['PDFs', 'Every invoice and credit note issued in the period', 'document-text-outline', 'purple'],
]

async function shareExport(
  transfer: Transfer,
  range: ExportRange | null,
  fileStem: string,
): Promise<void> {
  if (!range) throw new Error('A month-end export needs a range')
  const outcome = await shareArchive(fileStem, (appendBytes) =>
    writeMonthEndArchive(transfer, range, appendBytes),
  )
  if (outcome === 'empty') showWarning('There is nothing to export in this period.')
}

export function MonthEndScreen(): ReactElement {
  const form = useExportForm({ initialPeriod: 'lastMonth', subject: 'month-end', shareExport })
  return (
    <Screen title="Month-end export">
      <ScrollContent>
        <Section title="One ZIP file for your accountant">
          <ListGroup>
            {CONTENTS.map(([title, subtitle, icon, tone]) => (
              <ListItem
                key={title}
                title={title}
                subtitle={subtitle}
                leading={<IconTile icon={icon} tone={tone} />}
              />
            ))}
          </ListGroup>
        </Section>
        <ExportControls
          form={form}
          periods={PERIODS}
          periodHint="Each row has its own date, so a later refund, payment or credit note is in its own month."
          buttonLabel="Export"
        />
      </ScrollContent>
    </Screen>
  )
}
