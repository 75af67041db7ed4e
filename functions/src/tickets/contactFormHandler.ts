import { z } from 'zod'
import {
  businessRecordSchema,
  defineCollection,
  type RecordOf,
} from '@domain/core/records/collection'
import {
  createTextSchema,
  MAX_BODY_LENGTH,
  MAX_SUBJECT_LENGTH,
  truncateText,
} from '@domain/core/values/text'
import { emailThreadCollection } from '@domain/inbox/records'
import { customerSchema } from '@domain/members/customer'
import { ticketCollection } from '@domain/tickets/records'
import { sendAwayMail } from '@functions/away/sendAwayMail'
import { isSenderBlocked } from '@functions/blockedSenders/blockList'
import { deriveId } from '@functions/core/database/deriveId'
import { addMessageToFolder } from '@functions/mail/addMessageToFolder'
import { normalizeLabel, sourceIdSchema } from '@functions/webhooks/eventFields'
import { defineStorefrontEventHandler } from '@functions/webhooks/storefrontSource'
import type { WebhookResult } from '@functions/webhooks/webhookSource'
import { openTicket, type InboundTicketMessage } from './openTicket'

/** It outlives the ticket, so that a redelivered event does not bring a deleted one back. */
export const contactFormReceiptCollection = defineCollection({
  name: 'contactFormReceipts',
  noun: 'ticket',
  isPrivate: true,
  schema: businessRecordSchema.extend({
    /** The id of an inbox thread if `isBlocked`. */
    ticketId: z.string(),
    isBlocked: z.boolean().default(false),
  }),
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
    const [receipt] = await Promise.all([
      transaction.load(contactFormReceiptCollection, id),
      transaction.loadBusiness(),
    ])
    if (receipt) return getResult(receipt)

    const message: InboundTicketMessage = {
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
    }
    const isBlocked = await isSenderBlocked(transaction, customer.email)
    const ticket = isBlocked ? undefined : await openTicket(transaction, message)
    if (ticket) await sendAwayMail(transaction, ticket, id, customer.email)
    const { id: ticketId } = ticket ?? addMessageToFolder(transaction, message, 'trash')
    return getResult(transaction.create(contactFormReceiptCollection, id, { ticketId, isBlocked }))
  },
})

function getResult({
  ticketId,
  isBlocked,
}: RecordOf<typeof contactFormReceiptCollection>): WebhookResult {
  return { collection: (isBlocked ? emailThreadCollection : ticketCollection).name, id: ticketId }
}
