import { z } from 'zod'
import { customerSchema } from '../../../domain/members/customer'
import { ticketCollection, ticketMessageCollection } from '../../../domain/tickets/records'
import {
  createTextSchema,
  MAX_BODY_LENGTH,
  MAX_SUBJECT_LENGTH,
  truncateText,
} from '../../../domain/values/text'
import { deriveId } from '../database/deriveId'
import { normalizeLabel, sourceIdSchema } from '../storefronts/eventFields'
import { defineStorefrontEventHandler } from '../webhooks/storefrontSource'
import { openTicket } from './openTicket'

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
    const storedMessage = await transaction.load(ticketMessageCollection, id)
    if (storedMessage) return { collection: ticketCollection.name, id: storedMessage.ticketId }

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
    return { collection: ticketCollection.name, id: ticket.id }
  },
})
