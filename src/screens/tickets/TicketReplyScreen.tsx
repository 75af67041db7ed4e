import { useState, type ReactElement } from 'react'
import { replyToTicket } from '@domain/tickets/messageCommands'
import { ticketMessagesQuery } from '@domain/tickets/queries'
import { ticketCollection, type TicketStatus } from '@domain/tickets/records'
import { ChoiceChips } from '@/components/ChoiceChips'
import { RecordUnavailableScreen } from '@/components/RecordUnavailableScreen'
import { Section } from '@/components/Section'
import type { ScreenProps } from '@/navigation/routes'
import { ReplyComposer } from '@/screens/composer/ReplyComposer'
import { MailMessageCard } from '@/screens/mail/MailMessageCard'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useRecord } from '@/store/hooks/useRecord'
import { useRecordList } from '@/store/hooks/useRecordList'
import { getTicketDraftKey } from './draftKeys'
import { findLatestMail, getTicketReplyAddresses } from './replyAddresses'
import { STATUS_DESCRIPTIONS, STATUS_OPTIONS } from './ticketBadges'

export function TicketReplyScreen({ route, navigation }: ScreenProps<'TicketReply'>): ReactElement {
  const { ticketId, suggestedBody } = route.params
  const business = useBusiness()
  const current = useRecord(ticketCollection, ticketId)
  const thread = useRecordList(ticketMessagesQuery({ businessId: business.id, ticketId }))
  const [chosenStatus, setChosenStatus] = useState<TicketStatus>()
  // If a colleague deletes the ticket, the typed text stays on screen.
  const [ticket, setTicket] = useState(current.record)
  if (current.record && current.record !== ticket) setTicket(current.record)

  // The recipients come from the thread.
  const isThreadLoading = thread.status === 'loading' && thread.records.length === 0
  if (!ticket || isThreadLoading) {
    return (
      <RecordUnavailableScreen title="Reply" status={current.record ? 'loading' : current.status} />
    )
  }

  const latestMail = findLatestMail(thread.records)
  const status = chosenStatus ?? (ticket.status === 'open' ? 'pending' : ticket.status)
  const seenCustomerReplyAt = ticket.lastCustomerReplyAt ?? 0
  const footer = (
    <>
      <ChoiceChips
        label="Status after sending"
        hint={STATUS_DESCRIPTIONS[status]}
        options={STATUS_OPTIONS}
        value={status}
        onChange={setChosenStatus}
      />
      {latestMail && (
        <Section title="Latest message">
          <MailMessageCard message={latestMail} />
        </Section>
      )}
    </>
  )
  return (
    <ReplyComposer
      title={ticket.number === null ? 'Reply' : `Reply to #${ticket.number}`}
      draftKey={getTicketDraftKey(ticketId, 'reply')}
      initialValues={getTicketReplyAddresses(ticket, latestMail, business)}
      customerName={ticket.customerName}
      thread={thread}
      suggestion={{
        text: suggestedBody,
        onHandled: () => navigation.setParams({ suggestedBody: undefined }),
      }}
      footer={footer}
      onSend={(mail, submit) =>
        submit(replyToTicket, { ...mail, ticketId, status, seenCustomerReplyAt })
      }
    />
  )
}
