import { z } from 'zod'
import type { ChangeSet } from '@domain/core/commands/ChangeSet'
import { defineCommand, type Command } from '@domain/core/commands/command'
import { businessCollection } from '@domain/core/tenancy/business'
import { idSchema, newIdSchema } from '@domain/core/values/ids'
import { amountSchema } from '@domain/core/values/money'
import { createLineSchema, MAX_NAME_LENGTH } from '@domain/core/values/text'
import { daySchema } from '@domain/core/values/time'
import { getCustomerFields } from '@domain/members/customer'
import { memberCollection, type CustomerFields } from '@domain/members/records'
import { dealCollection, dealStageSchema } from './records'

export const dealFieldsSchema = z.object({
  title: createLineSchema(MAX_NAME_LENGTH, 'Enter a title'),
  memberId: idSchema.nullish(),
  value: amountSchema,
  stage: dealStageSchema,
  expectedClose: daySchema.nullish(),
})

function resolveCustomer(records: ChangeSet, memberId: string | null): CustomerFields {
  if (memberId === null) return { memberId, customerName: '', customerEmail: null }
  return getCustomerFields(records.get(memberCollection, memberId))
}

export const createDeal = defineCommand({
  type: 'createDeal',
  permission: 'editRecords',
  payloadSchema: dealFieldsSchema.extend({ dealId: newIdSchema }),
  describe: ({ title }) => ({ title: 'Add deal', text: title }),
  listTargets: ({ dealId }) => [[dealCollection, dealId]],
  listReads: ({ memberId }, businessId) => [
    [businessCollection, businessId],
    [memberCollection, memberId],
  ],
  apply({ dealId, memberId = null, ...fields }, { records }) {
    records.create(dealCollection, dealId, { ...fields, ...resolveCustomer(records, memberId) })
  },
})

export const updateDeal = defineCommand({
  type: 'updateDeal',
  permission: 'editRecords',
  payloadSchema: z.object({ dealId: idSchema, changes: dealFieldsSchema.partial() }),
  describe: ({ changes }) => ({
    title: changes.stage ? 'Move deal' : 'Edit deal',
    text: changes.title,
  }),
  listTargets: ({ dealId }) => [[dealCollection, dealId]],
  listReads: ({ changes }) => [[memberCollection, changes.memberId]],
  apply({ dealId, changes: { memberId, ...fields } }, { records }) {
    const customer = memberId === undefined ? {} : resolveCustomer(records, memberId)
    records.update(dealCollection, dealId, { ...fields, ...customer })
  },
})

export const deleteDeal = defineCommand({
  type: 'deleteDeal',
  permission: 'editRecords',
  payloadSchema: z.object({ dealId: idSchema }),
  describe: () => ({ title: 'Delete deal' }),
  listTargets: ({ dealId }) => [[dealCollection, dealId]],
  apply({ dealId }, { records }) {
    records.delete(dealCollection, dealId)
  },
})

export const dealCommands: Command[] = [createDeal, updateDeal, deleteDeal]
