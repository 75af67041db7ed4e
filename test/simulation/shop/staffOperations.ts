import { randomUUID } from 'node:crypto'
import { createEdit } from '@domain/core/commands/expectations'
import { formatMoney } from '@domain/core/values/money'

/*
 * An operation returns a command as a screen would build it from the visible records, and `seen`:
 * what that screen showed, by the label under which a conflict shows a newer value.
 */

function replyToTicket({ ticket, confirmedTicket, text, variant }) {
  const { id, customerEmail, status } = ticket
  const payload = {
    ticketId: id,
    messageId: randomUUID(),
    from: 'support@shop.example',
    to: [customerEmail],
    cc: [],
    bcc: [],
    body: text,
    attachmentIds: [],
    status: variant % 2 ? 'pending' : 'resolved',
    expectedStatus: status,
    expectedCustomerEmail: customerEmail,
    lastSeenMessageCount: confirmedTicket.messageCount,
  }
  return { type: 'replyToTicket', payload, seen: { 'Goes to': customerEmail } }
}

function finishTicket({ ticket, confirmedTicket, variant }) {
  const edit = createEdit(ticket, { status: variant % 3 ? 'resolved' : 'closed' })
  const payload = {
    ticketId: ticket.id,
    ...edit,
    lastSeenMessageCount: confirmedTicket.messageCount,
  }
  return { type: 'updateTicket', payload }
}

function addNote({ ticket, text }) {
  const payload = { ticketId: ticket.id, messageId: randomUUID(), body: text, attachmentIds: [] }
  return { type: 'addTicketNote', payload }
}

function correctAddress({ member, stepIndex }) {
  const edit = createEdit(member, { email: `corrected-${stepIndex}@example.com` })
  return { type: 'updateMember', payload: { memberId: member.id, ...edit } }
}

function buildLines({ text, stepIndex }) {
  return [{ name: text, qty: 1, unitPrice: 100 + stepIndex }]
}

function writeInvoice(context) {
  const { invoice, member, variant } = context
  const lines = buildLines(context)
  if (invoice?.status === 'draft' && variant % 4) {
    const payload = { invoiceId: invoice.id, ...createEdit(invoice, { lines }) }
    return { type: 'updateInvoice', payload }
  }
  const fields = {
    memberId: member.id,
    lines,
    taxPercent: 0,
    dueDate: '2099-01-01',
    currency: 'USD',
  }
  return { type: 'createInvoice', payload: { invoiceId: randomUUID(), ...fields } }
}

function mailInvoice(context) {
  const { invoice, confirmedInvoice, invoiceMember } = context
  const type = { draft: 'sendInvoice', sent: 'sendInvoiceReminder' }[invoice?.status]
  if (!type) return writeInvoice(context)
  const recipient = invoiceMember?.email ?? invoice.customerEmail
  const payload = {
    invoiceId: invoice.id,
    memberId: invoice.memberId,
    expectedTotal: invoice.total,
    expectedRecipient: recipient,
    lastSeenMailCount: confirmedInvoice?.delivery?.number ?? 0,
  }
  return { type, payload, seen: { 'Goes to': recipient, Total: formatMoney(invoice.total, 'USD') } }
}

function closeInvoice(context) {
  const { invoice, variant } = context
  if (invoice?.status !== 'sent') return writeInvoice(context)
  const payload = { invoiceId: invoice.id, expectedAmountDue: invoice.amountDue }
  return { type: variant % 2 ? 'voidInvoice' : 'markInvoicePaid', payload }
}

export const OPERATIONS = {
  replyToTicket,
  finishTicket,
  addNote,
  correctAddress,
  writeInvoice,
  mailInvoice,
  closeInvoice,
}
