import { z } from 'zod'
import { attachmentIdsSchema, listAttachmentReferences } from '@domain/attachments/limits'
import { defineCommand } from '@domain/core/commands/command'
import type { RecordReference } from '@domain/core/records/collection'
import { Refusal } from '@domain/core/refusal'
import { businessCollection } from '@domain/core/tenancy/business'
import { getMembershipId, membershipCollection } from '@domain/core/tenancy/membership'
import { idSchema, newIdSchema } from '@domain/core/values/ids'
import { createTextSchema } from '@domain/core/values/text'
import { SECOND_MS } from '@domain/core/values/time'
import { memberCollection } from '@domain/members/records'
import { isWithinSmsLimit, SMS_LENGTH_MESSAGE } from '@domain/sms/segments'
import { getAccessibleConversation, requireSendable } from './access'
import { appendMessage, MAX_CHAT_TEXT_LENGTH } from './appendMessage'
import { parseMemberId } from './conversationIds'
import { chatMessageCollection, conversationCollection } from './records'

export const SEND_TIMEOUT_MS = 30 * SECOND_MS

function listMessageTargets(ids: { conversationId: string; messageId: string }): RecordReference[] {
  return [
    [conversationCollection, ids.conversationId],
    [chatMessageCollection, ids.messageId],
  ]
}

function requireSmsContent(text: string, attachmentIds: string[]): void {
  if (attachmentIds.length > 0) {
    throw new Refusal('invalid-argument', 'A text message cannot have attachments.')
  }
  if (!isWithinSmsLimit(text)) throw new Refusal('invalid-argument', `${SMS_LENGTH_MESSAGE}.`)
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
    })
    .refine(({ text, attachmentIds }) => text !== '' || attachmentIds.length > 0, {
      path: ['text'],
      error: 'Write a message',
    }),
  describe: ({ text }) => ({ title: 'Send a message', text }),
  listTargets: (payload) => listMessageTargets(payload),
  listReads: ({ conversationId, attachmentIds }, businessId) => [
    [businessCollection, businessId],
    // The server may mail the message to the member's current address.
    [memberCollection, parseMemberId(conversationId)],
    ...listAttachmentReferences(attachmentIds),
  ],
  apply({ messageId, ...content }, { records, userId }) {
    const conversation = getAccessibleConversation(records, content.conversationId, userId)
    requireSendable(conversation, records.getBusiness())
    if (conversation.kind === 'sms') requireSmsContent(content.text, content.attachmentIds)

    // The phone's cache may lack the membership. The server always has it.
    const sender = records.find(membershipCollection, getMembershipId(records.businessId, userId))
    if (sender && conversation.kind === 'team') {
      const participantNames = { ...conversation.participantNames, [userId]: sender.displayName }
      records.update(conversationCollection, conversation.id, { participantNames })
    }
    appendMessage(records, {
      ...content,
      id: messageId,
      senderId: userId,
      senderName: sender?.displayName ?? '',
      isFromCustomer: false,
    })
  },
  deadline: {
    timeoutMs: SEND_TIMEOUT_MS,
    isApplied: ({ messageId }, findRecord) =>
      findRecord(chatMessageCollection, messageId) !== undefined,
  },
})

/** Resubmits a stored text message whose delivery failed to the gateway. */
export const retrySms = defineCommand({
  type: 'retrySms',
  permission: 'editRecords',
  payloadSchema: z.object({ conversationId: idSchema, messageId: idSchema }),
  describe: () => ({ title: 'Send a text message again' }),
  listTargets: (payload) => listMessageTargets(payload),
  listReads: (_, businessId) => [[businessCollection, businessId]],
  apply({ conversationId, messageId }, { records, userId }) {
    const conversation = getAccessibleConversation(records, conversationId, userId)
    const message = records.find(chatMessageCollection, messageId)
    if (message?.conversationId !== conversationId) {
      throw new Refusal('not-found', 'This message no longer exists.')
    }
    if (message.status !== 'failed') return
    requireSendable(conversation, records.getBusiness())
    records.update(chatMessageCollection, messageId, { status: 'sending', failureReason: null })
    records.update(conversationCollection, conversationId, { hasFailedMessage: false })
  },
})
