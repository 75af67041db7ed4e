import { z } from 'zod'
import { currencySchema } from '@domain/core/values/money'
import type { Refund } from '@functions/orders/orderSyncState'
import { MAX_LINE_COUNT, sourceIdSchema } from '@functions/webhooks/eventFields'
import { decimalSchema, optionalTextSchema, quantitySchema, sumDecimals } from '../platformFields'

/** The body of `refunds/create`, and each element of an order's `refunds`. */
export const refundFieldsSchema = z.object({
  id: sourceIdSchema,
  refund_line_items: z
    .array(
      z.object({
        quantity: quantitySchema,
        line_item: z.object({ name: optionalTextSchema }).nullish(),
      }),
    )
    .max(MAX_LINE_COUNT)
    .nullish(),
  transactions: z
    .array(
      z.object({
        kind: z.string(),
        status: z.string(),
        amount: decimalSchema,
        currency: currencySchema.nullish(),
      }),
    )
    .nullish(),
})

/** Empty if no money has been returned, as for a restock or a payment that is still pending. */
export function convertRefund(
  { id, transactions, refund_line_items }: z.infer<typeof refundFieldsSchema>,
  defaultCurrency: string,
): Refund[] {
  const payments = (transactions ?? []).filter(
    ({ kind, status }) => kind === 'refund' && status === 'success',
  )
  if (payments.length === 0) return []
  const currency = payments[0]?.currency ?? defaultCurrency
  const amounts = payments.map((payment) => payment.amount)
  const lines = (refund_line_items ?? []).map((item) => ({
    name: item.line_item?.name || 'Item',
    qty: item.quantity,
  }))
  return [{ id, currency, amount: sumDecimals(amounts, currency), lines }]
}

export const shopifyRefundSchema = refundFieldsSchema.extend({ order_id: sourceIdSchema })
