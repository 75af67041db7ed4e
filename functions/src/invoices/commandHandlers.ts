import { lockCurrency } from '@domain/businesses/lockCurrency'
import type { Command } from '@domain/core/commands/command'
import { InternalError } from '@domain/core/errors/InternalError'
import { formatMoney } from '@domain/core/values/money'
import { updateSellerDetails } from '@domain/invoices/commands'
import { createCreditNote } from '@domain/invoices/createCreditNote'
import { requireExpectedInvoice } from '@domain/invoices/defineInvoiceCommand'
import { isDeliveryObsolete, type MailPayload } from '@domain/invoices/delivery'
import { createInvoice, updateInvoice } from '@domain/invoices/draftCommands'
import { MAIL_COMMANDS, sendInvoice } from '@domain/invoices/mailCommands'
import { CREDIT_NOTE_PREFIX } from '@domain/invoices/numbers'
import { findInvoicePrintError, getBillToFields, getPrintedInvoice } from '@domain/invoices/parties'
import { markInvoicePaid, recordInvoicePayment } from '@domain/invoices/paymentCommands'
import {
  creditNoteCollection,
  invoiceCollection,
  type InvoiceStatus,
} from '@domain/invoices/records'
import { refuseOnError } from '@domain/invoices/status'
import { deleteInvoice, markInvoiceSent, voidInvoice } from '@domain/invoices/statusCommands'
import { getCustomerFields } from '@domain/members/customer'
import { memberCollection, type Member } from '@domain/members/records'
import { handleCommand, type CommandHandler } from '@functions/core/commands/handlers'
import type { Transaction } from '@functions/core/database/Transaction'
import { queueJob } from '@functions/core/jobs/job'
import { clearFailure } from '@functions/failures/failures'
import { deleteActivity, saveActivity } from '@functions/members/activities'
import { deliverInvoiceJob } from './deliverInvoiceJob'
import { allocateDocumentNumber, requireUnusedNextNumber } from './numbering'

const ACTIVITY_VERBS: Record<InvoiceStatus, string> = {
  draft: 'drafted',
  sent: 'sent',
  overdue: 'sent',
  paid: 'paid',
  void: 'voided',
}

const CLOSING_COMMANDS: Command<{ invoiceId: string }>[] = [
  recordInvoicePayment,
  markInvoicePaid,
  createCreditNote,
  voidInvoice,
]

export const invoiceCommandHandlers: CommandHandler[] = [
  handleCommand(createInvoice, async ({ invoiceId, memberId }, { transaction }) => {
    const customer = getCustomerFields(transaction.get(memberCollection, memberId))
    const { prefix, nextNumber } = transaction.getBusiness().invoicing
    const number = await allocateDocumentNumber(transaction, prefix, nextNumber)
    transaction.update(invoiceCollection, invoiceId, { ...customer, number })
    lockCurrency(transaction)
    await saveInvoiceActivity(transaction, invoiceId)
  }),
  handleCommand(updateInvoice, async ({ invoiceId }, { transaction }) => {
    const member = await loadMember(transaction, invoiceId)
    if (member) transaction.update(invoiceCollection, invoiceId, getCustomerFields(member))
    await saveInvoiceActivity(transaction, invoiceId)
  }),
  ...[sendInvoice, markInvoiceSent].map((command) =>
    handleCommand(command, ({ invoiceId }, { transaction }) =>
      completeIssue(transaction, invoiceId),
    ),
  ),
  ...MAIL_COMMANDS.map((command) =>
    handleCommand(command, (payload, { transaction }) => queueDelivery(transaction, payload)),
  ),
  handleCommand(createCreditNote, async ({ creditNoteId }, { transaction }) => {
    const number = await allocateDocumentNumber(transaction, CREDIT_NOTE_PREFIX)
    transaction.update(creditNoteCollection, creditNoteId, { number })
  }),
  ...CLOSING_COMMANDS.map((command) =>
    handleCommand(command, async ({ invoiceId }, { transaction, previous }) => {
      const invoice = transaction.get(invoiceCollection, invoiceId)
      if (invoice.status === previous.get(invoiceCollection, invoiceId).status) return
      if (isDeliveryObsolete(invoice)) await clearMailFailure(transaction, invoiceId)
      await saveInvoiceActivity(transaction, invoiceId)
    }),
  ),
  handleCommand(deleteInvoice, async ({ invoiceId }, { transaction }) => {
    await deleteActivity(transaction, { kind: 'invoice', refId: invoiceId })
    await clearMailFailure(transaction, invoiceId)
  }),
  handleCommand(updateSellerDetails, async ({ changes }, { transaction }) => {
    if (changes.nextNumber !== undefined) await requireUnusedNextNumber(transaction)
  }),
]

/** Undefined once the member has been deleted. The invoice then relies on its own copy. */
async function loadMember(
  transaction: Transaction,
  invoiceId: string,
): Promise<Member | undefined> {
  const { memberId } = transaction.get(invoiceCollection, invoiceId)
  return memberId === null ? undefined : transaction.load(memberCollection, memberId)
}

async function completeIssue(transaction: Transaction, invoiceId: string): Promise<void> {
  const member = await loadMember(transaction, invoiceId)
  const fields = member && getBillToFields(transaction.get(invoiceCollection, invoiceId), member)
  const invoice = transaction.update(invoiceCollection, invoiceId, fields ?? {})
  refuseOnError(findInvoicePrintError(getPrintedInvoice(invoice, transaction.getBusiness())))
  await saveInvoiceActivity(transaction, invoiceId)
}

/** Mails the member's current address, so that a mistyped one can be corrected before a retry. */
async function queueDelivery(transaction: Transaction, payload: MailPayload): Promise<void> {
  const { invoiceId } = payload
  const member = await loadMember(transaction, invoiceId)
  const invoice = transaction.get(invoiceCollection, invoiceId)
  const { delivery, customerEmail } = invoice
  if (!delivery)
    throw new InternalError(`Invoice ${invoiceId} has no delivery after a mail command`)
  const recipient = member?.email ?? customerEmail ?? ''
  requireExpectedInvoice(payload, invoice, transaction.getBusiness().currency, recipient)
  transaction.update(invoiceCollection, invoiceId, { delivery: { ...delivery, recipient } })
  queueJob(transaction, deliverInvoiceJob, { invoiceId, deliveryNumber: delivery.number })
  await clearMailFailure(transaction, invoiceId)
}

function clearMailFailure(transaction: Transaction, id: string): Promise<void> {
  return clearFailure(transaction, { link: { kind: 'invoice', id } })
}

async function saveInvoiceActivity(transaction: Transaction, invoiceId: string): Promise<void> {
  const member = await loadMember(transaction, invoiceId)
  if (!member) return
  const { number, status, total } = transaction.get(invoiceCollection, invoiceId)
  const amount = formatMoney(total, transaction.getBusiness().currency)
  await saveActivity(transaction, {
    memberId: member.id,
    customerName: member.name,
    kind: 'invoice',
    refId: invoiceId,
    summary: `Invoice ${number} ${ACTIVITY_VERBS[status]} · ${amount}`,
    at: transaction.now,
  })
}
