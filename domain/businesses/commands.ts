import { z } from 'zod'
import { defineCommand, type Command } from '../commands/command'
import { emailSchema } from '../values/email'
import { currencySchema } from '../values/money'
import { createLineSchema, MAX_NAME_LENGTH } from '../values/text'
import { timeZoneSchema } from '../values/time'
import { businessCollection } from './records'

const MAX_SENDER_ADDRESS_COUNT = 20

const addressListSchema = z
  .array(emailSchema)
  .max(MAX_SENDER_ADDRESS_COUNT, `Use at most ${MAX_SENDER_ADDRESS_COUNT} addresses`)
  .overwrite((addresses) => [...new Set(addresses)])

export const createBusiness = defineCommand({
  type: 'createBusiness',
  permission: null,
  payloadSchema: z
    .object({
      name: createLineSchema(MAX_NAME_LENGTH, 'Enter the name of the business'),
      currency: currencySchema,
      timeZone: timeZoneSchema,
      country: z.string().length(2).toUpperCase().nullish(),
      senderAddresses: addressListSchema,
      ticketAddresses: addressListSchema,
    })
    .refine(
      ({ senderAddresses, ticketAddresses }) =>
        ticketAddresses.every((address) => senderAddresses.includes(address)),
      { path: ['ticketAddresses'], error: 'Each ticket address must be a sender address' },
    ),
  describe: ({ name }) => ({ title: `Create ${name}` }),
  listTargets: (_, businessId) => [[businessCollection, businessId]],
  apply(details, { records, userId }) {
    records.create(businessCollection, records.businessId, { ...details, ownerId: userId })
  },
})

export const businessCommands: Command[] = [createBusiness]
