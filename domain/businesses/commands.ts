import { z } from 'zod'
import { defineCommand, type Command } from '@domain/core/commands/command'
import { previousValuesSchema, requireUnchangedFields } from '@domain/core/commands/expectations'
import { Refusal } from '@domain/core/refusal'
import { businessCollection } from '@domain/core/tenancy/business'
import { formatTimeZone } from '@domain/core/values/timeFormat'
import {
  businessDetailsSchema,
  isSameName,
  NAME_MISMATCH_MESSAGE,
  senderAddressesSchema,
} from './fields'

export const createBusiness = defineCommand({
  type: 'createBusiness',
  permission: null,
  payloadSchema: senderAddressesSchema.safeExtend(businessDetailsSchema.shape),
  describe: ({ name }) => ({ title: `Create ${name}` }),
  listTargets: (_, businessId) => [[businessCollection, businessId]],
  apply(details, { records, userId }) {
    records.create(businessCollection, records.businessId, { ...details, ownerId: userId })
  },
})

export const updateBusiness = defineCommand({
  type: 'updateBusiness',
  permission: 'manageBusiness',
  payloadSchema: z.object({
    changes: businessDetailsSchema.partial(),
    previous: previousValuesSchema,
  }),
  describe: ({ changes }) => ({ title: 'Edit business details', text: changes.name }),
  listTargets: (_, businessId) => [[businessCollection, businessId]],
  apply({ changes, previous }, { records }) {
    const business = records.getBusiness()
    const { currency, isCurrencyLocked } = business
    requireUnchangedFields(business, { changes, previous }, () => ({
      name: { label: 'Name', text: business.name },
      currency: { label: 'Currency', text: currency },
      timeZone: { label: 'Time zone', text: formatTimeZone(business.timeZone) },
      country: { label: 'Country', text: business.country ?? '' },
    }))
    if (isCurrencyLocked && (changes.currency ?? currency) !== currency) {
      throw new Refusal(
        'failed-precondition',
        `The currency cannot be changed, because there are already amounts in ${currency}.`,
      )
    }
    records.update(businessCollection, records.businessId, changes)
  },
})

export const setSenderAddresses = defineCommand({
  type: 'setSenderAddresses',
  permission: 'manageBusiness',
  payloadSchema: senderAddressesSchema.safeExtend({ previous: previousValuesSchema }),
  describe: ({ senderAddresses }) => ({
    title: 'Edit sender addresses',
    text: senderAddresses.join(', '),
  }),
  listTargets: (_, businessId) => [[businessCollection, businessId]],
  apply({ previous, ...changes }, { records }) {
    const business = records.getBusiness()
    requireUnchangedFields(business, { changes, previous }, () => ({
      senderAddresses: { label: 'Sender addresses', text: business.senderAddresses.join(', ') },
      ticketAddresses: {
        label: 'Addresses that open tickets',
        text: business.ticketAddresses.join(', '),
      },
    }))
    records.update(businessCollection, records.businessId, changes)
  },
})

/** `name` repeats the name of the business as a confirmation. */
export const deleteBusiness = defineCommand({
  type: 'deleteBusiness',
  permission: 'manageBusiness',
  payloadSchema: businessDetailsSchema.pick({ name: true }),
  describe: ({ name }) => ({ title: `Delete ${name}` }),
  listTargets: (_, businessId) => [[businessCollection, businessId]],
  apply({ name }, { records }) {
    if (!isSameName(name, records.getBusiness().name)) {
      throw new Refusal('invalid-argument', NAME_MISMATCH_MESSAGE)
    }
    records.delete(businessCollection, records.businessId)
  },
})

export const businessCommands: Command[] = [
  createBusiness,
  updateBusiness,
  setSenderAddresses,
  deleteBusiness,
]
