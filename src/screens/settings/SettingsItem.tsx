import type { ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'
import { Icon, type IconName } from '@/components/Icon'
import { ListItem } from '@/components/ListItem'
import { useAsyncPress, type PressHandler } from '@/components/useAsyncPress'
import { colors } from '@/theme'

interface SettingsItemProps {
  title: string
  subtitle?: string
  icon: IconName
  isDestructive?: boolean
  onPress: PressHandler
}

export function SettingsItem({
  icon,
  isDestructive,
  onPress,
  ...texts
}: SettingsItemProps): ReactElement {
  const { isBusy, handlePress } = useAsyncPress(onPress)
  return (
    <ListItem
      {...texts}
      titleColor={isDestructive ? 'red' : 'primary'}
      leading={<Icon name={icon} color={isDestructive ? 'red' : 'secondary'} />}
      trailing={isBusy ? <ActivityIndicator color={colors.secondaryText} /> : undefined}
      onPress={handlePress}
    />
  )
}
