import { runCommand } from '../../client/callables'
import { SAMPLE_CUSTOMERS } from '../sampleBusinesses'
import { getSampleMemberId, type SampleCustomerKey } from '../sampleMembers'
import type { Seeder } from '../seeder'

const PROFILES: { key: SampleCustomerKey; tags: string[]; notes?: string }[] = [
  { key: 'amara', tags: ['VIP', 'Newsletter'], notes: 'Prefers gift wrap, with no prices inside.' },
  { key: 'jonas', tags: ['Newsletter'] },
  {
    key: 'priya',
    tags: ['VIP'],
    notes: 'Runs a supper club, and reorders about every two months.',
  },
  { key: 'chloe', tags: ['Press'] },
  { key: 'daniel', tags: [], notes: 'Leave parcels with the front desk.' },
  { key: 'yuki', tags: ['Newsletter'] },
  { key: 'sofia', tags: ['Wholesale'], notes: 'Buys for two cafés. Best reached before 9 am.' },
  { key: 'marcus', tags: [] },
  {
    key: 'hotel',
    tags: ['Wholesale', 'Net 30', 'Key account', 'Hospitality'],
    notes: 'Every invoice needs their purchase order number.\nDeliveries go to the loading bay.',
  },
]

export const seed: Seeder = async ({ id, owner }) => {
  for (const { key, tags, notes = '' } of PROFILES) {
    const memberId = getSampleMemberId(id, key)
    await runCommand(owner, id, 'createMember', { memberId, ...SAMPLE_CUSTOMERS[key], tags, notes })
  }
}
