import { useCallback } from 'react'
import { createEdit } from '@domain/core/commands/expectations'
import { updateDeal } from '@domain/deals/commands'
import type { Deal, DealStage } from '@domain/deals/records'
import { showSuccess } from '@/services/notices'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { STAGE_LABELS } from './stageLabels'

export type MoveDeal = (deal: Deal, stage: DealStage) => void

/** Returns the handler for both the drag and the "Move to" menu. It offers Undo. */
export function useMoveDeal(): MoveDeal {
  const queueCommand = useQueueCommand()
  return useCallback<MoveDeal>(
    async (deal, targetStage) => {
      const setStage = (previousStage: DealStage, stage: DealStage): Promise<boolean> =>
        queueCommand(updateDeal, {
          dealId: deal.id,
          ...createEdit({ stage: previousStage }, { stage }),
        })
      if (targetStage === deal.stage || !(await setStage(deal.stage, targetStage))) return
      showSuccess(`Moved to ${STAGE_LABELS[targetStage].label}`, {
        label: 'Undo',
        onPress: () => void setStage(targetStage, deal.stage),
      })
    },
    [queueCommand],
  )
}
