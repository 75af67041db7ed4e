import type { ReactElement } from 'react'
import { Linking } from 'react-native'
import { formatPhone } from '@domain/core/values/phone'
import { removeMemberEmail } from '@domain/members/commands'
import type { Member } from '@domain/members/records'
import { Avatar } from '@/components/Avatar'
import { Card } from '@/components/Card'
import { Divider } from '@/components/Divider'
import { IconButton } from '@/components/IconButton'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { copyText } from '@/services/clipboard'
import { confirmAction, showWarning } from '@/services/notices'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { TagBadges } from './TagBadges'

interface MemberProfileCardProps {
  member: Member
}

function startCall(phone: string): void {
  Linking.openURL(`tel:${phone}`).catch(() => showWarning('The call was not started.'))
}

export function MemberProfileCard({ member }: MemberProfileCardProps): ReactElement {
  const { id: memberId, name, email, otherEmails, phone, tags } = member
  const queueCommand = useQueueCommand()

  async function confirmRemoval(otherEmail: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Remove this address?',
      message: `New orders and emails from ${otherEmail} will no longer belong to this member.`,
      confirmLabel: 'Remove',
    })
    if (isConfirmed) await queueCommand(removeMemberEmail, { memberId, email: otherEmail })
  }

  return (
    <Card>
      <Stack>
        <Row gap="lg">
          <Avatar name={name} isLarge />
          <Stack isFlexible>
            <Text role="heading" variant="heading" selectable>
              {name}
            </Text>
          </Stack>
        </Row>
        <TagBadges tags={tags} />
        <Divider />
      </Stack>
      <ContactRow label="Email" value={email}>
        <IconButton
          label="Copy email address"
          icon="copy-outline"
          color="blue"
          onPress={() => copyText(email)}
        />
      </ContactRow>
      {otherEmails.map((otherEmail) => (
        <ContactRow key={otherEmail} label="Other email" value={otherEmail}>
          <IconButton
            label={`Remove ${otherEmail}`}
            icon="close"
            color="secondary"
            onPress={() => confirmRemoval(otherEmail)}
          />
        </ContactRow>
      ))}
      {phone !== null && (
        <ContactRow label="Phone" value={formatPhone(phone)}>
          <IconButton
            label="Call"
            icon="call-outline"
            color="blue"
            onPress={() => startCall(phone)}
          />
        </ContactRow>
      )}
    </Card>
  )
}

interface ContactRowProps {
  label: string
  value: string
  children: ReactElement
}

function ContactRow({ label, value, children }: ContactRowProps): ReactElement {
  return (
    <Row>
      <Stack gap="none" isFlexible>
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        <Text selectable>{value}</Text>
      </Stack>
      {children}
    </Row>
  )
}
