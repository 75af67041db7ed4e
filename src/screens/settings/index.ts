import type { AppArea } from '@/navigation/area'
import { SettingsScreen } from './SettingsScreen'

export type SettingsRoutes = {
  Settings: undefined
}

export const settingsArea: AppArea = { accountScreens: { Settings: SettingsScreen } }
