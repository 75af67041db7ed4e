import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { setOrderFulfilment } from '@domain/orders/commands'
import { fulfilmentSchema, type Order } from '@domain/orders/records'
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
import { copyText } from '@/services/clipboard'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { spacing } from '@/theme'
import { FULFILMENT_BADGES } from './orderBadges'

const FULFILMENT_OPTIONS = listOptions(fulfilmentSchema.options, FULFILMENT_BADGES)

interface OrderDeliveryProps {
  order: Order
}

export function OrderDelivery({ order }: OrderDeliveryProps): ReactElement {
  const navigation = useAppNavigation()
  const queueCommand = useQueueCommand()
  const statusSheet = useDisclosure()
  const address = order.shippingAddress.join('\n')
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
        <ListItem
          title="Fulfilment status"
          subtitle={FULFILMENT_BADGES[order.fulfilment].label}
          onPress={statusSheet.onOpen}
        />
        {order.fulfilment === 'shipped' && (
          <ListItem
            title="Tracking number"
            label="Edit tracking number"
            subtitle={order.trackingNumber ?? 'None added'}
            onPress={() => navigation.navigate('OrderShipment', { orderId: order.id })}
          />
        )}
      </ListGroup>
      <OptionSheet
        {...statusSheet}
        title="Fulfilment status"
        options={FULFILMENT_OPTIONS}
        selectedValues={[order.fulfilment]}
        onSelect={(fulfilment) =>
          queueCommand(setOrderFulfilment, { orderId: order.id, fulfilment })
        }
      />
    </Section>
  )
}

const styles = StyleSheet.create({
  address: { paddingVertical: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.xs },
})
