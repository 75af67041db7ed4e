import { z } from 'zod'
import { defineCommand, type CommandContext } from '@domain/core/commands/command'
import { Refusal } from '@domain/core/refusal'
import { businessCollection } from '@domain/core/tenancy/business'
import { idSchema, newIdSchema } from '@domain/core/values/ids'
import { formatPhone } from '@domain/core/values/phone'
import { getAccessibleConversation, requireSendable } from './access'
import { getSmsThreadId } from './conversationIds'
import { revertFailure, setFailureMark } from './failedMessages'
import { appendStaffMessage, listMessageTargets } from './messageCommands'
import { chatMessageCollection, conversationCollection, type ChatMessage } from './records'
import { e164Schema, saveConversation } from './startCommands'

const messageIdsSchema = z.object({ conversationId: idSchema, messageId: idSchema })

/** Undefined once the text has been sent again, so that two people cannot both do that. */
function findFailedSms(
  { conversationId, messageId }: z.infer<typeof messageIdsSchema>,
  { records, userId }: CommandContext,
): ChatMessage | undefined {
  getAccessibleConversation(records, conversationId, userId)
  const message = records.find(chatMessageCollection, messageId)
  if (message?.conversationId !== conversationId) {
    throw new Refusal('not-found', 'This message no longer exists.')
  }
  return message.status === 'failed' && message.resentToPhone === null ? message : undefined
}

/** Resubmits a stored text message whose delivery failed to the gateway. */
export const retrySms = defineCommand({
  type: 'retrySms',
  permission: 'editRecords',
  payloadSchema: messageIdsSchema.extend({ isOldNumberAllowed: z.boolean().default(false) }),
  describe: () => ({ title: 'Send a text message again' }),
  listTargets: (payload) => listMessageTargets(payload),
  listReads: (_, businessId) => [[businessCollection, businessId]],
  apply(payload, context) {
    const { records } = context
    const message = findFailedSms(payload, context)
    if (!message) return
    const thread = records.get(conversationCollection, message.conversationId)
    requireSendable(thread, records.getBusiness())
    records.update(chatMessageCollection, message.id, { status: 'sending', failureReason: null })
    revertFailure(records, message)
  },
})

/** Sends a copy of a failed text, `newMessageId`, in the thread of `phone`. */
export const readdressSms = defineCommand({
  type: 'readdressSms',
  permission: 'editRecords',
  payloadSchema: messageIdsSchema.extend({ phone: e164Schema, newMessageId: newIdSchema }),
  describe: ({ phone }) => ({ title: `Send a text message again, to ${formatPhone(phone)}` }),
  listTargets: (payload, businessId) => [
    ...listMessageTargets(payload),
    [conversationCollection, getSmsThreadId(businessId, payload.phone)],
    [chatMessageCollection, payload.newMessageId],
  ],
  listReads: (_, businessId) => [[businessCollection, businessId]],
  apply(payload, context) {
    const { records } = context
    const { phone, newMessageId: id } = payload
    const message = findFailedSms(payload, context)
    if (!message) return
    const conversationId = getSmsThreadId(records.businessId, phone)
    saveConversation(records, conversationId, { kind: 'sms', phone })
    appendStaffMessage({ id, conversationId, text: message.text, attachmentIds: [] }, context)
    records.update(chatMessageCollection, message.id, { resentToPhone: phone })
    revertFailure(records, message)
  },
})

/** The text stays failed, but no longer marks its thread. */
export const dismissFailedSms = defineCommand({
  type: 'dismissFailedSms',
  permission: 'editRecords',
  payloadSchema: messageIdsSchema,
  describe: () => ({ title: 'Dismiss a failed text message' }),
  listTargets: (payload) => listMessageTargets(payload),
  apply(payload, context) {
    const message = findFailedSms(payload, context)
    if (message) setFailureMark(context.records, message, false)
  },
})
