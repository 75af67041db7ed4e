import type { ServerArea } from '@functions/core/area'
import { searchBackfills } from './backfills'
import { searchMessagesHandler } from './searchMessagesHandler'

export const searchArea: ServerArea = {
  actionHandlers: [searchMessagesHandler],
  backfills: searchBackfills,
}
