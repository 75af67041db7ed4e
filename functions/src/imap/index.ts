import type { ServerArea } from '@functions/core/area'
import { imapConnectionTest } from './imapConnection'
import { imapCursorCollection } from './imapCursor'
import { pollSchedule } from './pollSchedule'

export const imapArea: ServerArea = {
  collections: [imapCursorCollection],
  schedules: [pollSchedule],
  connectionTests: [imapConnectionTest],
}
