import { useEffect, type ReactElement } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { FullWindowOverlay } from 'react-native-screens'
import Toast, { type ToastConfigParams } from 'react-native-toast-message'
import { presentCurrentToast, type NoticeAction } from '@/services/notices'
import { colors, radii, sizes, spacing } from '@/theme'
import { Button } from './Button'
import { Icon } from './Icon'
import { Row } from './Stack'
import { Text } from './Text'

type ToastParams = ToastConfigParams<{ action?: NoticeAction }>

function renderToast({ type, text1, props, isVisible, hide }: ToastParams): ReactElement {
  const { action } = props
  const isError = type === 'error'
  return (
    <Row aria-hidden={!isVisible} style={styles.toast}>
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? 'red' : 'green'}
      />
      <Text isFlexible style={styles.message}>
        {text1}
      </Text>
      {action && (
        <Button
          variant="plain"
          label={action.label}
          onPress={() => {
            hide()
            action.onPress()
          }}
        />
      )}
    </Row>
  )
}

const TOAST_CONFIG = { success: renderToast, error: renderToast }

export function ToastHost(): ReactElement {
  const bottomOffset = useSafeAreaInsets().bottom + sizes.logo
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0))
  // The library's own `avoidKeyboard` works only on iOS.
  const toast = (
    <View style={[styles.area, { bottom: keyboardHeight }]}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={bottomOffset}
        avoidKeyboard={false}
      />
    </View>
  )
  if (Platform.OS !== 'ios') return toast
  // iOS presents modals above the root view, where they would hide the toast.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  )
}

/** On Android a sheet is a window above the app's own host, which takes over when it closes. */
export function SheetToastHost(): ReactElement {
  useEffect(() => presentCurrentToast, [])
  return <ToastHost />
}

const styles = StyleSheet.create({
  area: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.lg,
    backgroundColor: colors.border,
  },
  message: { paddingVertical: spacing.md },
})
