import { useContext, type ReactElement, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { SignedInUserContext } from '@/store/hooks/useSession'
import { colors, sizes, spacing } from '@/theme'
import { IconButton } from './IconButton'
import { Row, Stack } from './Stack'
import { SyncStatusBar } from './SyncStatusBar'
import { Text } from './Text'

interface ScreenProps {
  title: string
  subtitle?: string
  /** Replaces the back button, and centres the title. */
  leading?: ReactNode
  /** Buttons at the end of the header. */
  actions?: ReactNode
  children: ReactNode
}

/** The frame of a pushed screen: safe areas, the header and the offline marker. */
export function Screen({ title, subtitle, leading, actions, children }: ScreenProps): ReactElement {
  const navigation = useAppNavigation()
  const isSignedIn = useContext(SignedInUserContext) !== null
  const isCentered = leading !== undefined
  const backButton = navigation.canGoBack() && (
    <IconButton label="Back" icon="chevron-back" onPress={() => navigation.goBack()} />
  )
  return (
    <SafeAreaView style={styles.screen}>
      <Row gap="none" style={styles.header}>
        {leading ?? backButton}
        <Stack
          gap="none"
          isFlexible
          style={[styles.titles, isCentered && !actions && styles.balancedTitles]}
        >
          <Text role="heading" variant="heading" numberOfLines={1} isCentered={isCentered}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="secondary" numberOfLines={1} isCentered={isCentered}>
              {subtitle}
            </Text>
          )}
        </Stack>
        {actions}
      </Row>
      {isSignedIn && <SyncStatusBar />}
      {children}
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: sizes.largeTile,
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  titles: { paddingHorizontal: spacing.sm },
  // About the width of the Cancel button on the other side.
  balancedTitles: { marginRight: sizes.largeTile + spacing.sm },
})
