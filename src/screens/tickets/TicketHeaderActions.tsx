import type { ReactElement } from 'react'
import type { Member } from '@domain/members/records'
import type { Ticket, TicketMessage } from '@domain/tickets/records'
import { changeTicketCustomer } from '@domain/tickets/updateCommands'
import { ActionSheet, type SheetAction } from '@/components/ActionSheet'
import { IconButton } from '@/components/IconButton'
import type { RowAction } from '@/components/SwipeActions'
import { useDisclosure } from '@/components/useDisclosure'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { MemberPickerSheet } from '@/screens/members/MemberPickerSheet'
import { useQueueItem } from '@/screens/needsMe/useQueueItem'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { MergeTicketSheet } from './MergeTicketSheet'
import { useDeleteTicket } from './useDeleteTicket'
import { useTicketActions } from './useTicketActions'

interface TicketHeaderActionsProps {
  ticket: Ticket
  messages: TicketMessage[]
  seenCount: number
}

export function TicketHeaderActions({
  ticket,
  messages,
  seenCount,
}: TicketHeaderActionsProps): ReactElement {
  const navigation = useAppNavigation()
  const queueCommand = useQueueCommand()
  const { id: ticketId, subject, status, isSpam } = ticket
  const link = { kind: 'ticket', id: ticketId } as const
  const { isInQueue, openNextItem, reopenItem } = useQueueItem(link)
  const { resolve, spam } = useTicketActions([ticket], { seenCount, onUndone: reopenItem })
  const deleteTicket = useDeleteTicket(ticket, messages, seenCount)
  const menu = useDisclosure()
  const memberSheet = useDisclosure()
  const mergeSheet = useDisclosure()

  function leaveAfter(runAction: RowAction['onPress']): () => Promise<void> {
    return async () => {
      if (!(await runAction())) return
      if (isInQueue) openNextItem()
      else navigation.goBack()
    }
  }

  function changeCustomer({ id: memberId }: Member): void {
    const previous = { memberId: ticket.memberId }
    void queueCommand(changeTicketCustomer, { ticketId, memberId, previous })
  }

  const actions: SheetAction[] = [
    {
      label: 'Edit subject',
      icon: 'create-outline',
      onPress: () => navigation.navigate('TicketSubject', { ticketId }),
    },
    { label: 'Change customer', icon: 'person-outline', onPress: memberSheet.onOpen },
    { label: 'Merge into another ticket', icon: 'git-merge-outline', onPress: mergeSheet.onOpen },
    {
      label: 'Add a task',
      icon: 'checkbox-outline',
      onPress: () => navigation.navigate('TaskEditor', { title: `Follow up: ${subject}`, link }),
    },
    isSpam
      ? { ...spam, description: 'Reopens the ticket and unblocks its sender.' }
      : {
          ...spam,
          description: 'Closes the ticket and blocks its sender.',
          onPress: leaveAfter(spam.onPress),
        },
    {
      label: 'Delete ticket',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: leaveAfter(deleteTicket),
    },
  ]
  return (
    <>
      {(status === 'open' || status === 'pending') && (
        <IconButton {...resolve} color={resolve.tone} onPress={leaveAfter(resolve.onPress)} />
      )}
      <IconButton label="More actions" icon="ellipsis-horizontal" onPress={menu.onOpen} />
      <ActionSheet {...menu} title={subject} actions={actions} />
      <MemberPickerSheet {...memberSheet} onSelect={changeCustomer} />
      <MergeTicketSheet {...mergeSheet} ticket={ticket} seenCount={seenCount} />
    </>
  )
}
