import { AccessibilityInfo, Alert } from 'react-native'
import Toast, { type ToastShowParams } from 'react-native-toast-message'
import { Refusal } from '@domain/core/refusal'
import { UnreachableError } from '@/store/Backend'
import { StorageFullError } from '@/store/UserStorage'
import { sendErrorReport } from './reportError'

const SHORT_NOTICE_MS = 3000
const ERROR_NOTICE_MS = 6000
export const ACTION_NOTICE_MS = 5000

export interface NoticeAction {
  label: string
  onPress: () => void
}

/** Returns what to tell the user about `error`, without a code, and reports an unexpected one. */
export function explainError(error: unknown): string {
  if (error instanceof Refusal) return error.message
  if (error instanceof UnreachableError) return 'No connection. Check your network and try again.'
  if (error instanceof StorageFullError) {
    return 'This phone is out of storage, so nothing was saved. Free some space and try again.'
  }
  void sendErrorReport('An action failed', error)
  return 'Something went wrong. Please try again.'
}

let currentToast: { params: ToastShowParams; hidesAt: number } | undefined

/** Shows the current toast, for the rest of its time, in the `ToastHost` that was mounted last. */
export function presentCurrentToast(): void {
  const toast = currentToast
  const visibilityTime = (toast?.hidesAt ?? 0) - Date.now()
  if (!toast || visibilityTime <= 0) return
  Toast.show({ ...toast.params, visibilityTime, onHide: () => (toast.hidesAt = 0) })
}

function showToast(type: 'success' | 'error', message: string, action?: NoticeAction): void {
  const visibilityTime =
    type === 'error' ? ERROR_NOTICE_MS : action ? ACTION_NOTICE_MS : SHORT_NOTICE_MS
  const params = { type, text1: message, props: { action } }
  currentToast = { params, hidesAt: Date.now() + visibilityTime }
  presentCurrentToast()
  AccessibilityInfo.announceForAccessibility(message)
}

/** Confirms what happened, optionally with an action such as Undo. */
export function showSuccess(message: string, action?: NoticeAction): void {
  showToast('success', message, action)
}

export function showWarning(message: string): void {
  showToast('error', message)
}

export function showError(error: unknown): void {
  showWarning(explainError(error))
}

export interface Confirmation {
  title: string
  message: string
  confirmLabel: string
  /** True by default. */
  isDestructive?: boolean
}

/** Asks in the system's dialog, and resolves with whether the user confirmed. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  const { title, message, confirmLabel, isDestructive = true } = confirmation
  return new Promise((resolve) => {
    const cancel = (): void => resolve(false)
    const style = isDestructive ? 'destructive' : 'default'
    Alert.alert(
      title,
      message,
      [
        { text: 'Cancel', style: 'cancel', onPress: cancel },
        { text: confirmLabel, style, onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: cancel },
    )
  })
}
