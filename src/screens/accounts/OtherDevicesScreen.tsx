import type { ReactElement } from 'react'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { Text } from '@/components/Text'
import type { ScreenProps } from '@/navigation/routes'
import { showSuccess } from '@/services/notices'
import { PasswordConfirmation } from './PasswordConfirmation'
import { useSignOutOtherDevices } from './useSignOutOtherDevices'

export function OtherDevicesScreen({ navigation }: ScreenProps<'OtherDevices'>): ReactElement {
  const signOutOtherDevices = useSignOutOtherDevices()

  async function revokeOtherSessions(): Promise<void> {
    await signOutOtherDevices()
    showSuccess('Your other devices are signed out')
    if (navigation.isFocused()) navigation.goBack()
  }

  return (
    <Screen title="Sign out other devices">
      <ScrollContent>
        <Text color="secondary">
          Every other phone loses access and stops getting notifications at once. It erases your
          customers’ data the next time the app is online. If someone may know your password, change
          it instead.
        </Text>
        <PasswordConfirmation label="Sign them out" onConfirmed={revokeOtherSessions} />
      </ScrollContent>
    </Screen>
  )
}
