import { notificationPrefsQuery } from '@domain/push/queries'
import type { AppArea } from '@/navigation/area'
import { NotificationSettingsScreen } from './NotificationSettingsScreen'

export type PushRoutes = {
  NotificationSettings: undefined
}

export const pushArea: AppArea = {
  screens: { NotificationSettings: NotificationSettingsScreen },
  listPrefetchQueries: ({ membership: { businessId, userId } }) => [
    notificationPrefsQuery({ businessId, userId }),
  ],
}
