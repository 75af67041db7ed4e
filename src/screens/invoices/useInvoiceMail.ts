import type { Command } from '@domain/core/commands/command'
import type { MailPayload } from '@domain/invoices/delivery'
import type { PrintedInvoice } from '@domain/invoices/parties'
import { invoiceCollection } from '@domain/invoices/records'
import { hasSmtpConnection } from '@domain/mail/outgoingMail'
import type { Member } from '@domain/members/records'
import { confirmAction } from '@/services/notices'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { useSession } from '@/store/hooks/useSession'

export interface InvoiceProps {
  invoice: PrintedInvoice
  /** Undefined if the member was deleted or is not cached. */
  member: Member | undefined
}

interface InvoiceMail {
  recipient: string
  canSendMail: boolean
  /** What the screen shows now, for the server to compare. */
  payload: MailPayload
  /** Asks with `title` and `message`, and resolves with whether the command was queued. */
  confirmAndSend: <Payload, Input>(
    command: Command<Payload, Input>,
    payload: NoInfer<Input>,
    question: Record<'title' | 'message', string>,
  ) => Promise<boolean>
}

export function useInvoiceMail({ invoice, member }: InvoiceProps): InvoiceMail {
  const { records } = useSession()
  const business = useBusiness()
  const queueCommand = useQueueCommand()
  const { id, memberId, delivery, customerEmail, total, amountDue } = invoice
  const recipient = member?.email ?? customerEmail
  const confirmedInvoice = records.findRecord(business.id, invoiceCollection, id)
  return {
    recipient: recipient ?? 'The member',
    canSendMail:
      hasSmtpConnection(business) && delivery?.status !== 'sending' && recipient !== null,
    payload: {
      invoiceId: id,
      memberId,
      expectedTotal: total,
      expectedAmountDue: amountDue,
      expectedRecipient: recipient ?? undefined,
      lastSeenMailCount: confirmedInvoice?.delivery?.number ?? 0,
    },
    confirmAndSend: async (command, payload, question) =>
      (await confirmAction({ ...question, confirmLabel: 'Send', isDestructive: false })) &&
      queueCommand(command, payload),
  }
}
