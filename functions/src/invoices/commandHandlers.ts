import { lockCurrency } from '@domain/businesses/lockCurrency'
import { Refusal } from '@domain/core/refusal'
import { formatMoney } from '@domain/core/values/money'
import { createInvoice, updateInvoice } from '@domain/invoices/draftCommands'
import { invoiceCollection, type InvoiceStatus } from '@domain/invoices/records'
import {
  deleteInvoice,
  markInvoicePaid,
  markInvoiceSent,
  retryInvoiceDelivery,
  sendInvoice,
  sendInvoiceReminder,
  voidInvoice,
} from '@domain/invoices/statusCommands'
import { getCustomerFields } from '@domain/members/customer'
import { memberCollection, type Member } from '@domain/members/records'
import { handleCommand, type CommandHandler } from '@functions/core/commands/handlers'
import { allocateNumber } from '@functions/core/database/allocateNumber'
import type { Transaction } from '@functions/core/database/Transaction'
import { queueJob } from '@functions/core/jobs/job'
import { deleteActivity, saveActivity } from '@functions/members/activities'
import { deliverInvoiceJob } from './deliverInvoiceJob'

const ACTIVITY_VERBS: Record<InvoiceStatus, string> = {
  draft: 'drafted',
  sent: 'sent',
  overdue: 'sent',
  paid: 'paid',
  void: 'voided',
}

export const invoiceCommandHandlers: CommandHandler[] = [
  handleCommand(createInvoice, async ({ invoiceId, memberId }, { transaction }) => {
    if (!transaction.find(memberCollection, memberId)) {
      throw new Refusal('not-found', 'This member no longer exists.')
    }
    lockCurrency(transaction)
    await assignNumber(transaction, invoiceId)
    await saveInvoiceActivity(transaction, invoiceId)
  }),
  handleCommand(sendInvoice, async ({ invoiceId }, { transaction }) => {
    await copyMemberDetails(transaction, invoiceId)
    await queueDelivery(transaction, invoiceId)
    await saveInvoiceActivity(transaction, invoiceId)
  }),
  handleCommand(updateInvoice, async ({ invoiceId }, { transaction }) => {
    await copyMemberDetails(transaction, invoiceId)
    await saveInvoiceActivity(transaction, invoiceId)
  }),
  handleCommand(markInvoiceSent, async ({ invoiceId }, { transaction }) => {
    await copyMemberDetails(transaction, invoiceId)
    await saveInvoiceActivity(transaction, invoiceId)
  }),
  ...[markInvoicePaid, voidInvoice].map((command) =>
    handleCommand(command, ({ invoiceId }, { transaction }) =>
      saveInvoiceActivity(transaction, invoiceId),
    ),
  ),
  ...[sendInvoiceReminder, retryInvoiceDelivery].map((command) =>
    handleCommand(command, ({ invoiceId }, { transaction }) =>
      queueDelivery(transaction, invoiceId),
    ),
  ),
  handleCommand(deleteInvoice, ({ invoiceId }, { transaction }) =>
    deleteActivity(transaction, { kind: 'invoice', refId: invoiceId }),
  ),
]

async function assignNumber(transaction: Transaction, invoiceId: string): Promise<void> {
  const digits = String(await allocateNumber(transaction, 'invoices')).padStart(4, '0')
  transaction.update(invoiceCollection, invoiceId, { number: `INV-${digits}` })
}

/** Undefined once the member has been deleted. The invoice then relies on its own copy. */
async function loadMember(
  transaction: Transaction,
  invoiceId: string,
): Promise<Member | undefined> {
  const { memberId } = transaction.get(invoiceCollection, invoiceId)
  return memberId === null ? undefined : transaction.load(memberCollection, memberId)
}

async function copyMemberDetails(transaction: Transaction, invoiceId: string): Promise<void> {
  const member = await loadMember(transaction, invoiceId)
  if (member) transaction.update(invoiceCollection, invoiceId, getCustomerFields(member))
}

/** Mails the member's current address, so that a mistyped one can be corrected before a retry. */
async function queueDelivery(transaction: Transaction, invoiceId: string): Promise<void> {
  const member = await loadMember(transaction, invoiceId)
  const { delivery } = transaction.get(invoiceCollection, invoiceId)
  if (member && delivery) {
    transaction.update(invoiceCollection, invoiceId, {
      delivery: { ...delivery, recipient: member.email },
    })
  }
  queueJob(transaction, deliverInvoiceJob, { invoiceId })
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
