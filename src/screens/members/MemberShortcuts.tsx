import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { Member } from '@domain/members/records'
import { TouchableCard } from '@/components/Card'
import { Icon, type IconName } from '@/components/Icon'
import { Row } from '@/components/Stack'
import { Text } from '@/components/Text'
import { RECORD_KINDS } from '@/navigation/links'
import { useAppNavigation, type AppNavigation } from '@/navigation/useAppNavigation'
import { spacing, type Tone } from '@/theme'

interface Shortcut {
  label: string
  icon: IconName
  tone: Tone
  onPress: () => void
}

function listShortcuts({ id, name, email }: Member, navigation: AppNavigation): Shortcut[] {
  const taskTitle = `Follow up with ${name}`
  return [
    {
      ...RECORD_KINDS.email,
      label: 'Send email',
      onPress: () => navigation.navigate('NewEmail', { to: email }),
    },
    {
      ...RECORD_KINDS.chat,
      label: 'Start chat',
      onPress: () => navigation.navigate('NewConversation', { kind: 'member', memberId: id }),
    },
    {
      label: 'Send SMS',
      icon: 'chatbox-ellipses',
      tone: 'green',
      onPress: () => navigation.navigate('NewConversation', { kind: 'sms', memberId: id }),
    },
    {
      ...RECORD_KINDS.ticket,
      label: 'New ticket',
      onPress: () => navigation.navigate('NewTicket', { memberId: id }),
    },
    {
      ...RECORD_KINDS.invoice,
      label: 'New invoice',
      onPress: () => navigation.navigate('InvoiceEditor', { memberId: id }),
    },
    {
      ...RECORD_KINDS.task,
      label: 'New task',
      onPress: () =>
        navigation.navigate('TaskEditor', { title: taskTitle, link: { kind: 'member', id } }),
    },
  ]
}

interface MemberShortcutsProps {
  member: Member
}

export function MemberShortcuts({ member }: MemberShortcutsProps): ReactElement {
  const shortcuts = listShortcuts(member, useAppNavigation())
  return (
    <Row isWrapping style={styles.grid}>
      {shortcuts.map(({ label, icon, tone, onPress }) => (
        <TouchableCard key={label} label={label} onPress={onPress} style={styles.shortcut}>
          <Icon name={icon} color={tone} />
          <Text variant="caption" isCentered>
            {label}
          </Text>
        </TouchableCard>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  shortcut: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
})
