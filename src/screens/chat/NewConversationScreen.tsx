import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useRef, type ReactElement } from 'react'
import { memberCollection } from '@domain/members/records'
import { EmptyState } from '@/components/EmptyState'
import { RecordUnavailableScreen } from '@/components/RecordUnavailableScreen'
import { Screen } from '@/components/Screen'
import type { ScreenProps } from '@/navigation/routes'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useRecord } from '@/store/hooks/useRecord'
import { CONVERSATION_KINDS } from './conversationKinds'
import { CustomerChooser } from './CustomerChooser'
import { TeamChatForm } from './TeamChatForm'
import { useStartConversation, type CustomerKind } from './useStartConversation'

export function NewConversationScreen({ route }: ScreenProps<'NewConversation'>): ReactElement {
  const { kind, memberId } = route.params
  if (kind === 'team') return <TeamChatForm />
  if (memberId === undefined) return <CustomerChooser kind={kind} />
  return <MemberRedirect kind={kind} memberId={memberId} />
}

/** Opens the conversation with a known member, as soon as there is a way to reach them. */
function MemberRedirect({
  kind,
  memberId,
}: {
  kind: CustomerKind
  memberId: string
}): ReactElement {
  const navigation = useAppNavigation()
  const { record: member, status } = useRecord(memberCollection, memberId)
  const { openMemberChat, openSmsThread } = useStartConversation()
  const request = useRef<Promise<void>>(undefined)
  const title = CONVERSATION_KINDS[kind].startLabel

  useFocusEffect(
    useCallback(() => {
      if (kind === 'member' && member) request.current ??= openMemberChat(member.id)
      else if (member?.phone) request.current ??= openSmsThread(member.phone, member.id)
    }, [kind, member, openMemberChat, openSmsThread]),
  )

  if (!member) return <RecordUnavailableScreen title={title} status={status} />
  return (
    <Screen title={title}>
      {kind === 'sms' && member.phone === null && (
        <EmptyState
          icon="call-outline"
          title="No phone number"
          explanation={`Add a number to text ${member.name}.`}
          action={{
            label: 'Edit member',
            onPress: () => navigation.navigate('MemberEditor', { id: memberId }),
          }}
        />
      )}
    </Screen>
  )
}
