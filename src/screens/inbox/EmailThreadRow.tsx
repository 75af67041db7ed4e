import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatAge } from '@domain/core/values/timeFormat'
import { formatThreadContact, formatThreadSubject } from '@domain/inbox/labels'
import type { EmailThread } from '@domain/inbox/records'
import { Badge } from '@/components/Badge'
import { TouchableCard } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { openRecord } from '@/navigation/links'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { KIND_BADGES } from '@/screens/mail/kindBadges'
import { useNow } from '@/store/hooks/useNow'
import { radii, sizes, spacing, tones } from '@/theme'

interface EmailThreadRowProps {
  thread: EmailThread
  /** Undefined while the list is not in selection mode. */
  isSelected: boolean | undefined
  onToggle: (threadId: string) => void
}

export function EmailThreadRow({
  thread,
  isSelected,
  onToggle,
}: EmailThreadRowProps): ReactElement {
  const navigation = useAppNavigation()
  const { id, unread, preview, messageCount } = thread
  const age = formatAge(thread.lastMessageAt, useNow())
  const contact = formatThreadContact(thread)
  const badge = KIND_BADGES[thread.lastMessageKind]
  const isSelecting = isSelected !== undefined
  return (
    <TouchableCard
      role={isSelecting ? 'checkbox' : 'button'}
      label={formatThreadSubject(thread)}
      aria-checked={isSelected}
      aria-valuetext={[unread && 'Unread', contact, age, badge?.label, preview]
        .filter(Boolean)
        .join(', ')}
      edge={unread ? 'blue' : undefined}
      style={[styles.card, isSelected && styles.selected]}
      onPress={() => (isSelecting ? onToggle(id) : openRecord(navigation, { kind: 'email', id }))}
      onLongPress={() => onToggle(id)}
    >
      {isSelecting && (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={sizes.largeIcon}
          color={isSelected ? 'blue' : 'secondary'}
        />
      )}
      <Stack gap="xs" isFlexible>
        <Row>
          {unread && <View style={styles.dot} />}
          <Row isFlexible>
            <Text variant={unread ? 'subheading' : 'paragraph'} numberOfLines={1}>
              {contact}
            </Text>
            {messageCount > 1 && <Badge label={String(messageCount)} tone="neutral" />}
          </Row>
          <Text variant="caption" color={unread ? 'blue' : 'secondary'}>
            {age}
          </Text>
        </Row>
        <Row>
          <Text variant={unread ? 'label' : 'body'} numberOfLines={1} isFlexible>
            {formatThreadSubject(thread)}
          </Text>
          {badge && <Badge {...badge} />}
          {thread.hasAttachments && <Icon name="attach" size={sizes.smallIcon} />}
        </Row>
        {preview !== '' && (
          <Text color="secondary" numberOfLines={1}>
            {preview}
          </Text>
        )}
      </Stack>
    </TouchableCard>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  selected: { borderColor: tones.blue.accent },
  dot: {
    width: sizes.dot,
    height: sizes.dot,
    borderRadius: radii.pill,
    backgroundColor: tones.blue.accent,
  },
})
