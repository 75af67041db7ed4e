import type { FetchMessageObject, ImapFlow, MailboxObject } from 'imapflow'
import { DAY_MS, SECOND_MS } from '@domain/core/values/time'
import { logError } from '@functions/core/logError'
import type { ServerAdapters } from '@functions/core/server'
import { saveImapCursor, type ImapCursor } from './imapCursor'
import { importMessage } from './importMessage'

/** No import starts after this time. The next poll continues from the cursor. */
const MAX_SYNC_DURATION_MS = 40 * SECOND_MS
const MAX_RETRY_UID_COUNT = 500
/** SEARCH SINCE compares whole days, in the server's time zone. */
const SEARCH_MARGIN_MS = 2 * DAY_MS

/** Imports the messages of the open mailbox that `storedCursor` has not passed. */
export async function syncMailbox(
  server: ServerAdapters,
  client: ImapFlow,
  mailbox: MailboxObject,
  storedCursor: ImapCursor,
): Promise<void> {
  const deadline = Date.now() + MAX_SYNC_DURATION_MS
  let cursor =
    storedCursor.uidValidity === String(mailbox.uidValidity)
      ? storedCursor
      : await repositionCursor(server, client, mailbox, storedCursor)
  if (mailbox.exists === 0) return

  for (const message of await listPendingMessages(client, cursor)) {
    if (Date.now() > deadline) return
    const retryUids = cursor.retryUids.filter((uid) => uid !== message.uid)
    await importMessage(server, cursor.businessId, client, message).catch((error: unknown) => {
      logError(`Message ${message.uid} of connection ${storedCursor.id} was not imported`, error)
      retryUids.push(message.uid)
    })
    cursor = await saveImapCursor(server, cursor, {
      lastUid: Math.max(cursor.lastUid, message.uid),
      lastArrivalAt: Math.max(cursor.lastArrivalAt, Math.min(getReceivedAt(message), Date.now())),
      retryUids: retryUids.slice(-MAX_RETRY_UID_COUNT),
    })
    if (!client.usable) throw new Error(`The connection closed at message ${message.uid}`)
  }
}

/** Finds the position by INTERNALDATE, when UIDs are unknown. Ingestion drops duplicates. */
async function repositionCursor(
  server: ServerAdapters,
  client: ImapFlow,
  { uidValidity, uidNext }: MailboxObject,
  cursor: ImapCursor,
): Promise<ImapCursor> {
  const since = new Date(cursor.lastArrivalAt - SEARCH_MARGIN_MS)
  const recentUids = await client.search({ since }, { uid: true })
  if (!recentUids) throw new Error(`UID SEARCH SINCE ${since.toISOString()} failed`)
  const firstUid = recentUids.reduce((lowest, uid) => Math.min(lowest, uid), uidNext)
  return saveImapCursor(server, cursor, {
    uidValidity: String(uidValidity),
    initialUidNext: uidNext,
    lastUid: firstUid - 1,
    retryUids: [],
  })
}

/** New messages by ascending UID, and then those to retry, which therefore cannot delay them. */
async function listPendingMessages(
  client: ImapFlow,
  { lastUid, retryUids, initialUidNext, startedAt }: ImapCursor,
): Promise<FetchMessageObject[]> {
  const range = [...retryUids, `${lastUid + 1}:*`].join(',')
  const messages = await client.fetchAll(range, { size: true, internalDate: true }, { uid: true })
  const newMessages = messages
    // `N:*` returns the last message even if its UID is below N.
    .filter(({ uid }) => uid > lastUid)
    .filter((message) => message.uid >= initialUidNext || getReceivedAt(message) >= startedAt)
    .sort((first, second) => first.uid - second.uid)
  return [...newMessages, ...messages.filter(({ uid }) => retryUids.includes(uid))]
}

function getReceivedAt({ internalDate }: FetchMessageObject): number {
  return internalDate instanceof Date ? internalDate.getTime() : 0
}
