import { cartCollection } from '@domain/carts/records'
import { chatMessagesQuery } from '@domain/chat/queries'
import { conversationCollection } from '@domain/chat/records'
import type { Query } from '@domain/core/query/query'
import type { Collection } from '@domain/core/records/collection'
import { dealCollection } from '@domain/deals/records'
import { emailMessagesQuery } from '@domain/inbox/queries'
import { emailThreadCollection } from '@domain/inbox/records'
import { invoiceCollection } from '@domain/invoices/records'
import { memberCollection } from '@domain/members/records'
import { orderCollection } from '@domain/orders/records'
import { savedReplyCollection } from '@domain/savedReplies/records'
import { taskCollection } from '@domain/tasks/records'
import { ticketMessagesQuery } from '@domain/tickets/queries'
import { ticketCollection } from '@domain/tickets/records'
import {
  createIndexContent,
  getMessageIndexId,
  isIndexFull,
  mergeIndexContents,
  messageIndexCollection,
  saveMessageIndex,
} from '@functions/core/database/messageIndex'
import { readPages } from '@functions/core/database/readRecords'
import { defineBackfill, type Backfill } from '@functions/core/jobs/backfill'

const CHAT_PAGE_SIZE = 300

/** Writes each record again, which stores its current search terms. */
function defineTermsBackfill(collection: Collection): Backfill {
  return defineBackfill({ name: `${collection.name}SearchTerms`, collection, migrate: () => ({}) })
}

/** Builds each thread's index from its messages, which `createQuery` lists newest first. */
function defineThreadBackfill(
  collection: Collection,
  createQuery: (businessId: string, threadId: string) => Query,
): Backfill {
  return defineBackfill({
    name: `${collection.name}MessageIndex`,
    collection,
    async migrate(thread, transaction) {
      if (!collection.holdsMessages?.(thread)) return {}
      const { businessId, firestore } = transaction
      const query = createQuery(businessId, thread.id)
      let content = createIndexContent('')
      for await (const messages of readPages(firestore, query)) {
        const texts = messages.map(
          (message) => query.collection.getIndexedMessage?.(message).text ?? '',
        )
        content = mergeIndexContents([content, ...texts.map(createIndexContent)])
        if (isIndexFull(content)) break
      }
      await transaction.load(messageIndexCollection, getMessageIndexId(businessId, thread))
      saveMessageIndex(transaction, collection, thread, content)
      // The thread's write stores its search terms, and conflicts with a new message or a deletion.
      return {}
    },
  })
}

export const searchBackfills: Backfill[] = [
  defineThreadBackfill(conversationCollection, (businessId, conversationId) =>
    chatMessagesQuery({ businessId, conversationId, limit: CHAT_PAGE_SIZE }),
  ),
  defineThreadBackfill(ticketCollection, (businessId, ticketId) =>
    ticketMessagesQuery({ businessId, ticketId }),
  ),
  defineThreadBackfill(emailThreadCollection, (businessId, threadId) =>
    emailMessagesQuery({ businessId, threadId }),
  ),
  ...[
    memberCollection,
    orderCollection,
    invoiceCollection,
    taskCollection,
    dealCollection,
    cartCollection,
    savedReplyCollection,
  ].map(defineTermsBackfill),
]
