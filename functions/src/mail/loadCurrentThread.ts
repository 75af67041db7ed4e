import type { ChangeSet } from '@domain/core/commands/ChangeSet'
import {
  THREAD_COLLECTIONS,
  type MailThread,
  type ThreadLink,
} from '@domain/mailThreads/threadMessage'
import type { Transaction } from '@functions/core/database/Transaction'
import { findConvertedTicketId } from './conversions'

export interface CurrentThread {
  link: ThreadLink
  thread: MailThread
  /** What merges have added to the message numbers of the requested thread. */
  messageOffset: number
}

/**
 * Loads the ticket or inbox thread that holds the messages of `link`, after any conversion and
 * merges, and finds it in `records`. Undefined if it was deleted.
 */
export async function loadCurrentThread(
  transaction: Transaction,
  link: ThreadLink,
  records: Pick<ChangeSet, 'find'> = transaction,
): Promise<CurrentThread | undefined> {
  await transaction.loadAll([[THREAD_COLLECTIONS[link.kind], link.id]])
  const thread = records.find(THREAD_COLLECTIONS[link.kind], link.id)
  if (!thread) {
    const id = link.kind === 'email' && (await findConvertedTicketId(transaction, link.id))
    return id ? loadCurrentThread(transaction, { kind: 'ticket', id }, records) : undefined
  }
  if (!('mergedInto' in thread) || !thread.mergedInto) return { link, thread, messageOffset: 0 }
  const { ticketId, messageOffset } = thread.mergedInto
  const target = await loadCurrentThread(transaction, { kind: 'ticket', id: ticketId }, records)
  return target && { ...target, messageOffset: target.messageOffset + messageOffset }
}
