import type { ReactElement } from 'react'
import { formatDate } from '@domain/core/values/timeFormat'
import { renewInvite, revokeInvite } from '@domain/staff/inviteCommands'
import { INVITE_LIFETIME_DAYS, isInviteExpired } from '@domain/staff/invites'
import type { Invite } from '@domain/staff/records'
import { ActionSheet } from '@/components/ActionSheet'
import { Banner } from '@/components/Banner'
import { Icon } from '@/components/Icon'
import { IconTile } from '@/components/IconTile'
import { ListItem } from '@/components/ListItem'
import { useDisclosure } from '@/components/useDisclosure'
import { confirmAction, showSuccess } from '@/services/notices'
import { useNow } from '@/store/hooks/useNow'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'

interface SentInviteItemProps {
  invite: Invite
}

export function SentInviteItem({ invite }: SentInviteItemProps): ReactElement {
  const queueCommand = useQueueCommand()
  const menu = useDisclosure()
  const isExpired = isInviteExpired(invite, useNow())

  async function resendInvite(): Promise<void> {
    if (await queueCommand(renewInvite, { inviteId: invite.id })) showSuccess('Invite renewed')
  }

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Revoke this invite?',
      message: `${invite.email} will no longer be able to join.`,
      confirmLabel: 'Revoke',
    })
    if (isConfirmed) await queueCommand(revokeInvite, { inviteId: invite.id })
  }

  return (
    <>
      <ListItem
        title={invite.email}
        subtitle={`${isExpired ? 'Expired' : 'Expires'} ${formatDate(invite.expiresAt)}`}
        leading={
          <IconTile icon={isExpired ? 'time' : 'mail'} tone={isExpired ? 'amber' : 'blue'} />
        }
        trailing={<Icon name="ellipsis-horizontal" />}
        onPress={menu.onOpen}
      />
      {invite.deliveryError !== null && (
        <Banner
          tone="red"
          message={`The invite email failed. ${invite.deliveryError}`}
          action={{ label: 'Retry', onPress: resendInvite }}
        />
      )}
      <ActionSheet
        {...menu}
        title={invite.email}
        actions={[
          {
            label: 'Invite again',
            description: `Valid for ${INVITE_LIFETIME_DAYS} days from now`,
            icon: 'refresh-outline',
            onPress: resendInvite,
          },
          {
            label: 'Revoke invite',
            icon: 'close-circle-outline',
            isDestructive: true,
            onPress: confirmRevocation,
          },
        ]}
      />
    </>
  )
}
