import type { ReactElement } from 'react'
import { formatMoney } from '@domain/core/values/money'
import { resendInvoice } from '@domain/invoices/mailCommands'
import { isOperationAllowed } from '@domain/invoices/status'
import { deleteInvoice, voidInvoice } from '@domain/invoices/statusCommands'
import { Button } from '@/components/Button'
import { Stack } from '@/components/Stack'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { confirmAction } from '@/services/notices'
import { useBusiness, usePermission } from '@/store/hooks/useBusiness'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { useSession } from '@/store/hooks/useSession'
import { discardUnsentMail } from './discardUnsentMail'
import { useInvoiceMail, type InvoiceProps } from './useInvoiceMail'

export function InvoiceOtherActions({ invoice, member }: InvoiceProps): ReactElement {
  const navigation = useAppNavigation()
  const session = useSession()
  const queueCommand = useQueueCommand()
  const { currency } = useBusiness()
  const { recipient, canSendMail, payload, confirmAndSend } = useInvoiceMail({ invoice, member })
  const { id: invoiceId, total, amountPaid, amountCredited, amountDue, delivery } = invoice
  const canDelete = usePermission('deleteInvoices') && isOperationAllowed(invoice, 'delete')

  function confirmResend(): Promise<boolean> {
    return confirmAndSend(resendInvoice, payload, {
      title: 'Send this invoice again?',
      message: `${recipient} gets the PDF, with ${formatMoney(amountDue, currency)} due.`,
    })
  }

  async function confirmVoid(): Promise<void> {
    const sentences = [
      'It stays in your records with nothing due. The member is not notified.',
      amountPaid > 0 && `You then owe them the ${formatMoney(amountPaid, currency)} they paid.`,
      delivery?.status === 'sending' && 'Its email is stopped, unless it has already left.',
    ]
    const message = sentences.filter(Boolean).join(' ')
    if (!(await confirmAction({ title: 'Void this invoice?', message, confirmLabel: 'Void' })))
      return
    discardUnsentMail(session, invoiceId)
    await queueCommand(voidInvoice, { invoiceId, expectedAmountDue: amountDue })
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this invoice?',
      message: 'Its number is not used again, which leaves a gap in your records.',
      confirmLabel: 'Delete',
    })
    if (!isConfirmed) return
    discardUnsentMail(session, invoiceId)
    if (await queueCommand(deleteInvoice, { invoiceId })) navigation.goBack()
  }

  return (
    <Stack gap="sm">
      {isOperationAllowed(invoice, 'resend') && (
        <Button
          variant="secondary"
          label="Send invoice again"
          icon="paper-plane-outline"
          isDisabled={!canSendMail}
          onPress={confirmResend}
        />
      )}
      {isOperationAllowed(invoice, 'credit') && amountCredited < total && (
        <Button
          variant="secondary"
          label="Create credit note"
          icon="return-down-back-outline"
          onPress={() => navigation.navigate('CreditNoteEditor', { invoiceId })}
        />
      )}
      <Button
        variant="secondary"
        label="Duplicate"
        icon="copy-outline"
        onPress={() => navigation.navigate('InvoiceEditor', { duplicateOfId: invoiceId })}
      />
      {isOperationAllowed(invoice, 'void') && (
        <Button variant="destructive" label="Void invoice" onPress={confirmVoid} />
      )}
      {canDelete && <Button variant="destructive" label="Delete invoice" onPress={confirmDelete} />}
    </Stack>
  )
}
