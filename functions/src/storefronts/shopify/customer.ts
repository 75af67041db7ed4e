import { z } from 'zod'
import type { Customer } from '@domain/members/customer'
import { isoTimeSchema, sourceIdSchema } from '@functions/webhooks/eventFields'
import type { MemberEvent } from '../ingestMember'
import {
  createCustomer,
  formatLocality,
  getFullName,
  localizePhone,
  optionalTextSchema,
} from '../platformFields'

const personSchema = z.object({
  first_name: optionalTextSchema,
  last_name: optionalTextSchema,
  phone: optionalTextSchema,
})

const accountSchema = personSchema.extend({ email: z.string().nullish() })

const addressSchema = personSchema.extend({
  company: optionalTextSchema,
  address1: optionalTextSchema,
  address2: optionalTextSchema,
  city: optionalTextSchema,
  province: optionalTextSchema,
  zip: optionalTextSchema,
  country: optionalTextSchema,
  country_code: optionalTextSchema,
})

/** The fields with which an order and a checkout name their buyer. */
export const buyerSchema = z.object({
  email: z.string().nullish(),
  customer: accountSchema.nullish(),
  billing_address: addressSchema.nullish(),
  shipping_address: addressSchema.nullish(),
})
type Buyer = z.infer<typeof buyerSchema>

export function getBuyerName({ customer, billing_address, shipping_address }: Buyer): string {
  return getFullName(customer) || getFullName(billing_address) || getFullName(shipping_address)
}

export function convertBuyer(buyer: Buyer): Customer | null {
  const { customer, billing_address: billing, shipping_address: shipping } = buyer
  const country = billing?.country_code || shipping?.country_code
  const phone = localizePhone(customer?.phone || billing?.phone, country)
  return createCustomer(buyer.email || customer?.email, getBuyerName(buyer), phone)
}

export function listAddressLines(address: Buyer['shipping_address']): string[] {
  if (!address) return []
  const { company, address1, address2, city, province, zip, country } = address
  const locality = formatLocality(city, province, zip)
  return [getFullName(address), company, address1, address2, locality, country].filter(Boolean)
}

export const shopifyCustomerSchema = accountSchema
  .extend({
    id: sourceIdSchema,
    updated_at: isoTimeSchema,
    default_address: addressSchema.nullish(),
  })
  .transform((account): MemberEvent | null => {
    const phone = localizePhone(account.phone, account.default_address?.country_code)
    const customer = createCustomer(account.email, getFullName(account), phone)
    if (!customer) return null
    return { source: 'shopify', sourceId: account.id, updatedAt: account.updated_at, customer }
  })
