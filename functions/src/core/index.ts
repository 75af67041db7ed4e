import { onRequest } from 'firebase-functions/https'
import { createAppErrorHandler } from './appErrors/createAppErrorHandler'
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
  createFunctions: () => ({
    // With one instance, its rate limits hold for the whole deployment.
    reportAppError: onRequest({ maxInstances: 1 }, createAppErrorHandler()),
  }),
}
