import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { colors, radii, sizes, spacing, tones } from '@/theme'
import { Icon, type IconName } from './Icon'
import { getTextColor, Text, type TextColor } from './Text'
import { Touchable } from './Touchable'
import { useAsyncPress, type PressHandler } from './useAsyncPress'

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain'

const LABEL_COLORS: Record<ButtonVariant, TextColor> = {
  primary: 'primary',
  secondary: 'primary',
  destructive: 'red',
  plain: 'blue',
}

export interface ButtonProps {
  label: string
  /** If it returns a promise, the button shows progress while that is pending. */
  onPress: PressHandler
  variant?: ButtonVariant
  icon?: IconName
  isDisabled?: boolean
  /** Shares the width of a row with its siblings. */
  isFlexible?: boolean
  /** Replaces `label` for screen readers, where several buttons share a label. */
  accessibilityLabel?: string
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isFlexible,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const { isBusy, handlePress } = useAsyncPress(onPress)
  const color = LABEL_COLORS[variant]
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.button, styles[variant], isFlexible && styles.flexible]}
    >
      {isBusy && <ActivityIndicator color={getTextColor(color)} />}
      {!isBusy && icon && <Icon name={icon} color={color} />}
      <Text variant={variant === 'primary' ? 'subheading' : 'label'} color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  primary: { minHeight: sizes.control, backgroundColor: colors.filledButton },
  secondary: { backgroundColor: colors.border },
  destructive: { backgroundColor: tones.red.tint },
  plain: { paddingHorizontal: spacing.sm },
  flexible: { flexGrow: 1, flexShrink: 1 },
})
