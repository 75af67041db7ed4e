import type { ThreadLink } from '@domain/mailThreads/threadMessage'
import { linkedTasksQuery } from '@domain/tasks/queries'
import { taskCollection } from '@domain/tasks/records'
import type { Transaction } from '@functions/core/database/Transaction'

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
