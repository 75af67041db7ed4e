import { z } from 'zod'
import { sourceIdSchema } from '@functions/webhooks/eventFields'
import type { MemberEvent } from '../ingestMember'
import { createCustomer, getFullName, localizePhone, optionalTextSchema } from '../platformFields'
import { addressSchema, gmtTimeSchema, personSchema } from './fields'

/** WooCommerce reports every WordPress user as a customer. A plugin's role, such as a wholesaler's, is one. */
const STAFF_ROLES = ['administrator', 'shop_manager', 'editor', 'author', 'contributor']

export const wooCustomerSchema = personSchema
  .extend({
    id: sourceIdSchema,
    email: z.string().nullish(),
    role: optionalTextSchema,
    date_created_gmt: gmtTimeSchema,
    /** Null until the account is first edited. */
    date_modified_gmt: gmtTimeSchema.nullish(),
    billing: addressSchema.nullish(),
  })
  .transform((account): MemberEvent | null => {
    const name = getFullName(account) || getFullName(account.billing)
    const phone = localizePhone(account.billing?.phone, account.billing?.country)
    const customer = createCustomer(account.email, name, phone)
    if (!customer || STAFF_ROLES.includes(account.role)) return null
    const updatedAt = account.date_modified_gmt ?? account.date_created_gmt
    return { source: 'woocommerce', sourceId: account.id, updatedAt, customer }
  })
