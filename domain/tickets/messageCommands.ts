import { z } from 'zod'
import { attachmentIdsSchema, listAttachmentReferences } from '@domain/attachments/limits'
import { defineCommand, type CommandContext } from '@domain/core/commands/command'
import type { RecordReference } from '@domain/core/records/collection'
import { businessCollection } from '@domain/core/tenancy/business'
import { idSchema, newIdSchema } from '@domain/core/values/ids'
import { createPreview, createTextSchema, MAX_BODY_LENGTH } from '@domain/core/values/text'
import { timestampSchema } from '@domain/core/values/time'
import {
  createOutboundFields,
  createReplySubject,
  outgoingMailSchema,
} from '@domain/mail/outgoingMail'
import { ticketCollection, ticketMessageCollection, ticketStatusSchema } from './records'

function listMessageTargets(ticketId: string, messageId: string): RecordReference[] {
  return [
    [ticketCollection, ticketId],
    [ticketMessageCollection, messageId],
  ]
}

export const replyToTicket = defineCommand({
  type: 'replyToTicket',
  permission: 'editRecords',
  payloadSchema: outgoingMailSchema.extend({
    ticketId: idSchema,
    /** The ticket's status after the reply. */
    status: ticketStatusSchema.optional(),
    /** The `lastCustomerReplyAt` that the author saw. After a later reply, `status` is ignored. */
    seenCustomerReplyAt: timestampSchema.optional(),
  }),
  describe: ({ to, body }) => ({ title: `Reply to ${to.join(', ')}`, text: body }),
  listTargets: ({ ticketId, messageId }) => listMessageTargets(ticketId, messageId),
  listReads: ({ attachmentIds }, businessId) => [
    [businessCollection, businessId],
    ...listAttachmentReferences(attachmentIds),
  ],
  apply({ ticketId, status, seenCustomerReplyAt = Infinity, ...mail }, context) {
    const { records } = context
    const ticket = records.get(ticketCollection, ticketId)
    const fields = createOutboundFields(mail, createReplySubject(ticket.subject), context)
    records.create(ticketMessageCollection, mail.messageId, { ...fields, ticketId })
    const hasUnseenReply = (ticket.lastCustomerReplyAt ?? 0) > seenCustomerReplyAt
    records.update(ticketCollection, ticketId, {
      status: hasUnseenReply ? undefined : status,
      preview: createPreview(mail.body),
      lastMessageAt: records.now,
    })
  },
})

export const noteSchema = z.object({
  ticketId: idSchema,
  messageId: newIdSchema,
  body: createTextSchema(MAX_BODY_LENGTH, 'Write the note'),
  attachmentIds: attachmentIdsSchema,
})

export function createNote(
  { messageId, ...note }: z.infer<typeof noteSchema>,
  { records, userId }: CommandContext,
): void {
  const { preview } = records.get(ticketCollection, note.ticketId)
  records.create(ticketMessageCollection, messageId, {
    ...note,
    direction: 'note',
    authorId: userId,
    from: '',
    to: [],
    cc: [],
    bcc: [],
  })
  records.update(ticketCollection, note.ticketId, { preview: preview || createPreview(note.body) })
}

export const addTicketNote = defineCommand({
  type: 'addTicketNote',
  permission: 'editRecords',
  payloadSchema: noteSchema,
  describe: ({ body }) => ({ title: 'Add internal note', text: body }),
  listTargets: ({ ticketId, messageId }) => listMessageTargets(ticketId, messageId),
  listReads: ({ attachmentIds }) => listAttachmentReferences(attachmentIds),
  apply: createNote,
})
