import { z } from 'zod'
import { formatDecimalAmount } from '@domain/core/values/money'
import type { RefundRequest } from '@functions/orderActions/storefrontWriter'
import { sumAmounts } from '@functions/orders/orderEvent'
import {
  convertToMinorUnits,
  createListSchema,
  decimalSchema,
  sumDecimals,
} from '@functions/storefronts/platformFields'
import type { ShopClient, ShopResource } from '../api/ShopClient'
import { ShopFailure } from '../api/ShopFailure'
import { getOrderPath } from '../api/shopOrders'

/** The code of a refusal by WooCommerce or by the gateway. Its status is 500. */
const REFUSAL_CODE = 'woocommerce_rest_cannot_create_order_refund'
/** WooCommerce reports a lost response of the gateway under that code too. */
const GATEWAY_NETWORK_ERROR = /cURL error|timed? ?out|problem connecting/i

const itemsSchema = createListSchema(
  z.object({
    id: z.string(),
    total: decimalSchema,
    taxes: createListSchema(z.object({ id: z.string(), total: decimalSchema.catch('0') })),
  }),
).catch([])
type OrderItem = z.infer<typeof itemsSchema>[number]

/** Posts the refund once. WooCommerce has no idempotency key. */
export async function refundOrder(
  client: ShopClient,
  body: ShopResource,
  currency: string,
  request: RefundRequest,
): Promise<void> {
  const refund = {
    amount: formatDecimalAmount(request.amount, currency),
    // `reason` is stored before the gateway is called, and `meta_data` only after it.
    reason: `${request.reason} [Tilldesk ${request.id}]`.trim(),
    meta_data: [{ key: 'tilldesk_refund_id', value: request.id }],
    line_items: listRefundItems(body, currency, request),
    api_refund: !request.isManual,
    api_restock: request.shouldRestock,
  }
  await client.write('POST', `${getOrderPath(body.id)}/refunds`, refund).catch((error: unknown) => {
    const isRefusal = error instanceof ShopFailure && error.details.code === REFUSAL_CODE
    if (!isRefusal || GATEWAY_NETWORK_ERROR.test(error.message)) throw error
    throw new ShopFailure(error.message, { isTemporary: false })
  })
}

function listRefundItems(
  body: ShopResource,
  currency: string,
  { lines, shippingAmount }: Pick<RefundRequest, 'lines' | 'shippingAmount'>,
): object[] {
  const productItems = itemsSchema.parse(body.line_items)
  const refundItems: object[] = lines.flatMap(({ id, qty, amount }) => {
    const item = productItems.find((candidate) => candidate.id === id)
    return item ? { ...splitTax(item, amount, currency), quantity: qty } : []
  })
  let remainingAmount = shippingAmount
  for (const item of itemsSchema.parse(body.shipping_lines)) {
    const amount = Math.min(remainingAmount, getGrossTotal(item, currency))
    if (amount > 0) refundItems.push(splitTax(item, amount, currency))
    remainingAmount -= amount
  }
  return refundItems
}

function getGrossTotal({ total, taxes }: OrderItem, currency: string): number {
  return sumDecimals([total, ...taxes.map((tax) => tax.total)], currency)
}

/** Divides `amount` as the item's total is divided, so that the shop's tax report stays right. */
function splitTax(item: OrderItem, amount: number, currency: string): object {
  const grossTotal = getGrossTotal(item, currency)
  const share = grossTotal === 0 ? 0 : amount / grossTotal
  const taxes = item.taxes.map(({ id, total }) => ({
    id: Number(id),
    amount: Math.round(convertToMinorUnits(total, currency) * share),
  }))
  const convertAmount = (minorUnits: number): number =>
    Number(formatDecimalAmount(minorUnits, currency))
  return {
    id: Number(item.id),
    refund_total: convertAmount(amount - sumAmounts(taxes)),
    refund_tax: taxes.map((tax) => ({ id: tax.id, refund_total: convertAmount(tax.amount) })),
  }
}
