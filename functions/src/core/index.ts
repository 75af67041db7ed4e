import type { ServerArea } from './area'
import { receiptCollection } from './commands/receipts'
import { counterCollection } from './database/allocateNumber'
import { jobCollection } from './jobs/job'
import { quotaCollection } from './limits/quota'

export const coreArea: ServerArea = {
  collections: [counterCollection, jobCollection, quotaCollection, receiptCollection],
}
