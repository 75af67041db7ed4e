import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { getIntendedOrder, isOrderWritable } from '@domain/orderActions/orderState'
import {
  fulfilmentSchema,
  UNFULFILLED_STATUSES,
  type Order,
  type Shipment,
} from '@domain/orders/records'
import { IconButton } from '@/components/IconButton'
import { ListGroup } from '@/components/ListGroup'
import { ListItem } from '@/components/ListItem'
import { listOptions } from '@/components/options'
import { OptionSheet } from '@/components/OptionSheet'
import { Section } from '@/components/Section'
import { Row } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useDisclosure } from '@/components/useDisclosure'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { OrderProps } from '@/screens/orderActions/OrderLoader'
import { getShopName } from '@/screens/orderActions/storefronts'
import { useOrderActions } from '@/screens/orderActions/useOrderActions'
import { copyText } from '@/services/clipboard'
import { useBusiness } from '@/store/hooks/useBusiness'
import { spacing } from '@/theme'
import { FULFILMENT_BADGES } from './orderBadges'
import { ParcelItem } from './ParcelItem'
import { useLocalFulfilment } from './useLocalFulfilment'

/** The storefront's parcels, and the one that staff entered if the storefront does not list it. */
function listParcels({ shipments, trackingNumber, carrier, trackingUrl }: Order): Shipment[] {
  const tracking = { trackingNumber, carrier, trackingUrl }
  if (trackingNumber === null) return shipments
  return shipments.some((parcel) => parcel.trackingNumber === trackingNumber)
    ? shipments.map((parcel) =>
        parcel.trackingNumber === trackingNumber ? { ...parcel, ...tracking } : parcel,
      )
    : [...shipments, { ...tracking, lines: [] }]
}

export function OrderDelivery({ order }: OrderProps): ReactElement {
  const navigation = useAppNavigation()
  const isWritable = isOrderWritable(order, useBusiness())
  const setFulfilment = useLocalFulfilment(order)
  const { changeAddress } = useOrderActions(order)
  const statusSheet = useDisclosure()
  const intendedOrder = getIntendedOrder(order)
  const address = order.shippingAddress.join('\n')
  // A writable order is shipped and cancelled through its storefront, and cannot be reopened here.
  const statuses = isWritable ? UNFULFILLED_STATUSES : fulfilmentSchema.options
  const isStatusEditable = statuses.includes(order.storefrontFulfilment ?? order.fulfilment)
  return (
    <Section title="Delivery">
      <ListGroup>
        {address !== '' && (
          <Row style={styles.address}>
            <Text isFlexible selectable>
              {address}
            </Text>
            <IconButton
              label="Copy address"
              icon="copy-outline"
              color="secondary"
              onPress={() => copyText(address)}
            />
          </Row>
        )}
        {changeAddress && (
          <ListItem title={changeAddress.label} titleColor="blue" onPress={changeAddress.onPress} />
        )}
        {order.shippingMethod !== '' && (
          <ListItem title="Shipping method" subtitle={order.shippingMethod} />
        )}
        <ListItem
          title="Fulfilment status"
          subtitle={FULFILMENT_BADGES[order.fulfilment].label}
          onPress={isStatusEditable ? statusSheet.onOpen : undefined}
        />
        {listParcels(order).map((parcel, index) => (
          <ParcelItem key={index} parcel={parcel} />
        ))}
        {intendedOrder.fulfilment === 'shipped' && (
          <ListItem
            title={intendedOrder.trackingNumber ? 'Edit tracking number' : 'Add tracking number'}
            titleColor="blue"
            onPress={() => navigation.navigate('OrderShipment', { orderId: order.id })}
          />
        )}
      </ListGroup>
      {!isWritable && (
        <Text variant="caption" color="secondary">
          A status or tracking number that you set stays in Tilldesk: {getShopName(order)} does not
          learn of it. Ship, cancel and refund the order there.
        </Text>
      )}
      <OptionSheet
        {...statusSheet}
        title="Fulfilment status"
        options={listOptions(statuses, FULFILMENT_BADGES)}
        selectedValues={[order.fulfilment]}
        onSelect={setFulfilment}
      />
    </Section>
  )
}

const styles = StyleSheet.create({
  address: { paddingVertical: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.xs },
})
