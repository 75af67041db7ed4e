import { z } from 'zod'
import { listAttachmentReferences } from '@domain/attachments/limits'
import { defineCommand, type Command } from '@domain/core/commands/command'
import type { RecordReference } from '@domain/core/records/collection'
import { Refusal } from '@domain/core/refusal'
import { businessCollection } from '@domain/core/tenancy/business'
import { idSchema, newIdSchema } from '@domain/core/values/ids'
import { createLineSchema, formatCount, MAX_SUBJECT_LENGTH } from '@domain/core/values/text'
import {
  createOutboundFields,
  createReplyFields,
  outgoingMailSchema,
  replyMailSchema,
} from '@domain/mail/outgoingMail'
import {
  hasUnseenMessages,
  lastSeenCountsSchema,
  threadIdsSchema,
  threadProgressSchema,
} from '@domain/mail/threadProgress'
import { createTicketRecord } from '@domain/tickets/createTicketRecord'
import { ticketCollection } from '@domain/tickets/records'
import { appendMessage, markThreadAnswered } from './appendMessage'
import { emailMessageCollection, emailThreadCollection, mailFolderSchema } from './records'

function listThreadTargets(threadIds: string[]): RecordReference[] {
  return threadIds.map((id) => [emailThreadCollection, id])
}

function listMessageTargets(threadId: string, messageId: string): RecordReference[] {
  return [
    [emailThreadCollection, threadId],
    [emailMessageCollection, messageId],
  ]
}

/** Starts a thread in Sent. A forward is such a mail, with the files of another message. */
export const sendEmail = defineCommand({
  type: 'sendEmail',
  permission: 'editRecords',
  payloadSchema: outgoingMailSchema.extend({
    threadId: newIdSchema,
    subject: createLineSchema(MAX_SUBJECT_LENGTH, 'Enter a subject'),
  }),
  describe: ({ subject, body }) => ({ title: `Send email “${subject}”`, text: body }),
  listTargets: ({ threadId, messageId }) => listMessageTargets(threadId, messageId),
  listReads: ({ attachmentIds }, businessId) => [
    [businessCollection, businessId],
    ...listAttachmentReferences(attachmentIds),
  ],
  apply({ threadId, subject, ...mail }, context) {
    const fields = createOutboundFields(mail, subject, context)
    context.records.create(emailThreadCollection, threadId, {
      subject,
      folder: 'sent',
      unread: false,
      participants: [],
      contactEmail: mail.to[0],
      lastMessageAt: context.records.now,
    })
    appendMessage(context.records, threadId, mail.messageId, fields)
  },
})

export const replyToEmail = defineCommand({
  type: 'replyToEmail',
  permission: 'editRecords',
  payloadSchema: replyMailSchema.extend({ threadId: idSchema }),
  describe: ({ body }) => ({ title: 'Reply to email', text: body }),
  listTargets: ({ threadId, messageId }) => listMessageTargets(threadId, messageId),
  listReads: ({ attachmentIds }, businessId) => [
    [businessCollection, businessId],
    ...listAttachmentReferences(attachmentIds),
  ],
  apply({ threadId, ...reply }, context) {
    const { records } = context
    const thread = records.find(emailThreadCollection, threadId)
    // The server adds the reply to the ticket that the thread has become, or refuses it.
    if (!thread) return
    const fields = createReplyFields(reply, thread.subject, context)
    markThreadAnswered(records, appendMessage(records, threadId, reply.messageId, fields))
  },
})

export const updateEmailThreads = defineCommand({
  type: 'updateEmailThreads',
  permission: 'editRecords',
  payloadSchema: z.object({
    threadIds: threadIdsSchema,
    changes: z.object({ folder: mailFolderSchema, unread: z.boolean() }).partial(),
    lastSeenMessageCounts: lastSeenCountsSchema,
    /** Leaves a thread with unseen messages unchanged, without a conflict. */
    shouldSkipUnseen: z.boolean().optional(),
  }),
  describe: ({ threadIds, changes }) => ({
    title: `${changes.folder ? 'Move' : 'Mark'} ${formatCount(threadIds.length, 'conversation')}`,
  }),
  listTargets: ({ threadIds }) => listThreadTargets(threadIds),
  apply({ threadIds, changes, lastSeenMessageCounts }, { records, userId }) {
    for (const id of threadIds) {
      const thread = records.find(emailThreadCollection, id)
      // A missing thread does not block the others. For unseen messages, the server refuses.
      if (!thread || hasUnseenMessages(thread, lastSeenMessageCounts?.[id], userId)) continue
      records.update(emailThreadCollection, id, changes)
    }
  },
})

export const deleteEmailThreads = defineCommand({
  type: 'deleteEmailThreads',
  permission: 'editRecords',
  payloadSchema: z.object({ threadIds: threadIdsSchema }),
  describe: ({ threadIds }) => ({
    title: `Delete ${formatCount(threadIds.length, 'conversation')}`,
  }),
  listTargets: ({ threadIds }) => listThreadTargets(threadIds),
  apply({ threadIds }, { records }) {
    for (const id of threadIds) {
      const thread = records.find(emailThreadCollection, id)
      if (thread && thread.folder !== 'trash') {
        throw new Refusal(
          'failed-precondition',
          'Only conversations in Trash can be deleted for good.',
        )
      }
      records.delete(emailThreadCollection, id)
    }
  },
})

/** Replaces the thread with a ticket. The server moves the messages. */
export const convertEmailThread = defineCommand({
  type: 'convertEmailThread',
  permission: 'editRecords',
  payloadSchema: z.object({ threadId: idSchema, ticketId: newIdSchema }),
  describe: () => ({ title: 'Convert email to ticket' }),
  listTargets: ({ threadId, ticketId }) => [
    [emailThreadCollection, threadId],
    [ticketCollection, ticketId],
  ],
  apply({ threadId, ticketId }, { records }) {
    const thread = records.get(emailThreadCollection, threadId)
    createTicketRecord(records, ticketId, {
      ...threadProgressSchema.parse(thread),
      memberId: thread.memberId,
      customerName: thread.contactName,
      customerEmail: thread.contactEmail,
      subject: thread.subject,
      preview: thread.preview,
      lastCustomerReplyAt: thread.lastReceivedAt,
    })
    records.delete(emailThreadCollection, threadId)
  },
})

export const inboxCommands: Command[] = [
  sendEmail,
  replyToEmail,
  updateEmailThreads,
  deleteEmailThreads,
  convertEmailThread,
]
