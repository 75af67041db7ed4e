import type { AppArea } from '@/navigation/area'
import { UnsentChangesScreen } from './UnsentChangesScreen'

export type OutboxRoutes = {
  UnsentChanges: undefined
}

export const outboxArea: AppArea = { accountScreens: { UnsentChanges: UnsentChangesScreen } }
