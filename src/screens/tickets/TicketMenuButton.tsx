import type { ReactElement } from 'react'
import { deleteTicket } from '@domain/tickets/commands'
import type { Ticket } from '@domain/tickets/records'
import { ActionSheet, type SheetAction } from '@/components/ActionSheet'
import { IconButton } from '@/components/IconButton'
import { useDisclosure } from '@/components/useDisclosure'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { confirmAction } from '@/services/notices'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { useSession } from '@/store/hooks/useSession'
import { getTicketDraftKey, TICKET_DRAFT_KINDS } from './draftKeys'

interface TicketMenuButtonProps {
  ticket: Ticket
}

export function TicketMenuButton({ ticket }: TicketMenuButtonProps): ReactElement {
  const navigation = useAppNavigation()
  const queueCommand = useQueueCommand()
  const { drafts } = useSession()
  const sheet = useDisclosure()
  const { id: ticketId, businessId } = ticket

  function addTask(): void {
    navigation.navigate('TaskEditor', {
      title: `Follow up: ${ticket.subject}`,
      link: { kind: 'ticket', id: ticketId },
    })
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this ticket?',
      message: 'Its messages, notes and attachments will be deleted for the whole team.',
      confirmLabel: 'Delete',
    })
    if (!isConfirmed || !(await queueCommand(deleteTicket, { ticketId }))) return
    navigation.goBack()
    for (const kind of TICKET_DRAFT_KINDS) {
      await drafts.remove(businessId, getTicketDraftKey(ticketId, kind))
    }
  }

  const actions: SheetAction[] = [
    {
      label: 'Edit subject',
      icon: 'create-outline',
      onPress: () => navigation.navigate('TicketSubject', { ticketId }),
    },
    { label: 'Add a task', icon: 'checkbox-outline', onPress: addTask },
    { label: 'Delete ticket', icon: 'trash-outline', isDestructive: true, onPress: confirmDelete },
  ]
  return (
    <>
      <IconButton label="More actions" icon="ellipsis-horizontal" onPress={sheet.onOpen} />
      <ActionSheet {...sheet} title={ticket.subject} actions={actions} />
    </>
  )
}
