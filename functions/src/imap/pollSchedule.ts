import { connectionCollection } from '@domain/connections/records'
import { MINUTE_MS } from '@domain/core/values/time'
import {
  defineConnectionSchedule,
  scheduleConnection,
} from '@functions/connections/connectionSchedule'
import type { Transaction } from '@functions/core/database/Transaction'
import { defineBackfill } from '@functions/core/jobs/backfill'
import { runImapSession } from './imapConnection'
import { openImapCursor } from './imapCursor'
import { syncMailbox } from './syncMailbox'

export const pollSchedule = defineConnectionSchedule({
  name: 'pollMailboxes',
  kind: 'imap',
  intervalMs: MINUTE_MS,
  async run(settings, server) {
    const cursor = await openImapCursor(server, settings)
    await runImapSession(server.hostPolicy, settings, (client, mailbox) =>
      syncMailbox(server, client, mailbox, cursor),
    )
  },
})

export function scheduleMailbox(
  transaction: Transaction,
  { host, port }: Record<string, unknown>,
): Promise<void> {
  return scheduleConnection(transaction, 'imap', `${host}:${port}`)
}

/** Gives a schedule to each mailbox that was connected before connections had one. */
export const pollScheduleBackfill = defineBackfill({
  name: 'mailboxSchedules',
  collection: connectionCollection,
  async migrate({ kind, publicSettings }, transaction) {
    if (kind === 'imap') await scheduleMailbox(transaction, publicSettings)
    return undefined
  },
})
