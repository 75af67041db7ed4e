import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, type ScrollViewProps } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { spacing } from '@/theme'

interface ScrollContentProps extends Pick<ScrollViewProps, 'refreshControl'> {
  children: ReactNode
}

/** The padded, scrolling body of a detail screen or form. It keeps the focused field in view. */
export function ScrollContent({ children, refreshControl }: ScrollContentProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={spacing.xxxl}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    >
      {children}
    </KeyboardAwareScrollView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
})
