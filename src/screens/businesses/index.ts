import type { AppArea } from '@/navigation/area'
import { BusinessDeletionScreen } from './BusinessDeletionScreen'
import { BusinessEditorScreen } from './BusinessEditorScreen'
import { BusinessPickerScreen } from './BusinessPickerScreen'
import { NewBusinessScreen } from './NewBusinessScreen'
import { SenderAddressesScreen } from './SenderAddressesScreen'

export type BusinessesRoutes = {
  BusinessPicker: undefined
  NewBusiness: undefined
  BusinessEditor: undefined
  SenderAddresses: undefined
  BusinessDeletion: undefined
}

export const businessesArea: AppArea = {
  accountScreens: { BusinessPicker: BusinessPickerScreen },
  accountModals: { NewBusiness: NewBusinessScreen },
  screens: { BusinessDeletion: BusinessDeletionScreen },
  modals: { BusinessEditor: BusinessEditorScreen, SenderAddresses: SenderAddressesScreen },
}
