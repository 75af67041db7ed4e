import { z } from 'zod'
import { businessRecordSchema, defineCollection } from '@domain/core/records/collection'
import {
  createTextSchema,
  MAX_BODY_LENGTH,
  MAX_SUBJECT_LENGTH,
  truncateText,
} from '@domain/core/values/text'
import { customerSchema } from '@domain/members/customer'
import { ticketCollection } from '@domain/tickets/records'
import { deriveId } from '@functions/core/database/deriveId'
import { normalizeLabel, sourceIdSchema } from '@functions/webhooks/eventFields'
import { defineStorefrontEventHandler } from '@functions/webhooks/storefrontSource'
import { openTicket } from './openTicket'

/** It outlives the ticket, so that a redelivered event does not bring a deleted one back. */
export const contactFormReceiptCollection = defineCollection({
  name: 'contactFormReceipts',
  noun: 'ticket',
  isPrivate: true,
  schema: businessRecordSchema.extend({ ticketId: z.string() }),
})

export const contactFormHandler = defineStorefrontEventHandler({
  type: 'ticket',
  schema: z.object({
    id: sourceIdSchema,
    customer: customerSchema,
    subject: z.string(),
    body: createTextSchema(MAX_BODY_LENGTH),
  }),
  async ingest({ id: sourceId, customer, subject, body }, transaction) {
    const id = deriveId(transaction.businessId, 'contactForm', sourceId)
    const receipt = await transaction.load(contactFormReceiptCollection, id)
    if (receipt) return { collection: ticketCollection.name, id: receipt.ticketId }

    const ticket = await openTicket(transaction, {
      id,
      customer,
      fields: {
        direction: 'in',
        from: customer.email,
        fromName: normalizeLabel(customer.name ?? ''),
        to: [],
        cc: [],
        bcc: [],
        subject: truncateText(subject, MAX_SUBJECT_LENGTH),
        body,
        replyText: body,
        attachmentIds: [],
      },
    })
    transaction.create(contactFormReceiptCollection, id, { ticketId: ticket.id })
    return { collection: ticketCollection.name, id: ticket.id }
  },
})
