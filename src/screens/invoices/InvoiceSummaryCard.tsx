import type { ReactElement } from 'react'
import { formatMoney } from '@domain/core/values/money'
import { formatDay } from '@domain/core/values/timeFormat'
import type { Invoice } from '@domain/invoices/records'
import { getInvoiceStatus } from '@domain/invoices/status'
import { Badge } from '@/components/Badge'
import { Card } from '@/components/Card'
import { DetailRow } from '@/components/DetailRow'
import { Divider } from '@/components/Divider'
import { Row } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useBusiness, useToday } from '@/store/hooks/useBusiness'
import { describeInvoiceDate, INVOICE_BADGES } from './invoiceLabels'

interface InvoiceSummaryCardProps {
  invoice: Invoice
}

export function InvoiceSummaryCard({ invoice }: InvoiceSummaryCardProps): ReactElement {
  const { currency } = useBusiness()
  const today = useToday()
  const status = getInvoiceStatus(invoice, today)
  return (
    <Card>
      <Row>
        <Text color={status === 'overdue' ? 'red' : 'secondary'} isFlexible>
          {describeInvoiceDate(invoice, today)}
        </Text>
        <Badge {...INVOICE_BADGES[status]} />
      </Row>
      <Text
        variant="display"
        color={status === 'void' ? 'secondary' : 'primary'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatMoney(invoice.total, currency)}
      </Text>
      {invoice.issueDate !== null && (
        <>
          <Divider />
          <DetailRow label="Issued" value={formatDay(invoice.issueDate)} />
          <DetailRow label="Due" value={formatDay(invoice.dueDate)} />
        </>
      )}
    </Card>
  )
}
