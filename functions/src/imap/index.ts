import { saveConnection } from '@domain/connections/commands'
import type { ServerArea } from '@functions/core/area'
import { handleCommand } from '@functions/core/commands/handlers'
import { pollSchedule, pollScheduleBackfill, scheduleMailbox } from './pollSchedule'
import { inboxCursorCollection, mailboxCursorCollection } from './records'

export const imapArea: ServerArea = {
  collections: [inboxCursorCollection, mailboxCursorCollection],
  commandHandlers: [
    handleCommand(saveConnection, async (settings, { transaction }) => {
      if (settings.kind === 'imap') await scheduleMailbox(transaction, settings)
    }),
  ],
  schedules: [pollSchedule],
  backfills: [pollScheduleBackfill],
}
