import type { ReactElement, ReactNode } from 'react'
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, radii, spacing } from '@/theme'
import { IconButton } from './IconButton'
import { Row } from './Stack'
import { Text } from './Text'
import { SheetToastHost } from './ToastHost'

export interface SheetProps {
  title: string
  isOpen: boolean
  onClose: () => void
  /** Fixes the height, for content that changes as the user searches. */
  isTall?: boolean
  /** From `useAfterDismissal`. */
  onDismissed?: () => void
  /** Mounted only while the sheet is open. It brings its own padding and scrolling. */
  children: ReactNode
}

export function Sheet({
  title,
  isOpen,
  onClose,
  isTall,
  onDismissed,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets()
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={isOpen}
      onRequestClose={onClose}
      onDismiss={onDismissed}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
        <Pressable accessible={false} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          style={[
            styles.panel,
            isTall && styles.tall,
            { paddingBottom: insets.bottom + spacing.md },
          ]}
        >
          <Row style={styles.header}>
            <Text role="heading" variant="heading" isFlexible numberOfLines={2}>
              {title}
            </Text>
            <IconButton label="Close" icon="close" color="secondary" onPress={onClose} />
          </Row>
          {children}
        </View>
      </KeyboardAvoidingView>
      {Platform.OS !== 'ios' && <SheetToastHost />}
    </Modal>
  )
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    maxHeight: '92%',
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.card,
  },
  tall: { height: '92%' },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingTop: spacing.sm },
})
