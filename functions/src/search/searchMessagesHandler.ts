import { FieldPath, type Query as FirestoreQuery } from 'firebase-admin/firestore'
import { z } from 'zod'
import { conversationCollection } from '@domain/chat/records'
import { PAGE_SIZE } from '@domain/core/query/query'
import type { Collection } from '@domain/core/records/collection'
import { listQueryTerms } from '@domain/core/search/messageTerms'
import { getMembershipId, membershipCollection } from '@domain/core/tenancy/membership'
import { emailThreadCollection } from '@domain/inbox/records'
import { searchMessages, type MatchPage, type ThreadCollectionName } from '@domain/search/actions'
import { ticketCollection } from '@domain/tickets/records'
import { handleAction } from '@functions/core/commands/handlers'
import { messageIndexCollection } from '@functions/core/database/messageIndex'
import { Transaction } from '@functions/core/database/Transaction'
import { createExcerpt } from './createExcerpt'

/** Each term is a filter of the query. */
const MAX_QUERY_TERM_COUNT = 20

const THREAD_COLLECTIONS: Record<ThreadCollectionName, Collection> = {
  tickets: ticketCollection,
  emailThreads: emailThreadCollection,
  conversations: conversationCollection,
}

const indexHitSchema = z.object({ threadId: z.string(), recentText: z.string() })

function buildIndexQuery(
  { firestore, businessId }: Transaction,
  collectionName: string,
  terms: string[],
): FirestoreQuery {
  let query = firestore
    .collection(messageIndexCollection.name)
    .where('businessId', '==', businessId)
    .where('threadCollectionName', '==', collectionName)
  for (const term of terms) query = query.where(new FieldPath('terms', term), '==', true)
  return query.select(...indexHitSchema.keyof().options).orderBy(FieldPath.documentId())
}

/**
 * Access is checked on each thread as it is now. A page is filled past the threads that the caller
 * may not read, so that neither its length nor its cursor reveals a match in them.
 */
export const searchMessagesHandler = handleAction(
  searchMessages,
  async ({ collectionName, text, cursor }, { businessId, caller, server }) => {
    const terms = listQueryTerms(text).slice(0, MAX_QUERY_TERM_COUNT)
    if (terms.length === 0) return { matches: [], nextCursor: null }
    const collection = THREAD_COLLECTIONS[collectionName]
    const records = new Transaction(server.firestore, businessId)
    const membershipId = getMembershipId(businessId, caller.userId)
    const indexQuery = buildIndexQuery(records, collectionName, terms)

    const matches: MatchPage['matches'] = []
    let lastIndexId = cursor ?? null
    while (matches.length < PAGE_SIZE) {
      const limit = PAGE_SIZE - matches.length
      const query = lastIndexId === null ? indexQuery : indexQuery.startAfter(lastIndexId)
      const { docs } = await query.limit(limit).get()
      const hits = docs.map((snapshot) => ({
        id: snapshot.id,
        ...indexHitSchema.parse(snapshot.data()),
      }))
      await records.loadAll([
        [membershipCollection, membershipId],
        ...hits.map(({ threadId }) => [collection, threadId] as const),
      ])
      const reader = records.get(membershipCollection, membershipId)
      for (const { id, threadId, recentText } of hits) {
        lastIndexId = id
        const thread = records.find(collection, threadId)
        if (!thread || collection.isReadableBy?.(thread, reader) === false) continue
        matches.push({ thread, excerpt: createExcerpt(recentText, terms) })
      }
      if (hits.length < limit) return { matches, nextCursor: null }
    }
    return { matches, nextCursor: lastIndexId }
  },
)
