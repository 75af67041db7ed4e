import type { RefundReport } from '@functions/orders/orderSyncState'
import { convertToMinorUnits, omitEmptyFields, sumDecimals } from '../platformFields'
import { findMetaValue, htmlTextSchema } from './fields'
import type { WooOrder } from './orderBody'

/** The end of the reason of a refund that Tilldesk requested. */
const ACTION_ID_SUFFIX = /\[Tilldesk ([\w.-]+)\]$/

export function convertRefunds({ refunds, currency }: WooOrder): RefundReport[] {
  const convertAmount = (decimal: string): number =>
    Math.abs(convertToMinorUnits(decimal, currency))
  return [...refunds].reverse().map((refund, index) => ({
    id: refund.id || String(index),
    currency,
    amount: convertAmount(refund.total),
    tax: refund.total_tax ? convertAmount(refund.total_tax) : null,
    refundedAt: refund.date_created_gmt,
    reason: htmlTextSchema.parse(refund.reason.replace(ACTION_ID_SUFFIX, '')),
    actionId: ACTION_ID_SUFFIX.exec(refund.reason)?.[1] ?? null,
    lines: refund.line_items.map((item) => ({
      name: item.name,
      qty: Math.abs(item.quantity),
      amount: Math.abs(sumDecimals([item.total, item.total_tax], currency)),
      ...omitEmptyFields({ id: String(findMetaValue(item.meta_data, '_refunded_item_id') ?? '') }),
    })),
  }))
}
