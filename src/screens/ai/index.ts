import { aiRunsQuery } from '@domain/ai/queries'
import type { AiRequest } from '@domain/ai/tools'
import type { AppArea } from '@/navigation/area'
import { AiCenterScreen } from './AiCenterScreen'
import { AiRunScreen } from './AiRunScreen'
import { AiToolScreen } from './AiToolScreen'

export type AiRoutes = {
  AiTool: AiRequest
  AiRun: { id: string }
}

export const aiArea: AppArea = {
  sections: [{ id: 'ai', label: 'AI Center', icon: 'sparkles-outline', component: AiCenterScreen }],
  screens: { AiTool: AiToolScreen, AiRun: AiRunScreen },
  listPrefetchQueries: ({ membership: { businessId, userId } }) => [
    aiRunsQuery({ businessId, userId }),
  ],
}
