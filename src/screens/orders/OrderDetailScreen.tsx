import type { ReactElement } from 'react'
import { Button } from '@/components/Button'
import { ListGroup } from '@/components/ListGroup'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { Section } from '@/components/Section'
import type { ScreenProps } from '@/navigation/routes'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { OrderInvoices } from '@/screens/invoices/OrderInvoices'
import { CustomerItem } from '@/screens/members/CustomerItem'
import { OrderHistory } from '@/screens/orderActions/OrderHistory'
import { OrderLoader, type OrderProps } from '@/screens/orderActions/OrderLoader'
import { useOrderActions } from '@/screens/orderActions/useOrderActions'
import { CustomerNote } from './CustomerNote'
import { OrderAmounts } from './OrderAmounts'
import { OrderDelivery } from './OrderDelivery'
import { OrderNotices } from './OrderNotices'
import { OrderSummary } from './OrderSummary'

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>): ReactElement {
  return <OrderLoader orderId={route.params.id} component={OrderDetail} />
}

function OrderDetail({ order }: OrderProps): ReactElement {
  const { id, reference } = order
  const navigation = useAppNavigation()
  const { refund, openAdmin, cancel } = useOrderActions(order)
  const taskTitle = `Follow up on order ${reference}`
  return (
    <Screen title={`Order ${reference}`}>
      <ScrollContent>
        <OrderSummary order={order} />
        <OrderNotices order={order} />
        <Section title="Customer">
          <ListGroup>
            <CustomerItem record={order} />
          </ListGroup>
        </Section>
        <CustomerNote order={order} />
        <Section title="Items">
          <OrderAmounts order={order} />
          {refund && <Button variant="secondary" {...refund} />}
        </Section>
        <OrderDelivery order={order} />
        <OrderInvoices order={order} />
        <OrderHistory order={order} />
        {openAdmin && <Button variant="secondary" {...openAdmin} />}
        <Button
          variant="secondary"
          icon="checkbox-outline"
          label="Add a task"
          onPress={() =>
            navigation.navigate('TaskEditor', { title: taskTitle, link: { kind: 'order', id } })
          }
        />
        {cancel && <Button variant="destructive" label={cancel.label} onPress={cancel.onPress} />}
      </ScrollContent>
    </Screen>
  )
}
