import { retryMailDelivery } from '../../../domain/mail/commands'
import type { ServerArea } from '../area'
import { handleCommand } from '../commands/handlers'
import { queueJob } from '../jobs/job'
import { deliverMessageJob } from './deliverMessageJob'
import { smtpConnectionTest } from './smtpConnection'

export const mailArea: ServerArea = {
  commandHandlers: [
    handleCommand(retryMailDelivery, (link, { transaction }) =>
      queueJob(transaction, deliverMessageJob, link),
    ),
  ],
  jobs: [deliverMessageJob],
  connectionTests: [smtpConnectionTest],
}
