import { onRequest } from 'firebase-functions/https'
import type { ServerArea } from '@functions/core/area'
import { cartCommandHandlers } from './commandHandlers'
import { createUnsubscribeHandler } from './createUnsubscribeHandler'
import { cartDeletionCollection } from './deleteCart'
import { expireCartsSchedule } from './expireCartsSchedule'
import { recoveryMailJob } from './recoveryMailJob'
import { shopperCollection } from './shoppers'

export const cartsArea: ServerArea = {
  collections: [shopperCollection, cartDeletionCollection],
  commandHandlers: cartCommandHandlers,
  jobs: [recoveryMailJob],
  schedules: [expireCartsSchedule],
  createFunctions: (server) => ({ unsubscribe: onRequest(createUnsubscribeHandler(server)) }),
}
