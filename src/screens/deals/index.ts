import { dealsByStageQuery } from '@domain/deals/queries'
import { dealStageSchema } from '@domain/deals/records'
import type { AppArea } from '@/navigation/area'
import { DealEditorScreen } from './DealEditorScreen'
import { PipelineSection } from './PipelineSection'

export type DealsRoutes = {
  DealEditor: { id?: string }
}

export const dealsArea: AppArea = {
  sections: [
    { id: 'pipeline', label: 'Pipeline', icon: 'trending-up-outline', component: PipelineSection },
  ],
  modals: { DealEditor: DealEditorScreen },
  listPrefetchQueries: ({ business }) =>
    dealStageSchema.options.map((stage) => dealsByStageQuery({ businessId: business.id, stage })),
}
