import { z } from 'zod'
import type { CommandContext } from '@domain/core/commands/command'
import { orderCollection } from '@domain/orders/records'
import { updateOrderAddress } from './addressCommand'
import { setOrderFulfilment } from './fulfilmentCommand'
import { nestConflict } from './nestConflict'
import { findAction, listRequestedActions } from './orderState'
import { refundOrder } from './refundCommand'
import { saveAction } from './saveAction'

/** An order command that a ticket reply carries. Each has the permission of `replyToTicket`. */
export const replyActionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('refundOrder'), payload: refundOrder.payloadSchema }),
  z.object({ type: z.literal('setOrderFulfilment'), payload: setOrderFulfilment.payloadSchema }),
  z.object({ type: z.literal('updateOrderAddress'), payload: updateOrderAddress.payloadSchema }),
])
export type ReplyAction = z.output<typeof replyActionSchema>
export type ReplyActionInput = z.input<typeof replyActionSchema>

/** Applies the command, and returns whether the reply `messageId` now waits for the storefront. */
export function applyReplyAction(
  { type, payload }: ReplyAction,
  messageId: string,
  context: CommandContext,
): boolean {
  const { records } = context
  const previous = records.get(orderCollection, payload.orderId)
  nestConflict(
    () => {
      if (type === 'refundOrder') refundOrder.apply?.(payload, context)
      else if (type === 'setOrderFulfilment') setOrderFulfilment.apply?.(payload, context)
      else updateOrderAddress.apply?.(payload, context)
    },
    (override) => ({ orderAction: { type, payload: { ...payload, ...override } } }),
  )

  const action = listRequestedActions(records.get(orderCollection, previous.id)).at(-1)
  if (!action || findAction(previous, action.id)) return false
  saveAction(records, previous.id, { ...action, heldMessageId: messageId })
  return true
}
