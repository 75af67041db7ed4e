import { z } from 'zod'
import { isoTimeSchema, sourceIdSchema } from '@functions/webhooks/eventFields'
import { defineStorefrontEventHandler } from '@functions/webhooks/storefrontSource'
import { ingestMember } from '../ingestMember'
import { storefrontCustomerSchema } from './customer'

export const memberHandler = defineStorefrontEventHandler({
  type: 'member',
  schema: z.object({
    id: sourceIdSchema,
    updatedAt: isoTimeSchema,
    customer: storefrontCustomerSchema,
  }),
  ingest: ({ id, ...event }, transaction) =>
    ingestMember(transaction, { source: 'storefront', sourceId: id, ...event }),
})
