import type { AiRequest } from '../../../domain/ai/tools'
import type { AppArea } from '../../navigation/area'
import { AiRunScreen } from './AiRunScreen'
import { AiToolScreen } from './AiToolScreen'

export type AiRoutes = {
  AiTool: AiRequest
  AiRun: { id: string }
}

export const aiArea: AppArea = {
  screens: { AiTool: AiToolScreen, AiRun: AiRunScreen },
}
