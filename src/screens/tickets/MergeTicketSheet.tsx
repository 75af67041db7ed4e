import type { ReactElement } from 'react'
import { formatDate } from '@domain/core/values/timeFormat'
import { formatTicketTitle } from '@domain/tickets/labels'
import { mergeTickets } from '@domain/tickets/mergeCommand'
import { memberTicketsQuery } from '@domain/tickets/queries'
import type { Ticket } from '@domain/tickets/records'
import { Badge } from '@/components/Badge'
import type { EmptyStateProps } from '@/components/EmptyState'
import { ListItem } from '@/components/ListItem'
import { RecordList } from '@/components/RecordList'
import { Sheet, type SheetProps } from '@/components/Sheet'
import { useAfterDismissal } from '@/components/useAfterDismissal'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { confirmAction } from '@/services/notices'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { useRecordList } from '@/store/hooks/useRecordList'
import { getStatusBadge } from './ticketBadges'

const NO_OTHER_TICKETS: EmptyStateProps = {
  icon: 'git-merge-outline',
  title: 'No other tickets of this customer',
  explanation: 'If they wrote from another address, change this ticket’s customer first.',
}

interface MergeTicketSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  ticket: Ticket
  seenCount: number
}

export function MergeTicketSheet({
  ticket: { id: ticketId, businessId, memberId },
  seenCount,
  isOpen,
  onClose,
}: MergeTicketSheetProps): ReactElement {
  const navigation = useAppNavigation()
  const queueCommand = useQueueCommand()
  const { closeAndRun, onDismissed } = useAfterDismissal(onClose)
  const query = memberTicketsQuery({ businessId, memberId })
  const list = useRecordList(query, { isEnabled: isOpen && memberId !== null })
  const records = list.records.filter(
    ({ id, mergedInto }) => memberId !== null && id !== ticketId && mergedInto === null,
  )

  async function confirmMerge(target: Ticket): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Merge into “${target.subject}”?`,
      message: 'This ticket’s messages and tasks move there. This cannot be undone.',
      confirmLabel: 'Merge',
    })
    const payload = { ticketId, targetTicketId: target.id, lastSeenMessageCount: seenCount }
    if (!isConfirmed || !(await queueCommand(mergeTickets, payload))) return
    navigation.replace('TicketDetail', { id: target.id })
  }

  function renderTicket(target: Ticket): ReactElement {
    return (
      <ListItem
        title={target.subject}
        subtitle={`${formatTicketTitle(target)} · ${formatDate(target.lastMessageAt)}`}
        trailing={<Badge {...getStatusBadge(target)} />}
        onPress={() => closeAndRun(() => confirmMerge(target))}
      />
    )
  }

  return (
    <Sheet title="Merge into" isOpen={isOpen} onClose={onClose} onDismissed={onDismissed} isTall>
      <RecordList
        list={{ ...list, records }}
        renderRow={renderTicket}
        empty={NO_OTHER_TICKETS}
        isFlush
      />
    </Sheet>
  )
}
