import type { ReactElement } from 'react'
import { formatMoney } from '@domain/core/values/money'
import { isOrderWritable } from '@domain/orderActions/orderState'
import { getAvailableRefundAmount } from '@domain/orderActions/refundAmounts'
import { findLimitError } from '@domain/orderActions/refundCommand'
import type { ReplyActionInput } from '@domain/orderActions/replyAction'
import type { Order } from '@domain/orders/records'
import { ActionSheet, type SheetAction } from '@/components/ActionSheet'
import { IconButton } from '@/components/IconButton'
import { useDisclosure } from '@/components/useDisclosure'
import { useRefundLimit } from '@/screens/orderActions/useRefundLimit'
import { showWarning } from '@/services/notices'
import { useBusiness } from '@/store/hooks/useBusiness'
import { findRefund, listReplyActions } from './replyActions'

interface ReplyActionButtonProps {
  order: Order
  onSelect: (action: ReplyActionInput) => void
}

/** The composer's tool that adds a refund or a cancellation to the reply. */
export function ReplyActionButton({
  order,
  onSelect,
}: ReplyActionButtonProps): ReactElement | null {
  const business = useBusiness()
  const sheet = useDisclosure()
  const refundLimit = useRefundLimit(order)
  if (!isOrderWritable(order, business)) return null

  function listActions(): SheetAction[] {
    return listReplyActions(order, refundLimit).map(({ label, action }) => {
      const refund = findRefund(action)
      return {
        label,
        icon: action.type === 'refundOrder' ? 'cash-outline' : 'close-circle-outline',
        description: refund && formatMoney(refund.amount, order.currency),
        onPress: () => onSelect(action),
      }
    })
  }

  function openSheet(): void {
    if (listActions().length > 0) return sheet.onOpen()
    const limitError = findLimitError(order, business, getAvailableRefundAmount(order))
    showWarning(limitError ?? 'Nothing is left to refund on this order.')
  }

  return (
    <>
      <IconButton
        label="Refund or cancel"
        icon="cash-outline"
        color="secondary"
        onPress={openSheet}
      />
      <ActionSheet
        {...sheet}
        title={`With this reply, for ${order.reference}`}
        actions={sheet.isOpen ? listActions() : []}
      />
    </>
  )
}
