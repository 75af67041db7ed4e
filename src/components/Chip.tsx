import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { colors, radii, sizes, spacing, tones } from '@/theme'
import { Icon, type IconName } from './Icon'
import { Row } from './Stack'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

interface ChipProps extends Pick<TouchableProps, 'onLayout'> {
  label: string
  onPress: () => void
  isSelected?: boolean
  icon?: IconName
  role?: 'button' | 'radio' | 'checkbox'
  accessibilityLabel?: string
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon = isSelected ? 'checkmark' : undefined,
  role = 'button',
  accessibilityLabel = label,
  onLayout,
}: ChipProps): ReactElement {
  const color = isSelected ? 'blue' : 'secondary'
  const state = role === 'button' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected }
  return (
    <Touchable
      role={role}
      label={accessibilityLabel}
      onPress={() => onPress()}
      onLayout={onLayout}
      {...state}
    >
      <Row gap="xs" style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={sizes.smallIcon} color={color} />}
        <Text variant="caption" color={color} numberOfLines={1}>
          {label}
        </Text>
      </Row>
    </Touchable>
  )
}

/** Wraps chips over several lines. Their touch targets already keep the lines apart. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row isWrapping style={styles.group}>
      {children}
    </Row>
  )
}

const styles = StyleSheet.create({
  group: { rowGap: 0 },
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  selected: { borderColor: tones.blue.accent, backgroundColor: tones.blue.tint },
})
