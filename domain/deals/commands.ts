import { z } from 'zod'
import { requireCurrency } from '@domain/businesses/requireCurrency'
import type { ChangeSet } from '@domain/core/commands/ChangeSet'
import { defineCommand, type Command } from '@domain/core/commands/command'
import { previousValuesSchema, requireUnchangedFields } from '@domain/core/commands/expectations'
import { businessCollection } from '@domain/core/tenancy/business'
import { idSchema, newIdSchema } from '@domain/core/values/ids'
import { amountSchema, currencySchema, formatMoney } from '@domain/core/values/money'
import { createLineSchema, MAX_NAME_LENGTH } from '@domain/core/values/text'
import { daySchema } from '@domain/core/values/time'
import { formatDay } from '@domain/core/values/timeFormat'
import { getCustomerFields } from '@domain/members/customer'
import { memberCollection, type CustomerFields } from '@domain/members/records'
import { DEAL_STAGE_NAMES, dealCollection, dealStageSchema } from './records'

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
  payloadSchema: dealFieldsSchema.extend({
    dealId: newIdSchema,
    currency: currencySchema.optional(),
  }),
  describe: ({ title }) => ({ title: 'Add deal', text: title }),
  listTargets: ({ dealId }) => [[dealCollection, dealId]],
  listReads: ({ memberId }, businessId) => [
    [businessCollection, businessId],
    [memberCollection, memberId],
  ],
  apply({ dealId, currency, memberId = null, ...fields }, { records }) {
    requireCurrency(records, currency)
    records.create(dealCollection, dealId, { ...fields, ...resolveCustomer(records, memberId) })
  },
})

export const updateDeal = defineCommand({
  type: 'updateDeal',
  permission: 'editRecords',
  payloadSchema: z.object({
    dealId: idSchema,
    changes: dealFieldsSchema.partial(),
    previous: previousValuesSchema,
  }),
  describe: ({ changes }) => ({
    title: changes.stage ? 'Move deal' : 'Edit deal',
    text: changes.title,
  }),
  listTargets: ({ dealId }) => [[dealCollection, dealId]],
  listReads: ({ changes }, businessId) => [
    [businessCollection, businessId],
    [memberCollection, changes.memberId],
  ],
  apply({ dealId, changes, previous }, { records }) {
    const deal = records.get(dealCollection, dealId)
    requireUnchangedFields(deal, { changes, previous }, () => ({
      title: { label: 'Title', text: deal.title },
      memberId: { label: 'Member', text: deal.customerName },
      value: { label: 'Value', text: formatMoney(deal.value, records.getBusiness().currency) },
      stage: { label: 'Stage', text: DEAL_STAGE_NAMES[deal.stage] },
      expectedClose: {
        label: 'Expected close date',
        text: deal.expectedClose ? formatDay(deal.expectedClose) : '',
      },
    }))
    const { memberId, ...fields } = changes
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
