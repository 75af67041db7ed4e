import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import type { Ticket } from '@domain/tickets/records'
import { updateTicket, type TicketFields } from '@domain/tickets/updateCommands'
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
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { colors, spacing } from '@/theme'
import { PropertyPicker } from './PropertyPicker'
import { PRIORITY_BADGES, PRIORITY_OPTIONS, STATUS_BADGES, STATUS_OPTIONS } from './ticketBadges'
import { TicketCustomer } from './TicketCustomer'

interface TicketSummaryProps {
  ticket: Ticket
}

/** The card above the thread: subject, properties, customer and linked tickets. */
export function TicketSummary({ ticket }: TicketSummaryProps): ReactElement {
  const navigation = useAppNavigation()
  const queueCommand = useQueueCommand()
  const assigneeOptions = useAssigneeOptions()
  const getStaffName = useStaffNames()
  const assigneeName = getStaffName(ticket.assigneeId)

  function saveChanges(changes: Partial<TicketFields>): void {
    void queueCommand(updateTicket, { ticketId: ticket.id, changes })
  }

  function renderTicketLink(id: string | null, title: string): ReactElement | null {
    if (id === null) return null
    const openTicket = (): void => openRecord(navigation, { kind: 'ticket', id })
    return <ListItem title={title} leading={<Icon name="link" />} onPress={openTicket} />
  }

  return (
    <ScrollView style={styles.frame} contentContainerStyle={styles.content} bounces={false}>
      <ListGroup>
        <Stack gap="xs" style={styles.properties}>
          <Text role="heading" variant="subheading" selectable>
            {ticket.subject}
          </Text>
          <ChipGroup>
            <PropertyPicker
              name="Status"
              badge={STATUS_BADGES[ticket.status]}
              options={STATUS_OPTIONS}
              value={ticket.status}
              onChange={(status) => saveChanges({ status })}
            />
            <PropertyPicker
              name="Priority"
              icon="flag-outline"
              badge={PRIORITY_BADGES[ticket.priority]}
              options={PRIORITY_OPTIONS}
              value={ticket.priority}
              onChange={(priority) => saveChanges({ priority })}
            />
            <PropertyPicker
              name="Assignee"
              badge={{ label: assigneeName, tone: 'neutral' }}
              options={assigneeOptions}
              value={ticket.assigneeId}
              onChange={(assigneeId) => saveChanges({ assigneeId })}
            />
          </ChipGroup>
        </Stack>
        <TicketCustomer ticket={ticket} />
        {renderTicketLink(ticket.previousTicketId, 'Follows an earlier ticket')}
        {renderTicketLink(ticket.followUpTicketId, 'Continued in a newer ticket')}
      </ListGroup>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  // With large text or a long subject, the card scrolls and the thread stays in view.
  frame: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '45%',
    borderBottomWidth: 1,
    borderBottomColor: colors.inputBorder,
  },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  properties: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
})
