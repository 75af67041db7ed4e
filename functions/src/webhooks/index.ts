import type { ServerArea } from '@functions/core/area'
import { WEBHOOK_TESTS } from './testRequest'

export const webhooksArea: ServerArea = {
  connectionTests: WEBHOOK_TESTS,
}
