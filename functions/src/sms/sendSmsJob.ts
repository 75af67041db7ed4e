import { randomUUID } from 'node:crypto'
import { z } from 'zod'
import { getNewPhone, NO_GATEWAY_REASON, OPTED_OUT_REASON } from '@domain/chat/access'
import {
  chatMessageCollection,
  conversationCollection,
  type ChatMessage,
} from '@domain/chat/records'
import { readConversationMember } from '@functions/chat/conversationMember'
import { messagesByStatusQuery } from '@functions/chat/queries'
import { readConnectionSettings } from '@functions/connections/connectionSettings'
import { recordConnectionStatus } from '@functions/connections/recordConnectionStatus'
import { readPage, readRecord } from '@functions/core/database/readRecords'
import type { Transaction } from '@functions/core/database/Transaction'
import { defineJob, JobFailure, queueJob, type JobContext } from '@functions/core/jobs/job'
import { ignorePermanentFailure, SmsGateway } from './gateway'
import { recordSmsFailure } from './recordSmsFailure'
import { selectSender } from './selectSender'

const optionsSchema = z.object({
  messageId: z.string(),
  isOldNumberAllowed: z.boolean().default(false),
})
type SmsOptions = z.infer<typeof optionsSchema>

export const sendSmsJob = defineJob({
  kind: 'sendSms',
  payloadSchema: optionsSchema.extend({ gatewayMessageId: z.string() }),
  // The gateway sends one message for each `gatewayMessageId`.
  isIdempotent: true,
  async run(options, context) {
    const { messageId } = options
    const { server, businessId } = context
    const message = await readRecord(server.firestore, businessId, chatMessageCollection, messageId)
    if (message?.status === 'sending') await deliverMessage(message, options, context)
  },
  async recordOutcome({ messageId, gatewayMessageId }, transaction, failureReason) {
    const message = await transaction.load(chatMessageCollection, messageId)
    // A delivery report may have been received first.
    if (message?.status !== 'sending' || message.gatewayMessageId !== gatewayMessageId) return
    if (failureReason !== null) return recordSmsFailure(transaction, message, failureReason)
    transaction.update(chatMessageCollection, messageId, { status: 'sent' })
  },
})

/** A retry keeps the gateway's id, because the failed attempt may have reached the gateway. */
export function queueSms(transaction: Transaction, options: SmsOptions): void {
  const { messageId } = options
  const message = transaction.get(chatMessageCollection, messageId)
  const gatewayMessageId = message.gatewayMessageId ?? randomUUID()
  transaction.update(chatMessageCollection, messageId, { gatewayMessageId })
  queueJob(transaction, sendSmsJob, { ...options, gatewayMessageId })
}

async function deliverMessage(
  message: ChatMessage,
  { isOldNumberAllowed }: SmsOptions,
  { server, businessId }: JobContext,
): Promise<void> {
  const { conversationId, sentAt } = message
  const [settings, thread, earlierMessages] = await Promise.all([
    readConnectionSettings(server, businessId, 'sms'),
    readRecord(server.firestore, businessId, conversationCollection, conversationId),
    readPage(
      server.firestore,
      messagesByStatusQuery({ businessId, conversationId, status: 'sending', sentAt }),
    ),
  ])
  const phone = thread?.phone
  if (!phone) return
  if (thread.isOptedOut) throw new JobFailure(OPTED_OUT_REASON, { isTemporary: false })
  if (!settings) throw new JobFailure(NO_GATEWAY_REASON, { isTemporary: false })
  if (!isOldNumberAllowed && getNewPhone(thread, await readConversationMember(server, thread))) {
    throw new JobFailure('This member’s phone number has changed.', { isTemporary: false })
  }

  const gateway = new SmsGateway(settings, server.hostPolicy)
  try {
    const devices = await gateway.listDevices().catch(ignorePermanentFailure)
    const sender = selectSender(devices ?? [], thread)
    const submitText = async ({ gatewayMessageId, text }: ChatMessage): Promise<void> => {
      if (gatewayMessageId) await gateway.sendMessage(gatewayMessageId, phone, text, sender)
    }
    // Jobs run in any order, so each one first submits the unsent messages before its own. Their
    // own jobs report a permanent failure.
    for (const earlier of earlierMessages) await submitText(earlier).catch(ignorePermanentFailure)
    await submitText(message)
  } catch (error) {
    if (error instanceof JobFailure) {
      await recordConnectionStatus(server, settings, { message: error.message })
    }
    throw error
  }
  await recordConnectionStatus(server, settings, null)
}
