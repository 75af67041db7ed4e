import type { ReactElement } from 'react'
import { formatTicketTitle } from '@domain/tickets/labels'
import type { Ticket } from '@domain/tickets/records'
import { EmptyState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { UnsentChangeNotices } from '@/screens/outbox/UnsentChangeNotices'

interface MergedTicketScreenProps {
  ticket: Ticket
  targetTicketId: string
}

export function MergedTicketScreen({
  ticket,
  targetTicketId,
}: MergedTicketScreenProps): ReactElement {
  const navigation = useAppNavigation()
  return (
    <Screen title={formatTicketTitle(ticket)} subtitle={ticket.subject}>
      <ScrollContent>
        <UnsentChangeNotices recordId={ticket.id} />
        <EmptyState
          icon="git-merge-outline"
          title="Merged into another ticket"
          explanation="Its messages and tasks are there, and so are later replies."
          action={{
            label: 'Open that ticket',
            onPress: () => navigation.replace('TicketDetail', { id: targetTicketId }),
          }}
        />
      </ScrollContent>
    </Screen>
  )
}
