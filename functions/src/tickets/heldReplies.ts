import { listPendingRecipients } from '@domain/mail/records'
import { getMessageLink } from '@domain/mailThreads/threadMessage'
import { markTicketAnswered } from '@domain/tickets/appendTicketMessage'
import { ticketMessagesQuery } from '@domain/tickets/queries'
import {
  ticketCollection,
  ticketMessageCollection,
  type TicketMessage,
} from '@domain/tickets/records'
import type { Transaction } from '@functions/core/database/Transaction'
import { deliverMessageJob } from '@functions/mail/deliverMessageJob'
import { markThreadDelivery } from '@functions/mail/markThreadDelivery'
import { queueMessageDelivery } from '@functions/mail/queueMessageDelivery'

function isWaiting(message: TicketMessage | undefined): boolean {
  return message?.isHeld === true && message.deliveryStatus === 'sending'
}

/** Mails a held reply and applies its status. Does nothing unless the reply is still waiting. */
export async function releaseHeldReply(transaction: Transaction, messageId: string): Promise<void> {
  if (!isWaiting(await transaction.load(ticketMessageCollection, messageId))) return
  const reply = transaction.update(ticketMessageCollection, messageId, { isHeld: false })
  const ticket = await transaction.load(ticketCollection, reply.ticketId)
  if (
    listPendingRecipients(reply).some((address) => ticket?.formerCustomerEmails.includes(address))
  ) {
    return deliverMessageJob.saveOutcome(getMessageLink(reply), transaction, {
      status: 'failed',
      reason: 'The shop confirmed the order change, but the customer’s address has been corrected.',
      failedRecipients: [],
    })
  }
  if (ticket?.mergedInto === null && reply.statusAfterSending)
    markTicketAnswered(transaction, reply)
  await queueMessageDelivery(transaction, reply)
}

/** Keeps the ticket's held replies from finishing it, after a merge with a question they do not answer. */
export async function clearHeldStatuses(transaction: Transaction, ticketId: string): Promise<void> {
  const { businessId } = transaction
  const query = ticketMessagesQuery({ businessId, ticketId, deliveryStatus: 'sending' })
  for (const { id } of (await transaction.loadQuery(query)).filter(isWaiting)) {
    transaction.update(ticketMessageCollection, id, { statusAfterSending: null })
  }
}

/** Marks a held reply and its ticket as failed, with nothing mailed. The caller reports the cause. */
export async function failHeldReply(
  transaction: Transaction,
  messageId: string,
  reason: string,
): Promise<void> {
  if (!isWaiting(await transaction.load(ticketMessageCollection, messageId))) return
  const reply = transaction.update(ticketMessageCollection, messageId, {
    deliveryStatus: 'failed',
    deliveryError: reason,
  })
  await markThreadDelivery(transaction, reply)
}
