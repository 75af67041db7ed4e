import type { ReactElement } from 'react'
import { z } from 'zod'
import { formatCount } from '@domain/core/values/text'
import { formatItems } from '@domain/orderActions/describeAction'
import { setOrderFulfilment } from '@domain/orderActions/fulfilmentCommand'
import { isOrderWritable } from '@domain/orderActions/orderState'
import { orderCollection } from '@domain/orders/records'
import { Card } from '@/components/Card'
import { EditorScreen } from '@/components/EditorScreen'
import { INPUT_PRESETS, TextField } from '@/components/form/TextField'
import { useDraftForm } from '@/components/form/useDraftForm'
import { Text } from '@/components/Text'
import type { ScreenProps } from '@/navigation/routes'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useCollectionView } from '@/store/hooks/useCollectionView'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { CarrierField } from './CarrierField'
import { describeLocalChange } from './storefronts'
import { UnansweredNotice } from './UnansweredNotice'
import {
  getShipmentDraftKey,
  getShipmentValues,
  shipmentFormSchema,
  useShipment,
} from './useShipment'

const bulkFormSchema = z.object({
  carrier: shipmentFormSchema.shape.carrier,
  /** In the order of the route's `orderIds`. Null for an order that no longer exists. */
  shipments: z.array(shipmentFormSchema.nullable()),
})

/** Queues one command for each order. A refused one reopens in that order's own form. */
export function BulkShipmentScreen({
  route,
  navigation,
}: ScreenProps<'BulkShipment'>): ReactElement {
  const { orderIds } = route.params
  const business = useBusiness()
  const queueCommand = useQueueCommand()
  const view = useCollectionView(business.id, orderCollection)
  const selection = orderIds.map((id) => view.find(id))
  const orders = selection.filter((order) => order !== undefined)
  const { listThreads, confirmShipment } = useShipment(orders)
  const draft = useDraftForm(`bulkShipment/${orderIds.join()}`, bulkFormSchema, {
    carrier: '',
    shipments: selection.map((order) => (order ? getShipmentValues(order) : null)),
  })
  const { control, handleSubmit } = draft.form

  const shipOrders = handleSubmit(async ({ carrier, shipments }) => {
    const createPayload = await confirmShipment()
    if (!createPayload) return
    for (const [index, order] of selection.entries()) {
      const initialValues = draft.initialValues.shipments[index]
      if (!order || !initialValues) continue
      const values = {
        ...initialValues,
        ...shipments[index],
        carrier: carrier || initialValues.carrier,
      }
      const formRoute = { name: 'OrderShipment', params: { orderId: order.id } }
      const isQueued = await queueCommand(
        setOrderFulfilment,
        createPayload(order, initialValues, values),
        {
          draft: { key: getShipmentDraftKey(order.id), route: formRoute, values, initialValues },
        },
      )
      if (!isQueued) return
    }
    draft.discardDraft()
    navigation.goBack()
  })

  return (
    <EditorScreen
      title={`Ship ${formatCount(orders.length, 'order')}`}
      submitLabel="Ship"
      draft={draft}
      onSubmit={shipOrders}
    >
      <CarrierField control={control} name="carrier" />
      {orders.map((order) => (
        <Card key={order.id}>
          <Text variant="subheading">{order.customerName || 'Guest'}</Text>
          <Text color="secondary">{formatItems(order.lines)}</Text>
          {order.customerNote !== '' && <Text color="amber">Note: {order.customerNote}</Text>}
          <UnansweredNotice threads={listThreads(order)} />
          <TextField
            {...INPUT_PRESETS.verbatim}
            control={control}
            name={`shipments.${orderIds.indexOf(order.id)}.trackingNumber`}
            label={`Tracking number for ${order.reference}`}
            hint={isOrderWritable(order, business) ? undefined : describeLocalChange(order)}
            autoCapitalize="characters"
          />
        </Card>
      ))}
    </EditorScreen>
  )
}
