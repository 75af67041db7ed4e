import type { ChangeSet } from '@domain/core/commands/ChangeSet'
import type { CommandContext } from '@domain/core/commands/command'
import { Refusal } from '@domain/core/refusal'
import {
  orderActionSchema,
  type OrderAction,
  type OrderActionInput,
} from '@domain/orders/orderAction'
import { orderCollection, type Order } from '@domain/orders/records'
import {
  findAction,
  findStatusError,
  getIntendedOrder,
  isActionFailed,
  isOrderWritable,
  isUnconfirmedRefund,
} from './orderState'
import { listRefundActions } from './refundAmounts'

const MAX_ACTION_COUNT = 100

type NewAction<Input = OrderActionInput> = Input extends unknown
  ? Omit<Input, 'id' | 'authorId' | 'requestedAt'> & { id: string | undefined }
  : never

/** Replaces the action that has the id of `action`. */
export function saveAction(records: ChangeSet, orderId: string, action: OrderAction): Order {
  const { actions } = records.get(orderCollection, orderId)
  return records.update(orderCollection, orderId, {
    actions: actions.map((stored) => (stored.id === action.id ? action : stored)),
  })
}

/** Adds an entry to the order's history. It dismisses earlier failures of the same type. */
export function appendAction(
  { records, userId }: CommandContext,
  orderId: string,
  fields: NewAction,
): OrderAction {
  const order = records.get(orderCollection, orderId)
  // `updatedAt` differs for each version of the order.
  const id = fields.id ?? `${orderId.replaceAll('.', '')}-${order.updatedAt}`
  if (findAction(order, id)) throw new Refusal('already-exists', 'This was already requested.')
  const action = orderActionSchema.parse({
    ...fields,
    id,
    authorId: userId,
    requestedAt: records.now,
  })
  const earlierActions = limitHistory(order.actions).map((earlier) =>
    earlier.type === action.type && isActionFailed(earlier) && !isUnconfirmedRefund(earlier)
      ? { ...earlier, isDismissed: true }
      : earlier,
  )
  records.update(orderCollection, orderId, { actions: [...earlierActions, action] })
  return action
}

/** Like `appendAction`, for an action that is sent to the storefront. */
export function requestAction(
  context: CommandContext,
  orderId: string,
  fields: NewAction,
): OrderAction {
  const order = context.records.get(orderCollection, orderId)
  const errorMessage = isOrderWritable(order, context.records.getBusiness())
    ? findStatusError(getIntendedOrder(order), fields.type)
    : 'Tilldesk cannot change this order in your shop. Make the change there.'
  if (errorMessage) throw new Refusal('failed-precondition', errorMessage)
  return appendAction(context, orderId, fields)
}

/** Frees one entry of a full history by dropping the oldest on which no state depends. */
function limitHistory(actions: OrderAction[]): OrderAction[] {
  if (actions.length < MAX_ACTION_COUNT) return actions
  const refunds: OrderAction[] = listRefundActions(actions)
  const dropped = actions.find(
    (action) =>
      action.status !== 'requested' && !isActionFailed(action) && !refunds.includes(action),
  )
  if (dropped) return actions.filter((action) => action !== dropped)
  throw new Refusal(
    'failed-precondition',
    `An order can have at most ${MAX_ACTION_COUNT} refunds and open requests. Make this change in your shop.`,
  )
}
