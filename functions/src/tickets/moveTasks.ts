import type { ThreadLink } from '@domain/mailThreads/threadMessage'
import { createTask } from '@domain/tasks/commands'
import { linkedTasksQuery } from '@domain/tasks/queries'
import { taskCollection } from '@domain/tasks/records'
import { handleCommand } from '@functions/core/commands/handlers'
import type { Transaction } from '@functions/core/database/Transaction'
import { loadCurrentThread } from '@functions/mail/loadCurrentThread'

const MAX_MOVED_TASK_COUNT = 200

/** Links the tasks of a converted or merged thread to its ticket. */
export async function moveTasks(
  transaction: Transaction,
  link: ThreadLink,
  ticketId: string,
): Promise<void> {
  const { businessId } = transaction
  const query = linkedTasksQuery({ businessId, link, limit: MAX_MOVED_TASK_COUNT })
  for (const { id } of await transaction.loadQuery(query)) {
    transaction.update(taskCollection, id, { link: { kind: 'ticket', id: ticketId } })
  }
}

/** The same for a task that was queued before the conversion or merge. */
export const relinkNewTaskHandler = handleCommand(
  createTask,
  async ({ taskId, link }, { transaction }) => {
    if (link?.kind !== 'ticket' && link?.kind !== 'email') return
    const current = await loadCurrentThread(transaction, { kind: link.kind, id: link.id })
    if (current && current.link.id !== link.id) {
      transaction.update(taskCollection, taskId, { link: current.link })
    }
  },
)
