import { z } from 'zod'
import { createMessagesQuery } from '@domain/mailThreads/messageQueries'
import { threadLinkSchema, type ThreadLink } from '@domain/mailThreads/threadMessage'
import { ticketCollection, ticketMessageCollection } from '@domain/tickets/records'
import { runTransaction } from '@functions/core/database/runTransaction'
import type { Transaction } from '@functions/core/database/Transaction'
import { defineJob, queueJob } from '@functions/core/jobs/job'
import { queueMessageDeletion } from '@functions/mail/deleteThreadMessages'
import { loadCurrentThread } from '@functions/mail/loadCurrentThread'

/** The largest messages then stay below Firestore's 10 MiB a commit. */
const MOVE_PAGE_SIZE = 10

/** Moves the newest remaining messages of `source`, and returns whether there may be more. */
async function moveMessagePage(transaction: Transaction, source: ThreadLink): Promise<boolean> {
  const target = await loadCurrentThread(transaction, source)
  if (!target) {
    queueMessageDeletion(transaction, source)
    return false
  }
  const ticketId = target.link.id
  // The write conflicts with a concurrent deletion, which would leave these messages orphaned.
  transaction.update(ticketCollection, ticketId, {})

  const query = createMessagesQuery(transaction.businessId, source, { limit: MOVE_PAGE_SIZE })
  const messages = await transaction.loadQuery(query)
  for (const message of messages) {
    const fields = { ticketId, number: message.number && message.number + target.messageOffset }
    if (source.kind === 'ticket') {
      transaction.update(ticketMessageCollection, message.id, fields)
      continue
    }
    transaction.delete(query.collection, message.id)
    const moved = { ...message, ...fields }
    transaction.create(ticketMessageCollection, message.id, moved, message.createdAt)
  }
  return messages.length === MOVE_PAGE_SIZE
}

export const moveMessagesJob = defineJob({
  kind: 'moveEmailMessages',
  payloadSchema: z.object({
    threadKind: threadLinkSchema.shape.kind.default('email'),
    threadId: z.string(),
  }),
  isIdempotent: true,
  async run({ threadKind, threadId }, { server, businessId }) {
    let hasMore = true
    while (hasMore) {
      hasMore = await runTransaction(server.firestore, businessId, (transaction) =>
        moveMessagePage(transaction, { kind: threadKind, id: threadId }),
      )
    }
  },
})

/** Moves the messages of a thread that the transaction has converted or merged to its ticket. */
export async function moveMessages(transaction: Transaction, source: ThreadLink): Promise<void> {
  if (!(await moveMessagePage(transaction, source))) return
  queueJob(transaction, moveMessagesJob, { threadKind: source.kind, threadId: source.id })
}
