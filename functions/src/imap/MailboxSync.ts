import type { FetchMessageObject, ImapFlow } from 'imapflow'
import { InternalError } from '@domain/core/errors/InternalError'
import { MINUTE_MS, SECOND_MS } from '@domain/core/values/time'
import type { StoredSettings } from '@functions/connections/connectionSettings'
import { runTransaction } from '@functions/core/database/runTransaction'
import { logError } from '@functions/core/logError'
import type { ServerAdapters } from '@functions/core/server'
import { loadAccountCursor, saveAccountCursor } from './accountCursor'
import { FolderReader } from './FolderReader'
import { importMessage, shouldImportMessage, type ImportContext } from './importMessage'
import { getInternalTime, isOldMessage } from './mailAge'
import { selectMailFolders } from './mailFolders'

/** No import starts after this time. The next poll continues from the cursor. */
const MAX_IMPORT_DURATION_MS = 40 * SECOND_MS
/** A poll that finds nothing writes `polledAt` only this often. */
const POLLED_AT_RESOLUTION_MS = 10 * MINUTE_MS
/** Further old mails, of which a restored mailbox has thousands, wait behind the new ones. */
const MAX_OLD_MAIL_COUNT = 20
const MAX_RETRY_COUNT = 200
/** This attempt stores a notice, so that staff know of the mail while its import is retried. */
const NOTICE_ATTEMPT_NUMBER = 5
const MAX_ATTEMPT_COUNT = 60

/** One poll of a mailbox, over a connection that has signed in. */
export class MailboxSync {
  private readonly client: ImapFlow
  private readonly settings: StoredSettings<'imap'>
  private readonly context: ImportContext
  private readonly readers: FolderReader[] = []
  private savedCursorJson: string
  private oldMailCount = 0

  private constructor(client: ImapFlow, settings: StoredSettings<'imap'>, context: ImportContext) {
    this.client = client
    this.settings = settings
    this.context = context
    this.savedCursorJson = JSON.stringify(context.cursor)
  }

  static async run(
    server: ServerAdapters,
    client: ImapFlow,
    settings: StoredSettings<'imap'>,
  ): Promise<void> {
    const { businessId, username } = settings
    const [cursor, business] = await runTransaction(server.firestore, businessId, (transaction) =>
      Promise.all([loadAccountCursor(transaction, settings), transaction.loadBusiness()]),
    )
    const ownAddresses = [...business.senderAddresses, username.toLowerCase()]
    const sync = new MailboxSync(client, settings, { server, businessId, cursor, ownAddresses })
    const startedAt = Date.now()
    await sync.openFolders()
    const deadline = Date.now() + MAX_IMPORT_DURATION_MS
    const isComplete = await sync.importNewMessages(deadline)
    if (isComplete && startedAt - cursor.polledAt >= POLLED_AT_RESOLUTION_MS) {
      cursor.polledAt = startedAt
    }
    await sync.saveCursor()
    // Last, so that neither old messages nor one that keeps failing can delay new ones.
    for (const reader of sync.readers) await sync.retryMessages(reader, deadline)
    for (const reader of sync.readers) await sync.importBacklogPage(reader, deadline)
  }

  private async openFolders(): Promise<void> {
    const { client, context } = this
    for (const folder of selectMailFolders(await client.list())) {
      try {
        this.readers.push(await FolderReader.open(client, folder, context.cursor))
      } catch (error) {
        // A listed folder may have been deleted since, or be closed to this account.
        if (folder.role === 'inbox' || !client.usable) throw error
      }
    }
    context.cursor.folders = this.readers.map((reader) => reader.cursor)
  }

  /** Imports by time across folders, so that a reply follows its mail. False if time ran out. */
  private async importNewMessages(deadline: number): Promise<boolean> {
    while (Date.now() < deadline) {
      const next = await this.findEarliestMessage()
      if (!next) return true
      const { reader, message } = next
      reader.advanceCursor()
      if (!shouldImportMessage(this.context, reader, message)) continue
      const isOld = isOldMessage(message, this.context.cursor)
      const isDeferred = isOld && ++this.oldMailCount > MAX_OLD_MAIL_COUNT
      if (isDeferred) reader.cursor.backlogUid ??= message.uid
      else await this.attemptImport(reader, message, 1)
    }
    return false
  }

  private async findEarliestMessage(): Promise<
    { reader: FolderReader; message: FetchMessageObject } | undefined
  > {
    let earliest
    for (const reader of this.readers) {
      const message = await reader.peekMessage()
      if (message && (!earliest || getInternalTime(message) < getInternalTime(earliest.message))) {
        earliest = { reader, message }
      }
    }
    return earliest
  }

  private async retryMessages(reader: FolderReader, deadline: number): Promise<void> {
    for (const { uid, attemptCount } of reader.cursor.retries) {
      if (Date.now() >= deadline) return
      const [message] = await reader.fetchSummaries([uid])
      reader.cursor.retries = reader.cursor.retries.filter((retry) => retry.uid !== uid)
      if (message) await this.attemptImport(reader, message, attemptCount + 1)
      else await this.saveCursor()
    }
  }

  private async importBacklogPage(reader: FolderReader, deadline: number): Promise<void> {
    const { context } = this
    const messages = await reader.fetchBacklogPage()
    if (messages.length === 0) reader.cursor.backlogUid = null
    for (const message of messages) {
      if (Date.now() >= deadline) break
      reader.cursor.backlogUid = message.uid + 1
      if (shouldImportMessage(context, reader, message) && isOldMessage(message, context.cursor)) {
        await this.attemptImport(reader, message, 1)
      }
    }
    await this.saveCursor()
  }

  private async attemptImport(
    reader: FolderReader,
    message: FetchMessageObject,
    attemptCount: number,
  ): Promise<void> {
    const { uid } = message
    const isLastAttempt = attemptCount >= MAX_ATTEMPT_COUNT
    const isNoticeOnly = attemptCount === NOTICE_ATTEMPT_NUMBER || isLastAttempt
    const isImported = await importMessage(this.context, reader, message, { isNoticeOnly }).then(
      () => !isNoticeOnly || isLastAttempt,
      (error: unknown) => {
        logError(`Message ${uid} of business ${this.context.businessId} was not imported`, error)
        return false
      },
    )
    if (!isImported) {
      const retries = [...reader.cursor.retries, { uid, attemptCount }]
      if (retries.length > MAX_RETRY_COUNT)
        throw new InternalError('Too many messages await a retry')
      reader.cursor.retries = retries
    }
    await this.saveCursor()
    if (!this.client.usable) throw new InternalError(`The connection closed at message ${uid}`)
  }

  private async saveCursor(): Promise<void> {
    const { server, businessId, cursor } = this.context
    if (JSON.stringify(cursor) === this.savedCursorJson) return
    await runTransaction(server.firestore, businessId, (transaction) =>
      saveAccountCursor(transaction, this.settings, cursor),
    )
    this.savedCursorJson = JSON.stringify(cursor)
  }
}
