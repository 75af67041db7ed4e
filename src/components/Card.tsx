import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { colors, radii, sizes, spacing, tones, type Tone } from '@/theme'
import { Touchable, type TouchableProps } from './Touchable'

interface CardProps {
  children: ReactNode
  /** Draws a coloured left edge. */
  edge?: Tone
  style?: StyleProp<ViewStyle>
}

function getCardStyle({ edge, style }: Omit<CardProps, 'children'>): StyleProp<ViewStyle> {
  const edgeStyle = edge && {
    borderLeftWidth: sizes.accentEdge,
    borderLeftColor: tones[edge].accent,
  }
  return [styles.card, edgeStyle, style]
}

export function Card({ children, ...props }: CardProps): ReactElement {
  return <View style={getCardStyle(props)}>{children}</View>
}

export function TouchableCard({ edge, style, ...props }: CardProps & TouchableProps): ReactElement {
  return <Touchable {...props} style={getCardStyle({ edge, style })} />
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.xl,
    backgroundColor: colors.card,
  },
})
