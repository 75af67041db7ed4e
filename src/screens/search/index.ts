import type { AppArea } from '../../navigation/area'

export type SearchRoutes = {
  Search: undefined
}

export const searchArea: AppArea = {}
