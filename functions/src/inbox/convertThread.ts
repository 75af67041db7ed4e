import { encodeRecord } from '@domain/core/document'
import { convertEmailThread } from '@domain/inbox/commands'
import { emailMessagesQuery } from '@domain/inbox/queries'
import { emailMessageCollection } from '@domain/inbox/records'
import { ticketCollection, ticketMessageCollection } from '@domain/tickets/records'
import { handleCommand } from '@functions/core/commands/handlers'
import { runTransaction } from '@functions/core/database/runTransaction'
import type { Transaction } from '@functions/core/database/Transaction'
import { defineJob, queueJob } from '@functions/core/jobs/job'
import { deleteActivity } from '@functions/members/activities'
import { resolveMember } from '@functions/members/resolveMember'
import { registerTicket } from '@functions/tickets/registerTicket'
import { saveConversion } from './conversions'
import { deleteEmailMessagesJob } from './deleteThreads'

/** The largest messages then stay below Firestore's 10 MiB a commit. */
const MOVE_PAGE_SIZE = 10

interface Conversion {
  threadId: string
  ticketId: string
}

/** Moves the thread's newest remaining messages, and returns whether there may be more. */
async function moveMessagePage(
  transaction: Transaction,
  { threadId, ticketId }: Conversion,
): Promise<boolean> {
  if (!(await transaction.load(ticketCollection, ticketId))) {
    queueJob(transaction, deleteEmailMessagesJob, { parentId: threadId })
    return false
  }
  // The write conflicts with a concurrent deletion, which would leave these messages orphaned.
  transaction.update(ticketCollection, ticketId, {})

  const { businessId, firestore } = transaction
  const query = emailMessagesQuery({ businessId, threadId, limit: MOVE_PAGE_SIZE })
  const messages = await transaction.loadQuery(query)
  for (const message of messages) {
    transaction.delete(emailMessageCollection, message.id)
    // Bypasses `transaction.create`, which would replace `createdAt`, the order of a thread.
    const moved = ticketMessageCollection.schema.parse({ ...message, ticketId })
    const document = firestore.collection(ticketMessageCollection.name).doc(message.id)
    transaction.addWrite((writer) =>
      writer.create(document, encodeRecord(ticketMessageCollection, moved)),
    )
  }
  return messages.length === MOVE_PAGE_SIZE
}

export const moveMessagesJob = defineJob({
  kind: 'moveEmailMessages',
  payloadSchema: convertEmailThread.payloadSchema,
  isIdempotent: true,
  async run(conversion, { server, businessId }) {
    let hasMore = true
    while (hasMore) {
      hasMore = await runTransaction(server.firestore, businessId, (transaction) =>
        moveMessagePage(transaction, conversion),
      )
    }
  },
})

export const convertThreadHandler = handleCommand(
  convertEmailThread,
  async (conversion, { transaction, caller }) => {
    const { threadId, ticketId } = conversion
    const ticket = transaction.get(ticketCollection, ticketId)
    if (ticket.customerEmail !== null) {
      const customer = { email: ticket.customerEmail, name: ticket.customerName }
      const activeAt = ticket.lastCustomerReplyAt ?? transaction.now
      const { id, name } = await resolveMember(transaction, customer, activeAt)
      transaction.update(ticketCollection, ticketId, { memberId: id, customerName: name })
    }
    await registerTicket(transaction, ticketId, caller.userId)
    await saveConversion(transaction, threadId, ticketId)
    await deleteActivity(transaction, { kind: 'email', refId: threadId })
    const hasMore = await moveMessagePage(transaction, conversion)
    if (hasMore) queueJob(transaction, moveMessagesJob, conversion)
  },
)
