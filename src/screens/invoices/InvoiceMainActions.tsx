import type { ReactElement } from 'react'
import { formatMoney } from '@domain/core/values/money'
import { calculateAmountOwedToCustomer } from '@domain/invoices/balance'
import { sendInvoiceReminder } from '@domain/invoices/mailCommands'
import { isOperationAllowed } from '@domain/invoices/status'
import { Button } from '@/components/Button'
import { Row, Stack } from '@/components/Stack'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { MissingSmtpBanner } from '@/screens/mail/MissingSmtpBanner'
import { useQueueItem } from '@/screens/needsMe/useQueueItem'
import { useBusiness } from '@/store/hooks/useBusiness'
import { DraftActions } from './DraftActions'
import { useInvoiceMail, type InvoiceProps } from './useInvoiceMail'

/** The next steps of a draft, an unpaid or an overpaid invoice. */
export function InvoiceMainActions({ invoice, member }: InvoiceProps): ReactElement | null {
  const navigation = useAppNavigation()
  const { currency } = useBusiness()
  const { openNextItem } = useQueueItem({ kind: 'invoice', id: invoice.id })
  const { recipient, canSendMail, payload, confirmAndSend } = useInvoiceMail({ invoice, member })
  const invoiceId = invoice.id
  if (isOperationAllowed(invoice, 'send')) return <DraftActions invoice={invoice} member={member} />
  if (calculateAmountOwedToCustomer(invoice) > 0) {
    return (
      <Button
        label="Record repayment"
        icon="arrow-undo-outline"
        onPress={() => navigation.navigate('RepaymentEditor', { invoiceId })}
      />
    )
  }
  if (!isOperationAllowed(invoice, 'markPaid')) return null

  async function sendReminder(): Promise<void> {
    const isQueued = await confirmAndSend(sendInvoiceReminder, payload, {
      title: 'Send a reminder?',
      message: `${recipient} gets a short email with the ${formatMoney(invoice.amountDue, currency)} due, the due date and the PDF.`,
    })
    if (isQueued) openNextItem()
  }

  return (
    <Stack gap="sm">
      <Button
        label="Mark as paid"
        icon="checkmark"
        onPress={() => navigation.navigate('PaymentEditor', { invoiceId, isFinal: true })}
      />
      <Row isWrapping>
        <Button
          variant="secondary"
          label="Record payment"
          isFlexible
          onPress={() => navigation.navigate('PaymentEditor', { invoiceId })}
        />
        <Button
          variant="secondary"
          label="Send reminder"
          isFlexible
          isDisabled={!canSendMail}
          onPress={sendReminder}
        />
      </Row>
      <MissingSmtpBanner />
    </Stack>
  )
}
