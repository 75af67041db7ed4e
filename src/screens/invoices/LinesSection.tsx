import type { ReactElement } from 'react'
import type { InvoiceLine, TaxGroup } from '@domain/invoices/records'
import { Card } from '@/components/Card'
import { Divider } from '@/components/Divider'
import { LineItems } from '@/components/LineItems'
import { Section } from '@/components/Section'
import { useBusiness } from '@/store/hooks/useBusiness'
import { InvoiceTotalRows } from './InvoiceTotalRows'

interface LinesSectionProps {
  lines: InvoiceLine[]
  taxGroups: TaxGroup[]
}

export function LinesSection({ lines, taxGroups }: LinesSectionProps): ReactElement {
  const { currency } = useBusiness()
  const labelledLines = lines.map((line) =>
    line.taxPercent === undefined
      ? line
      : { ...line, name: `${line.name} · ${line.taxPercent}% tax` },
  )
  return (
    <Section title="Lines">
      <Card>
        <LineItems lines={labelledLines} currency={currency} />
        <Divider />
        <InvoiceTotalRows taxGroups={taxGroups} />
      </Card>
    </Section>
  )
}
