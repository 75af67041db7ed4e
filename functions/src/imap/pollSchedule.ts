import { connectionCollection } from '@domain/connections/records'
import { MINUTE_MS } from '@domain/core/values/time'
import {
  defineConnectionSchedule,
  scheduleConnection,
  type ConnectionTask,
} from '@functions/connections/connectionSchedule'
import type { Transaction } from '@functions/core/database/Transaction'
import { defineBackfill } from '@functions/core/jobs/backfill'
import { runImapSession } from '@functions/mailServers/imapSession'
import { runWithLogin } from '@functions/mailServers/mailLogin'
import { MailboxSync } from './MailboxSync'

export const pollTask: ConnectionTask<'imap'> = {
  name: 'pollMailboxes',
  kind: 'imap',
  intervalMs: MINUTE_MS,
  run: (settings, server) =>
    runWithLogin(server, settings, (login) =>
      runImapSession(server.hostPolicy, login, (client) =>
        MailboxSync.run(server, client, settings),
      ),
    ),
}

export const pollSchedule = defineConnectionSchedule(pollTask)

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
  isUrgent: true,
  async migrate({ kind, publicSettings }, transaction) {
    if (kind === 'imap') await scheduleMailbox(transaction, publicSettings)
    return undefined
  },
})
