import type { ComponentProps, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { NO_GATEWAY_REASON } from '@domain/chat/access'
import type { Conversation } from '@domain/chat/records'
import { getReplyMailSender } from '@domain/chat/replyMail'
import type { ConnectionKind } from '@domain/core/tenancy/connectionKind'
import { hasSmtpConnection } from '@domain/mail/outgoingMail'
import { memberCollection } from '@domain/members/records'
import { Banner } from '@/components/Banner'
import type { ButtonProps } from '@/components/Button'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useBusiness, usePermission } from '@/store/hooks/useBusiness'
import { useRecord } from '@/store/hooks/useRecord'
import { spacing } from '@/theme'

/** Says when the customer's identity is unproven, or when replies will not reach them. */
export function MemberChatNotice({
  conversation: { memberId, isUnverified, linkFailureReason },
}: {
  conversation: Conversation
}): ReactElement | null {
  const business = useBusiness()
  const { status: memberStatus } = useRecord(memberCollection, memberId)
  const setUpAction = useSetUpAction('smtp')
  // Above the keyboard of a small phone, there is room only for the messages.
  if (useKeyboardState((state) => state.isVisible)) return null

  if (isUnverified) {
    const message =
      'This visitor’s name and address are unverified. They see your replies only on your website.'
    return <Notice tone="amber" icon="shield-outline" message={message} />
  }
  if (memberStatus === 'missing') {
    return <Notice tone="amber" message="This member was deleted and will not get your replies." />
  }
  if (!hasSmtpConnection(business)) {
    const message = 'Outgoing mail is not set up, so this member will not get your replies.'
    return <Notice tone="amber" message={message} action={setUpAction} />
  }
  if (getReplyMailSender(business) === undefined) {
    const message = 'The business has no sender address, so this member will not get your replies.'
    return <Notice tone="amber" message={message} />
  }
  if (linkFailureReason === null) return null
  const message = `This member could not be emailed. Your next reply tries again. ${linkFailureReason}`
  return <Notice tone="red" message={message} />
}

/** Replaces the composer of an SMS thread in which staff cannot write. */
export function SmsRestrictionNotice({ restriction }: { restriction: string }): ReactElement {
  const setUpAction = useSetUpAction('sms')
  const action = restriction === NO_GATEWAY_REASON ? setUpAction : undefined
  return <Notice tone="amber" message={restriction} action={action} />
}

function useSetUpAction(kind: ConnectionKind): ButtonProps | undefined {
  const navigation = useAppNavigation()
  if (!usePermission('manageConnections')) return undefined
  return { label: 'Set up', onPress: () => navigation.navigate('ConnectionEditor', { kind }) }
}

function Notice(props: ComponentProps<typeof Banner>): ReactElement {
  return (
    <View style={styles.notice}>
      <Banner {...props} />
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
})
