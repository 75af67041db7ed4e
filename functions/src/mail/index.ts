import type { ServerArea } from '@functions/core/area'
import { conversionCollection } from './conversions'
import { MESSAGE_DELETION_JOBS } from './deleteThreadMessages'
import { deliverMessageJob } from './deliverMessageJob'
import { sentMailCollection } from './mailDelivery'
import { readMailBodyHandler } from './readMailBodyHandler'
import { retryDeliveryHandler } from './retryDeliveryHandler'
import { sentCopyJob } from './sentCopyJob'
import { threadKeyCollection } from './threadKeys'

export const mailArea: ServerArea = {
  collections: [conversionCollection, sentMailCollection, threadKeyCollection],
  commandHandlers: [retryDeliveryHandler],
  actionHandlers: [readMailBodyHandler],
  jobs: [deliverMessageJob, sentCopyJob, ...Object.values(MESSAGE_DELETION_JOBS)],
}
