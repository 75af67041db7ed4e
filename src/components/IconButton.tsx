import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { colors, radii, sizes } from '@/theme'
import { Icon, type IconName } from './Icon'
import { getTextColor, type TextColor } from './Text'
import { Touchable } from './Touchable'
import { useAsyncPress, type PressHandler } from './useAsyncPress'

interface IconButtonProps {
  label: string
  icon: IconName
  onPress: PressHandler
  color?: TextColor
  isFilled?: boolean
  isDisabled?: boolean
}

export function IconButton({
  label,
  icon,
  onPress,
  color = 'primary',
  isFilled,
  isDisabled,
}: IconButtonProps): ReactElement {
  const { isBusy, handlePress } = useAsyncPress(onPress)
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.button, isFilled && styles.filled]}
    >
      {isBusy ? (
        <ActivityIndicator color={getTextColor(color)} />
      ) : (
        <Icon name={icon} size={sizes.largeIcon} color={color} />
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  filled: { borderRadius: radii.pill, backgroundColor: colors.filledButton },
})
