import { randomUUID } from 'node:crypto'
import { z } from 'zod'
import { NO_GATEWAY_REASON, OPTED_OUT_REASON } from '@domain/chat/access'
import {
  chatMessageCollection,
  conversationCollection,
  type ChatMessage,
} from '@domain/chat/records'
import { readConnectionSettings } from '@functions/connections/connectionSettings'
import { recordConnectionStatus } from '@functions/connections/recordConnectionStatus'
import { readPage, readRecord } from '@functions/core/database/readRecords'
import type { Transaction } from '@functions/core/database/Transaction'
import { defineJob, JobFailure, queueJob, type JobContext } from '@functions/core/jobs/job'
import { SmsGateway } from './gateway'
import { messagesByStatusQuery } from './queries'
import { recordSmsFailure } from './recordSmsFailure'

export const sendSmsJob = defineJob({
  kind: 'sendSms',
  payloadSchema: z.object({ messageId: z.string(), gatewayMessageId: z.string() }),
  // The gateway sends one message for each `gatewayMessageId`.
  isIdempotent: true,
  async run({ messageId }, context) {
    const { server, businessId } = context
    const message = await readRecord(server.firestore, businessId, chatMessageCollection, messageId)
    if (message?.status === 'sending') await deliverMessage(message, context)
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
export function queueSms(transaction: Transaction, messageId: string): void {
  const message = transaction.get(chatMessageCollection, messageId)
  const gatewayMessageId = message.gatewayMessageId ?? randomUUID()
  transaction.update(chatMessageCollection, messageId, { gatewayMessageId })
  queueJob(transaction, sendSmsJob, { messageId, gatewayMessageId })
}

async function deliverMessage(message: ChatMessage, context: JobContext): Promise<void> {
  const { server, businessId } = context
  const { conversationId, sentAt } = message
  const [settings, thread, earlierMessages] = await Promise.all([
    readConnectionSettings(server, businessId, 'sms'),
    readRecord(server.firestore, businessId, conversationCollection, conversationId),
    readPage(
      server.firestore,
      messagesByStatusQuery({ businessId, conversationId, status: 'sending', sentAt }),
    ),
  ])
  if (!thread?.phone) return
  if (thread.isOptedOut) throw new JobFailure(OPTED_OUT_REASON, { isTemporary: false })
  if (!settings) throw new JobFailure(NO_GATEWAY_REASON, { isTemporary: false })

  const gateway = new SmsGateway(settings, server.hostPolicy)
  // Jobs run in any order, so each one first submits the unsent messages before its own.
  for (const { id, gatewayMessageId, text } of [...earlierMessages, message]) {
    try {
      if (gatewayMessageId) await gateway.sendMessage(gatewayMessageId, thread.phone, text)
    } catch (error) {
      if (!(error instanceof JobFailure)) throw error
      // An earlier message's own job reports its permanent failure.
      if (id !== message.id && !error.isTemporary) continue
      await recordConnectionStatus(server, settings, { message: error.message })
      throw error
    }
  }
  await recordConnectionStatus(server, settings, null)
}
