import { useCallback, type ReactElement } from 'react'
import { createReplySubject } from '@domain/mail/outgoingMail'
import { isAnswerable } from '@domain/mail/records'
import { formatTicketTitle } from '@domain/tickets/labels'
import { ticketMessagesQuery } from '@domain/tickets/queries'
import { ticketCollection, type Ticket, type TicketMessage } from '@domain/tickets/records'
import type { EmptyStateProps } from '@/components/EmptyState'
import { IconButton } from '@/components/IconButton'
import { RecordUnavailableScreen } from '@/components/RecordUnavailableScreen'
import { Screen } from '@/components/Screen'
import type { ScreenProps } from '@/navigation/routes'
import { AiToolsButton } from '@/screens/ai/AiToolsButton'
import { MissingThreadScreen } from '@/screens/composer/MissingThreadScreen'
import { useAnsweredMessage, useIsDraftWaiting } from '@/screens/composer/useAnsweredMessage'
import type { Suggestion } from '@/screens/composer/useSuggestedText'
import { useThreadReply } from '@/screens/composer/useThreadReply'
import { MailMessageCard } from '@/screens/mail/MailMessageCard'
import { useSeenCount } from '@/screens/mail/seenCounts'
import { ThreadLayout } from '@/screens/mail/ThreadLayout'
import { useTicketOrder } from '@/screens/pinnedOrder/useTicketOrder'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useHasDraft } from '@/store/hooks/useHasDraft'
import { useRecord } from '@/store/hooks/useRecord'
import { useRecordList, type ListState } from '@/store/hooks/useRecordList'
import { getTicketDraftKey } from './draftKeys'
import { MergedTicketScreen } from './MergedTicketScreen'
import { TicketComposer } from './TicketComposer'
import { TicketHeaderActions } from './TicketHeaderActions'
import { TicketSummary } from './TicketSummary'
import { TicketTasks } from './TicketTasks'
import { useReplyAddresses } from './useReplyAddresses'

const NO_MESSAGES: EmptyStateProps = {
  icon: 'chatbubbles-outline',
  title: 'No messages yet',
  explanation: 'Write to the customer, or add a note for your team.',
}

const MOVED_MESSAGES: EmptyStateProps = {
  icon: 'git-merge-outline',
  title: 'Merged into another ticket',
  explanation: 'Your reply goes to that ticket.',
}

export function TicketDetailScreen({
  route,
  navigation,
}: ScreenProps<'TicketDetail'>): ReactElement {
  const ticketId = route.params.id
  const businessId = useBusiness().id
  const { record: ticket, status } = useRecord(ticketCollection, ticketId)
  const messages = useRecordList(ticketMessagesQuery({ businessId, ticketId }))
  const draftKey = getTicketDraftKey(ticketId, 'reply')
  const hasDraft = useHasDraft(draftKey)
  const isDraftWaiting = useIsDraftWaiting(draftKey, messages)
  if (!ticket) {
    return (
      <MissingThreadScreen title="Ticket" status={status} threadId={ticketId} draftKey={draftKey} />
    )
  }
  if (isDraftWaiting) return <RecordUnavailableScreen title="Ticket" status="loading" />
  if (ticket.mergedInto && !hasDraft) {
    return <MergedTicketScreen ticket={ticket} targetTicketId={ticket.mergedInto.ticketId} />
  }
  const suggestion = {
    text: route.params.suggestedBody,
    onHandled: () => navigation.setParams({ suggestedBody: undefined }),
  }
  return <TicketView key={ticketId} ticket={ticket} messages={messages} suggestion={suggestion} />
}

interface TicketViewProps {
  ticket: Ticket
  messages: ListState<TicketMessage>
  suggestion: Suggestion
}

function TicketView({ ticket, messages, suggestion }: TicketViewProps): ReactElement {
  const link = { kind: 'ticket', id: ticket.id } as const
  const draftKey = getTicketDraftKey(ticket.id, 'reply')
  const getAddresses = useReplyAddresses(ticket)
  const seenCount = useSeenCount(ticketCollection, ticket, messages.records)
  const answeredMessage = useAnsweredMessage(draftKey, messages.records)
  const reply = useThreadReply({
    link,
    draftKey,
    messages,
    suggestion,
    defaults: {
      ...getAddresses(answeredMessage),
      subject: createReplySubject(ticket.subject),
      parentMessageId: answeredMessage?.id,
      lastSeenMessageCount: seenCount,
      status: ticket.status === 'open' ? 'pending' : ticket.status,
    },
  })
  const { addressReply } = reply
  const pinned = useTicketOrder(ticket, messages.records)

  const renderMessage = useCallback(
    (message: TicketMessage) => {
      const action = isAnswerable(message) && (
        <IconButton
          label="Reply to this message"
          icon="arrow-undo-outline"
          color="secondary"
          onPress={() => addressReply(getAddresses(message), message.id)}
        />
      )
      return <MailMessageCard message={message} action={action} />
    },
    [addressReply, getAddresses],
  )

  const actions = (
    <>
      <AiToolsButton link={link} />
      <TicketHeaderActions ticket={ticket} messages={messages.records} seenCount={seenCount} />
    </>
  )
  return (
    <Screen title={formatTicketTitle(ticket)} actions={actions}>
      <ThreadLayout
        threadId={ticket.id}
        summary={<TicketSummary pinned={pinned} ticket={ticket} seenCount={seenCount} />}
        messages={messages}
        renderMessage={renderMessage}
        extraRows={<TicketTasks ticketId={ticket.id} />}
        empty={ticket.mergedInto ? MOVED_MESSAGES : NO_MESSAGES}
        composer={
          <TicketComposer
            pinned={pinned}
            ticket={ticket}
            messages={messages.records}
            reply={reply}
          />
        }
      />
    </Screen>
  )
}
