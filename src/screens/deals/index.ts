import type { AppArea } from '../../navigation/area'

export type DealsRoutes = {
  DealEditor: { id?: string }
}

export const dealsArea: AppArea = {}
