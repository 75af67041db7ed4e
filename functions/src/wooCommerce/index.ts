import { onRequest } from 'firebase-functions/https'
import type { ServerArea } from '@functions/core/area'
import { defineStorefrontWriter } from '@functions/orderActions/storefrontWriter'
import { authorizeHandler, createKeysHandler, KEYS_FUNCTION_NAME } from './authorization'
import { CONNECTION_HANDLERS } from './connectShop'
import { shopSyncCollection } from './sync/records'
import { removeWebhooksJob } from './sync/removeWebhooksJob'
import { syncJob, syncNowHandler, syncSchedule } from './sync/syncSchedule'
import { createWooCommerceWriter } from './writer/createWooCommerceWriter'

export const wooCommerceArea: ServerArea = {
  collections: [shopSyncCollection],
  commandHandlers: CONNECTION_HANDLERS,
  actionHandlers: [authorizeHandler, syncNowHandler],
  jobs: [syncJob, removeWebhooksJob],
  schedules: [syncSchedule],
  storefrontWriters: [
    defineStorefrontWriter('woocommerce', (settings, server) =>
      settings.baseUrl ? createWooCommerceWriter(server.hostPolicy, settings) : undefined,
    ),
  ],
  createFunctions: (server) => ({ [KEYS_FUNCTION_NAME]: onRequest(createKeysHandler(server)) }),
}
