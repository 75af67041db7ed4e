import { z } from 'zod'
import { businessRecordSchema, defineCollection } from '@domain/core/records/collection'
import {
  getThreadLink,
  threadLinkSchema,
  type ThreadMessage,
} from '@domain/mailThreads/threadMessage'
import { deriveId } from '@functions/core/database/deriveId'
import type { Transaction } from '@functions/core/database/Transaction'

const OLDEST_REFERENCE_COUNT = 3
const NEWEST_REFERENCE_COUNT = 12

/** An index from a Message-ID to the thread that a reply to it joins. */
export const threadKeyCollection = defineCollection({
  name: 'mailThreadKeys',
  noun: 'message',
  isPrivate: true,
  schema: businessRecordSchema.extend({
    thread: threadLinkSchema,
    /** Null if the thread only refers to the Message-ID, and holds no message that has it. */
    messageId: z.string().nullable(),
  }),
})

/** With `sender`, the key applies only to mail from that address. */
export function getThreadKeyId(
  businessId: string,
  internetMessageId: string,
  sender?: string,
): string {
  const scope = sender === undefined ? [] : [sender]
  return deriveId(businessId, 'mailThreadKey', internetMessageId, ...scope)
}

/** Makes a reply to `internetMessageId`, from anyone, join the thread of `message`. */
export async function saveThreadKey(
  transaction: Transaction,
  internetMessageId: string,
  message: ThreadMessage,
): Promise<void> {
  const keyId = getThreadKeyId(transaction.businessId, internetMessageId)
  await transaction.load(threadKeyCollection, keyId)
  const thread = getThreadLink(message)
  transaction.upsert(threadKeyCollection, keyId, { thread, messageId: message.id })
}

/** A second id of an outgoing message. It is sent in References, which providers preserve. */
export function getBackupMessageId(internetMessageId: string): string {
  return internetMessageId.replace('<', '<ref.')
}

/** Drops repeated ids, and those in the middle of a long list. */
export function limitReferences(references: string[]): string[] {
  // A repeated id keeps its last position, because the last id is the parent's.
  const uniqueIds = [...new Set([...references].reverse())].reverse()
  return uniqueIds.filter(
    (_, index) =>
      index < OLDEST_REFERENCE_COUNT || index >= uniqueIds.length - NEWEST_REFERENCE_COUNT,
  )
}
