import type { ReactElement } from 'react'
import { formatDate } from '@domain/core/values/timeFormat'
import { acceptInvite, declineInvite } from '@domain/staff/inviteCommands'
import type { Invite } from '@domain/staff/records'
import { Avatar } from '@/components/Avatar'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { confirmAction } from '@/services/notices'
import { useSession } from '@/store/hooks/useSession'

interface ReceivedInviteCardProps {
  invite: Invite
}

export function ReceivedInviteCard({ invite }: ReceivedInviteCardProps): ReactElement {
  const session = useSession()
  const { id: inviteId, businessId, businessName, inviterName } = invite

  async function joinBusiness(): Promise<void> {
    await session.executeCommand(businessId, acceptInvite, { inviteId })
    session.selectBusiness(businessId)
  }

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Decline this invite?',
      message: `You will need a new one to join ${businessName}.`,
      confirmLabel: 'Decline',
    })
    if (isConfirmed) await session.executeCommand(businessId, declineInvite, { inviteId })
  }

  return (
    <Card edge="blue">
      <Row gap="md">
        <Avatar name={businessName} isLarge />
        <Stack gap="none" isFlexible>
          <Text variant="subheading" numberOfLines={2}>
            {businessName}
          </Text>
          <Text color="secondary" numberOfLines={3}>
            {inviterName} invited you to the team
          </Text>
          <Text variant="caption" color="secondary">
            Expires {formatDate(invite.expiresAt)}
          </Text>
        </Stack>
      </Row>
      <Row isWrapping>
        <Button
          variant="plain"
          label="Decline"
          accessibilityLabel={`Decline invite to ${businessName}`}
          isFlexible
          onPress={confirmDecline}
        />
        <Button
          label="Accept"
          accessibilityLabel={`Accept invite to ${businessName}`}
          isFlexible
          onPress={joinBusiness}
        />
      </Row>
    </Card>
  )
}
