import { addDays, getDay } from '@domain/core/values/time'
import type { DealStage } from '@domain/deals/records'
import { runCommand } from '../../client/callables'
import { getSampleMemberId, type SampleCustomerKey } from '../sampleMembers'
import type { Seeder } from '../seeder'

type SampleDeal = [
  title: string,
  customerKey: SampleCustomerKey,
  value: number,
  stage: DealStage,
  daysUntilClose?: number,
]

const DEALS: SampleDeal[] = [
  ['Wedding favours for 120 guests', 'chloe', 216_000, 'lead', 75],
  ['Shelf space in a concept store', 'yuki', 95_000, 'lead'],
  [
    'Five-year supply contract for all twelve hotels and their restaurants',
    'hotel',
    123_456_789,
    'lead',
    120,
  ],
  ['Opening order for a second café', 'marcus', 348_000, 'qualified', 30],
  ['Quarterly subscription box', 'priya', 540_000, 'qualified', 45],
  ['Staff gifts with a logo', 'daniel', 412_500, 'proposal', 9],
  ['Props for a cookbook shoot', 'amara', 86_000, 'won', -6],
  ['Pop-up at the spring fair', 'jonas', 150_000, 'lost', -14],
]

export const seed: Seeder = async ({ id, owner, details }) => {
  const today = getDay(Date.now(), details.timeZone)
  for (const [title, customerKey, value, stage, daysUntilClose] of DEALS) {
    await runCommand(owner, id, 'createDeal', {
      dealId: `${id}-deal-${customerKey}`,
      title,
      memberId: getSampleMemberId(id, customerKey),
      value,
      stage,
      expectedClose: daysUntilClose === undefined ? null : addDays(today, daysUntilClose),
    })
  }
}
