import { Alert } from 'react-native'
import type { NetworkMonitor } from '@/services/networkMonitor'

/** Polyfills the native APIs that react-native-web does not implement. */
export function setUpBrowserPreview(): void {
  // OK presses the dialog's last button, and Cancel its first.
  Alert.alert = (title, message = '', buttons = []) => {
    const isConfirmed = window.confirm(`${title}\n\n${message}`)
    buttons.at(isConfirmed ? -1 : 0)?.onPress?.()
  }
  const style = document.createElement('style')
  style.textContent = 'input, textarea, [tabindex] { outline: none }'
  document.head.append(style)
}

/** Starts as connected, because the local backend is reachable without any network. */
export const browserNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController()
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(eventName === 'online'), controller)
    }
    listener(true)
    return () => controller.abort()
  },
}
