import type { ServerArea } from './area'
import { receiptBackfill, receiptCollection } from './commands/receipts'
import { counterCollection } from './database/allocateNumber'
import { messageIndexCollection } from './database/messageIndex'
import { backfillProgressCollection } from './jobs/backfill'
import { jobCollection } from './jobs/job'
import { quotaCollection } from './limits/quota'
import { transferUsageCollection } from './limits/transferQuota'

export const coreArea: ServerArea = {
  backfills: [receiptBackfill],
  collections: [
    transferUsageCollection,
    backfillProgressCollection,
    counterCollection,
    jobCollection,
    messageIndexCollection,
    quotaCollection,
    receiptCollection,
  ],
}
