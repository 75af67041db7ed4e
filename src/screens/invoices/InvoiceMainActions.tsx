import type { ReactElement } from 'react'
import type { Invoice } from '@domain/invoices/records'
import { isOperationAllowed } from '@domain/invoices/status'
import {
  markInvoicePaid,
  markInvoiceSent,
  sendInvoice,
  sendInvoiceReminder,
} from '@domain/invoices/statusCommands'
import { hasSmtpConnection } from '@domain/mail/outgoingMail'
import { Button } from '@/components/Button'
import { Stack } from '@/components/Stack'
import { MissingSmtpBanner } from '@/screens/mail/MissingSmtpBanner'
import { useBusiness } from '@/store/hooks/useBusiness'
import { CONFIRMATIONS } from './confirmations'
import { useConfirmedCommand } from './useConfirmedCommand'

interface InvoiceMainActionsProps {
  invoice: Invoice
}

/** The next steps of a draft or an unpaid invoice. */
export function InvoiceMainActions({ invoice }: InvoiceMainActionsProps): ReactElement | null {
  const confirmAndQueue = useConfirmedCommand(invoice)
  const canSendMail = hasSmtpConnection(useBusiness()) && invoice.delivery?.status !== 'sending'

  if (isOperationAllowed(invoice, 'send')) {
    return (
      <Stack gap="sm">
        <MissingSmtpBanner />
        <Button
          label="Send invoice"
          icon="paper-plane"
          isDisabled={!canSendMail}
          onPress={() => confirmAndQueue(sendInvoice, CONFIRMATIONS.send)}
        />
        <Button
          variant="secondary"
          label="Mark as sent"
          onPress={() => confirmAndQueue(markInvoiceSent, CONFIRMATIONS.markSent)}
        />
      </Stack>
    )
  }
  if (!isOperationAllowed(invoice, 'markPaid')) return null
  return (
    <Stack gap="sm">
      <Button
        label="Mark as paid"
        icon="checkmark"
        onPress={() => confirmAndQueue(markInvoicePaid, CONFIRMATIONS.markPaid)}
      />
      <Button
        variant="secondary"
        label="Send reminder"
        icon="notifications-outline"
        isDisabled={!canSendMail}
        onPress={() => confirmAndQueue(sendInvoiceReminder, CONFIRMATIONS.remind)}
      />
      <MissingSmtpBanner />
    </Stack>
  )
}
