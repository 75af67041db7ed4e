import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Badge } from '@/components/Badge'
import { Row } from '@/components/Stack'
import type { OrderProps } from '@/screens/orderActions/OrderLoader'
import { listOrderBadges } from './orderBadges'

export function StatusBadges({ order }: OrderProps): ReactElement {
  return (
    <Row gap="xs" isWrapping style={styles.row}>
      {listOrderBadges(order).map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { flexShrink: 1 },
})
