import type { AppArea } from '../../navigation/area'

export const needsMeArea: AppArea = {}
