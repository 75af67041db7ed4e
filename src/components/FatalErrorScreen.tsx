import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors } from '@/theme'
import { EmptyState, type EmptyStateProps } from './EmptyState'

/** Shown instead of the app, so it depends on no provider. */
export function FatalErrorScreen(props: Omit<EmptyStateProps, 'icon'>): ReactElement {
  return (
    <View style={styles.screen}>
      <EmptyState icon="warning-outline" {...props} />
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
})
