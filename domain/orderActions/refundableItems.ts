import type { Order, OrderLine } from '@domain/orders/records'
import { listRefundActions } from './refundAmounts'

export interface RefundableLine {
  id: string | null
  name: string
  /** The name with the variation. */
  label: string
  qty: number
  /** What the customer paid for `qty`, after discounts and with tax. */
  paidAmount: number
  remainingQty: number
}

interface LineReference {
  id?: string | null
  name?: string
}

export function getLineTotal({ total, qty, unitPrice }: OrderLine): number {
  return total ?? Math.round(qty * unitPrice)
}

export function isSameLine(first: LineReference, second: LineReference): boolean {
  return first.id && second.id ? first.id === second.id : first.name === second.name
}

function sumOverLines(order: Order, getAmount: (line: OrderLine) => number | undefined): number {
  return order.lines.reduce((sum, line) => sum + (getAmount(line) ?? 0), 0)
}

/** Each line's `field`. If no line states it, `orderAmount` is split in proportion to the totals. */
function listLineShares(order: Order, field: 'discount' | 'tax', orderAmount: number): number[] {
  const subtotal = sumOverLines(order, getLineTotal)
  const isStated = subtotal === 0 || sumOverLines(order, (line) => line[field]) !== 0
  let runningTotal = 0
  return order.lines.map((line) => {
    if (isStated) return line[field] ?? 0
    const previousShare = Math.round((runningTotal / subtotal) * orderAmount)
    runningTotal += getLineTotal(line)
    return Math.round((runningTotal / subtotal) * orderAmount) - previousShare
  })
}

/** The items of every refund, each refund counted once. */
function listRefundedItems({ refunds, actions }: Order): (LineReference & { qty: number })[] {
  const itemizedRefunds = refunds.filter(({ lines }) => lines.length > 0)
  const otherRefunds = listRefundActions(actions).filter(
    ({ id }) => !itemizedRefunds.some(({ actionId }) => actionId === id),
  )
  return [...itemizedRefunds, ...otherRefunds].flatMap(({ lines }) =>
    lines.map(({ id, name, qty }) => ({ id, name, qty })),
  )
}

/** One entry for each of the order's lines, in the same order. */
export function listRefundableLines(order: Order): RefundableLine[] {
  const discounts = listLineShares(order, 'discount', order.discount)
  const taxes = order.isTaxIncluded
    ? []
    : listLineShares(order, 'tax', order.tax - order.shippingTax)
  const lines = order.lines.map((line, index) => ({
    id: line.id ?? null,
    name: line.name,
    label: line.variation ? `${line.name} (${line.variation})` : line.name,
    qty: line.qty,
    paidAmount: Math.max(0, getLineTotal(line) - (discounts[index] ?? 0) + (taxes[index] ?? 0)),
    remainingQty: line.qty,
  }))
  for (const item of listRefundedItems(order)) deductQuantity(lines, item)
  return lines
}

/** Lowers `remainingQty` of the lines that `item` names. Returns the quantity that exceeds them. */
export function deductQuantity(
  lines: RefundableLine[],
  item: LineReference & { qty: number },
): number {
  let excessQty = item.qty
  for (const line of lines.filter((candidate) => isSameLine(candidate, item))) {
    const deductedQty = Math.min(excessQty, line.remainingQty)
    line.remainingQty -= deductedQty
    excessQty -= deductedQty
  }
  return excessQty
}

/** The amount for the next `qty` units. The amounts of all units add up to `paidAmount`. */
export function calculateLineRefund(line: RefundableLine, qty: number): number {
  if (qty === 0) return 0
  const getShare = (unitCount: number): number =>
    Math.round((line.paidAmount * unitCount) / line.qty)
  const refundedQty = line.qty - line.remainingQty
  return getShare(refundedQty + qty) - getShare(refundedQty)
}

export function getRefundableShipping(order: Order): number {
  const paidAmount = order.shipping + (order.isTaxIncluded ? 0 : order.shippingTax)
  const refunds = listRefundActions(order.actions)
  return Math.max(
    0,
    refunds.reduce((amount, refund) => amount - refund.shippingAmount, paidAmount),
  )
}
