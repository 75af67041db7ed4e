import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import type { ThreadMessage } from '@domain/mailThreads/threadMessage'
import type { EmptyStateProps } from '@/components/EmptyState'
import { KeyboardAvoidingBody } from '@/components/KeyboardAvoidingBody'
import { RecordList } from '@/components/RecordList'
import { Stack } from '@/components/Stack'
import { UnsentChangeNotices } from '@/screens/outbox/UnsentChangeNotices'
import type { ListState } from '@/store/hooks/useRecordList'
import { useSession } from '@/store/hooks/useSession'
import { colors, spacing } from '@/theme'

interface ThreadLayoutProps<M> {
  threadId: string
  /** Above the messages, except while the keyboard needs the room. */
  summary: ReactNode
  messages: ListState<M>
  renderMessage: (message: M) => ReactElement
  /** Shown next to the newest message. */
  extraRows?: ReactNode
  empty: EmptyStateProps
  composer: ReactNode
}

/** The body of a ticket's or an inbox thread's screen. */
export function ThreadLayout<M extends ThreadMessage>(props: ThreadLayoutProps<M>): ReactElement {
  const { userId } = useSession()
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible)
  const { records } = props.messages
  const [latestMessage] = records
  return (
    <KeyboardAvoidingBody>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={[styles.summary, isKeyboardVisible && styles.collapsed]}
        contentContainerStyle={styles.summaryContent}
      >
        {props.summary}
      </ScrollView>
      <Stack isFlexible>
        <RecordList
          list={props.messages}
          renderRow={props.renderMessage}
          empty={props.empty}
          header={
            <Stack>
              {props.extraRows}
              <UnsentChangeNotices recordId={props.threadId} />
            </Stack>
          }
          // A single message is read from its top, until the keyboard would cover its text.
          isInverted={records.length > 1 || isKeyboardVisible}
          scrollResetKey={latestMessage?.authorId === userId ? latestMessage.id : undefined}
        />
      </Stack>
      {props.composer}
    </KeyboardAvoidingBody>
  )
}

const styles = StyleSheet.create({
  // With large text or a long subject, the summary scrolls and the thread stays in view.
  summary: {
    flexGrow: 0,
    maxHeight: '40%',
    borderBottomWidth: 1,
    borderBottomColor: colors.inputBorder,
  },
  collapsed: { maxHeight: 0 },
  summaryContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
})
