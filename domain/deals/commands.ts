import { z } from 'zod'
import { lockCurrency } from '../businesses/lockCurrency'
import { defineCommand, type Command } from '../commands/command'
import { getCustomerFields } from '../members/customer'
import { memberCollection, type CustomerFields } from '../members/records'
import type { ChangeSet } from '../records/ChangeSet'
import { idSchema, newIdSchema } from '../values/ids'
import { amountSchema } from '../values/money'
import { createLineSchema, MAX_NAME_LENGTH } from '../values/text'
import { daySchema } from '../values/time'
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
  listReads: ({ memberId }) => [[memberCollection, memberId]],
  apply({ dealId, memberId = null, ...fields }, { records }) {
    records.create(dealCollection, dealId, { ...fields, ...resolveCustomer(records, memberId) })
    lockCurrency(records)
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
