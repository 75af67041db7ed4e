import type { ReactElement } from 'react'
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native'
import { colors, tones, typography, type TextVariant, type Tone } from '@/theme'

export type TextColor = 'primary' | 'secondary' | Tone

interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: TextColor
  /** Takes the remaining width of a row. */
  isFlexible?: boolean
  isCentered?: boolean
}

export function getTextColor(color: TextColor): string {
  if (color === 'primary') return colors.text
  return color === 'secondary' ? colors.secondaryText : tones[color].text
}

export function Text({
  variant = 'body',
  color = 'primary',
  isFlexible,
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      {...props}
      style={[
        typography[variant],
        { color: getTextColor(color) },
        isFlexible ? styles.flexible : styles.shrinkable,
        isCentered && styles.centered,
        style,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  shrinkable: { flexShrink: 1 },
  centered: { textAlign: 'center' },
})
