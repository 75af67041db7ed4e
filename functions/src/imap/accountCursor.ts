import { connectionCollection, getConnectionId, type Connection } from '@domain/connections/records'
import { DAY_MS, SECOND_MS } from '@domain/core/values/time'
import type { StoredSettings } from '@functions/connections/connectionSettings'
import type { Transaction } from '@functions/core/database/Transaction'
import {
  inboxCursorCollection,
  mailboxCursorCollection,
  type AccountCursor,
  type InboxCursor,
} from './records'

const MAX_ACCOUNT_COUNT = 3
/** How far back mail is fetched after the host or username has changed. */
const MAX_GAP_MS = 7 * DAY_MS

/**
 * Returns the cursor of the account that `settings` have signed in to. Another account starts where
 * the previous one ended, so that no mail is skipped while the settings were wrong.
 */
export async function loadAccountCursor(
  transaction: Transaction,
  { businessId, username, host, version: savedAt }: StoredSettings<'imap'>,
): Promise<AccountCursor> {
  const id = getConnectionId(businessId, 'imap')
  await loadCursorRecords(transaction, id)
  const connection = transaction.get(connectionCollection, id)
  const [latest, ...earlier] = await loadAccounts(transaction, connection)
  const account = `${username} ${host}`
  const earliestStart = savedAt - MAX_GAP_MS
  const stored = [latest, ...earlier.filter(({ polledAt }) => polledAt >= earliestStart)].find(
    (cursor) => cursor?.account === account,
  )
  if (stored) return stored

  const gapStart = Math.max(latest?.polledAt ?? connection.createdAt, earliestStart)
  const startedAt = floorToSecond(gapStart)
  return { account, startedAt, foldersStartedAt: startedAt, polledAt: startedAt, folders: [] }
}

/** Does nothing if the connection has been removed since `settings` were saved. */
export async function saveAccountCursor(
  transaction: Transaction,
  { businessId, version: savedAt }: StoredSettings<'imap'>,
  cursor: AccountCursor,
): Promise<void> {
  const id = getConnectionId(businessId, 'imap')
  await loadCursorRecords(transaction, id)
  const connection = transaction.find(connectionCollection, id)
  if (!connection || connection.createdAt > savedAt) return
  const accounts = await loadAccounts(transaction, connection)
  const otherAccounts = accounts.filter(({ account }) => account !== cursor.account)
  transaction.upsert(mailboxCursorCollection, id, {
    connectionCreatedAt: connection.createdAt,
    accounts: [cursor, ...otherAccounts].slice(0, MAX_ACCOUNT_COUNT),
  })
}

function loadCursorRecords(transaction: Transaction, id: string): Promise<void> {
  return transaction.loadAll([
    [connectionCollection, id],
    [mailboxCursorCollection, id],
  ])
}

/** A connection that was removed and set up again has no accounts. */
async function loadAccounts(
  transaction: Transaction,
  { id, createdAt }: Connection,
): Promise<AccountCursor[]> {
  const cursor = transaction.find(mailboxCursorCollection, id)
  if (cursor) return cursor.connectionCreatedAt === createdAt ? cursor.accounts : []
  const inboxCursor = await transaction.load(inboxCursorCollection, id)
  if (inboxCursor?.connectionCreatedAt !== createdAt) return []
  return [convertInboxCursor(inboxCursor, transaction.now)]
}

function convertInboxCursor(cursor: InboxCursor, now: number): AccountCursor {
  const { account, startedAt, lastArrivalAt, uidValidity, initialUidNext, lastUid } = cursor
  const retries = cursor.retryUids.map((uid) => ({ uid, attemptCount: 1 }))
  return {
    account,
    startedAt,
    foldersStartedAt: floorToSecond(now),
    polledAt: lastArrivalAt,
    folders:
      uidValidity === null
        ? []
        : [{ path: 'INBOX', uidValidity, initialUidNext, lastUid, retries, backlogUid: null }],
  }
}

/** IMAP reports INTERNALDATE in whole seconds. */
function floorToSecond(time: number): number {
  return time - (time % SECOND_MS)
}
