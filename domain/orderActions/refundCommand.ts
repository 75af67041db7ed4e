import { z } from 'zod'
import { defineCommand, type CommandContext } from '@domain/core/commands/command'
import { requireExpectedValues } from '@domain/core/commands/expectations'
import { Refusal } from '@domain/core/refusal'
import { businessCollection, type Business } from '@domain/core/tenancy/business'
import { getMembershipId, membershipCollection } from '@domain/core/tenancy/membership'
import { hasPermission } from '@domain/core/tenancy/permissions'
import { idSchema, newIdSchema } from '@domain/core/values/ids'
import { amountSchema, formatMoney } from '@domain/core/values/money'
import { createLineSchema } from '@domain/core/values/text'
import type { OrderAction } from '@domain/orders/orderAction'
import { orderCollection, type Order } from '@domain/orders/records'
import { findAction } from './orderState'
import {
  calculateLineRefund,
  deductQuantity,
  isSameLine,
  listRefundableLines,
} from './refundableItems'
import {
  getAgentAllowance,
  getAvailableRefundAmount,
  getCommittedRefundAmount,
} from './refundAmounts'
import { requestAction } from './saveAction'

const MAX_REASON_LENGTH = 300
const MAX_LINE_COUNT = 250
const MAX_LINE_REFERENCE_LENGTH = 1000

export const refundReasonSchema = createLineSchema(MAX_REASON_LENGTH)

/** Names one of the order's lines by `id` or by `name`. */
const refundLineSchema = z.object({
  id: z.coerce.string<string | number>().max(MAX_LINE_REFERENCE_LENGTH).nullish(),
  name: z.string().max(MAX_LINE_REFERENCE_LENGTH).optional(),
  qty: z.number().positive(),
  /** Defaults to what the customer paid for `qty`. */
  amount: amountSchema.optional(),
})

export const refundSchema = z.object({
  refundId: newIdSchema,
  amount: amountSchema.min(1, 'Enter an amount above zero'),
  lines: z.array(refundLineSchema).max(MAX_LINE_COUNT).default([]),
  /** The part of `amount` that is for shipping. */
  shippingAmount: amountSchema.default(0),
  reason: refundReasonSchema.default(''),
  shouldRestock: z.boolean().default(false),
  isManual: z.boolean().default(false),
  expectedRefundedAmount: amountSchema.optional(),
})
export type RefundInput = z.input<typeof refundSchema>
type RefundPayload = z.output<typeof refundSchema>

export const refundOrder = defineCommand({
  type: 'refundOrder',
  permission: 'editRecords',
  payloadSchema: refundSchema.extend({ orderId: idSchema }),
  describe: ({ reason }) => ({ title: 'Refund order', text: reason || undefined }),
  listTargets: ({ orderId }) => [[orderCollection, orderId]],
  listReads: (_, businessId) => [[businessCollection, businessId]],
  apply: ({ orderId, ...refund }, context) => requestRefund(context, orderId, refund),
})

export function requestRefund(
  context: CommandContext,
  orderId: string,
  refund: RefundPayload,
  prerequisiteId: string | null = null,
): void {
  const { records, userId } = context
  const { refundId, lines, expectedRefundedAmount = null, ...fields } = refund
  const order = records.get(orderCollection, orderId)
  const { role } = records.get(membershipCollection, getMembershipId(records.businessId, userId))
  const isLimited = !hasPermission(role, 'refundWithoutLimit')
  if (findAction(order, refundId)) {
    throw new Refusal('already-exists', 'This refund was already requested.')
  }
  const limitError = isLimited && findLimitError(order, records.getBusiness(), refund.amount)
  if (limitError) throw new Refusal('permission-denied', limitError)
  const amountError = findAmountError(order, refund.amount)
  if (amountError) throw new Refusal('failed-precondition', amountError)
  requireSeenRefunds(order, refund, userId)
  const shippingAmount = Math.min(refund.shippingAmount, refund.amount)
  requestAction(context, orderId, {
    ...fields,
    type: 'refund',
    id: refundId,
    lines: resolveLines(order, lines, refund.amount - shippingAmount),
    shippingAmount,
    expectedRefundedAmount,
    isLimited,
    prerequisiteId,
  })
}

/** The refusal of the author's own earlier refund is no conflict. */
function requireSeenRefunds(order: Order, refund: RefundPayload, userId: string): void {
  const committedAmount = getCommittedRefundAmount(order)
  const ownRefusedAmount = order.actions
    .filter((action) => action.type === 'refund')
    .filter(({ status, authorId }) => status === 'refused' && authorId === userId)
    .reduce((sum, { amount }) => sum + amount, 0)
  const decrease = (refund.expectedRefundedAmount ?? committedAmount) - committedAmount
  if (decrease >= 0 && decrease <= ownRefusedAmount) return
  requireExpectedValues(refund, 'The refunds of this order changed in the meantime.', {
    expectedRefundedAmount: {
      value: committedAmount,
      label: 'Refunded or requested so far',
      text: formatMoney(committedAmount, order.currency),
    },
  })
}

/** Why an agent cannot refund `amount`. */
export function findLimitError(
  order: Order,
  business: Business,
  amount: number,
): string | undefined {
  const allowance = getAgentAllowance(order, business)
  if (amount <= allowance) return undefined
  return allowance === 0
    ? 'Only the owner can refund this order.'
    : `You can refund up to ${formatMoney(allowance, order.currency)} of this order. The owner can refund more.`
}

export function findAmountError(order: Order, amount: number): string | undefined {
  const availableAmount = getAvailableRefundAmount(order)
  if (amount <= availableAmount) return undefined
  return availableAmount === 0
    ? 'Nothing is left to refund on this order.'
    : `Only ${formatMoney(availableAmount, order.currency)} is left to refund.`
}

/** The lines that `items` name, with amounts that add up to at most `maxAmount`. */
function resolveLines(
  order: Order,
  items: RefundPayload['lines'],
  maxAmount: number,
): OrderAction<'refund'>['lines'] {
  let unassignedAmount = maxAmount
  const lines = listRefundableLines(order)
  return items.map((item) => {
    const matches = lines.filter((candidate) => isSameLine(candidate, item))
    const line = matches.find(({ remainingQty }) => remainingQty > 0)
    const fullAmount = item.amount ?? (line ? calculateLineRefund(line, item.qty) : 0)
    const amount = Math.min(fullAmount, unassignedAmount)
    unassignedAmount -= amount
    if (line && deductQuantity(lines, item) === 0) {
      return { id: line.id, name: line.name, qty: item.qty, amount }
    }
    const name = matches[0]?.name ?? item.name ?? 'that item'
    throw new Refusal(
      'failed-precondition',
      `This order has no ${item.qty} × ${name} left to refund.`,
    )
  })
}
