import type { AppArea } from '@/navigation/area'
import { SearchScreen } from './SearchScreen'

export type SearchRoutes = {
  Search: undefined
}

export const searchArea: AppArea = { screens: { Search: SearchScreen } }
