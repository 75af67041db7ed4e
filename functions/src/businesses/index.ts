import type { ServerArea } from '@functions/core/area'
import {
  createBusinessHandler,
  deleteBusinessHandler,
  updateBusinessHandler,
} from './commandHandlers'
import { finalPurgeSchedule, purgeBusinessJob } from './purgeBusiness'
import { tombstoneCollection } from './tombstones'

export const businessesArea: ServerArea = {
  collections: [tombstoneCollection],
  commandHandlers: [createBusinessHandler, updateBusinessHandler, deleteBusinessHandler],
  jobs: [purgeBusinessJob],
  schedules: [finalPurgeSchedule],
}
