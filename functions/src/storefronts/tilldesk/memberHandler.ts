import { z } from 'zod'
import { customerSchema } from '../../../../domain/members/customer'
import { defineStorefrontEventHandler } from '../../webhooks/storefrontSource'
import { isoTimeSchema, sourceIdSchema } from '../eventFields'
import { ingestMember } from '../ingestMember'

export const memberHandler = defineStorefrontEventHandler({
  type: 'member',
  schema: z.object({ id: sourceIdSchema, updatedAt: isoTimeSchema, customer: customerSchema }),
  ingest: ({ id, ...event }, transaction) =>
    ingestMember(transaction, { source: 'storefront', sourceId: id, ...event }),
})
