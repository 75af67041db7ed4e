import type { ReactElement } from 'react'
import { leaveBusiness } from '@domain/staff/commands'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { confirmAction, showSuccess } from '@/services/notices'
import { useBusiness, usePermission } from '@/store/hooks/useBusiness'
import { useSession } from '@/store/hooks/useSession'
import { SettingsItem } from './SettingsItem'

/** "Delete business" for the owner, and "Leave business" for an agent. */
export function BusinessExitItem(): ReactElement {
  const navigation = useAppNavigation()
  const session = useSession()
  const business = useBusiness()
  const canDelete = usePermission('manageBusiness')

  async function confirmLeave(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Leave ${business.name}?`,
      message: 'Your tickets and tasks become unassigned, and you need a new invite to come back.',
      confirmLabel: 'Leave',
    })
    if (!isConfirmed) return
    await session.executeCommand(business.id, leaveBusiness, {})
    showSuccess(`You have left ${business.name}`)
  }

  return canDelete ? (
    <SettingsItem
      title="Delete business"
      icon="trash-outline"
      isDestructive
      onPress={() => navigation.navigate('BusinessDeletion')}
    />
  ) : (
    <SettingsItem title="Leave business" icon="exit-outline" isDestructive onPress={confirmLeave} />
  )
}
