import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { createEdit } from '@domain/core/commands/expectations'
import type { Ticket } from '@domain/tickets/records'
import { updateTicket } from '@domain/tickets/updateCommands'
import { ChipGroup } from '@/components/Chip'
import { Icon } from '@/components/Icon'
import { ListGroup } from '@/components/ListGroup'
import { ListItem } from '@/components/ListItem'
import { Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useAssigneeOptions } from '@/components/useAssigneeOptions'
import { useStaffNames } from '@/components/useStaffNames'
import { openRecord } from '@/navigation/links'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useQueueItem } from '@/screens/needsMe/useQueueItem'
import { PinnedOrderCard } from '@/screens/pinnedOrder/PinnedOrderCard'
import type { PinnedOrder } from '@/screens/pinnedOrder/usePinnedOrder'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { spacing } from '@/theme'
import { PropertyPicker } from './PropertyPicker'
import { getStatusBadge, PRIORITY_BADGES, PRIORITY_OPTIONS, STATUS_OPTIONS } from './ticketBadges'
import { TicketCustomer } from './TicketCustomer'
import { canHideMessage, type TicketChanges } from './useTicketActions'

interface TicketSummaryProps {
  ticket: Ticket
  seenCount: number
  pinned: PinnedOrder
}

/** What is above the thread: subject, properties, customer, linked tickets and order. */
export function TicketSummary({ ticket, seenCount, pinned }: TicketSummaryProps): ReactElement {
  const navigation = useAppNavigation()
  const queueCommand = useQueueCommand()
  const assigneeOptions = useAssigneeOptions()
  const getStaffName = useStaffNames()
  const assigneeName = getStaffName(ticket.assigneeId)
  const { openNextItem, reopenItem } = useQueueItem({ kind: 'ticket', id: ticket.id })

  async function queueChanges(changes: TicketChanges): Promise<void> {
    const edit = { ticketId: ticket.id, ...createEdit(ticket, changes) }
    if (!canHideMessage(changes)) {
      await queueCommand(updateTicket, edit)
      return
    }
    const undo = { message: `Ticket marked as ${changes.status}`, onUndone: reopenItem }
    const payload = { ...edit, lastSeenMessageCount: seenCount }
    if (await queueCommand(updateTicket, payload, { undo })) openNextItem()
  }

  function renderTicketLink(id: string | null, title: string): ReactElement | null {
    if (id === null) return null
    const openTicket = (): void => openRecord(navigation, { kind: 'ticket', id })
    return <ListItem title={title} leading={<Icon name="link" />} onPress={openTicket} />
  }

  return (
    <>
      <ListGroup>
        <Stack gap="xs" style={styles.properties}>
          <Text role="heading" variant="subheading" selectable>
            {ticket.subject}
          </Text>
          <ChipGroup>
            <PropertyPicker
              name="Status"
              badge={getStatusBadge(ticket)}
              options={STATUS_OPTIONS}
              value={ticket.status}
              onChange={(status) => void queueChanges({ status })}
            />
            <PropertyPicker
              name="Priority"
              icon="flag-outline"
              badge={PRIORITY_BADGES[ticket.priority]}
              options={PRIORITY_OPTIONS}
              value={ticket.priority}
              onChange={(priority) => void queueChanges({ priority })}
            />
            <PropertyPicker
              name="Assignee"
              badge={{ label: assigneeName, tone: 'neutral' }}
              options={assigneeOptions}
              value={ticket.assigneeId}
              onChange={(assigneeId) => void queueChanges({ assigneeId })}
            />
          </ChipGroup>
        </Stack>
        <TicketCustomer ticket={ticket} />
        {renderTicketLink(ticket.previousTicketId, 'Follows an earlier ticket')}
        {renderTicketLink(ticket.followUpTicketId, 'Continued in a newer ticket')}
      </ListGroup>
      <PinnedOrderCard pinned={pinned} />
    </>
  )
}

const styles = StyleSheet.create({
  properties: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
})
