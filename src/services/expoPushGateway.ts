import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { ANDROID_CHANNEL_ID, pushPayloadSchema, type PushPayload } from '@domain/push/payload'
import type { PushGateway } from './PushGateway'

function parsePayload(notification: Notifications.Notification): PushPayload | undefined {
  return pushPayloadSchema.safeParse(notification.request.content.data).data
}

async function requestPermission(): Promise<void> {
  // Android 13 shows its prompt only after a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Customers, orders and tasks',
      importance: Notifications.AndroidImportance.HIGH,
    })
  }
  const permission = await Notifications.getPermissionsAsync()
  if (!permission.granted && permission.canAskAgain) await Notifications.requestPermissionsAsync()
}

export function createExpoPushGateway(): PushGateway {
  const receiveHandlers = new Set<(payload: PushPayload) => boolean>()
  let firstRequest: Promise<void> | undefined

  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      const payload = parsePayload(notification)
      const isShown = !payload || [...receiveHandlers].every((handler) => handler(payload))
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      }
    },
  })

  async function isPermissionDenied(): Promise<boolean> {
    return !(await Notifications.getPermissionsAsync()).granted
  }

  return {
    isPermissionDenied,
    dismissAll: Notifications.dismissAllNotificationsAsync,
    async register() {
      // The prompt shows at most once for each start of the app.
      await (firstRequest ??= requestPermission())
      if (await isPermissionDenied()) return null
      return String((await Notifications.getDevicePushTokenAsync()).data)
    },
    onReceive(handler) {
      receiveHandlers.add(handler)
      return () => void receiveHandlers.delete(handler)
    },
    onOpen(handler) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        // An uncleared response would open again for the next subscriber.
        Notifications.clearLastNotificationResponse()
        const payload = parsePayload(response.notification)
        if (payload) handler(payload)
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse)
      const lastResponse = Notifications.getLastNotificationResponse()
      if (lastResponse) handleResponse(lastResponse)
      return () => subscription.remove()
    },
  }
}
