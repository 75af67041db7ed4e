import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { formatTicketTitle } from '@domain/tickets/labels'
import { ticketMessagesQuery } from '@domain/tickets/queries'
import { ticketCollection, type TicketMessage } from '@domain/tickets/records'
import { Button } from '@/components/Button'
import type { EmptyStateProps } from '@/components/EmptyState'
import { RecordList } from '@/components/RecordList'
import { RecordUnavailableScreen } from '@/components/RecordUnavailableScreen'
import { Screen } from '@/components/Screen'
import { Row } from '@/components/Stack'
import type { ScreenProps } from '@/navigation/routes'
import { AiToolsButton } from '@/screens/ai/AiToolsButton'
import { MailMessageCard } from '@/screens/mail/MailMessageCard'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useHasDraft } from '@/store/hooks/useHasDraft'
import { useRecord } from '@/store/hooks/useRecord'
import { useRecordList } from '@/store/hooks/useRecordList'
import { useSession } from '@/store/hooks/useSession'
import { colors, spacing } from '@/theme'
import { getTicketDraftKey } from './draftKeys'
import { TicketMenuButton } from './TicketMenuButton'
import { TicketSummary } from './TicketSummary'

const NO_MESSAGES: EmptyStateProps = {
  icon: 'chatbubbles-outline',
  title: 'No messages yet',
  explanation: 'Write to the customer, or add a note for your team.',
}

function renderMessage(message: TicketMessage): ReactElement {
  return <MailMessageCard message={message} />
}

export function TicketDetailScreen({
  route,
  navigation,
}: ScreenProps<'TicketDetail'>): ReactElement {
  const ticketId = route.params.id
  const businessId = useBusiness().id
  const { userId } = useSession()
  const { record: ticket, status } = useRecord(ticketCollection, ticketId)
  const messages = useRecordList(ticketMessagesQuery({ businessId, ticketId }))
  const hasReplyDraft = useHasDraft(getTicketDraftKey(ticketId, 'reply'))
  const hasNoteDraft = useHasDraft(getTicketDraftKey(ticketId, 'note'))
  if (!ticket) return <RecordUnavailableScreen title="Ticket" status={status} />

  const [latestMessage] = messages.records
  const actions = (
    <>
      <AiToolsButton link={{ kind: 'ticket', id: ticketId }} />
      <TicketMenuButton ticket={ticket} />
    </>
  )
  return (
    <Screen title={formatTicketTitle(ticket)} actions={actions}>
      <TicketSummary ticket={ticket} />
      <RecordList
        list={messages}
        renderRow={renderMessage}
        empty={NO_MESSAGES}
        // A single message is read from its top.
        isInverted={messages.records.length > 1}
        scrollResetKey={latestMessage?.authorId === userId ? latestMessage.id : undefined}
      />
      <Row style={styles.toolbar}>
        <Button
          variant="secondary"
          icon="lock-closed-outline"
          label={hasNoteDraft ? 'Finish note' : 'Add note'}
          isFlexible
          onPress={() => navigation.navigate('TicketNote', { ticketId })}
        />
        <Button
          icon="arrow-undo"
          label={hasReplyDraft ? 'Finish reply' : 'Reply'}
          isFlexible
          onPress={() => navigation.navigate('TicketReply', { ticketId })}
        />
      </Row>
    </Screen>
  )
}

const styles = StyleSheet.create({
  toolbar: {
    alignItems: 'stretch',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
})
