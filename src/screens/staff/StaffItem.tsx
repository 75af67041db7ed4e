import type { ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'
import type { Membership } from '@domain/core/tenancy/membership'
import { removeStaff, transferOwnership } from '@domain/staff/commands'
import { ActionSheet } from '@/components/ActionSheet'
import { Avatar } from '@/components/Avatar'
import { Badge } from '@/components/Badge'
import { Icon } from '@/components/Icon'
import { ListItem } from '@/components/ListItem'
import { Row } from '@/components/Stack'
import { useAsyncPress } from '@/components/useAsyncPress'
import { useDisclosure } from '@/components/useDisclosure'
import { confirmAction, showSuccess } from '@/services/notices'
import { usePermission } from '@/store/hooks/useBusiness'
import { useSession } from '@/store/hooks/useSession'
import { colors } from '@/theme'
import { ROLE_BADGES } from './roleBadges'

interface StaffItemProps {
  membership: Membership
}

/** Changes of access are awaited, so the list never shows one that the server has not made. */
export function StaffItem({ membership }: StaffItemProps): ReactElement {
  const session = useSession()
  const menu = useDisclosure()
  const { businessId, userId, displayName, email, role } = membership
  const isCurrentUser = userId === session.userId
  const hasMenu = usePermission('manageStaff') && !isCurrentUser

  async function confirmTransfer(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Make ${displayName} the owner?`,
      message: `You become an agent. Only the new owner (${email}) can give the business back.`,
      confirmLabel: 'Transfer',
    })
    if (!isConfirmed) return
    await session.executeCommand(businessId, transferOwnership, { userId })
    showSuccess(`${displayName} is now the owner`)
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove ${displayName}?`,
      message: 'They lose access at once, and their tickets and tasks become unassigned.',
      confirmLabel: 'Remove',
    })
    if (!isConfirmed) return
    await session.executeCommand(businessId, removeStaff, { userId })
    showSuccess(`${displayName} has been removed`)
  }

  const transfer = useAsyncPress(confirmTransfer)
  const removal = useAsyncPress(confirmRemoval)
  const isBusy = transfer.isBusy || removal.isBusy

  return (
    <>
      <ListItem
        title={isCurrentUser ? `${displayName} (you)` : displayName}
        subtitle={email}
        leading={<Avatar name={displayName} />}
        trailing={
          <Row>
            <Badge {...ROLE_BADGES[role]} />
            {isBusy && <ActivityIndicator color={colors.secondaryText} />}
            {hasMenu && !isBusy && <Icon name="ellipsis-horizontal" />}
          </Row>
        }
        onPress={hasMenu ? menu.onOpen : undefined}
      />
      <ActionSheet
        {...menu}
        title={displayName}
        actions={[
          { label: 'Make owner', icon: 'key-outline', onPress: transfer.handlePress },
          {
            label: 'Remove from the team',
            icon: 'person-remove-outline',
            isDestructive: true,
            onPress: removal.handlePress,
          },
        ]}
      />
    </>
  )
}
