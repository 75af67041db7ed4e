import type { ChangeSet } from '@domain/core/commands/ChangeSet'
import { memberCollection } from '@domain/members/records'
import type { InvoicePayload } from './defineInvoiceCommand'
import { cancelObsoleteDelivery } from './delivery'
import { getPrintedInvoice } from './parties'
import { invoiceCollection, type Invoice } from './records'
import { getInvoiceForOperation, getToday, UNPAID_STATUSES } from './status'

export function issueInvoice(records: ChangeSet, { invoiceId, memberId }: InvoicePayload): void {
  const draft = getInvoiceForOperation(records, invoiceId, 'send')
  const member =
    memberId && memberId === draft.memberId ? records.find(memberCollection, memberId) : undefined
  const invoice = records.update(invoiceCollection, invoiceId, {
    ...getPrintedInvoice(draft, records.getBusiness(), member),
    status: 'sent',
    issueDate: getToday(records),
  })
  closeIfSettled(records, invoice)
}

/** An issued invoice is paid on the day on which its payments and credits leave nothing due. */
export function closeIfSettled(records: ChangeSet, invoice: Invoice): void {
  const { id, status, amountDue, payments, credits } = invoice
  const lastDate = [...payments, ...credits]
    .map(({ date }) => date)
    .sort()
    .at(-1)
  if (amountDue > 0 || lastDate === undefined || !UNPAID_STATUSES.includes(status)) return
  closeAsPaid(records, id, lastDate)
}

export function closeAsPaid(records: ChangeSet, invoiceId: string, paidDate: string): void {
  const invoice = records.update(invoiceCollection, invoiceId, { status: 'paid', paidDate })
  cancelObsoleteDelivery(records, invoice)
}
