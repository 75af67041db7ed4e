import type { ReactElement } from 'react'
import { formatMoney } from '@domain/core/values/money'
import { formatDay } from '@domain/core/values/timeFormat'
import { sendInvoice } from '@domain/invoices/mailCommands'
import { findInvoicePrintError } from '@domain/invoices/parties'
import { markInvoiceSent } from '@domain/invoices/statusCommands'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Row, Stack } from '@/components/Stack'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { MissingSmtpBanner } from '@/screens/mail/MissingSmtpBanner'
import { confirmAction } from '@/services/notices'
import { useBusiness, useToday } from '@/store/hooks/useBusiness'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { useInvoiceMail, type InvoiceProps } from './useInvoiceMail'

export function DraftActions({ invoice, member }: InvoiceProps): ReactElement {
  const navigation = useAppNavigation()
  const queueCommand = useQueueCommand()
  const { currency } = useBusiness()
  const { recipient, canSendMail, payload, confirmAndSend } = useInvoiceMail({ invoice, member })
  const isPastDue = invoice.dueDate < useToday() && invoice.amountDue > 0
  const printError = findInvoicePrintError(invoice)

  function createQuestion(title: string, effect: string): Record<'title' | 'message', string> {
    const message = `${effect} After that, the invoice cannot be edited.`
    if (!isPastDue) return { title, message }
    return {
      title: 'This invoice is already past due',
      message: `It was due on ${formatDay(invoice.dueDate)}, so it will be overdue at once. ${message}`,
    }
  }

  function send(): Promise<boolean> {
    const effect = `${recipient} gets the PDF for ${formatMoney(invoice.total, currency)}.`
    return confirmAndSend(sendInvoice, payload, createQuestion('Send this invoice?', effect))
  }

  async function markSent(): Promise<void> {
    const isConfirmed = await confirmAction({
      ...createQuestion('Mark as sent without an email?', 'You can share the PDF yourself.'),
      confirmLabel: 'Mark as sent',
      isDestructive: false,
    })
    if (isConfirmed) await queueCommand(markInvoiceSent, payload)
  }

  return (
    <Stack gap="sm">
      <MissingSmtpBanner />
      {printError !== undefined && <Banner tone="amber" message={printError} />}
      <Button
        label="Send invoice"
        icon="paper-plane"
        isDisabled={!canSendMail || printError !== undefined}
        onPress={send}
      />
      <Row isWrapping>
        <Button
          variant="secondary"
          label="Mark as sent"
          isFlexible
          isDisabled={printError !== undefined}
          onPress={markSent}
        />
        {invoice.amountDue > 0 && (
          <Button
            variant="secondary"
            label="Record deposit"
            isFlexible
            onPress={() => navigation.navigate('PaymentEditor', { invoiceId: invoice.id })}
          />
        )}
      </Row>
    </Stack>
  )
}
