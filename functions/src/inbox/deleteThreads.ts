import { deleteEmailThreads } from '@domain/inbox/commands'
import { emailThreadCollection } from '@domain/inbox/records'
import { handleCommand } from '@functions/core/commands/handlers'
import { clearItemFailures } from '@functions/failures/failures'
import { queueMessageDeletion } from '@functions/mail/deleteThreadMessages'
import { deleteActivity } from '@functions/members/activities'

export const deleteThreadsHandler = handleCommand(
  deleteEmailThreads,
  async ({ threadIds }, { transaction, previous }) => {
    const deletedIds = threadIds.filter((id) => previous.find(emailThreadCollection, id))
    for (const id of deletedIds) queueMessageDeletion(transaction, { kind: 'email', id })
    await Promise.all(
      deletedIds.flatMap((refId) => [
        deleteActivity(transaction, { kind: 'email', refId }),
        clearItemFailures(transaction, refId),
      ]),
    )
  },
)
