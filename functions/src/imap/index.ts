import { saveConnection } from '@domain/connections/commands'
import type { ServerArea } from '@functions/core/area'
import { handleCommand } from '@functions/core/commands/handlers'
import { imapConnectionTest } from './imapConnection'
import { imapCursorCollection } from './imapCursor'
import { pollSchedule, pollScheduleBackfill, scheduleMailbox } from './pollSchedule'

export const imapArea: ServerArea = {
  collections: [imapCursorCollection],
  commandHandlers: [
    handleCommand(saveConnection, async (settings, { transaction }) => {
      if (settings.kind === 'imap') await scheduleMailbox(transaction, settings)
    }),
  ],
  schedules: [pollSchedule],
  backfills: [pollScheduleBackfill],
  connectionTests: [imapConnectionTest],
}
