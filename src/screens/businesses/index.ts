import type { AppArea } from '../../navigation/area'
import { BusinessPickerScreen } from './BusinessPickerScreen'

export type BusinessesRoutes = {
  BusinessPicker: undefined
}

export const businessesArea: AppArea = { accountScreens: { BusinessPicker: BusinessPickerScreen } }
