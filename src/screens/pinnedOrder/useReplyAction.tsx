import type { ReactNode } from 'react'
import { Refusal } from '@domain/core/refusal'
import { formatMoney } from '@domain/core/values/money'
import type { ReplyActionInput } from '@domain/orderActions/replyAction'
import { orderCollection } from '@domain/orders/records'
import { findCustomerMismatch } from '@domain/orderThreads/findCustomerMismatch'
import { Banner } from '@/components/Banner'
import { describeRefundPayment, getShopName } from '@/screens/orderActions/storefronts'
import { confirmAction } from '@/services/notices'
import { useRecord } from '@/store/hooks/useRecord'
import { confirmDisclosure } from './confirmCustomer'
import { ReplyActionButton } from './ReplyActionButton'
import { describeReplyAction, findRefund } from './replyActions'
import type { PinnedOrder } from './usePinnedOrder'

interface ReplyActionParts {
  tool: ReactNode
  notice: ReactNode
  /** Asks about the action, and about order details that go to someone else. */
  confirmReply: (body: string, recipients: string[]) => Promise<boolean>
}

/** The parts of a ticket's composer that concern its order. `action` is a field of the draft. */
export function useReplyAction(
  pinned: PinnedOrder,
  action: ReplyActionInput | null,
  onChange: (action: ReplyActionInput | null) => void,
): ReplyActionParts {
  // The draft keeps its order when another one is pinned.
  const order = useRecord(orderCollection, action?.payload.orderId).record

  async function confirmReply(body: string, recipients: string[]): Promise<boolean> {
    const isPinnedOrder = action?.payload.orderId === pinned.order?.id
    if (!isPinnedOrder && !(await confirmDisclosure(pinned, body, recipients))) return false
    if (!action) return true
    if (!order)
      throw new Refusal(
        'not-found',
        'The order is not available. Remove its change from the reply.',
      )
    const refund = findRefund(action)
    const paragraphs = [
      findCustomerMismatch(order, pinned.correspondent, recipients),
      refund &&
        describeRefundPayment(order, formatMoney(refund.amount, order.currency), refund.isManual),
      `Your reply is sent once ${getShopName(order)} confirms.`,
    ]
    return confirmAction({
      title: `${describeReplyAction(action, order)}?`,
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: refund ? 'Refund and send' : 'Cancel order and send',
    })
  }

  return {
    confirmReply,
    tool: pinned.order && <ReplyActionButton order={pinned.order} onSelect={onChange} />,
    notice: action && (
      <Banner
        tone="green"
        icon="cash-outline"
        message={order ? describeReplyAction(action, order) : 'This reply also changes an order'}
        action={{
          label: 'Remove',
          accessibilityLabel: 'Remove the order change',
          onPress: () => onChange(null),
        }}
      />
    ),
  }
}
