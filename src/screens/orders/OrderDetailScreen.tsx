import type { ReactElement } from 'react'
import { setOrderFulfilment } from '@domain/orders/commands'
import { orderCollection, UNFULFILLED_STATUSES } from '@domain/orders/records'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { ListGroup } from '@/components/ListGroup'
import { RecordUnavailableScreen } from '@/components/RecordUnavailableScreen'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { Section } from '@/components/Section'
import type { ScreenProps } from '@/navigation/routes'
import { CustomerItem } from '@/screens/members/CustomerItem'
import { confirmAction } from '@/services/notices'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { useRecord } from '@/store/hooks/useRecord'
import { OrderAmounts } from './OrderAmounts'
import { OrderDelivery } from './OrderDelivery'
import { OrderSummary } from './OrderSummary'

export function OrderDetailScreen({ route, navigation }: ScreenProps<'OrderDetail'>): ReactElement {
  const { id } = route.params
  const { currency } = useBusiness()
  const queueCommand = useQueueCommand()
  const { record: order, status } = useRecord(orderCollection, id)
  if (!order) return <RecordUnavailableScreen title="Order" status={status} />

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Mark this order as cancelled?',
      message: 'This does not refund the customer. Refunds are made in your storefront.',
      confirmLabel: 'Mark cancelled',
    })
    if (isConfirmed)
      await queueCommand(setOrderFulfilment, { orderId: id, fulfilment: 'cancelled' })
  }

  const taskTitle = `Follow up on order ${order.reference}`
  return (
    <Screen title={`Order ${order.reference}`}>
      <ScrollContent>
        <OrderSummary order={order} />
        {order.currency !== currency && (
          <Banner
            tone="blue"
            icon="information-circle"
            message={`This order is in ${order.currency}, so it is not part of your ${currency} revenue.`}
          />
        )}
        <Section title="Customer">
          <ListGroup>
            <CustomerItem record={order} />
          </ListGroup>
        </Section>
        <Section title="Items">
          <OrderAmounts order={order} />
        </Section>
        <OrderDelivery order={order} />
        <Button
          variant="secondary"
          icon="checkbox-outline"
          label="Add a task"
          onPress={() =>
            navigation.navigate('TaskEditor', { title: taskTitle, link: { kind: 'order', id } })
          }
        />
        {UNFULFILLED_STATUSES.includes(order.fulfilment) && (
          <Button variant="destructive" label="Cancel order" onPress={confirmCancellation} />
        )}
      </ScrollContent>
    </Screen>
  )
}
