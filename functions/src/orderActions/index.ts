import type { ServerArea } from '@functions/core/area'
import { createActionJob } from './actionJob'
import { addressMailJob } from './addressMailJob'
import { createCommandHandlers } from './commandHandlers'
import type { StorefrontWriterFactory } from './storefrontWriter'

export function createOrderActionsArea(factories: StorefrontWriterFactory[]): ServerArea {
  const actionJob = createActionJob(factories)
  return { commandHandlers: createCommandHandlers(actionJob), jobs: [actionJob, addressMailJob] }
}
