import { z } from 'zod'
import { businessRecordSchema, defineCollection } from '@domain/core/records/collection'
import { DAY_MS, timestampSchema } from '@domain/core/values/time'
import { deriveId } from '@functions/core/database/deriveId'
import { runTransaction } from '@functions/core/database/runTransaction'
import type { Transaction } from '@functions/core/database/Transaction'
import type { Job, JobContext } from '@functions/core/jobs/job'
import { clearFailure, reportFailure, type FailureSubject } from '@functions/failures/failures'
import { getAsciiDomain } from '@functions/mailServers/smtpSession'
import { MESSAGE_ID_COPY_HEADER } from './ownHeaders'
import { sendMail, type Mail, type SendResult } from './sendMail'

/** Mail servers give up, and so bounce, within about five days. */
const BOUNCE_WINDOW_MS = 28 * DAY_MS

/** An index from an outgoing Message-ID to the job that sent it, for the lookup of a bounce. */
export const sentMailCollection = defineCollection({
  name: 'sentMails',
  noun: 'message',
  isPrivate: true,
  schema: businessRecordSchema.extend({ jobId: z.string(), expiresAt: timestampSchema }),
})

export function getSentMailId(businessId: string, internetMessageId: string): string {
  return deriveId(businessId, 'sentMail', internetMessageId)
}

export interface DeliveryOutcome {
  /** Another attempt follows `delayed`. A bounce may come before or after `sent`. */
  status: 'sent' | 'delayed' | 'failed' | 'bounced'
  /** Null for `sent`. */
  reason: string | null
  /** Empty if the outcome concerns every recipient, or names none. */
  failedRecipients: string[]
  /** The Message-ID with which the provider replaced ours. */
  providerMessageId?: string
}

interface MailDeliveryDefinition<Payload> {
  kind: string
  payloadSchema: z.ZodType<Payload>
  /** Undefined if the mail has been cancelled. A `JobFailure` becomes the outcome. */
  buildMail(payload: Payload, context: JobContext): Promise<Mail | undefined>
  /**
   * Marks the record, and names the failure that is then reported or cleared. Undefined if the
   * outcome no longer concerns any record.
   */
  markRecord(
    payload: Payload,
    transaction: Transaction,
    outcome: DeliveryOutcome,
  ): Promise<FailureSubject | undefined>
}

type DeliveryResult = (SendResult & { jobId: string }) | undefined

/** The job that sends one kind of mail. */
export interface MailDelivery<Payload = unknown> extends Job<Payload, DeliveryResult> {
  saveOutcome(payload: Payload, transaction: Transaction, outcome: DeliveryOutcome): Promise<void>
}

/** Every outgoing mail takes this path. List the result in `recordBounce.ts` too. */
export function defineMailDelivery<Payload>({
  kind,
  payloadSchema,
  buildMail,
  markRecord,
}: MailDeliveryDefinition<Payload>): MailDelivery<Payload> {
  async function saveOutcome(
    payload: Payload,
    transaction: Transaction,
    outcome: DeliveryOutcome,
  ): Promise<void> {
    const subject = await markRecord(payload, transaction, outcome)
    if (!subject || outcome.status === 'delayed') return
    if (outcome.reason === null) await clearFailure(transaction, subject)
    else await reportFailure(transaction, subject, outcome.reason)
  }

  return {
    kind,
    payloadSchema,
    isIdempotent: false,
    saveOutcome,
    async run(payload, context) {
      const mail = await buildMail(payload, context)
      return mail && { ...(await sendIndexedMail(context, mail)), jobId: context.jobId }
    },
    recordDelay: (payload, transaction, reason) =>
      saveOutcome(payload, transaction, { status: 'delayed', reason, failedRecipients: [] }),
    async recordOutcome(payload, transaction, reason, result) {
      if (reason !== null) {
        await saveOutcome(payload, transaction, { status: 'failed', reason, failedRecipients: [] })
      } else if (result) {
        const { providerMessageId, jobId } = result
        if (providerMessageId) await indexSentMail(transaction, providerMessageId, jobId)
        await saveOutcome(payload, transaction, getSendOutcome(result))
      }
    },
  }
}

/** The index entry is stored first, because a bounce can arrive before the send has ended. */
async function sendIndexedMail(context: JobContext, mail: Mail): Promise<SendResult> {
  const { server, businessId, jobId } = context
  const messageId = mail.headers?.['Message-ID'] ?? createMessageId(jobId, mail.from)
  await runTransaction(server.firestore, businessId, (transaction) =>
    indexSentMail(transaction, messageId, jobId),
  )
  const headers = { ...mail.headers, 'Message-ID': messageId, [MESSAGE_ID_COPY_HEADER]: messageId }
  return sendMail(context, { ...mail, headers })
}

export function createMessageId(uniqueId: string, from: string): string {
  return `<${uniqueId}@${getAsciiDomain(from)}>`
}

async function indexSentMail(
  transaction: Transaction,
  internetMessageId: string,
  jobId: string,
): Promise<void> {
  const id = getSentMailId(transaction.businessId, internetMessageId)
  await transaction.load(sentMailCollection, id)
  transaction.upsert(sentMailCollection, id, {
    jobId,
    expiresAt: transaction.now + BOUNCE_WINDOW_MS,
  })
}

function getSendOutcome({
  rejectedRecipients: failedRecipients,
  rejectionReply,
  providerMessageId,
}: SendResult): DeliveryOutcome {
  if (failedRecipients.length === 0)
    return { status: 'sent', reason: null, failedRecipients, providerMessageId }
  const reason = `Sent to everyone except ${failedRecipients.join(', ')}.${rejectionReply}`
  return { status: 'failed', reason, failedRecipients, providerMessageId }
}
