import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { formatAge } from '@domain/core/values/timeFormat'
import { formatTicketCustomer, formatTicketTitle } from '@domain/tickets/labels'
import type { Ticket } from '@domain/tickets/records'
import { Badge, type BadgeProps } from '@/components/Badge'
import { TouchableCard } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useStaffNames } from '@/components/useStaffNames'
import { openRecord } from '@/navigation/links'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useHasDraft } from '@/store/hooks/useHasDraft'
import { useNow } from '@/store/hooks/useNow'
import { sizes } from '@/theme'
import { getTicketDraftKey } from './draftKeys'
import { PRIORITY_BADGES, STATUS_BADGES } from './ticketBadges'

const DRAFT_BADGE: BadgeProps = { label: 'Draft', tone: 'purple' }

interface TicketRowProps {
  ticket: Ticket
}

export function TicketRow({ ticket }: TicketRowProps): ReactElement {
  const navigation = useAppNavigation()
  const getStaffName = useStaffNames()
  const assigneeName = getStaffName(ticket.assigneeId)
  const hasDraft = useHasDraft(getTicketDraftKey(ticket.id, 'reply'))
  const age = formatAge(ticket.lastMessageAt, useNow())
  const customerName = formatTicketCustomer(ticket)
  const badges = [
    ...(hasDraft ? [DRAFT_BADGE] : []),
    ...(ticket.priority === 'normal' ? [] : [PRIORITY_BADGES[ticket.priority]]),
    STATUS_BADGES[ticket.status],
  ]
  const details = [customerName, ...badges.map(({ label }) => label), assigneeName, age]
  return (
    <TouchableCard
      label={`${formatTicketTitle(ticket)}: ${ticket.subject}`}
      aria-valuetext={details.join(', ')}
      onPress={() => openRecord(navigation, { kind: 'ticket', id: ticket.id })}
    >
      <Row>
        <Text variant="label" color="secondary" numberOfLines={1} isFlexible>
          {ticket.number === null ? customerName : `#${ticket.number} · ${customerName}`}
        </Text>
        <Row gap="xs" isWrapping style={styles.badges}>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Row>
      </Row>
      <Stack gap="none">
        <Text variant="subheading" numberOfLines={2}>
          {ticket.subject}
        </Text>
        {ticket.preview !== '' && (
          <Text color="secondary" numberOfLines={1}>
            {ticket.preview}
          </Text>
        )}
      </Stack>
      <Row gap="xs">
        <Icon name="person-circle-outline" size={sizes.smallIcon} />
        <Text variant="caption" color="secondary" numberOfLines={1} isFlexible>
          {assigneeName}
        </Text>
        <Text variant="caption" color="secondary">
          {age}
        </Text>
      </Row>
    </TouchableCard>
  )
}

const styles = StyleSheet.create({
  badges: { maxWidth: '70%', justifyContent: 'flex-end' },
})
