import { randomUUID } from 'node:crypto'
import type { Query } from '@domain/core/query/query'
import { emailMessagesQuery } from '@domain/inbox/queries'
import {
  getMessageCollection,
  getMessageLink,
  type ThreadMessage,
} from '@domain/mailThreads/threadMessage'
import { ticketMessagesQuery } from '@domain/tickets/queries'
import { readPages } from '@functions/core/database/readRecords'
import type { Transaction } from '@functions/core/database/Transaction'
import { queueJob } from '@functions/core/jobs/job'
import { deliverMessageJob } from './deliverMessageJob'
import { createMessageId } from './mailDelivery'
import { getBackupMessageId, limitReferences, saveThreadKey } from './threadKeys'

const PARENT_PAGE_SIZE = 5

/** Gives a new outbound message its threading headers, and sends it after the commit. */
export async function queueMessageDelivery(
  transaction: Transaction,
  message: ThreadMessage,
): Promise<void> {
  const internetMessageId = createMessageId(randomUUID(), message.from)
  const [references] = await Promise.all([
    readReferences(transaction, message),
    saveThreadKey(transaction, internetMessageId, message),
    saveThreadKey(transaction, getBackupMessageId(internetMessageId), message),
  ])
  transaction.update(getMessageCollection(message), message.id, { internetMessageId, references })
  queueJob(transaction, deliverMessageJob, getMessageLink(message))
}

/** The parent is the thread's newest mail that a person wrote. A note has no Message-ID. */
async function readReferences(transaction: Transaction, message: ThreadMessage): Promise<string[]> {
  const parameters = { businessId: message.businessId, limit: PARENT_PAGE_SIZE }
  const query: Query<ThreadMessage> =
    'ticketId' in message
      ? ticketMessagesQuery({ ...parameters, ticketId: message.ticketId })
      : emailMessagesQuery({ ...parameters, threadId: message.threadId })
  for await (const page of readPages(transaction.firestore, query)) {
    const parent = page.find(
      ({ kind, internetMessageId }) => kind === 'normal' && internetMessageId,
    )
    if (parent?.internetMessageId) {
      return limitReferences([...parent.references, parent.internetMessageId])
    }
  }
  return []
}
