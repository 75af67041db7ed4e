import type { ReactElement } from 'react'
import { resolveRefund } from '@domain/orderActions/commands'
import type { OrderAction } from '@domain/orders/orderAction'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Row } from '@/components/Stack'
import { Text } from '@/components/Text'
import { confirmAction } from '@/services/notices'
import { usePermission } from '@/store/hooks/useBusiness'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { getActionMark } from './actionStatus'
import type { OrderProps } from './OrderLoader'

interface UnconfirmedRefundCardProps extends OrderProps {
  action: OrderAction
}

export function UnconfirmedRefundCard({ order, action }: UnconfirmedRefundCardProps): ReactElement {
  const queueCommand = useQueueCommand()
  const canResolve = usePermission('refundWithoutLimit')

  async function confirmOutcome(isRefunded: boolean): Promise<void> {
    const replyNotice = action.heldMessageId ? ' The waiting reply goes to the customer.' : ''
    const isConfirmed = await confirmAction({
      title: isRefunded ? 'The customer got this money?' : 'The customer did not get this money?',
      message: isRefunded
        ? `This amount cannot be refunded again. If your shop does not list the refund, record it there too.${replyNotice}`
        : 'This amount can then be refunded again. If it was paid after all, the customer would get it twice.',
      confirmLabel: isRefunded ? 'Mark as paid' : 'Mark as not paid',
      isDestructive: !isRefunded,
    })
    if (isConfirmed)
      await queueCommand(resolveRefund, { orderId: order.id, actionId: action.id, isRefunded })
  }

  return (
    <Card edge="amber">
      <Text role="alert" variant="subheading" color="amber">
        {getActionMark(action, order.currency).text}
      </Text>
      <Text>
        {action.failureReason} The money may have moved, so Tilldesk will not send this refund
        again.{' '}
        {canResolve
          ? 'Check with your payment provider, and say what happened.'
          : 'The owner has been asked to check with the payment provider.'}
      </Text>
      {canResolve && (
        <Row isWrapping>
          <Button
            variant="secondary"
            label="It was paid"
            isFlexible
            onPress={() => confirmOutcome(true)}
          />
          <Button
            variant="secondary"
            label="It was not paid"
            isFlexible
            onPress={() => confirmOutcome(false)}
          />
        </Row>
      )}
    </Card>
  )
}
