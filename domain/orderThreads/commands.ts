import { z } from 'zod'
import { conversationCollection } from '@domain/chat/records'
import { defineCommand, type Command } from '@domain/core/commands/command'
import { Refusal } from '@domain/core/refusal'
import { idSchema } from '@domain/core/values/ids'
import { orderCollection } from '@domain/orders/records'
import { ticketCollection } from '@domain/tickets/records'
import { requireUnmerged } from '@domain/tickets/updateCommands'

export const pinOrder = defineCommand({
  type: 'pinOrder',
  permission: 'editRecords',
  payloadSchema: z.object({
    threadKind: z.enum(['ticket', 'chat']),
    threadId: idSchema,
    /** Null returns to the order that the thread names, or else the customer's latest. */
    orderId: idSchema.nullable(),
  }),
  describe: ({ orderId }) => ({ title: orderId ? 'Pin order' : 'Unpin order' }),
  listTargets: ({ threadKind, threadId }) => [
    [threadKind === 'ticket' ? ticketCollection : conversationCollection, threadId],
  ],
  listReads: ({ orderId }) => [[orderCollection, orderId]],
  apply({ threadKind, threadId, orderId }, { records }) {
    const pinnedOrderId = orderId && records.get(orderCollection, orderId).id
    if (threadKind === 'ticket') {
      requireUnmerged(records.get(ticketCollection, threadId))
      records.update(ticketCollection, threadId, { pinnedOrderId })
    } else if (records.get(conversationCollection, threadId).kind === 'team') {
      throw new Refusal('permission-denied', 'An order cannot be pinned to a team chat.')
    } else {
      records.update(conversationCollection, threadId, { pinnedOrderId })
    }
  },
})

export const orderThreadCommands: Command[] = [pinOrder]
