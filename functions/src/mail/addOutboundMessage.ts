import { appendMessage } from '@domain/inbox/appendMessage'
import type { MailMessageFields } from '@domain/mail/outgoingMail'
import { getAnsweredFields } from '@domain/mail/threadProgress'
import { markAnswered } from '@domain/mailThreads/deliveryMarks'
import { createMessagesQuery } from '@domain/mailThreads/messageQueries'
import type { ThreadLink, ThreadMessage } from '@domain/mailThreads/threadMessage'
import { appendTicketMessage } from '@domain/tickets/appendTicketMessage'
import { ticketCollection } from '@domain/tickets/records'
import { readPage } from '@functions/core/database/readRecords'
import type { Transaction } from '@functions/core/database/Transaction'
import { queueMessageDelivery } from './queueMessageDelivery'

function appendThreadMessage(
  transaction: Transaction,
  { kind, id }: ThreadLink,
  messageId: string,
  fields: MailMessageFields,
): ThreadMessage {
  if (kind === 'email') return appendMessage(transaction, id, messageId, fields)
  const ticket = transaction.get(ticketCollection, id)
  // Nobody chose a status, so a mail to a third party must not hide the waiting customer.
  const isAnswer =
    fields.kind !== 'autoReply' &&
    getAnsweredFields(ticket, fields, ticket.customerEmail).firstUnansweredAt === null
  const statusAfterSending = isAnswer && ticket.status === 'open' ? 'pending' : null
  return appendTicketMessage(transaction, id, messageId, { ...fields, statusAfterSending })
}

/**
 * Stores a reply that staff sent from another mail client in the loaded thread `link`. It counts as
 * the answer only if it refers to the latest mail that the thread received.
 */
export async function addExternalReply(
  transaction: Transaction,
  link: ThreadLink,
  messageId: string,
  fields: MailMessageFields,
): Promise<ThreadMessage> {
  const query = createMessagesQuery(transaction.businessId, link)
  const messages = await readPage(transaction.firestore, query)
  const question = messages.find(({ direction, kind }) => direction === 'in' && kind === 'normal')
  const reply = appendThreadMessage(transaction, link, messageId, {
    ...fields,
    direction: 'out',
    deliveryStatus: 'sent',
  })
  const questionId = question?.internetMessageId
  const isAnswer = reply.kind === 'normal' && (!questionId || reply.references.includes(questionId))
  if (isAnswer) markAnswered(transaction, reply)
  return reply
}

/**
 * Stores an automatic reply in the loaded thread `link`, and mails it with `Auto-Submitted`. It is no
 * answer and no conflict, quotes nothing, and its failure is shown on the message alone.
 */
export async function sendAutomaticReply(
  transaction: Transaction,
  link: ThreadLink,
  messageId: string,
  mail: Pick<MailMessageFields, 'from' | 'to' | 'subject' | 'body' | 'parentMessageId'>,
): Promise<void> {
  const message = appendThreadMessage(transaction, link, messageId, {
    ...mail,
    direction: 'out',
    kind: 'autoReply',
    cc: [],
    bcc: [],
    attachmentIds: [],
    deliveryStatus: 'sending',
  })
  await queueMessageDelivery(transaction, message)
}
