import { onRequest } from 'firebase-functions/https'
import { sendCartRecovery } from '@domain/carts/commands'
import type { ServerArea } from '@functions/core/area'
import { handleCommand } from '@functions/core/commands/handlers'
import { queueJob } from '@functions/core/jobs/job'
import { cartBackfill } from './cartBackfill'
import { createUnsubscribeHandler } from './createUnsubscribeHandler'
import { cartDeletionCollection } from './deleteCart'
import { expireCartsSchedule } from './expireCartsSchedule'
import { recoveryMailJob } from './recoveryMailJob'
import { shopperCollection } from './shoppers'

export const cartsArea: ServerArea = {
  collections: [shopperCollection, cartDeletionCollection],
  backfills: [cartBackfill],
  commandHandlers: [
    handleCommand(sendCartRecovery, (mail, { transaction }) =>
      queueJob(transaction, recoveryMailJob, { ...mail, queuedAt: transaction.now }),
    ),
  ],
  jobs: [recoveryMailJob],
  schedules: [expireCartsSchedule],
  createFunctions: (server) => ({ unsubscribe: onRequest(createUnsubscribeHandler(server)) }),
}
