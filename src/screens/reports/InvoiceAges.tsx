import type { ReactElement } from 'react'
import { formatMoney } from '@domain/core/values/money'
import { formatCount } from '@domain/core/values/text'
import type { InvoiceAge } from '@domain/reports/invoiceAges'
import { ListGroup } from '@/components/ListGroup'
import { Section } from '@/components/Section'
import { FigureItem } from './FigureItem'
import { useOpenRecords } from './useOpenRecords'
import type { BusinessReport } from './useReports'

const AGE_LABELS: Record<InvoiceAge | 'any', string> = {
  notDue: 'Not due yet',
  upTo30: '1 to 30 days overdue',
  upTo60: '31 to 60 days overdue',
  upTo90: '61 to 90 days overdue',
  over90: 'Over 90 days overdue',
  any: 'All unpaid',
}

interface InvoiceAgesProps extends BusinessReport {
  title: string
}

export function InvoiceAges({ business, report, title }: InvoiceAgesProps): ReactElement {
  const openRecords = useOpenRecords()
  const { unpaidInvoices, current } = report
  const total = {
    age: 'any' as const,
    count: unpaidInvoices.reduce((count, group) => count + group.count, 0),
    sum: unpaidInvoices.reduce((sum, group) => sum + group.sum, 0),
  }
  return (
    <Section title={title}>
      <ListGroup>
        {[...unpaidInvoices, total].map(({ age, count, sum }) => (
          <FigureItem
            key={age}
            title={AGE_LABELS[age]}
            groupTitle={title}
            figure={{
              value: formatMoney(sum, business.currency),
              caption: formatCount(count, 'invoice'),
            }}
            onPress={() =>
              openRecords(business.id, {
                title: AGE_LABELS[age],
                period: current.period,
                selection: { kind: 'invoices', age },
              })
            }
          />
        ))}
      </ListGroup>
    </Section>
  )
}
