import { updateOrderAddress } from '@domain/orderActions/addressCommand'
import { dismissOrderAction, resolveRefund } from '@domain/orderActions/commands'
import { setOrderFulfilment } from '@domain/orderActions/fulfilmentCommand'
import { findAction } from '@domain/orderActions/orderState'
import { refundOrder } from '@domain/orderActions/refundCommand'
import { orderCollection } from '@domain/orders/records'
import { replyToTicket } from '@domain/tickets/messageCommands'
import {
  handleCommand,
  type CommandHandler,
  type CommandHandlerContext,
} from '@functions/core/commands/handlers'
import { announceOutcome } from '@functions/orders/settleActions'
import { startNextAction, type ActionJob } from './actionJob'
import { requireSeenThreads } from './requireSeenThreads'

export function createCommandHandlers(job: ActionJob): CommandHandler[] {
  async function handleOrderChange(
    { orderId }: { orderId: string },
    { transaction, previous }: CommandHandlerContext,
  ): Promise<void> {
    const order = transaction.get(orderCollection, orderId)
    const previousOrder = previous.get(orderCollection, orderId)
    for (const action of order.actions) {
      const isNewlyDismissed =
        action.isDismissed && !findAction(previousOrder, action.id)?.isDismissed
      if (isNewlyDismissed) await announceOutcome(transaction, order, action)
    }
    startNextAction(transaction, job, orderId)
  }

  return [
    handleCommand(setOrderFulfilment, async (change, context) => {
      await requireSeenThreads(change, context)
      await handleOrderChange(change, context)
    }),
    handleCommand(refundOrder, handleOrderChange),
    handleCommand(updateOrderAddress, handleOrderChange),
    handleCommand(dismissOrderAction, handleOrderChange),
    handleCommand(resolveRefund, handleOrderChange),
    handleCommand(replyToTicket, async ({ orderAction }, context) => {
      if (orderAction) await handleOrderChange(orderAction.payload, context)
    }),
  ]
}
