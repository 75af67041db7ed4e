import type { AppArea } from '../../navigation/area'

export type AiRoutes = {
  AiRun: { id: string }
}

export const aiArea: AppArea = {}
