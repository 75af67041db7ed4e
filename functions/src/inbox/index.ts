import { replyToEmail, sendEmail } from '../../../domain/inbox/commands'
import type { ServerArea } from '../area'
import { handleCommand } from '../commands/handlers'
import { convertThreadHandler, moveMessagesJob } from './convertThread'
import { deleteEmailMessagesJob, deleteThreadsHandler } from './deleteThreads'
import { sendInboxMessage } from './sendInboxMessage'

export const inboxArea: ServerArea = {
  commandHandlers: [
    handleCommand(sendEmail, sendInboxMessage),
    handleCommand(replyToEmail, sendInboxMessage),
    deleteThreadsHandler,
    convertThreadHandler,
  ],
  jobs: [deleteEmailMessagesJob, moveMessagesJob],
}
