import type { ReactElement } from 'react'
import { z } from 'zod'
import { setOrderFulfilment, trackingNumberSchema } from '@domain/orders/commands'
import { orderCollection, type Order } from '@domain/orders/records'
import { Card } from '@/components/Card'
import { EditorScreen } from '@/components/EditorScreen'
import { INPUT_PRESETS, TextField } from '@/components/form/TextField'
import { useDraftForm } from '@/components/form/useDraftForm'
import { LineItems } from '@/components/LineItems'
import { RecordUnavailableScreen } from '@/components/RecordUnavailableScreen'
import { Section } from '@/components/Section'
import { Text } from '@/components/Text'
import type { ScreenProps } from '@/navigation/routes'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useRecord } from '@/store/hooks/useRecord'

const shipmentSchema = z.object({ trackingNumber: trackingNumberSchema })

export function OrderShipmentScreen({ route }: ScreenProps<'OrderShipment'>): ReactElement {
  const { record, status } = useRecord(orderCollection, route.params.orderId)
  if (!record) return <RecordUnavailableScreen title="Order" status={status} />
  return <ShipmentForm order={record} />
}

function ShipmentForm({ order }: { order: Order }): ReactElement {
  const navigation = useAppNavigation()
  const draft = useDraftForm(`orderShipment/${order.id}`, shipmentSchema, {
    trackingNumber: order.trackingNumber ?? '',
  })

  const saveShipment = draft.form.handleSubmit(async ({ trackingNumber }) => {
    await draft.submitCommand(setOrderFulfilment, {
      orderId: order.id,
      fulfilment: 'shipped',
      trackingNumber,
    })
    navigation.goBack()
  })

  return (
    <EditorScreen title={`Ship order ${order.reference}`} draft={draft} onSubmit={saveShipment}>
      <TextField
        {...INPUT_PRESETS.verbatim}
        control={draft.form.control}
        name="trackingNumber"
        label="Tracking number"
        hint="Optional. You can add or change it later."
        autoCapitalize="characters"
        autoFocus
      />
      {order.shippingAddress.length > 0 && (
        <Section title="Ship to">
          <Card>
            <Text selectable>{order.shippingAddress.join('\n')}</Text>
          </Card>
        </Section>
      )}
      <Section title="Items">
        <Card>
          <LineItems lines={order.lines} currency={order.currency} />
        </Card>
      </Section>
    </EditorScreen>
  )
}
