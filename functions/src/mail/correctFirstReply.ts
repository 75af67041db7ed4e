import { hasFailedFor } from '@domain/mailThreads/deliveryMarks'
import { createMessagesQuery } from '@domain/mailThreads/messageQueries'
import type { ThreadMessage } from '@domain/mailThreads/threadMessage'
import { ticketCollection } from '@domain/tickets/records'
import { readPages } from '@functions/core/database/readRecords'
import type { Transaction } from '@functions/core/database/Transaction'

/** If `failed` was counted as the ticket's first reply, counts the next one to the customer instead. */
export async function correctFirstReply(
  transaction: Transaction,
  ticketId: string,
  failed: ThreadMessage,
): Promise<void> {
  const ticket = transaction.get(ticketCollection, ticketId)
  const { firstReplyAt, customerEmail, formerCustomerEmails } = ticket
  const unreachedAddresses = failed.to.filter((address) => hasFailedFor(failed, address))
  if (firstReplyAt === null || firstReplyAt < failed.createdAt) return
  if (unreachedAddresses.length === 0) return

  const customerAddresses = [customerEmail, ...formerCustomerEmails, ...unreachedAddresses]
  const isOtherReply = (message: ThreadMessage): boolean =>
    message.id !== failed.id && isReplyTo(message, customerAddresses)
  const query = createMessagesQuery(transaction.businessId, { kind: 'ticket', id: ticketId })
  let firstReply: ThreadMessage | undefined
  // Newest first.
  for await (const page of readPages(transaction.firestore, query)) {
    firstReply = page.findLast(isOtherReply) ?? firstReply
  }
  transaction.update(ticketCollection, ticketId, {
    firstReplyAt: firstReply ? Math.max(firstReplyAt, firstReply.createdAt) : null,
    firstReplyAuthorId: firstReply?.authorId ?? null,
  })
}

function isReplyTo(message: ThreadMessage, addresses: (string | null)[]): boolean {
  const { kind, direction, isHeld, to, cc } = message
  if (kind !== 'normal' || direction !== 'out' || isHeld) return false
  return [...to, ...cc].some(
    (address) => addresses.includes(address) && !hasFailedFor(message, address),
  )
}
