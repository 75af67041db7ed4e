import type { AppArea } from '@/navigation/area'
import { InviteEditorScreen } from './InviteEditorScreen'
import { StaffScreen } from './StaffScreen'

export type StaffRoutes = {
  Staff: undefined
  InviteEditor: undefined
}

export const staffArea: AppArea = {
  screens: { Staff: StaffScreen },
  modals: { InviteEditor: InviteEditorScreen },
}
