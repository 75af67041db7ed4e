import { replyToEmail, sendEmail } from '@domain/inbox/commands'
import type { ServerArea } from '@functions/core/area'
import { handleCommand } from '@functions/core/commands/handlers'
import { conversionCollection } from './conversions'
import { convertThreadHandler, moveMessagesJob } from './convertThread'
import { deleteEmailMessagesJob, deleteThreadsHandler } from './deleteThreads'
import { sendInboxMessage } from './sendInboxMessage'

export const inboxArea: ServerArea = {
  collections: [conversionCollection],
  commandHandlers: [
    handleCommand(sendEmail, sendInboxMessage),
    handleCommand(replyToEmail, sendInboxMessage),
    deleteThreadsHandler,
    convertThreadHandler,
  ],
  jobs: [deleteEmailMessagesJob, moveMessagesJob],
}
