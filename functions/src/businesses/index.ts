import type { ServerArea } from '../area'
import {
  createBusinessHandler,
  deleteBusinessHandler,
  updateBusinessHandler,
} from './commandHandlers'
import { finalPurgeSchedule, purgeBusinessJob } from './purgeBusiness'

export const businessesArea: ServerArea = {
  commandHandlers: [createBusinessHandler, updateBusinessHandler, deleteBusinessHandler],
  jobs: [purgeBusinessJob],
  schedules: [finalPurgeSchedule],
}
