import type { ReactElement } from 'react'
import { setOrderFulfilment } from '@domain/orderActions/fulfilmentCommand'
import { getIntendedOrder, isOrderWritable } from '@domain/orderActions/orderState'
import { Banner } from '@/components/Banner'
import { Card } from '@/components/Card'
import { EditorScreen } from '@/components/EditorScreen'
import { INPUT_PRESETS, TextField } from '@/components/form/TextField'
import { useDraftForm } from '@/components/form/useDraftForm'
import { Section } from '@/components/Section'
import { Text } from '@/components/Text'
import type { ScreenProps } from '@/navigation/routes'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useQueueItem } from '@/screens/needsMe/useQueueItem'
import { CustomerNote } from '@/screens/orders/CustomerNote'
import { OrderLines } from '@/screens/orders/OrderLines'
import { useBusiness } from '@/store/hooks/useBusiness'
import { CarrierField } from './CarrierField'
import { OrderLoader, type OrderProps } from './OrderLoader'
import { describeLocalChange } from './storefronts'
import { UnansweredNotice } from './UnansweredNotice'
import {
  getShipmentDraftKey,
  getShipmentValues,
  shipmentFormSchema,
  useShipment,
} from './useShipment'

export function OrderShipmentScreen({ route }: ScreenProps<'OrderShipment'>): ReactElement {
  return <OrderLoader orderId={route.params.orderId} component={ShipmentForm} />
}

function ShipmentForm({ order }: OrderProps): ReactElement {
  const navigation = useAppNavigation()
  const isWritable = isOrderWritable(order, useBusiness())
  const { isInQueue, openNextItem, reopenItem } = useQueueItem({ kind: 'order', id: order.id })
  const { listThreads, confirmShipment } = useShipment([order])
  const draft = useDraftForm(
    getShipmentDraftKey(order.id),
    shipmentFormSchema,
    getShipmentValues(order),
  )
  const { control, handleSubmit } = draft.form
  const isShipped = draft.initialValues.fulfilment === 'shipped'
  const { shippingAddress, shippingMethod, reference } = getIntendedOrder(order)

  const saveShipment = handleSubmit(async (values) => {
    const createPayload = await confirmShipment()
    if (!createPayload) return
    const undo = isInQueue
      ? { message: `Shipping order ${reference}`, onUndone: reopenItem }
      : undefined
    await draft.submitCommand(
      setOrderFulfilment,
      createPayload(order, draft.initialValues, values),
      { undo },
    )
    if (isInQueue) openNextItem()
    else navigation.goBack()
  })

  return (
    <EditorScreen
      title={isShipped ? `Tracking for ${reference}` : `Ship order ${reference}`}
      submitLabel={isWritable && !isShipped ? 'Ship' : 'Save'}
      draft={draft}
      onSubmit={saveShipment}
    >
      <UnansweredNotice threads={listThreads(order)} />
      {!isWritable && (
        <Banner tone="blue" icon="information-circle" message={describeLocalChange(order)} />
      )}
      <TextField
        {...INPUT_PRESETS.verbatim}
        control={control}
        name="trackingNumber"
        label="Tracking number"
        hint="Optional. You can add or change it later."
        autoCapitalize="characters"
        autoFocus
      />
      <CarrierField control={control} name="carrier" />
      <CustomerNote order={order} />
      {shippingAddress.length > 0 && (
        <Section title="Ship to">
          <Card>
            <Text selectable>{shippingAddress.join('\n')}</Text>
            {shippingMethod !== '' && <Text color="secondary">{shippingMethod}</Text>}
          </Card>
        </Section>
      )}
      <Section title="Items">
        <Card>
          <OrderLines order={order} />
        </Card>
      </Section>
    </EditorScreen>
  )
}
