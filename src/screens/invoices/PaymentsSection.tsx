import type { ReactElement } from 'react'
import { formatMoney } from '@domain/core/values/money'
import { formatDay } from '@domain/core/values/timeFormat'
import { removeInvoicePayment } from '@domain/invoices/paymentCommands'
import type { Invoice, InvoicePayment } from '@domain/invoices/records'
import { isOperationAllowed } from '@domain/invoices/status'
import { IconButton } from '@/components/IconButton'
import { IconTile } from '@/components/IconTile'
import { ListGroup } from '@/components/ListGroup'
import { ListItem } from '@/components/ListItem'
import { Section } from '@/components/Section'
import { confirmAction } from '@/services/notices'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'

interface PaymentsSectionProps {
  invoice: Invoice
}

export function PaymentsSection({ invoice }: PaymentsSectionProps): ReactElement {
  return (
    <Section title="Payments">
      <ListGroup>
        {invoice.payments.map((payment) => (
          <PaymentItem key={payment.id} invoice={invoice} payment={payment} />
        ))}
      </ListGroup>
    </Section>
  )
}

interface PaymentItemProps {
  invoice: Invoice
  payment: InvoicePayment
}

function PaymentItem({ invoice, payment }: PaymentItemProps): ReactElement {
  const queueCommand = useQueueCommand()
  const { id: invoiceId, issueDate } = invoice
  const { id: paymentId, amount, date } = payment
  const amountText = formatMoney(Math.abs(amount), useBusiness().currency)
  const isRepayment = amount < 0
  const noun = isRepayment ? 'repayment' : 'payment'
  const paymentLabel = issueDate === null || date < issueDate ? 'Deposit' : 'Paid'

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove this ${noun}?`,
      message: `The ${amountText} is then ${isRepayment ? 'owed' : 'due'} again. Remove only a ${noun} that was recorded by mistake.`,
      confirmLabel: 'Remove',
    })
    if (isConfirmed) await queueCommand(removeInvoicePayment, { invoiceId, paymentId })
  }

  return (
    <ListItem
      title={amountText}
      subtitle={`${isRepayment ? 'Paid back' : paymentLabel} on ${formatDay(date)}`}
      leading={
        isRepayment ? (
          <IconTile icon="arrow-undo-outline" tone="amber" />
        ) : (
          <IconTile icon="cash-outline" tone="green" />
        )
      }
      trailing={
        (isRepayment || isOperationAllowed(invoice, 'changePayments')) && (
          <IconButton
            label={`Remove ${noun} of ${amountText}`}
            icon="trash-outline"
            color="secondary"
            onPress={confirmRemoval}
          />
        )
      }
    />
  )
}
