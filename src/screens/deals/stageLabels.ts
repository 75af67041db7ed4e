import { dealStageSchema, type DealStage } from '@domain/deals/records'
import type { IconName } from '@/components/Icon'
import { listOptions } from '@/components/options'
import type { Tone } from '@/theme'

export const STAGE_LABELS: Record<DealStage, { label: string; tone: Tone; icon: IconName }> = {
  lead: { label: 'Lead', tone: 'blue', icon: 'sparkles-outline' },
  qualified: { label: 'Qualified', tone: 'purple', icon: 'ribbon-outline' },
  proposal: { label: 'Proposal', tone: 'amber', icon: 'document-text-outline' },
  won: { label: 'Won', tone: 'green', icon: 'trophy-outline' },
  lost: { label: 'Lost', tone: 'red', icon: 'close-circle-outline' },
}

export const STAGE_OPTIONS = listOptions(dealStageSchema.options, STAGE_LABELS)
