import { z } from 'zod'
import {
  businessRecordSchema,
  defineCollection,
  type RecordOf,
} from '@domain/core/records/collection'
import { customerFields } from '@domain/members/records'

export const dealStageSchema = z.enum(['lead', 'qualified', 'proposal', 'won', 'lost'])
export type DealStage = z.infer<typeof dealStageSchema>

export const DEAL_STAGE_NAMES: Record<DealStage, string> = {
  lead: 'Lead',
  qualified: 'Qualified',
  proposal: 'Proposal',
  won: 'Won',
  lost: 'Lost',
}

export const OPEN_DEAL_STAGES: DealStage[] = ['lead', 'qualified', 'proposal']

export const dealCollection = defineCollection({
  name: 'deals',
  noun: 'deal',
  schema: businessRecordSchema.extend({
    title: z.string(),
    ...customerFields,
    value: z.int(),
    stage: dealStageSchema,
    expectedClose: z.string().nullable().default(null),
  }),
  getSearchFields: (deal) => [deal.title, deal.customerName],
})
export type Deal = RecordOf<typeof dealCollection>
