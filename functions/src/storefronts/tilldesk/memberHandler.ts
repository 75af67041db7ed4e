import { z } from 'zod'
import { customerSchema } from '@domain/members/customer'
import { isoTimeSchema, sourceIdSchema } from '@functions/webhooks/eventFields'
import { defineStorefrontEventHandler } from '@functions/webhooks/storefrontSource'
import { ingestMember } from '../ingestMember'

export const memberHandler = defineStorefrontEventHandler({
  type: 'member',
  schema: z.object({ id: sourceIdSchema, updatedAt: isoTimeSchema, customer: customerSchema }),
  ingest: ({ id, ...event }, transaction) =>
    ingestMember(transaction, { source: 'storefront', sourceId: id, ...event }),
})
