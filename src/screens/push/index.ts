import type { AppArea } from '../../navigation/area'

export type PushRoutes = {
  NotificationSettings: undefined
}

export const pushArea: AppArea = {}
