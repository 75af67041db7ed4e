import type { ReactElement } from 'react'
import { getFirstName } from '@domain/core/values/text'
import { formatAge } from '@domain/core/values/timeFormat'
import { formatTicketCustomer, formatTicketTitle } from '@domain/tickets/labels'
import type { Ticket } from '@domain/tickets/records'
import type { BadgeProps } from '@/components/Badge'
import { QueueRowContent } from '@/components/QueueRowContent'
import { SelectableRow } from '@/components/SelectableRow'
import { SwipeActions, type RowAction } from '@/components/SwipeActions'
import { useStaffNames } from '@/components/useStaffNames'
import { openRecord } from '@/navigation/links'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { listThreadMarks } from '@/screens/mail/threadMarks'
import { useHasDraft } from '@/store/hooks/useHasDraft'
import { useNow } from '@/store/hooks/useNow'
import { getTicketDraftKey } from './draftKeys'
import { getStatusBadge, PRIORITY_BADGES } from './ticketBadges'
import { useTicketActions } from './useTicketActions'

interface TicketRowProps {
  ticket: Ticket
  /** Undefined while the list is not in selection mode. */
  isSelected: boolean | undefined
  onToggle: (ticket: Ticket) => void
  createChangeAction: (tickets: Ticket[]) => RowAction
}

export function TicketRow({
  ticket,
  isSelected,
  onToggle,
  createChangeAction,
}: TicketRowProps): ReactElement {
  const navigation = useAppNavigation()
  const { id, number, subject, status, priority, assigneeId, preview } = ticket
  const { resolve, spam } = useTicketActions([ticket])
  const assigneeName = useStaffNames()(assigneeId)
  const age = formatAge(ticket.lastMessageAt, useNow())
  const customerName = formatTicketCustomer(ticket)
  const statusBadge = getStatusBadge(ticket)
  const marks = listThreadMarks(ticket, useHasDraft(getTicketDraftKey(id, 'reply')))
  if (priority !== 'normal') marks.push(PRIORITY_BADGES[priority])
  const states = [...marks, statusBadge].map(({ label }) => label)
  const assigneeMark: BadgeProps = { label: getFirstName(assigneeName), tone: 'neutral' }
  return (
    <SwipeActions
      subject={subject}
      leftActions={[resolve]}
      rightActions={[createChangeAction([ticket]), spam]}
      isEnabled={isSelected === undefined && ticket.mergedInto === null}
    >
      <SelectableRow
        label={`${formatTicketTitle(ticket)}: ${subject}`}
        valueText={[customerName, ...states, assigneeName, age, preview].join(', ')}
        isSelected={isSelected}
        onOpen={() => openRecord(navigation, { kind: 'ticket', id })}
        onToggle={() => onToggle(ticket)}
      >
        <QueueRowContent
          title={subject}
          age={age}
          detail={[number && `#${number}`, customerName, preview].filter(Boolean).join(' · ')}
          marks={[
            ...marks,
            ...(status === 'open' ? [] : [statusBadge]),
            ...(assigneeId === null ? [] : [assigneeMark]),
          ]}
        />
      </SelectableRow>
    </SwipeActions>
  )
}
