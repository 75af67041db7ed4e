import { z } from 'zod'
import { currencySchema } from '@domain/core/values/money'
import type { RefundReport } from '@functions/orders/orderSyncState'
import { isoTimeSchema, sourceIdSchema } from '@functions/webhooks/eventFields'
import { formatRanks } from '@functions/webhooks/eventVersion'
import {
  convertToMinorUnits,
  createListSchema,
  decimalSchema,
  omitEmptyFields,
  optionalTextSchema,
  quantitySchema,
  sumDecimals,
} from '../platformFields'

/** The body of `refunds/create`, and each element of an order's `refunds`. */
export const refundFieldsSchema = z.object({
  id: sourceIdSchema,
  created_at: isoTimeSchema.nullish(),
  note: optionalTextSchema,
  refund_line_items: createListSchema(
    z.object({
      line_item_id: optionalTextSchema,
      line_item: z.object({ id: optionalTextSchema, name: optionalTextSchema }).nullish(),
      quantity: quantitySchema,
      /** After discounts, in the shop's currency. */
      subtotal: decimalSchema.nullish(),
      total_tax: decimalSchema.nullish(),
    }),
  ),
  transactions: createListSchema(
    z.object({
      kind: z.string(),
      status: z.string(),
      amount: decimalSchema,
      currency: currencySchema.nullish(),
    }),
  ),
})
export type ShopifyRefund = z.infer<typeof refundFieldsSchema>

/**
 * Empty if the refund moves no money, as for an edit. A payment that is still pending counts, and one
 * that failed does not. `reportedAt` is the time of the order version that lists it.
 */
export function convertRefund(
  refund: ShopifyRefund,
  shopCurrency: string,
  reportedAt = 0,
): RefundReport[] {
  const attempts = refund.transactions.filter(({ kind }) => kind === 'refund')
  if (attempts.length === 0) return []
  const payments = attempts.filter(({ status }) => status === 'success' || status === 'pending')
  const pendingCount = payments.filter(({ status }) => status === 'pending').length
  const currency = attempts[0]?.currency ?? shopCurrency
  const amounts = payments.map((payment) => payment.amount)
  const amount = Math.max(0, sumDecimals(amounts, currency))
  const taxes = refund.refund_line_items.flatMap((item) => item.total_tax ?? [])
  // A payment is created and then settles, and each step advances the version.
  const stepCount = 2 * attempts.length - pendingCount
  return [
    {
      id: refund.id,
      version: formatRanks([stepCount, reportedAt, amount]),
      currency,
      amount,
      tax: taxes.length > 0 ? sumDecimals(taxes, shopCurrency) : null,
      refundedAt: refund.created_at,
      reason: refund.note,
      isPending: pendingCount > 0,
      lines: refund.refund_line_items.map((item) => ({
        name: item.line_item?.name || 'Item',
        qty: item.quantity,
        ...omitEmptyFields({
          id: item.line_item_id,
          amount: convertToMinorUnits(item.subtotal ?? '0', shopCurrency),
        }),
      })),
    },
  ]
}

export const shopifyRefundSchema = refundFieldsSchema.extend({ order_id: sourceIdSchema })
