import type { AppArea } from '@/navigation/area'
import { OpeningHoursScreen } from './OpeningHoursScreen'

export type AwayRoutes = { OpeningHours: undefined }

export const awayArea: AppArea = { modals: { OpeningHours: OpeningHoursScreen } }
