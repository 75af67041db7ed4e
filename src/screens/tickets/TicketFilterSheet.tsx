import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import type { Ticket } from '@domain/tickets/records'
import { Button } from '@/components/Button'
import { ChoiceChips } from '@/components/ChoiceChips'
import { Sheet, type SheetProps } from '@/components/Sheet'
import { Row } from '@/components/Stack'
import { useAssigneeOptions } from '@/components/useAssigneeOptions'
import { spacing } from '@/theme'
import { PRIORITY_OPTIONS } from './ticketBadges'

/** An undefined field matches every ticket. A null `assigneeId` matches the unassigned ones. */
export type TicketFilters = Partial<Pick<Ticket, 'priority' | 'assigneeId'>>

interface TicketFilterSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  filters: TicketFilters
  onChange: (filters: TicketFilters) => void
}

export function TicketFilterSheet({
  filters,
  onChange,
  isOpen,
  onClose,
}: TicketFilterSheetProps): ReactElement {
  const assigneeOptions = useAssigneeOptions()
  return (
    <Sheet title="Filter tickets" isOpen={isOpen} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <ChoiceChips
          label="Priority"
          options={[{ value: undefined, label: 'Any' }, ...PRIORITY_OPTIONS]}
          value={filters.priority}
          onChange={(priority) => onChange({ ...filters, priority })}
        />
        <ChoiceChips
          label="Assignee"
          options={[{ value: undefined, label: 'Anyone' }, ...assigneeOptions]}
          value={filters.assigneeId}
          onChange={(assigneeId) => onChange({ ...filters, assigneeId })}
        />
        <Row style={styles.buttons}>
          <Button variant="secondary" label="Reset" isFlexible onPress={() => onChange({})} />
          <Button label="Show tickets" isFlexible onPress={onClose} />
        </Row>
      </ScrollView>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  buttons: { alignItems: 'stretch' },
})
