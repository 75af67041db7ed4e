import type { DocumentReference } from 'firebase-admin/firestore'
import { z } from 'zod'
import {
  businessRecordSchema,
  defineCollection,
  type Collection,
  type RecordOf,
  type StoredRecord,
} from '@domain/core/records/collection'
import { listMessageTerms } from '@domain/core/search/messageTerms'
import { collapseWhitespace, truncateText } from '@domain/core/values/text'
import type { Transaction } from './Transaction'

const MAX_THREAD_TERM_COUNT = 5000
/** One long message must not evict all the others. */
const MAX_MESSAGE_TERM_COUNT = 2000
const MAX_RECENT_TEXT_LENGTH = 20_000

/**
 * The words of one thread's messages. `runTransaction` keeps it current, whichever code adds or
 * moves a message or deletes the thread.
 */
export const messageIndexCollection = defineCollection({
  name: 'messageIndexes',
  noun: 'search index',
  isPrivate: true,
  schema: businessRecordSchema.extend({
    /** Null once the index has expired. */
    threadCollectionName: z.string().nullable(),
    threadId: z.string(),
    /** A map, because a query can combine many equality filters but only one `array-contains`. */
    terms: z.record(z.string(), z.literal(true)).default({}),
    /** The keys of `terms`, joined by spaces, from the most to the least recently used. */
    termOrder: z.string(),
    /** The source of excerpts: the newest messages, one on each line, newest first. */
    recentText: z.string(),
  }),
})

export type IndexContent = Pick<RecordOf<typeof messageIndexCollection>, 'termOrder' | 'recentText'>

export function createIndexContent(messageText: string): IndexContent {
  return {
    termOrder: listMessageTerms(messageText).slice(0, MAX_MESSAGE_TERM_COUNT).join(' '),
    recentText: collapseWhitespace(messageText),
  }
}

/** Combines `contents`, which are newest first, and drops the oldest part beyond the limits. */
export function mergeIndexContents(contents: IndexContent[]): IndexContent {
  const terms = new Set(contents.flatMap(listTerms))
  const texts = contents.map(({ recentText }) => recentText).filter((text) => text !== '')
  return {
    termOrder: [...terms].slice(0, MAX_THREAD_TERM_COUNT).join(' '),
    recentText: truncateText(texts.join('\n'), MAX_RECENT_TEXT_LENGTH),
  }
}

export function isIndexFull(content: IndexContent): boolean {
  return listTerms(content).length === MAX_THREAD_TERM_COUNT
}

function listTerms({ termOrder }: IndexContent): string[] {
  return termOrder === '' ? [] : termOrder.split(' ')
}

/** A query of equality filters is ordered by id, so the id sorts a business's newest thread first. */
export function getMessageIndexId(businessId: string, thread: StoredRecord): string {
  return `${businessId}.${(Number.MAX_SAFE_INTEGER - thread.createdAt).toString(36)}.${thread.id}`
}

/** Replaces the content of the thread's index, which the transaction has loaded. */
export function saveMessageIndex(
  transaction: Transaction,
  threadCollection: Collection,
  thread: StoredRecord,
  content: IndexContent,
): void {
  transaction.upsert(messageIndexCollection, getMessageIndexId(transaction.businessId, thread), {
    ...content,
    threadCollectionName: threadCollection.name,
    threadId: thread.id,
    terms: Object.fromEntries(listTerms(content).map((term) => [term, true] as const)),
  })
}

/** Adds each message that the transaction created or moved to the index of its thread. */
export async function indexNewMessages(transaction: Transaction): Promise<void> {
  const previous = transaction.withoutChanges()
  for (const { collection, id, record } of transaction.listChanges()) {
    const message = record && collection.getIndexedMessage?.(record)
    if (!message || message.text.trim() === '') continue
    const storedRecord = previous.find(collection, id)
    const storedThreadId = storedRecord && collection.getIndexedMessage?.(storedRecord).threadId
    if (storedThreadId === message.threadId) continue
    await indexMessage(transaction, message.threadCollection, message.threadId, message.text)
  }
}

async function indexMessage(
  transaction: Transaction,
  threadCollection: Collection,
  threadId: string,
  text: string,
): Promise<void> {
  const thread = await transaction.load(threadCollection, threadId)
  if (!thread || !threadCollection.holdsMessages?.(thread)) return
  const id = getMessageIndexId(transaction.businessId, thread)
  if (!transaction.withoutChanges().find(threadCollection, threadId)) {
    transaction.assumeMissing(messageIndexCollection, id)
  }
  const index = await transaction.load(messageIndexCollection, id)
  const content = mergeIndexContents([createIndexContent(text), ...(index ? [index] : [])])
  saveMessageIndex(transaction, threadCollection, thread, content)
}

/**
 * Expires the index of each thread that the transaction deleted or emptied, and returns the documents
 * to delete after the commit, whose 10 MiB their index entries could exceed.
 */
export function expireMessageIndexes(transaction: Transaction): DocumentReference[] {
  const previous = transaction.withoutChanges()
  return transaction.listChanges().flatMap(({ collection, id, record }) => {
    if (!collection.holdsMessages || (record && collection.holdsMessages(record))) return []
    const thread = previous.find(collection, id)
    return thread && collection.holdsMessages(thread) ? expireIndex(transaction, thread) : []
  })
}

/** No query matches an expired index, and a TTL policy deletes it if `runTransaction` could not. */
function expireIndex(transaction: Transaction, thread: StoredRecord): DocumentReference {
  const { businessId, firestore } = transaction
  const id = getMessageIndexId(businessId, thread)
  const document = firestore.collection(messageIndexCollection.name).doc(id)
  const now = new Date(transaction.now)
  const fields = {
    ...createIndexContent(''),
    businessId,
    threadCollectionName: null,
    threadId: thread.id,
    createdAt: now,
    updatedAt: now,
    expiresAt: now,
  }
  transaction.addWrite((writer) => writer.set(document, fields, { merge: true }))
  return document
}
