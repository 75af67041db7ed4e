import type { AppArea } from '../../navigation/area'

export type StaffRoutes = {
  Staff: undefined
}

export const staffArea: AppArea = {}
