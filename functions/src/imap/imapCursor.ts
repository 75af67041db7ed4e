import { z } from 'zod'
import { connectionCollection, getConnectionId } from '@domain/connections/records'
import {
  businessRecordSchema,
  defineCollection,
  type RecordFields,
  type RecordOf,
} from '@domain/core/records/collection'
import { SECOND_MS, timestampSchema } from '@domain/core/values/time'
import type { StoredSettings } from '@functions/connections/connectionSettings'
import { runTransaction } from '@functions/core/database/runTransaction'
import type { ServerAdapters } from '@functions/core/server'

/** How far a business's mailbox has been read. It has the id of its connection. */
export const imapCursorCollection = defineCollection({
  name: 'imapCursors',
  noun: 'connection',
  isPrivate: true,
  schema: businessRecordSchema.extend({
    account: z.string(),
    connectionCreatedAt: timestampSchema,
    /** Mail received before this time is never imported. */
    startedAt: timestampSchema,
    /** The INTERNALDATE of the newest imported mail. */
    lastArrivalAt: timestampSchema,
    /** Null until the mailbox has been opened. The UIDs below are valid only with this value. */
    uidValidity: z.string().nullable(),
    /** UIDNEXT when `uidValidity` was first seen. A lower UID can predate `startedAt`. */
    initialUidNext: z.int(),
    lastUid: z.int(),
    /** Messages up to `lastUid` whose import failed for a reason that may be temporary. */
    retryUids: z.array(z.int()),
  }),
})
export type ImapCursor = RecordOf<typeof imapCursorCollection>

/** Returns the connection's cursor. A new connection or another account starts a new one. */
export function openImapCursor(
  server: ServerAdapters,
  { businessId, username, host }: StoredSettings<'imap'>,
): Promise<ImapCursor> {
  const account = `${username} ${host}`
  return runTransaction(server.firestore, businessId, async (transaction) => {
    const id = getConnectionId(businessId, 'imap')
    await transaction.load(connectionCollection, id)
    const connection = transaction.get(connectionCollection, id)
    const cursor = await transaction.load(imapCursorCollection, connection.id)
    const isSameConnection = cursor?.connectionCreatedAt === connection.createdAt
    if (isSameConnection && cursor.account === account) return cursor

    const savedAt = isSameConnection ? connection.updatedAt : connection.createdAt
    // IMAP reports INTERNALDATE in whole seconds.
    const startedAt = savedAt - (savedAt % SECOND_MS)
    return transaction.upsert(imapCursorCollection, connection.id, {
      account,
      connectionCreatedAt: connection.createdAt,
      startedAt,
      lastArrivalAt: startedAt,
      uidValidity: null,
      initialUidNext: 1,
      lastUid: 0,
      retryUids: [],
    })
  })
}

/** Overwrites the stored cursor. An overlapping poll can move it back, which only repeats work. */
export function saveImapCursor(
  server: ServerAdapters,
  cursor: ImapCursor,
  changes: Partial<RecordFields<ImapCursor>>,
): Promise<ImapCursor> {
  return runTransaction(server.firestore, cursor.businessId, async (transaction) => {
    await transaction.load(imapCursorCollection, cursor.id)
    return transaction.update(imapCursorCollection, cursor.id, { ...cursor, ...changes })
  })
}
