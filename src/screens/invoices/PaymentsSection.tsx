import type { ReactElement } from 'react'
import { formatMoney } from '@domain/core/values/money'
import { formatDay } from '@domain/core/values/timeFormat'
import { removeInvoicePayment } from '@domain/invoices/paymentCommands'
import type { Invoice } from '@domain/invoices/records'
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
  const { currency } = useBusiness()
  const queueCommand = useQueueCommand()
  const { id: invoiceId, payments, issueDate } = invoice

  async function confirmRemoval(paymentId: string, amountText: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Remove this payment?',
      message: `The ${amountText} is then due again. Remove only a payment that was recorded by mistake.`,
      confirmLabel: 'Remove',
    })
    if (isConfirmed) await queueCommand(removeInvoicePayment, { invoiceId, paymentId })
  }

  return (
    <Section title="Payments">
      <ListGroup>
        {payments.map(({ id, amount, date }) => {
          const amountText = formatMoney(amount, currency)
          const isDeposit = issueDate === null || date < issueDate
          return (
            <ListItem
              key={id}
              title={amountText}
              subtitle={`${isDeposit ? 'Deposit' : 'Paid'} on ${formatDay(date)}`}
              leading={<IconTile icon="cash-outline" tone="green" />}
              trailing={
                isOperationAllowed(invoice, 'changePayments') && (
                  <IconButton
                    label={`Remove payment of ${amountText}`}
                    icon="trash-outline"
                    color="secondary"
                    onPress={() => confirmRemoval(id, amountText)}
                  />
                )
              }
            />
          )
        })}
      </ListGroup>
    </Section>
  )
}
