import { z } from 'zod'
import {
  businessRecordSchema,
  defineCollection,
  type RecordOf,
} from '@domain/core/records/collection'
import { timestampSchema } from '@domain/core/values/time'

const folderCursorSchema = z.object({
  path: z.string(),
  /** The UIDs below are valid only with this value. */
  uidValidity: z.string(),
  /** UIDNEXT when `uidValidity` was first seen. A lower UID can predate the connection. */
  initialUidNext: z.int(),
  lastUid: z.int(),
  /** Messages up to `lastUid` whose import failed for a reason that may be temporary. */
  retries: z.array(z.object({ uid: z.int(), attemptCount: z.int() })),
  /** The old messages from this UID up to `lastUid` are left to later polls. */
  backlogUid: z.int().nullable().default(null),
})
export type FolderCursor = z.infer<typeof folderCursorSchema>

const accountCursorSchema = z.object({
  /** The username and the host. */
  account: z.string(),
  /** Mail received before this time is history. */
  startedAt: z.number(),
  /** The same for folders other than INBOX. It is later for a cursor that only covered INBOX. */
  foldersStartedAt: z.number(),
  /** Every mail received before this time has been seen. */
  polledAt: z.number(),
  folders: z.array(folderCursorSchema),
})
export type AccountCursor = z.infer<typeof accountCursorSchema>

/** How far a business's mailbox has been read. It has the id of its connection. */
export const mailboxCursorCollection = defineCollection({
  name: 'mailboxCursors',
  noun: 'connection',
  isPrivate: true,
  schema: businessRecordSchema.extend({
    connectionCreatedAt: timestampSchema,
    /** The accounts that the connection has signed in to, the latest first. */
    accounts: z.array(accountCursorSchema),
  }),
})

/** The cursor of release 1.0, which read INBOX alone. It is only read, to continue from it. */
export const inboxCursorCollection = defineCollection({
  name: 'imapCursors',
  noun: 'connection',
  isPrivate: true,
  schema: businessRecordSchema.extend({
    account: z.string(),
    connectionCreatedAt: timestampSchema,
    startedAt: timestampSchema,
    lastArrivalAt: timestampSchema,
    uidValidity: z.string().nullable(),
    initialUidNext: z.int(),
    lastUid: z.int(),
    retryUids: z.array(z.int()),
  }),
})
export type InboxCursor = RecordOf<typeof inboxCursorCollection>
