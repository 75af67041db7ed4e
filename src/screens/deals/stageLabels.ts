import { DEAL_STAGE_NAMES, dealStageSchema, type DealStage } from '@domain/deals/records'
import type { IconName } from '@/components/Icon'
import { listOptions } from '@/components/options'
import type { Tone } from '@/theme'

export const STAGE_LABELS: Record<DealStage, { label: string; tone: Tone; icon: IconName }> = {
  lead: { label: DEAL_STAGE_NAMES.lead, tone: 'blue', icon: 'sparkles-outline' },
  qualified: { label: DEAL_STAGE_NAMES.qualified, tone: 'purple', icon: 'ribbon-outline' },
  proposal: { label: DEAL_STAGE_NAMES.proposal, tone: 'amber', icon: 'document-text-outline' },
  won: { label: DEAL_STAGE_NAMES.won, tone: 'green', icon: 'trophy-outline' },
  lost: { label: DEAL_STAGE_NAMES.lost, tone: 'red', icon: 'close-circle-outline' },
}

export const STAGE_OPTIONS = listOptions(dealStageSchema.options, STAGE_LABELS)
