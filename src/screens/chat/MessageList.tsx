import { useCallback, useMemo, type ReactElement } from 'react'
import type { ChatMessage, Conversation, ConversationKind } from '@domain/chat/records'
import { addDays, getDay, getDeviceTimeZone } from '@domain/core/values/time'
import { formatDay } from '@domain/core/values/timeFormat'
import { RecordList } from '@/components/RecordList'
import { Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { UnsentChangeNotices } from '@/screens/outbox/UnsentChangeNotices'
import { useNow } from '@/store/hooks/useNow'
import type { ListState } from '@/store/hooks/useRecordList'
import { useSession } from '@/store/hooks/useSession'
import { insertDaySeparators, type DaySeparator } from './daySeparators'
import { MessageBubble } from './MessageBubble'

const EMPTY_EXPLANATIONS: Record<ConversationKind, string> = {
  member: 'The member gets your message by email, with a link to answer in this chat.',
  team: 'Only the people in this chat can read it.',
  sms: 'Your text is sent from your shop’s phone number, and the answer appears here.',
}

interface MessageListProps {
  conversation: Conversation
  messages: ListState<ChatMessage>
}

export function MessageList({ conversation, messages }: MessageListProps): ReactElement {
  const { id, kind, sentCounts, lastReadReplyAt } = conversation
  const ownSentCount = sentCounts[useSession().userId] ?? 0
  const rows = useMemo(
    () => insertDaySeparators(messages.records, getDeviceTimeZone()),
    [messages.records],
  )
  const renderRow = useCallback(
    (row: ChatMessage | DaySeparator) =>
      'day' in row ? (
        <DayHeading day={row.day} />
      ) : (
        <MessageBubble message={row} kind={kind} isRead={row.sentAt <= (lastReadReplyAt ?? 0)} />
      ),
    [kind, lastReadReplyAt],
  )
  return (
    <RecordList
      list={{ ...messages, records: rows }}
      renderRow={renderRow}
      empty={{
        icon: 'chatbubble-ellipses-outline',
        title: 'No messages yet',
        explanation: EMPTY_EXPLANATIONS[kind],
      }}
      header={
        <Stack gap="sm">
          <UnsentChangeNotices recordId={id} />
        </Stack>
      }
      scrollResetKey={String(ownSentCount)}
      isInverted
    />
  )
}

function DayHeading({ day }: { day: string }): ReactElement {
  const today = getDay(useNow(), getDeviceTimeZone())
  const relativeNames = { [today]: 'Today', [addDays(today, -1)]: 'Yesterday' }
  return (
    <Text role="heading" variant="overline" color="secondary" isCentered>
      {relativeNames[day] ?? formatDay(day)}
    </Text>
  )
}
