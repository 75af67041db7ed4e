import { retryMailDelivery } from '../../../domain/mail/commands'
import type { ServerArea } from '../area'
import { handleCommand } from '../commands/handlers'
import { queueJob } from '../jobs/job'
import { deliverMessageJob } from './deliverMessageJob'
import { imapConnectionTest } from './imap/imapConnection'
import { pollSchedule } from './imap/pollSchedule'
import { emailSource } from './inbound/emailSource'
import { readMailBodyHandler } from './readMailBodyHandler'
import { smtpConnectionTest } from './smtpConnection'

export const mailArea: ServerArea = {
  commandHandlers: [
    handleCommand(retryMailDelivery, (link, { transaction }) =>
      queueJob(transaction, deliverMessageJob, link),
    ),
  ],
  actionHandlers: [readMailBodyHandler],
  jobs: [deliverMessageJob],
  schedules: [pollSchedule],
  webhookSources: [emailSource],
  connectionTests: [smtpConnectionTest, imapConnectionTest],
}
