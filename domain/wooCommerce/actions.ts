import { z } from 'zod'
import { shopUrlSchema } from '@domain/connections/settings'
import { defineAction } from '@domain/core/commands/action'

const MAX_APP_URL_LENGTH = 200

/** Returns the shop's approval page. Approving there connects the shop, and then opens `appUrl`. */
export const authorizeWooCommerce = defineAction({
  type: 'authorizeWooCommerce',
  permission: 'manageConnections',
  payloadSchema: z.object({ baseUrl: shopUrlSchema, appUrl: z.string().max(MAX_APP_URL_LENGTH) }),
  resultSchema: z.object({ url: z.string() }),
})

/** Starts a reconciliation. The connection's `sync` shows its progress. */
export const syncWooCommerce = defineAction({
  type: 'syncWooCommerce',
  permission: 'manageConnections',
  payloadSchema: z.object({}),
  resultSchema: z.object({}),
})
