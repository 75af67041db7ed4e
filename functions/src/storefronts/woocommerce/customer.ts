import { z } from 'zod'
import { sourceIdSchema } from '@functions/webhooks/eventFields'
import type { MemberEvent } from '../ingestMember'
import { createCustomer, getFullName } from '../platformFields'
import { addressSchema, gmtTimeSchema, personSchema } from './fields'

export const wooCustomerSchema = personSchema
  .extend({
    id: sourceIdSchema,
    email: z.string().nullish(),
    date_created_gmt: gmtTimeSchema,
    /** Null until the account is first edited. */
    date_modified_gmt: gmtTimeSchema.nullish(),
    billing: addressSchema.nullish(),
  })
  .transform((account): MemberEvent | null => {
    const name = getFullName(account) || getFullName(account.billing)
    const customer = createCustomer(account.email, name, account.billing?.phone)
    if (!customer) return null
    const updatedAt = account.date_modified_gmt ?? account.date_created_gmt
    return { source: 'woocommerce', sourceId: account.id, updatedAt, customer }
  })
