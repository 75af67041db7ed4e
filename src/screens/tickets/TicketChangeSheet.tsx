import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { formatCount } from '@domain/core/values/text'
import type { Ticket } from '@domain/tickets/records'
import { ChoiceChips } from '@/components/ChoiceChips'
import { Sheet, type SheetProps } from '@/components/Sheet'
import { useAssigneeOptions } from '@/components/useAssigneeOptions'
import { spacing } from '@/theme'
import { PRIORITY_OPTIONS, STATUS_OPTIONS } from './ticketBadges'
import { useChangeTickets, type TicketChanges } from './useTicketActions'

interface TicketChangeSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  tickets: Ticket[]
  onChanged: () => void
}

/** Sets the status, priority or assignee of `tickets` with one tap. */
export function TicketChangeSheet({
  tickets,
  onChanged,
  isOpen,
  onClose,
}: TicketChangeSheetProps): ReactElement {
  const assigneeOptions = useAssigneeOptions()
  const changeTickets = useChangeTickets(tickets)

  function getSharedValue<Field extends keyof TicketChanges>(
    field: Field,
  ): Ticket[Field] | undefined {
    const value = tickets[0]?.[field]
    return tickets.every((ticket) => ticket[field] === value) ? value : undefined
  }

  async function saveChanges(changes: TicketChanges): Promise<void> {
    onClose()
    if (await changeTickets(changes)) onChanged()
  }

  return (
    <Sheet
      title={`Change ${formatCount(tickets.length, 'ticket')}`}
      isOpen={isOpen}
      onClose={onClose}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <ChoiceChips
          label="Status"
          options={STATUS_OPTIONS}
          value={getSharedValue('status')}
          onChange={(status) => void saveChanges({ status })}
        />
        <ChoiceChips
          label="Priority"
          options={PRIORITY_OPTIONS}
          value={getSharedValue('priority')}
          onChange={(priority) => void saveChanges({ priority })}
        />
        <ChoiceChips
          label="Assignee"
          options={assigneeOptions}
          value={getSharedValue('assigneeId')}
          onChange={(assigneeId) => void saveChanges({ assigneeId })}
        />
      </ScrollView>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
})
