import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatAge } from '@domain/core/values/timeFormat'
import { formatThreadContact, formatThreadSubject } from '@domain/inbox/labels'
import type { EmailThread } from '@domain/inbox/records'
import { QueueRowContent } from '@/components/QueueRowContent'
import { SelectableRow } from '@/components/SelectableRow'
import { SwipeActions } from '@/components/SwipeActions'
import { openRecord } from '@/navigation/links'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { KIND_BADGES } from '@/screens/mail/kindBadges'
import { listThreadMarks } from '@/screens/mail/threadMarks'
import { useHasDraft } from '@/store/hooks/useHasDraft'
import { useNow } from '@/store/hooks/useNow'
import { radii, sizes, tones } from '@/theme'
import { useReplyDraftKey } from './useReplyDraftKey'
import { useThreadActions } from './useThreadActions'

interface EmailThreadRowProps {
  thread: EmailThread
  /** Undefined while the list is not in selection mode. */
  isSelected: boolean | undefined
  onToggle: (thread: EmailThread) => void
}

export function EmailThreadRow({
  thread,
  isSelected,
  onToggle,
}: EmailThreadRowProps): ReactElement {
  const navigation = useAppNavigation()
  const { id, unread, preview, messageCount } = thread
  const { mark, move, remove } = useThreadActions([thread])
  const age = formatAge(thread.lastMessageAt, useNow())
  const contact = formatThreadContact(thread)
  const subject = formatThreadSubject(thread)
  const marks = listThreadMarks(thread, useHasDraft(useReplyDraftKey(id).draftKey))
  const kindBadge = KIND_BADGES[thread.lastMessageKind]
  if (kindBadge) marks.push(kindBadge)
  if (thread.hasAttachments) marks.push({ label: 'Files', tone: 'neutral' })
  const details = [unread && 'Unread', contact, age, ...marks.map(({ label }) => label), preview]
  return (
    <SwipeActions
      subject={subject}
      leftActions={[mark]}
      rightActions={[move, remove]}
      isEnabled={isSelected === undefined}
    >
      <SelectableRow
        label={subject}
        valueText={details.filter(Boolean).join(', ')}
        edge={unread ? 'blue' : undefined}
        isSelected={isSelected}
        onOpen={() => openRecord(navigation, { kind: 'email', id })}
        onToggle={() => onToggle(thread)}
      >
        <QueueRowContent
          picture={unread && <View style={styles.dot} />}
          title={messageCount > 1 ? `${contact} (${messageCount})` : contact}
          age={age}
          detail={[subject, preview].filter(Boolean).join(' · ')}
          marks={marks}
          isUnread={unread}
        />
      </SelectableRow>
    </SwipeActions>
  )
}

const styles = StyleSheet.create({
  dot: {
    width: sizes.dot,
    height: sizes.dot,
    borderRadius: radii.pill,
    backgroundColor: tones.blue.accent,
  },
})
