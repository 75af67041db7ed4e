import { isValidAddress } from '@domain/mail/replyAddresses'
import { recoveryMailJob } from '@functions/carts/recoveryMailJob'
import { mailChatLinkJob } from '@functions/chat/mailChatLinkJob'
import type { Transaction } from '@functions/core/database/Transaction'
import { jobCollection, type JobRecord } from '@functions/core/jobs/job'
import { deliverInvoiceJob } from '@functions/invoices/deliverInvoiceJob'
import { deliverMessageJob } from '@functions/mail/deliverMessageJob'
import { loadMessage } from '@functions/mail/loadMessage'
import { getSentMailId, sentMailCollection, type MailDelivery } from '@functions/mail/mailDelivery'
import { getThreadKeyId, threadKeyCollection } from '@functions/mail/threadKeys'
import { quoteSmtpReply } from '@functions/mailServers/smtpFailure'
import { addressMailJob } from '@functions/orderActions/addressMailJob'
import { inviteMailJob } from '@functions/staff/inviteMail'
import type { Bounce } from './parsing/parseBounce'

const MAIL_DELIVERIES: MailDelivery[] = [
  addressMailJob,
  deliverInvoiceJob,
  deliverMessageJob,
  inviteMailJob,
  mailChatLinkJob,
  recoveryMailJob,
]

/** Reports the failure of the outgoing mail that `bounce` is about, if the business sent it. */
export async function recordBounce(transaction: Transaction, bounce: Bounce): Promise<void> {
  const { messageIds, diagnostic } = bounce
  const failedRecipients = [...new Set(bounce.failedRecipients)].filter(isValidAddress)
  const reason = `It could not be delivered to ${failedRecipients.join(', ') || 'a recipient'}.${quoteSmtpReply(diagnostic)}`
  for (const messageId of messageIds) {
    const job = await findDeliveryJob(transaction, messageId)
    const delivery = MAIL_DELIVERIES.find(({ kind }) => kind === job?.kind)
    if (!job || !delivery) continue
    const payload = delivery.payloadSchema.parse(job.payload)
    return delivery.saveOutcome(payload, transaction, {
      status: 'bounced',
      reason,
      failedRecipients,
    })
  }
}

async function findDeliveryJob(
  transaction: Transaction,
  internetMessageId: string,
): Promise<Pick<JobRecord, 'kind' | 'payload'> | undefined> {
  const { businessId } = transaction
  const sentMail = await transaction.load(
    sentMailCollection,
    getSentMailId(businessId, internetMessageId),
  )
  if (sentMail) return transaction.load(jobCollection, sentMail.jobId)
  // A thread's message can be found for as long as it exists.
  const key = await transaction.load(
    threadKeyCollection,
    getThreadKeyId(businessId, internetMessageId),
  )
  if (!key?.messageId) return undefined
  const link = { threadKind: key.thread.kind, messageId: key.messageId }
  const message = await loadMessage(transaction, link)
  return message?.direction === 'out' ? { kind: deliverMessageJob.kind, payload: link } : undefined
}
