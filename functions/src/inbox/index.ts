import { sendEmail, updateEmailThreads } from '@domain/inbox/commands'
import type { ServerArea } from '@functions/core/area'
import { handleCommand } from '@functions/core/commands/handlers'
import { requireSeenThreads } from '@functions/mail/unseenMessages'
import { convertThreadHandler } from './convertThread'
import { deleteThreadsHandler } from './deleteThreads'
import { replyToEmailHandler, sendInboxMessage } from './sendInboxMessage'
import { threadBackfill } from './threadBackfill'

export const inboxArea: ServerArea = {
  commandHandlers: [
    handleCommand(sendEmail, sendInboxMessage),
    handleCommand(updateEmailThreads, async (update, context) => {
      if (update.shouldSkipUnseen) return
      await requireSeenThreads(context, 'email', update.threadIds, update.lastSeenMessageCounts)
    }),
    replyToEmailHandler,
    deleteThreadsHandler,
    convertThreadHandler,
  ],
  backfills: [threadBackfill],
}
