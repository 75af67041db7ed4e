import { useState, type ReactElement } from 'react'
import { ticketCollection, type TicketPriority } from '@domain/tickets/records'
import { updateTicket } from '@domain/tickets/updateCommands'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { ChoiceChips } from '@/components/ChoiceChips'
import { Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { PRIORITY_BADGES, PRIORITY_OPTIONS } from '@/screens/tickets/ticketBadges'
import { showSuccess } from '@/services/notices'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { useRecord } from '@/store/hooks/useRecord'

interface PrioritySuggestionCardProps {
  ticketId: string
  suggestedPriority: TicketPriority
}

/** Shows the suggestion, and changes the ticket only when the user applies a priority. */
export function PrioritySuggestionCard({
  ticketId,
  suggestedPriority,
}: PrioritySuggestionCardProps): ReactElement {
  const queueCommand = useQueueCommand()
  const { record: ticket } = useRecord(ticketCollection, ticketId)
  const [priority, setPriority] = useState(suggestedPriority)
  const suggestion = PRIORITY_BADGES[suggestedPriority]
  const { label } = PRIORITY_BADGES[priority]

  async function applyPriority(): Promise<void> {
    if (await queueCommand(updateTicket, { ticketId, changes: { priority } })) {
      showSuccess(`Priority set to ${label}`)
    }
  }

  return (
    <Card edge={suggestion.tone}>
      <Stack accessible gap="none">
        <Text color="secondary">Suggested priority</Text>
        <Text variant="title" color={suggestion.tone}>
          {suggestion.label}
        </Text>
      </Stack>
      {ticket && (
        <>
          <ChoiceChips
            label="Priority to apply"
            hint={`The ticket’s priority is ${PRIORITY_BADGES[ticket.priority].label}.`}
            options={PRIORITY_OPTIONS}
            value={priority}
            onChange={setPriority}
          />
          <Button
            label={`Set priority to ${label}`}
            isDisabled={priority === ticket.priority}
            onPress={applyPriority}
          />
        </>
      )}
    </Card>
  )
}
