import type { ComponentType, ReactElement } from 'react'
import { orderCollection, type Order } from '@domain/orders/records'
import { UnsavedRecordScreen } from '@/screens/outbox/UnsavedRecordScreen'
import { useRecord } from '@/store/hooks/useRecord'

export interface OrderProps {
  order: Order
}

interface OrderLoaderProps {
  orderId: string
  component: ComponentType<OrderProps>
}

/** Shows `component` as a screen once the order is available. */
export function OrderLoader({ orderId, component: Content }: OrderLoaderProps): ReactElement {
  const { record, status } = useRecord(orderCollection, orderId)
  if (!record) return <UnsavedRecordScreen recordId={orderId} title="Order" status={status} />
  return <Content order={record} />
}
