import type { Command } from '@domain/core/commands/command'
import { Refusal } from '@domain/core/refusal'
import { defineInvoiceCommand } from './defineInvoiceCommand'
import {
  creditNoteMailPayloadSchema,
  hasFailedDelivery,
  mailPayloadSchema,
  startDelivery,
  type MailPayload,
} from './delivery'
import { invoiceCollection } from './records'
import { getInvoiceForOperation } from './status'
import { issueInvoice } from './transitions'

export const sendInvoice = defineInvoiceCommand({
  type: 'sendInvoice',
  title: 'Send invoice',
  payloadSchema: mailPayloadSchema,
  apply(payload, context) {
    issueInvoice(context.records, payload)
    startDelivery(payload, context, { kind: 'invoice' })
  },
})

export const resendInvoice = defineInvoiceCommand({
  type: 'resendInvoice',
  title: 'Send invoice again',
  payloadSchema: mailPayloadSchema,
  apply(payload, context) {
    getInvoiceForOperation(context.records, payload.invoiceId, 'resend')
    startDelivery(payload, context, { kind: 'invoice' })
  },
})

export const sendInvoiceReminder = defineInvoiceCommand({
  type: 'sendInvoiceReminder',
  title: 'Send invoice reminder',
  payloadSchema: mailPayloadSchema,
  apply(payload, context) {
    getInvoiceForOperation(context.records, payload.invoiceId, 'remind')
    startDelivery(payload, context, { kind: 'reminder' })
  },
})

export const sendCreditNote = defineInvoiceCommand({
  type: 'sendCreditNote',
  title: 'Send credit note',
  payloadSchema: creditNoteMailPayloadSchema,
  apply(payload, context) {
    const { invoiceId, creditNoteId } = payload
    const { credits } = context.records.get(invoiceCollection, invoiceId)
    if (!credits.some(({ id }) => id === creditNoteId)) {
      throw new Refusal('not-found', 'This invoice has no such credit note.')
    }
    startDelivery(payload, context, { kind: 'creditNote', creditNoteId })
  },
})

export const retryInvoiceDelivery = defineInvoiceCommand({
  type: 'retryInvoiceDelivery',
  title: 'Send invoice email again',
  payloadSchema: mailPayloadSchema,
  apply(payload, context) {
    const invoice = context.records.get(invoiceCollection, payload.invoiceId)
    if (!invoice.delivery || !hasFailedDelivery(invoice)) {
      throw new Refusal('failed-precondition', 'This invoice has no failed email to send again.')
    }
    startDelivery(payload, context, invoice.delivery)
  },
})

/** The server checks their `expected…` fields, because only it knows the member's address. */
export const MAIL_COMMANDS: Command<MailPayload>[] = [
  sendInvoice,
  resendInvoice,
  sendInvoiceReminder,
  sendCreditNote,
  retryInvoiceDelivery,
]
