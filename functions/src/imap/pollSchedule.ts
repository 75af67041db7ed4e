import { Readable } from 'node:stream'
import type { Connection } from '@domain/connections/records'
import { readConnectionSettings } from '@functions/connections/connectionSettings'
import { recordConnectionStatus } from '@functions/connections/recordConnectionStatus'
import { readPages } from '@functions/core/database/readRecords'
import { JobFailure } from '@functions/core/jobs/job'
import type { Schedule } from '@functions/core/jobs/schedule'
import { logError } from '@functions/core/logError'
import type { ServerAdapters } from '@functions/core/server'
import { runImapSession } from './imapConnection'
import { openImapCursor } from './imapCursor'
import { connectionsOfKindQuery } from './queries'
import { syncMailbox } from './syncMailbox'

/** A slow server occupies only one of these slots. That many of the largest mails fit in 1 GiB. */
const CONCURRENT_MAILBOX_COUNT = 6

export const pollSchedule: Schedule = {
  name: 'pollMailboxes',
  interval: 'every 1 minutes',
  run: (server) =>
    Readable.from(readPages(server.firestore, connectionsOfKindQuery({ kind: 'imap' })))
      .flatMap((page: Connection[]) => page)
      .forEach((connection: Connection) => pollMailbox(server, connection), {
        concurrency: CONCURRENT_MAILBOX_COUNT,
      }),
}

/** Never rejects: the outcome becomes the connection's status. */
async function pollMailbox(server: ServerAdapters, connection: Connection): Promise<void> {
  const { businessId } = connection
  try {
    const settings = await readConnectionSettings(server, businessId, 'imap')
    if (!settings) return
    const cursor = await openImapCursor(server, connection, settings)
    await runImapSession(server.hostPolicy, settings, (client, mailbox) =>
      syncMailbox(server, client, mailbox, cursor),
    )
    await recordConnectionStatus(server, businessId, 'imap', null)
  } catch (error) {
    const isExpected = error instanceof JobFailure
    if (!isExpected) logError(`Connection ${connection.id} could not be polled`, error)
    const reason = isExpected ? error.message : 'Fetching mail was interrupted. It is tried again.'
    await recordConnectionStatus(server, businessId, 'imap', reason)
  }
}
