import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { formatItems } from '@domain/orderActions/describeAction'
import type { Shipment } from '@domain/orders/records'
import { getTrackingUrl } from '@domain/orders/tracking'
import { IconButton } from '@/components/IconButton'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { openLink } from '@/screens/mail/openLink'
import { copyText } from '@/services/clipboard'
import { spacing } from '@/theme'

interface ParcelItemProps {
  parcel: Shipment
}

export function ParcelItem({ parcel }: ParcelItemProps): ReactElement {
  const { trackingNumber, carrier, lines } = parcel
  const url = getTrackingUrl(parcel)
  const caption = [carrier, formatItems(lines)].filter(Boolean).join(' · ')
  return (
    <Row gap="none" style={styles.item}>
      <Stack gap="none" isFlexible>
        <Text variant="label" selectable>
          {trackingNumber ?? 'No tracking number'}
        </Text>
        <Text variant="caption" color="secondary">
          {caption || 'Parcel'}
        </Text>
      </Stack>
      {url !== null && (
        <IconButton
          label={`Track ${trackingNumber ?? 'parcel'}`}
          icon="open-outline"
          color="blue"
          onPress={() => openLink(url)}
        />
      )}
      {trackingNumber !== null && (
        <IconButton
          label={`Copy ${trackingNumber}`}
          icon="copy-outline"
          color="secondary"
          onPress={() => copyText(trackingNumber)}
        />
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  item: { paddingVertical: spacing.sm, paddingLeft: spacing.lg, paddingRight: spacing.xs },
})
