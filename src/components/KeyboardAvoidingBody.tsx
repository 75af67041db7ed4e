import type { ReactElement, ReactNode } from 'react'
import { Platform, StyleSheet } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'

interface KeyboardAvoidingBodyProps {
  children: ReactNode
}

/** The body of a screen that ends in a composer, which stays above the keyboard. */
export function KeyboardAvoidingBody({ children }: KeyboardAvoidingBodyProps): ReactElement {
  // iOS presents a screen above a modal as a sheet, which starts below the top of the window.
  return (
    <KeyboardAvoidingView
      automaticOffset={Platform.OS === 'ios'}
      behavior="padding"
      style={styles.body}
    >
      {children}
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  body: { flex: 1 },
})
