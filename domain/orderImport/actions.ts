import { z } from 'zod'
import { defineAction } from '@domain/core/commands/action'
import { rowResultSchema } from '@domain/dataTransfer/importRows'
import { MAX_BATCH_ORDER_COUNT, orderRowSchema } from './orderRows'

/** Adds or updates one batch of Shopify orders, atomically. A repeat changes nothing. */
export const importOrders = defineAction({
  type: 'importOrders',
  permission: 'transferData',
  payloadSchema: z.object({
    rows: z.array(orderRowSchema).max(MAX_BATCH_ORDER_COUNT),
    /** Computes the results without writing anything. */
    isPreview: z.boolean(),
  }),
  resultSchema: z.array(rowResultSchema),
})
