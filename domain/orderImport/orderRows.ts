import { z } from 'zod'

export const MAX_ORDER_FILE_ROW_COUNT = 100_000
export const MAX_ORDER_FILE_MEGABYTES = 100
export const MAX_ORDER_ITEM_COUNT = 1000
export const MAX_BATCH_ORDER_COUNT = 100
/** In characters of JSON, for one order and for a batch. It keeps a request below 2 MB. */
export const MAX_BATCH_LENGTH = 400_000

const cellSchema = z.string().default('')

export const itemCellsSchema = z.object({
  quantity: cellSchema,
  name: cellSchema,
  price: cellSchema,
  sku: cellSchema,
  discount: cellSchema,
})

export const orderCellsSchema = z.object({
  id: cellSchema,
  name: cellSchema,
  email: cellSchema,
  createdAt: cellSchema,
  paidAt: cellSchema,
  fulfilledAt: cellSchema,
  cancelledAt: cellSchema,
  financialStatus: cellSchema,
  fulfillmentStatus: cellSchema,
  currency: cellSchema,
  subtotal: cellSchema,
  shipping: cellSchema,
  taxes: cellSchema,
  discount: cellSchema,
  total: cellSchema,
  refundedAmount: cellSchema,
  outstandingBalance: cellSchema,
  paymentMethod: cellSchema,
  shippingMethod: cellSchema,
  notes: cellSchema,
  phone: cellSchema,
  billingName: cellSchema,
  billingPhone: cellSchema,
  billingCountry: cellSchema,
  shippingName: cellSchema,
  shippingCompany: cellSchema,
  shippingAddress1: cellSchema,
  shippingAddress2: cellSchema,
  shippingCity: cellSchema,
  shippingProvince: cellSchema,
  shippingZip: cellSchema,
  shippingCountry: cellSchema,
})

/** One order of Shopify's orders CSV, with its cells as they are written. Empty ones are left out. */
export const orderRowSchema = z.object({
  lineNumber: z.int().min(1),
  cells: orderCellsSchema,
  items: z.array(itemCellsSchema).max(MAX_ORDER_ITEM_COUNT),
})
export type OrderRow = z.input<typeof orderRowSchema>
export type ParsedOrderRow = z.output<typeof orderRowSchema>
export type OrderField = keyof OrderRow['cells']
export type ItemField = keyof OrderRow['items'][number]

export const ITEM_HEADINGS: Record<ItemField, string> = {
  quantity: 'Lineitem quantity',
  name: 'Lineitem name',
  price: 'Lineitem price',
  sku: 'Lineitem sku',
  discount: 'Lineitem discount',
}

export const ORDER_HEADINGS: Record<OrderField, string> = {
  id: 'Id',
  name: 'Name',
  email: 'Email',
  createdAt: 'Created at',
  paidAt: 'Paid at',
  fulfilledAt: 'Fulfilled at',
  cancelledAt: 'Cancelled at',
  financialStatus: 'Financial Status',
  fulfillmentStatus: 'Fulfillment Status',
  currency: 'Currency',
  subtotal: 'Subtotal',
  shipping: 'Shipping',
  taxes: 'Taxes',
  discount: 'Discount Amount',
  total: 'Total',
  refundedAmount: 'Refunded Amount',
  outstandingBalance: 'Outstanding Balance',
  paymentMethod: 'Payment Method',
  shippingMethod: 'Shipping Method',
  notes: 'Notes',
  phone: 'Phone',
  billingName: 'Billing Name',
  billingPhone: 'Billing Phone',
  billingCountry: 'Billing Country',
  shippingName: 'Shipping Name',
  shippingCompany: 'Shipping Company',
  shippingAddress1: 'Shipping Address1',
  shippingAddress2: 'Shipping Address2',
  shippingCity: 'Shipping City',
  shippingProvince: 'Shipping Province',
  shippingZip: 'Shipping Zip',
  shippingCountry: 'Shipping Country',
}
