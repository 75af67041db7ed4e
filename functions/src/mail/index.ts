import { retryMailDelivery } from '@domain/mailThreads/commands'
import type { ServerArea } from '@functions/core/area'
import { handleCommand } from '@functions/core/commands/handlers'
import { queueJob } from '@functions/core/jobs/job'
import { deliverMessageJob } from './deliverMessageJob'
import { sentMailCollection } from './mailDelivery'
import { readMailBodyHandler } from './readMailBodyHandler'
import { smtpConnectionTest } from './smtpConnection'
import { threadKeyCollection } from './threadKeys'

export const mailArea: ServerArea = {
  collections: [sentMailCollection, threadKeyCollection],
  commandHandlers: [
    handleCommand(retryMailDelivery, (link, { transaction }) =>
      queueJob(transaction, deliverMessageJob, link),
    ),
  ],
  actionHandlers: [readMailBodyHandler],
  jobs: [deliverMessageJob],
  connectionTests: [smtpConnectionTest],
}
