import type { ReactElement } from 'react'
import { formatMoney } from '@domain/core/values/money'
import { formatDay } from '@domain/core/values/timeFormat'
import { calculateAmountOwedToCustomer } from '@domain/invoices/balance'
import type { Invoice } from '@domain/invoices/records'
import { getInvoiceStatus, hasPaymentOrCredit } from '@domain/invoices/status'
import { Badge } from '@/components/Badge'
import { Card } from '@/components/Card'
import { DetailRow } from '@/components/DetailRow'
import { Divider } from '@/components/Divider'
import { Row } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useBusiness, useToday } from '@/store/hooks/useBusiness'
import { describeInvoiceDate, getInvoiceBadge, getMainAmount } from './invoiceLabels'

interface InvoiceSummaryCardProps {
  invoice: Invoice
}

export function InvoiceSummaryCard({ invoice }: InvoiceSummaryCardProps): ReactElement {
  const { currency } = useBusiness()
  const today = useToday()
  const status = getInvoiceStatus(invoice, today)
  const balanceRows = Object.entries({
    Invoiced: invoice.total,
    Paid: invoice.amountPaid,
    Credited: invoice.amountCredited,
    'Amount due': invoice.amountDue,
    'Owed to the customer': calculateAmountOwedToCustomer(invoice),
  }).filter(([, amount]) => amount > 0)
  return (
    <Card>
      <Row>
        <Text color={status === 'overdue' ? 'red' : 'secondary'} isFlexible>
          {describeInvoiceDate(invoice, today)}
        </Text>
        <Badge {...getInvoiceBadge(invoice, today)} />
      </Row>
      <Text
        variant="display"
        color={status === 'void' ? 'secondary' : 'primary'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatMoney(getMainAmount(invoice), currency)}
      </Text>
      {hasPaymentOrCredit(invoice) && (
        <>
          <Divider />
          {balanceRows.map(([label, amount]) => (
            <DetailRow key={label} label={label} value={formatMoney(amount, currency)} />
          ))}
        </>
      )}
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
