import type { AppArea } from '../../navigation/area'

export const dashboardArea: AppArea = {}
