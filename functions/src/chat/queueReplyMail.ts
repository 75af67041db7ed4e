import { z } from 'zod'
import { conversationCollection, type Conversation } from '@domain/chat/records'
import { getMailCursor, getReplyMailRecipient, getReplyMailSender } from '@domain/chat/replyMail'
import { requireExpectedValues } from '@domain/core/commands/expectations'
import { Refusal } from '@domain/core/refusal'
import { HOUR_MS, MINUTE_MS } from '@domain/core/values/time'
import { runTransaction } from '@functions/core/database/runTransaction'
import type { Transaction } from '@functions/core/database/Transaction'
import { defineJob, queueJob } from '@functions/core/jobs/job'
import { clearFailure } from '@functions/failures/failures'
import { loadConversationMember } from './conversationMember'
import { mailChatLinkJob } from './mailChatLinkJob'

/** For this long after a mail, further replies are collected instead of mailed at once. */
const BATCHING_PERIOD_MS = HOUR_MS
const BATCH_DELAY_MS = MINUTE_MS

const envelopeSchema = z.object({
  conversationId: z.string(),
  from: z.string(),
  to: z.string(),
  authorId: z.string(),
})
type Envelope = z.infer<typeof envelopeSchema>

interface MailRequest {
  conversationId: string
  authorId: string
  expectedRecipient?: string
}

/** Mails the reply at `sentAt` and the later ones, unless it has been read or mailed by now. */
export const batchChatMailJob = defineJob({
  kind: 'batchChatMail',
  payloadSchema: envelopeSchema.extend({ sentAt: z.number() }),
  isIdempotent: true,
  run: ({ sentAt, ...envelope }, { server, businessId }) =>
    runTransaction(server.firestore, businessId, async (transaction) => {
      const conversation = await transaction.load(conversationCollection, envelope.conversationId)
      if (!conversation) return
      const member = await loadConversationMember(transaction, conversation)
      const to = getReplyMailRecipient(conversation, member) ?? envelope.to
      if (getMailCursor(conversation, to) >= sentAt) return
      await queueMail(transaction, conversation, { ...envelope, to })
    }),
})

/** Has a new reply mailed to its member: at once, or in a batch if a mail left recently. */
export async function scheduleReplyMail(
  transaction: Transaction,
  request: MailRequest,
): Promise<void> {
  const envelope = await loadEnvelope(transaction, request)
  if (!envelope) return
  const conversation = transaction.get(conversationCollection, request.conversationId)
  const { id, linkMailedAt, linkRecipient, lastMessageAt: sentAt } = conversation
  const isRecent = linkMailedAt !== null && transaction.now - linkMailedAt < BATCHING_PERIOD_MS
  if (!isRecent || linkRecipient !== envelope.to) {
    return queueMail(transaction, conversation, envelope)
  }
  transaction.update(conversationCollection, id, { isMailPending: true })
  queueJob(transaction, batchChatMailJob, { ...envelope, sentAt }, { delayMs: BATCH_DELAY_MS })
}

/** Mails the replies that the customer has not read at once, or refuses. */
export async function mailUnreadReplies(
  transaction: Transaction,
  request: MailRequest,
): Promise<void> {
  const envelope = await loadEnvelope(transaction, request)
  if (!envelope) {
    const message = 'Emailing a reply needs outgoing mail, a sender address and a recipient.'
    throw new Refusal('failed-precondition', message)
  }
  const conversation = transaction.get(conversationCollection, request.conversationId)
  await queueMail(transaction, conversation, envelope)
}

export async function clearMailFailure(
  transaction: Transaction,
  { id, linkFailureReason }: Conversation,
): Promise<void> {
  if (linkFailureReason === null) return
  transaction.update(conversationCollection, id, { linkFailureReason: null })
  await clearFailure(transaction, { link: { kind: 'chat', id } })
}

/** Undefined if the business cannot send mail, or the customer has no address. */
async function loadEnvelope(
  transaction: Transaction,
  request: MailRequest,
): Promise<Envelope | undefined> {
  const { conversationId, authorId } = request
  const conversation = transaction.get(conversationCollection, conversationId)
  const member = await loadConversationMember(transaction, conversation)
  const from = getReplyMailSender(transaction.getBusiness())
  const to = getReplyMailRecipient(conversation, member)
  if (from === undefined || to === undefined) return undefined
  requireExpectedValues(request, 'This customer’s address has changed.', {
    expectedRecipient: { value: to, label: 'Email address', text: to },
  })
  return { conversationId, from, to, authorId }
}

async function queueMail(
  transaction: Transaction,
  conversation: Conversation,
  envelope: Envelope,
): Promise<void> {
  await clearMailFailure(transaction, conversation)
  const after = getMailCursor(conversation, envelope.to)
  const until = conversation.lastReplyAt ?? 0
  if (until <= after) return
  const { name: businessName } = await transaction.loadBusiness()
  transaction.update(conversationCollection, conversation.id, {
    ...(!conversation.isUnverified && { customerEmail: envelope.to }),
    linkMailedAt: transaction.now,
    linkRecipient: envelope.to,
    lastMailedReplyAt: until,
    isMailPending: true,
  })
  queueJob(transaction, mailChatLinkJob, {
    ...envelope,
    subject: `New message from ${businessName}`,
    businessName,
    range: { after, until },
  })
}
