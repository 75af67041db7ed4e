import type { ServerArea } from '@functions/core/area'
import { conversionCollection } from './conversions'
import { MESSAGE_DELETION_JOBS } from './deleteThreadMessages'
import { deliverMessageJob } from './deliverMessageJob'
import { sentMailCollection } from './mailDelivery'
import { readMailBodyHandler } from './readMailBodyHandler'
import { retryDeliveryHandler } from './retryDeliveryHandler'
import { smtpConnectionTest } from './smtpConnection'
import { threadKeyCollection } from './threadKeys'

export const mailArea: ServerArea = {
  collections: [conversionCollection, sentMailCollection, threadKeyCollection],
  commandHandlers: [retryDeliveryHandler],
  actionHandlers: [readMailBodyHandler],
  jobs: [deliverMessageJob, ...Object.values(MESSAGE_DELETION_JOBS)],
  connectionTests: [smtpConnectionTest],
}
