import { randomUUID } from 'node:crypto'
import type { ImapFlow } from 'imapflow'
import { z } from 'zod'
import { SECOND_MS } from '@domain/core/values/time'
import { queueFileDeletion } from '@functions/attachments/deleteFiles'
import { readConnectionSettings } from '@functions/connections/connectionSettings'
import { runTransaction } from '@functions/core/database/runTransaction'
import { defineJob, queueJob } from '@functions/core/jobs/job'
import { logError } from '@functions/core/logError'
import type { ServerAdapters } from '@functions/core/server'
import { runImapSession } from '@functions/mailServers/imapSession'
import { runWithLogin } from '@functions/mailServers/mailLogin'
import { MESSAGE_ID_COPY_HEADER } from './ownHeaders'

/** A server that files submitted mail by itself has done so by then. */
const SERVER_COPY_DELAY_MS = 15 * SECOND_MS
const CHECKED_MESSAGE_COUNT = 500

/** Puts a sent mail in the mailbox's Sent folder, unless it is already there. */
export const sentCopyJob = defineJob({
  kind: 'saveSentCopy',
  payloadSchema: z.object({ storagePath: z.string(), messageId: z.string(), sentAt: z.number() }),
  isIdempotent: true,
  async run({ storagePath, messageId, sentAt }, { server, businessId }) {
    async function appendCopy(client: ImapFlow): Promise<void> {
      const folder = (await client.list()).find(({ specialUse }) => specialUse === '\\Sent')
      const { path } = folder ?? (await client.mailboxCreate('Sent'))
      if (await hasRecentMessage(client, path, messageId)) return
      const source = await server.attachmentStore.read(storagePath)
      // The flags of an APPEND are limited to those that the open folder allows: none if read-only.
      await client.mailboxClose()
      await client.append(path, source, ['\\Seen'], new Date(sentAt))
    }

    const settings = await readConnectionSettings(server, businessId, 'imap')
    if (!settings) return
    await runWithLogin(server, settings, (login) =>
      runImapSession(server.hostPolicy, login, appendCopy),
    )
  },
  async recordOutcome({ storagePath }, transaction) {
    queueFileDeletion(transaction, [storagePath])
  },
})

/** Never rejects, because the mail has been sent and must not be sent again. */
export async function queueSentCopy(
  server: ServerAdapters,
  businessId: string,
  messageId: string,
  source: Buffer,
): Promise<void> {
  const storagePath = `${businessId}/sentCopies/${randomUUID()}`
  try {
    await server.attachmentStore.write(storagePath, source)
    await runTransaction(server.firestore, businessId, (transaction) => {
      const payload = { storagePath, messageId, sentAt: transaction.now }
      queueJob(transaction, sentCopyJob, payload, { delayMs: SERVER_COPY_DELAY_MS })
    })
  } catch (error) {
    logError(`The sent copy ${storagePath} was not queued`, error)
  }
}

/** It compares headers itself, because some servers cannot search a custom header. */
async function hasRecentMessage(
  client: ImapFlow,
  path: string,
  messageId: string,
): Promise<boolean> {
  const { exists } = await client.mailboxOpen(path, { readOnly: true })
  if (exists === 0) return false
  const range = `${Math.max(1, exists - CHECKED_MESSAGE_COUNT)}:*`
  const messages = await client.fetchAll(range, { headers: ['Message-ID', MESSAGE_ID_COPY_HEADER] })
  return messages.some(({ headers }) => headers?.includes(messageId))
}
