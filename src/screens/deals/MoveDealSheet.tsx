import type { ReactElement } from 'react'
import { dealStageSchema, type Deal } from '@domain/deals/records'
import { ActionSheet } from '@/components/ActionSheet'
import type { SheetProps } from '@/components/Sheet'
import { STAGE_LABELS } from './stageLabels'
import { useMoveDeal } from './useMoveDeal'

interface MoveDealSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  deal: Deal
}

export function MoveDealSheet({ deal, isOpen, onClose }: MoveDealSheetProps): ReactElement {
  const moveDeal = useMoveDeal()
  const actions = dealStageSchema.options
    .filter((stage) => stage !== deal.stage)
    .map((stage) => ({ ...STAGE_LABELS[stage], onPress: () => moveDeal(deal, stage) }))
  return <ActionSheet title="Move to" actions={actions} isOpen={isOpen} onClose={onClose} />
}
