import { markTicketAnswered } from '@domain/tickets/appendTicketMessage'
import {
  ticketCollection,
  ticketMessageCollection,
  type TicketMessage,
} from '@domain/tickets/records'
import type { Transaction } from '@functions/core/database/Transaction'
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
  if (ticket?.mergedInto === null) markTicketAnswered(transaction, reply)
  await queueMessageDelivery(transaction, reply)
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
