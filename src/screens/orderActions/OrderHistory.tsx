import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { formatDateTime } from '@domain/core/values/timeFormat'
import { describeAction, formatItems } from '@domain/orderActions/describeAction'
import type { OrderAction } from '@domain/orders/orderAction'
import { Badge, type BadgeProps } from '@/components/Badge'
import { ListGroup } from '@/components/ListGroup'
import { Section } from '@/components/Section'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useStaffNames } from '@/components/useStaffNames'
import { useBusiness } from '@/store/hooks/useBusiness'
import { spacing } from '@/theme'
import { ACTION_BADGES } from './actionStatus'
import type { OrderProps } from './OrderLoader'

const LOCAL_BADGE: BadgeProps = { label: 'Only in Tilldesk', tone: 'neutral' }

function listDetails(action: OrderAction): (string | false | null)[] {
  if (action.type === 'cancel') return []
  if (action.type === 'updateAddress') return [action.lines.join(', ')]
  if (action.type !== 'refund') return [action.carrier, action.trackingNumber]
  return [
    formatItems(action.lines),
    action.shippingAmount > 0 && 'Shipping',
    action.reason,
    action.shouldRestock && 'With restock',
    action.isManual && 'Only recorded',
  ]
}

/** Who did what and when, newest first. */
export function OrderHistory({ order }: OrderProps): ReactElement | null {
  const { timeZone } = useBusiness()
  const getStaffName = useStaffNames()
  if (order.actions.length === 0) return null
  return (
    <Section title="History">
      <ListGroup>
        {[...order.actions].reverse().map((action) => {
          const captions = [
            listDetails(action).filter(Boolean).join(' · '),
            action.failureReason,
            `${getStaffName(action.authorId)} · ${formatDateTime(action.requestedAt, timeZone)}`,
            action.resolverId && `Checked by ${getStaffName(action.resolverId)}`,
          ]
          return (
            <Stack key={action.id} gap="xs" accessible style={styles.entry}>
              <Row isWrapping style={styles.heading}>
                <Text variant="label">{describeAction(action, order.currency)}</Text>
                <Badge
                  {...(action.type === 'localChange' ? LOCAL_BADGE : ACTION_BADGES[action.status])}
                />
              </Row>
              <Text variant="caption" color="secondary">
                {captions.filter(Boolean).join('\n')}
              </Text>
            </Stack>
          )
        })}
      </ListGroup>
    </Section>
  )
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  heading: { justifyContent: 'space-between' },
})
