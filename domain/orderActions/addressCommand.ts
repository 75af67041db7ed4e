import { z } from 'zod'
import { defineCommand } from '@domain/core/commands/command'
import { requireExpectedValues } from '@domain/core/commands/expectations'
import { Refusal } from '@domain/core/refusal'
import { businessCollection } from '@domain/core/tenancy/business'
import { idSchema, newIdSchema } from '@domain/core/values/ids'
import { createLineSchema, MAX_NAME_LENGTH } from '@domain/core/values/text'
import { formatAddressLines, type PostalAddress } from '@domain/orders/postalAddress'
import { orderCollection, type Order } from '@domain/orders/records'
import { getIntendedOrder } from './orderState'
import { requestAction } from './saveAction'

const MAX_LINE_COUNT = 10

const optionalPartSchema = createLineSchema(MAX_NAME_LENGTH).default('')

export const addressFieldsSchema = z.object({
  firstName: optionalPartSchema,
  lastName: optionalPartSchema,
  company: optionalPartSchema,
  line1: createLineSchema(MAX_NAME_LENGTH, 'Enter the street'),
  line2: optionalPartSchema,
  city: createLineSchema(MAX_NAME_LENGTH, 'Enter the town or city'),
  region: optionalPartSchema,
  postalCode: optionalPartSchema,
  country: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, 'Choose a country'),
})

export const addressLinesSchema = z
  .array(createLineSchema(MAX_NAME_LENGTH))
  .overwrite((lines) => lines.filter(Boolean))
  .min(1, 'Enter the address')
  .max(MAX_LINE_COUNT, `Use at most ${MAX_LINE_COUNT} lines`)

function listAddressLines(address: string[] | PostalAddress): string[] {
  return Array.isArray(address) ? address : formatAddressLines(address)
}

/** The value of `expectedAddress`. It does not depend on how the storefront formats the fields. */
export function getAddressText(order: Order): string {
  const { shippingAddressFields, shippingAddress } = getIntendedOrder(order)
  return listAddressLines(shippingAddressFields ?? shippingAddress).join(', ')
}

export const updateOrderAddress = defineCommand({
  type: 'updateOrderAddress',
  permission: 'editRecords',
  payloadSchema: z.object({
    orderId: idSchema,
    actionId: newIdSchema.optional(),
    address: z.union([addressLinesSchema, addressFieldsSchema], {
      error: 'Expected a list of lines, or an object with line1, city and a two-letter country',
    }),
    expectedAddress: z.string().optional(),
  }),
  describe: ({ address }) => ({
    title: 'Change delivery address',
    text: listAddressLines(address).join('\n'),
  }),
  listTargets: ({ orderId }) => [[orderCollection, orderId]],
  listReads: (_, businessId) => [[businessCollection, businessId]],
  apply(payload, context) {
    const { orderId, actionId, address } = payload
    const order = context.records.get(orderCollection, orderId)
    const needsFields = order.source === 'woocommerce'
    const fields = needsFields && !Array.isArray(address) ? address : null
    if (needsFields && !fields) {
      throw new Refusal('invalid-argument', 'address: WooCommerce needs line1, city and country')
    }
    const text = getAddressText(order)
    requireExpectedValues(payload, 'The delivery address changed in the meantime.', {
      expectedAddress: { value: text, label: 'Delivery address', text },
    })
    const lines = listAddressLines(address)
    requestAction(context, orderId, { type: 'updateAddress', id: actionId, lines, fields })
  },
})
