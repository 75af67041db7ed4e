import { Refusal } from '@domain/core/refusal'
import {
  defineInvoiceCommand,
  invoicePayloadSchema,
  requireExpectedInvoice,
} from './defineInvoiceCommand'
import { cancelObsoleteDelivery } from './delivery'
import { invoiceCollection } from './records'
import { getInvoiceForOperation, getToday } from './status'
import { issueInvoice } from './transitions'

/** For an invoice that reaches the customer in another way than by mail from Tilldesk. */
export const markInvoiceSent = defineInvoiceCommand({
  type: 'markInvoiceSent',
  title: 'Mark invoice as sent',
  payloadSchema: invoicePayloadSchema,
  apply(payload, { records }) {
    const draft = getInvoiceForOperation(records, payload.invoiceId, 'send')
    requireExpectedInvoice(payload, draft, records.getBusiness().currency)
    issueInvoice(records, payload)
  },
})

export const voidInvoice = defineInvoiceCommand({
  type: 'voidInvoice',
  title: 'Void invoice',
  payloadSchema: invoicePayloadSchema,
  apply(payload, { records }) {
    const invoice = getInvoiceForOperation(records, payload.invoiceId, 'void')
    requireExpectedInvoice(payload, invoice, records.getBusiness().currency)
    cancelObsoleteDelivery(
      records,
      records.update(invoiceCollection, invoice.id, {
        status: 'void',
        voidDate: getToday(records),
      }),
    )
  },
})

export const deleteInvoice = defineInvoiceCommand({
  type: 'deleteInvoice',
  title: 'Delete invoice',
  permission: 'deleteInvoices',
  payloadSchema: invoicePayloadSchema,
  apply({ invoiceId }, { records }) {
    if (!records.find(invoiceCollection, invoiceId)) return
    if (getInvoiceForOperation(records, invoiceId, 'delete').delivery?.isTransmitting) {
      throw new Refusal(
        'failed-precondition',
        'This invoice is being emailed, so it was not deleted.',
      )
    }
    records.delete(invoiceCollection, invoiceId)
  },
})
