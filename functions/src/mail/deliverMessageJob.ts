import {
  getMessageCollection,
  messageLinkSchema,
  type MessageLink,
  type ThreadMessage,
} from '@domain/mailThreads/threadMessage'
import { runTransaction } from '@functions/core/database/runTransaction'
import type { Transaction } from '@functions/core/database/Transaction'
import { defineJob, JobFailure, type JobContext } from '@functions/core/jobs/job'
import { logError } from '@functions/core/logError'
import { buildMessageMail } from './buildMessageMail'
import { loadMessage } from './loadMessage'
import { sendMail } from './sendMail'
import { saveThreadKey } from './threadKeys'

export const deliverMessageJob = defineJob({
  kind: 'deliverMailMessage',
  payloadSchema: messageLinkSchema,
  isIdempotent: false,

  async run(link, context) {
    const message = await runTransaction(
      context.server.firestore,
      context.businessId,
      (transaction) => loadMessage(transaction, link),
    )
    if (message?.deliveryStatus !== 'sending') return

    const mail = await buildMessageMail(context.server, message)
    const result = await sendMail(context, mail).catch(async (error: unknown) => {
      if (error instanceof JobFailure && error.isTemporary) {
        await recordAttempt(context, link, async (transaction, current) => {
          const changes = { deliveryError: error.message }
          transaction.update(getMessageCollection(current), current.id, changes)
        })
      }
      throw error
    })

    const { rejectedRecipients, rejectionReply, providerMessageId } = result
    if (providerMessageId) {
      await recordAttempt(context, link, (transaction, current) =>
        saveThreadKey(transaction, providerMessageId, current),
      )
    }
    if (rejectedRecipients.length === 0) return
    await recordAttempt(context, link, async (transaction, current) => {
      const changes = { undeliveredRecipients: rejectedRecipients }
      transaction.update(getMessageCollection(current), current.id, changes)
    })
    const reason = `Sent to everyone except ${rejectedRecipients.join(', ')}.${rejectionReply}`
    throw new JobFailure(reason, { isTemporary: false })
  },

  async recordOutcome(link, transaction, failureReason) {
    const message = await loadMessage(transaction, link)
    // A bounce can be received before the job ends.
    if (message?.deliveryStatus !== 'sending') return
    transaction.update(
      getMessageCollection(message),
      message.id,
      failureReason === null
        ? { deliveryStatus: 'sent', deliveryError: null, undeliveredRecipients: [] }
        : { deliveryStatus: 'failed', deliveryError: failureReason },
    )
  },
})

/** Never rejects: an unexpected error after a send would make the job send the mail again. */
async function recordAttempt(
  { server, businessId, jobId }: JobContext,
  link: MessageLink,
  update: (transaction: Transaction, message: ThreadMessage) => Promise<void>,
): Promise<void> {
  await runTransaction(server.firestore, businessId, async (transaction) => {
    const message = await loadMessage(transaction, link)
    if (message) await update(transaction, message)
  }).catch((error: unknown) => logError(`The attempt of job ${jobId} was not recorded`, error))
}
