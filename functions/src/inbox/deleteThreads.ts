import { deleteEmailThreads } from '@domain/inbox/commands'
import { emailMessagesQuery } from '@domain/inbox/queries'
import { emailThreadCollection } from '@domain/inbox/records'
import { defineMessageDeletionJob } from '@functions/attachments/deleteMessages'
import { handleCommand } from '@functions/core/commands/handlers'
import { queueJob } from '@functions/core/jobs/job'
import { deleteActivity } from '@functions/members/activities'

export const deleteEmailMessagesJob = defineMessageDeletionJob(
  'deleteEmailMessages',
  (businessId, threadId) => emailMessagesQuery({ businessId, threadId }),
)

export const deleteThreadsHandler = handleCommand(
  deleteEmailThreads,
  async ({ threadIds }, { transaction, previous }) => {
    const deletedIds = threadIds.filter((id) => previous.find(emailThreadCollection, id))
    for (const parentId of deletedIds) queueJob(transaction, deleteEmailMessagesJob, { parentId })
    await Promise.all(
      deletedIds.map((refId) => deleteActivity(transaction, { kind: 'email', refId })),
    )
  },
)
