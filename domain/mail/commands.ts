import { z } from 'zod'
import { defineCommand } from '@domain/core/commands/command'
import { previousValuesSchema, requireUnchangedFields } from '@domain/core/commands/expectations'
import { businessCollection } from '@domain/core/tenancy/business'
import { createTextSchema } from '@domain/core/values/text'

const MAX_SIGNATURE_LENGTH = 1000

export const signatureFieldsSchema = z.object({
  signature: createTextSchema(MAX_SIGNATURE_LENGTH).refine(
    (signature) => !/\{\{(?!\s*(agent|business)\s*\}\})/i.test(signature),
    'A signature can use only {{agent}} and {{business}}',
  ),
})

export const updateSignature = defineCommand({
  type: 'updateSignature',
  permission: 'manageBusiness',
  payloadSchema: z.object({
    changes: signatureFieldsSchema.partial(),
    previous: previousValuesSchema,
  }),
  describe: ({ changes }) => ({ title: 'Edit email signature', text: changes.signature }),
  listTargets: (_, businessId) => [[businessCollection, businessId]],
  apply(edit, { records }) {
    const business = records.getBusiness()
    requireUnchangedFields(business, edit, () => ({
      signature: { label: 'Signature', text: business.signature },
    }))
    records.update(businessCollection, business.id, edit.changes)
  },
})
