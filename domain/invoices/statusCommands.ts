import { z } from 'zod'
import type { ChangeSet } from '@domain/core/commands/ChangeSet'
import { defineCommand, type Command } from '@domain/core/commands/command'
import { Refusal } from '@domain/core/refusal'
import { businessCollection } from '@domain/core/tenancy/business'
import type { Permission } from '@domain/core/tenancy/permissions'
import { idSchema } from '@domain/core/values/ids'
import { getDay } from '@domain/core/values/time'
import { memberCollection } from '@domain/members/records'
import { getInvoiceSeller } from './parties'
import { invoiceCollection, type Invoice, type InvoiceDelivery } from './records'
import { getInvoiceForOperation } from './status'

export const invoiceIdPayloadSchema = z.object({ invoiceId: idSchema })

const statusPayloadSchema = invoiceIdPayloadSchema.extend({
  /** Only orders the command after a queued edit of the member, whose details the server copies. */
  memberId: idSchema.nullish(),
})
type StatusPayload = z.infer<typeof statusPayloadSchema>

export type StatusCommand = Command<StatusPayload, StatusPayload>

interface StatusCommandDefinition {
  type: string
  title: string
  permission?: Permission
  apply: (records: ChangeSet, invoiceId: string) => void
}

function defineStatusCommand(definition: StatusCommandDefinition): StatusCommand {
  const { type, title, permission = 'editRecords', apply } = definition
  return defineCommand({
    type,
    permission,
    payloadSchema: statusPayloadSchema,
    describe: () => ({ title }),
    listTargets: ({ invoiceId }) => [[invoiceCollection, invoiceId]],
    listReads: ({ memberId }, businessId) => [
      [businessCollection, businessId],
      [memberCollection, memberId],
    ],
    apply: ({ invoiceId }, { records }) => apply(records, invoiceId),
  })
}

export const sendInvoice = defineStatusCommand({
  type: 'sendInvoice',
  title: 'Send invoice',
  apply: (records, invoiceId) =>
    startDelivery(records, issueInvoice(records, invoiceId), 'invoice'),
})

/** For an invoice that reaches the customer in another way than by mail from Tilldesk. */
export const markInvoiceSent = defineStatusCommand({
  type: 'markInvoiceSent',
  title: 'Mark invoice as sent',
  apply: issueInvoice,
})

export const sendInvoiceReminder = defineStatusCommand({
  type: 'sendInvoiceReminder',
  title: 'Send invoice reminder',
  apply(records, invoiceId) {
    startDelivery(records, getInvoiceForOperation(records, invoiceId, 'remind'), 'reminder')
  },
})

export const retryInvoiceDelivery = defineStatusCommand({
  type: 'retryInvoiceDelivery',
  title: 'Send invoice email again',
  apply(records, invoiceId) {
    const invoice = records.get(invoiceCollection, invoiceId)
    if (invoice.delivery?.status !== 'failed') {
      throw new Refusal('failed-precondition', 'This invoice has no failed email to send again.')
    }
    startDelivery(records, invoice, invoice.delivery.kind)
  },
})

export const markInvoicePaid = defineStatusCommand({
  type: 'markInvoicePaid',
  title: 'Mark invoice as paid',
  apply(records, invoiceId) {
    const invoice = getInvoiceForOperation(records, invoiceId, 'markPaid')
    if (invoice.delivery?.kind === 'reminder') cancelDelivery(records, invoice)
    records.update(invoiceCollection, invoiceId, { status: 'paid', paidDate: getToday(records) })
  },
})

export const voidInvoice = defineStatusCommand({
  type: 'voidInvoice',
  title: 'Void invoice',
  apply(records, invoiceId) {
    cancelDelivery(records, getInvoiceForOperation(records, invoiceId, 'void'))
    records.update(invoiceCollection, invoiceId, { status: 'void' })
  },
})

export const deleteInvoice = defineStatusCommand({
  type: 'deleteInvoice',
  title: 'Delete invoice',
  permission: 'deleteInvoices',
  apply(records, invoiceId) {
    if (!records.find(invoiceCollection, invoiceId)) return
    records.delete(invoiceCollection, getInvoiceForOperation(records, invoiceId, 'delete').id)
  },
})

function issueInvoice(records: ChangeSet, invoiceId: string): Invoice {
  const draft = getInvoiceForOperation(records, invoiceId, 'send')
  return records.update(invoiceCollection, invoiceId, {
    status: 'sent',
    issueDate: getToday(records),
    seller: getInvoiceSeller(draft, records.getBusiness()),
  })
}

function startDelivery(records: ChangeSet, invoice: Invoice, kind: InvoiceDelivery['kind']): void {
  if (invoice.delivery?.status === 'sending') {
    throw new Refusal('failed-precondition', 'An email for this invoice is already on its way.')
  }
  const recipient = invoice.customerEmail ?? ''
  records.update(invoiceCollection, invoice.id, {
    delivery: { kind, status: 'sending', recipient, error: null, date: getToday(records) },
  })
}

/** Drops a mail that has not been sent yet. Its job then finds nothing to send. */
function cancelDelivery(records: ChangeSet, invoice: Invoice): void {
  if (invoice.delivery?.status === 'sent') return
  records.update(invoiceCollection, invoice.id, { delivery: null })
}

function getToday(records: ChangeSet): string {
  return getDay(records.now, records.getBusiness().timeZone)
}
