import { onRequest } from 'firebase-functions/https'
import { sendCartRecovery } from '../../../domain/carts/commands'
import type { ServerArea } from '../area'
import { handleCommand } from '../commands/handlers'
import { queueJob } from '../jobs/job'
import { createUnsubscribeHandler } from './createUnsubscribeHandler'
import { expireCartsSchedule } from './expireCartsSchedule'
import { recoveryMailJob } from './recoveryMailJob'

export const cartsArea: ServerArea = {
  commandHandlers: [
    handleCommand(sendCartRecovery, (mail, { transaction }) =>
      queueJob(transaction, recoveryMailJob, { ...mail, queuedAt: transaction.now }),
    ),
  ],
  jobs: [recoveryMailJob],
  schedules: [expireCartsSchedule],
  createFunctions: (server) => ({ unsubscribe: onRequest(createUnsubscribeHandler(server)) }),
}
