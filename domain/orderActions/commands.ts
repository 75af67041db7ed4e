import { z } from 'zod'
import { requireCurrency } from '@domain/businesses/requireCurrency'
import { defineCommand, type Command } from '@domain/core/commands/command'
import { Refusal } from '@domain/core/refusal'
import { businessCollection } from '@domain/core/tenancy/business'
import { idSchema } from '@domain/core/values/ids'
import { amountSchema, currencySchema } from '@domain/core/values/money'
import { orderCollection } from '@domain/orders/records'
import { updateOrderAddress } from './addressCommand'
import { setOrderFulfilment } from './fulfilmentCommand'
import { findAction, isActionFailed, isUnconfirmedRefund } from './orderState'
import { isRefundListed } from './refundAmounts'
import { refundOrder } from './refundCommand'
import { saveAction } from './saveAction'

const actionLinkSchema = z.object({ orderId: idSchema, actionId: idSchema })

/** Removes the mark of a failed action. Its entry stays in the history. */
export const dismissOrderAction = defineCommand({
  type: 'dismissOrderAction',
  permission: 'editRecords',
  payloadSchema: actionLinkSchema,
  describe: () => ({ title: 'Dismiss a failed order action' }),
  listTargets: ({ orderId }) => [[orderCollection, orderId]],
  apply({ orderId, actionId }, { records }) {
    const action = findAction(records.get(orderCollection, orderId), actionId)
    if (!action || !isActionFailed(action)) return
    if (isUnconfirmedRefund(action)) {
      throw new Refusal('failed-precondition', 'The owner has to say whether this refund was paid.')
    }
    saveAction(records, orderId, { ...action, isDismissed: true })
  },
})

/** The owner states the outcome of an unconfirmed refund. Nothing is sent to the storefront. */
export const resolveRefund = defineCommand({
  type: 'resolveRefund',
  permission: 'refundWithoutLimit',
  payloadSchema: actionLinkSchema.extend({ isRefunded: z.boolean() }),
  describe: ({ isRefunded }) => ({ title: `Mark refund as ${isRefunded ? 'paid' : 'not paid'}` }),
  listTargets: ({ orderId }) => [[orderCollection, orderId]],
  apply({ orderId, actionId, isRefunded }, { records, userId }) {
    const order = records.get(orderCollection, orderId)
    const action = findAction(order, actionId)
    if (action?.type !== 'refund' || action.status !== 'unconfirmed') {
      throw new Refusal('failed-precondition', 'The outcome of this refund is already known.')
    }
    saveAction(records, orderId, {
      ...action,
      status: isRefunded ? 'confirmed' : 'refused',
      failureReason: isRefunded ? null : 'The owner found that no money was refunded.',
      isUnlisted: isRefunded && !isRefundListed(order, action),
      isDismissed: true,
      resolverId: userId,
    })
  },
})

export const setAgentRefundLimit = defineCommand({
  type: 'setAgentRefundLimit',
  permission: 'manageBusiness',
  payloadSchema: z.object({ amount: amountSchema, currency: currencySchema.optional() }),
  describe: () => ({ title: 'Change the refund limit' }),
  listTargets: (_, businessId) => [[businessCollection, businessId]],
  apply({ amount, currency }, { records }) {
    requireCurrency(records, currency)
    records.update(businessCollection, records.businessId, { agentRefundLimit: amount })
  },
})

export const orderActionCommands: Command[] = [
  setOrderFulfilment,
  refundOrder,
  updateOrderAddress,
  dismissOrderAction,
  resolveRefund,
  setAgentRefundLimit,
]
