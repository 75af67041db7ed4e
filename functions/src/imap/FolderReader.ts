import type { FetchMessageObject, FetchQueryObject, ImapFlow, SearchObject } from 'imapflow'
import { InternalError } from '@domain/core/errors/InternalError'
import { DAY_MS } from '@domain/core/values/time'
import { ORIGIN_HEADER } from '@functions/mail/ownHeaders'
import type { FolderRole, MailFolder } from './mailFolders'
import type { AccountCursor, FolderCursor } from './records'

const PAGE_SIZE = 200
/** SEARCH SINCE compares whole days, in the server's time zone. */
const SEARCH_MARGIN_MS = 2 * DAY_MS
const SUMMARY_QUERY: FetchQueryObject = {
  size: true,
  internalDate: true,
  envelope: true,
  flags: true,
  labels: true,
  headers: ['Received', ORIGIN_HEADER],
}

/** Reads the messages of one folder that its cursor has not passed, by ascending UID. */
export class FolderReader {
  readonly role: FolderRole
  readonly cursor: FolderCursor
  private readonly client: ImapFlow
  private uids: number[] = []
  private summaries: FetchMessageObject[] = []

  private constructor(client: ImapFlow, role: FolderRole, cursor: FolderCursor) {
    this.client = client
    this.role = role
    this.cursor = cursor
  }

  /** Without valid UIDs, the position is found by INTERNALDATE. Ingestion drops duplicates. */
  static async open(
    client: ImapFlow,
    { path, role }: MailFolder,
    { folders, polledAt }: AccountCursor,
  ): Promise<FolderReader> {
    const stored = folders.find((folder) => folder.path === path)
    if (stored && role !== 'inbox' && (await isUnchanged(client, stored))) {
      return new FolderReader(client, role, stored)
    }

    const { uidNext, exists, ...mailbox } = await client.mailboxOpen(path, { readOnly: true })
    const uidValidity = String(mailbox.uidValidity)
    const isValid = stored?.uidValidity === uidValidity
    const newCursor = {
      path,
      uidValidity,
      initialUidNext: uidNext,
      lastUid: 0,
      retries: [],
      backlogUid: null,
    }
    const reader = new FolderReader(client, role, isValid ? stored : newCursor)
    const { lastUid } = reader.cursor
    const query = isValid
      ? { uid: `${lastUid + 1}:*` }
      : { since: new Date(polledAt - SEARCH_MARGIN_MS) }
    // `N:*` matches the last message even if its UID is below N.
    if (exists > 0) reader.uids = (await searchUids(client, query)).filter((uid) => uid > lastUid)
    reader.cursor.lastUid = Math.max(lastUid, (reader.uids[0] ?? uidNext) - 1)
    return reader
  }

  /** The next message's summary, or undefined at the end of the folder. */
  async peekMessage(): Promise<FetchMessageObject | undefined> {
    while (this.summaries.length === 0 && this.uids.length > 0) {
      this.summaries = await this.fetchSummaries(this.uids.splice(0, PAGE_SIZE))
    }
    return this.summaries[0]
  }

  /** Moves the cursor past the message that `peekMessage` returned. */
  advanceCursor(): void {
    this.cursor.lastUid = this.summaries.shift()?.uid ?? this.cursor.lastUid
  }

  /** The first page of summaries from `backlogUid` up to `lastUid`. */
  async fetchBacklogPage(): Promise<FetchMessageObject[]> {
    const { backlogUid, lastUid } = this.cursor
    if (backlogUid === null || backlogUid > lastUid) return []
    await this.selectFolder()
    const uids = await searchUids(this.client, { uid: `${backlogUid}:${lastUid}` })
    return uids.length === 0 ? [] : this.fetchSummaries(uids.slice(0, PAGE_SIZE))
  }

  /** Leaves out the messages that are no longer in the folder. */
  async fetchSummaries(uids: number[]): Promise<FetchMessageObject[]> {
    await this.selectFolder()
    const messages = await this.client.fetchAll(uids, SUMMARY_QUERY, { uid: true })
    return messages.sort((first, second) => first.uid - second.uid)
  }

  async fetchMessage(
    uid: number,
    query: FetchQueryObject,
  ): Promise<FetchMessageObject | undefined> {
    await this.selectFolder()
    return (await this.client.fetchOne(uid, query, { uid: true })) || undefined
  }

  private async selectFolder(): Promise<void> {
    const { mailbox, usable } = this.client
    const { path } = this.cursor
    // On a closed connection a fetch returns nothing, as it does for a deleted message.
    if (!usable) throw new InternalError('The IMAP connection has closed')
    if (!mailbox || mailbox.path !== path) await this.client.mailboxOpen(path, { readOnly: true })
  }
}

async function isUnchanged(client: ImapFlow, cursor: FolderCursor): Promise<boolean> {
  const status = await client.status(cursor.path, { uidNext: true, uidValidity: true })
  if (!status) return false
  return String(status.uidValidity) === cursor.uidValidity && status.uidNext === cursor.lastUid + 1
}

async function searchUids(client: ImapFlow, query: SearchObject): Promise<number[]> {
  const uids = await client.search(query, { uid: true })
  if (!uids) throw new Error(`UID SEARCH failed for ${JSON.stringify(query)}`)
  return uids.sort((first, second) => first - second)
}
