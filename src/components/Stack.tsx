import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { spacing } from '@/theme'

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none'
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean
}

/** Lays its children out from top to bottom. */
export function Stack({ gap = 'md', isFlexible, style, ...props }: StackProps): ReactElement {
  const gapSize = gap === 'none' ? 0 : spacing[gap]
  const gapStyle = { rowGap: gapSize, columnGap: gapSize }
  return <View {...props} style={[gapStyle, isFlexible && styles.flexible, style]} />
}

interface RowProps extends StackProps {
  isWrapping?: boolean
}

/** Lays its children out side by side, centred vertically. */
export function Row({ gap = 'sm', isWrapping, style, ...props }: RowProps): ReactElement {
  return <Stack {...props} gap={gap} style={[styles.row, isWrapping && styles.wrapping, style]} />
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
})
