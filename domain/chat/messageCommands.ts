import { z } from 'zod'
import { attachmentIdsSchema, listAttachmentReferences } from '@domain/attachments/limits'
import { defineCommand, type CommandContext } from '@domain/core/commands/command'
import type { RecordReference } from '@domain/core/records/collection'
import { Refusal } from '@domain/core/refusal'
import { businessCollection } from '@domain/core/tenancy/business'
import { getMembershipId, membershipCollection } from '@domain/core/tenancy/membership'
import { emailSchema } from '@domain/core/values/email'
import { idSchema, newIdSchema } from '@domain/core/values/ids'
import { createTextSchema } from '@domain/core/values/text'
import { SECOND_MS } from '@domain/core/values/time'
import { memberCollection } from '@domain/members/records'
import { isWithinSmsLimit, SMS_LENGTH_MESSAGE } from '@domain/sms/segments'
import { getAccessibleConversation, requireSendable } from './access'
import { appendMessage, MAX_CHAT_TEXT_LENGTH, type NewChatMessage } from './appendMessage'
import { parseMemberId } from './conversationIds'
import { chatMessageCollection, conversationCollection } from './records'
import { restartConversation } from './startCommands'

export const SEND_TIMEOUT_MS = 30 * SECOND_MS

/** The `sentAt` of the newest stored message of another person that the author saw, or 0. */
export const lastSeenSentAtSchema = z.number().min(0).optional()

export function listMessageTargets(ids: {
  conversationId: string
  messageId: string
}): RecordReference[] {
  return [
    [conversationCollection, ids.conversationId],
    [chatMessageCollection, ids.messageId],
  ]
}

/** The server mails replies to the member's current address. */
function listMailReads(conversationId: string, businessId: string): RecordReference[] {
  return [
    [businessCollection, businessId],
    [memberCollection, parseMemberId(conversationId)],
  ]
}

function requireSmsContent(text: string, attachmentIds: string[]): void {
  if (attachmentIds.length > 0) {
    throw new Refusal('invalid-argument', 'A text message cannot have attachments.')
  }
  if (!isWithinSmsLimit(text)) throw new Refusal('invalid-argument', `${SMS_LENGTH_MESSAGE}.`)
}

/** Stores the caller's message, or refuses if it cannot be sent in its conversation. */
export function appendStaffMessage(
  content: Pick<NewChatMessage, 'id' | 'conversationId' | 'text' | 'attachmentIds'>,
  { records, userId }: CommandContext,
): void {
  const conversation = getAccessibleConversation(records, content.conversationId, userId)
  requireSendable(conversation, records.getBusiness())
  if (conversation.kind === 'sms') requireSmsContent(content.text, content.attachmentIds)

  // The phone's cache may lack the membership. The server always has it.
  const sender = records.find(membershipCollection, getMembershipId(records.businessId, userId))
  if (sender && conversation.kind === 'team') {
    const participantNames = { ...conversation.participantNames, [userId]: sender.displayName }
    records.update(conversationCollection, conversation.id, { participantNames })
  }
  const senderName = sender?.displayName ?? ''
  appendMessage(records, { ...content, senderId: userId, senderName, isFromCustomer: false })
}

export const sendChatMessage = defineCommand({
  type: 'sendChatMessage',
  permission: 'editRecords',
  payloadSchema: z
    .object({
      conversationId: idSchema,
      messageId: newIdSchema,
      text: createTextSchema(MAX_CHAT_TEXT_LENGTH),
      attachmentIds: attachmentIdsSchema.default([]),
      lastSeenSentAt: lastSeenSentAtSchema,
      expectedRecipient: emailSchema.optional(),
      /** Mails the message at once. Without it, a visitor is never mailed. */
      shouldMail: z.boolean().default(false),
      /** Texts the thread's number even though its member now has another. */
      isOldNumberAllowed: z.boolean().default(false),
      /** Starts a member chat or an SMS thread again if it was deleted. */
      shouldRestart: z.boolean().default(false),
    })
    .refine(({ text, attachmentIds }) => text !== '' || attachmentIds.length > 0, {
      path: ['text'],
      error: 'Write a message',
    }),
  describe: ({ text }) => ({ title: 'Send a message', text }),
  listTargets: (payload) => listMessageTargets(payload),
  listReads: ({ conversationId, attachmentIds }, businessId) => [
    ...listMailReads(conversationId, businessId),
    ...listAttachmentReferences(attachmentIds),
  ],
  apply({ messageId: id, conversationId, text, attachmentIds, shouldRestart }, context) {
    if (shouldRestart) restartConversation(context.records, conversationId)
    appendStaffMessage({ id, conversationId, text, attachmentIds }, context)
  },
  deadline: {
    timeoutMs: SEND_TIMEOUT_MS,
    isApplied: ({ messageId }, findRecord) =>
      findRecord(chatMessageCollection, messageId) !== undefined,
  },
})

/** Mails the replies that the customer has not read: to a visitor, or again after a failure. */
export const mailChatReplies = defineCommand({
  type: 'mailChatReplies',
  permission: 'editRecords',
  payloadSchema: z.object({ conversationId: idSchema, expectedRecipient: emailSchema.optional() }),
  describe: () => ({ title: 'Email a chat reply' }),
  listTargets: ({ conversationId }) => [[conversationCollection, conversationId]],
  listReads: ({ conversationId }, businessId) => listMailReads(conversationId, businessId),
  apply({ conversationId }, { records, userId }) {
    getAccessibleConversation(records, conversationId, userId)
  },
})
