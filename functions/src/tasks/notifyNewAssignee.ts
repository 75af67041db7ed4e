import { getMembershipId, membershipCollection } from '@domain/core/tenancy/membership'
import { taskCollection } from '@domain/tasks/records'
import type { CommandHandlerContext } from '@functions/core/commands/handlers'
import { queuePush } from '@functions/push/queuePush'

/** Queues the `taskAssigned` push if the command gave the task to someone other than the caller. */
export function notifyNewAssignee(
  { taskId }: { taskId: string },
  { transaction, previous, caller }: CommandHandlerContext,
): void {
  const { assigneeId, title } = transaction.get(taskCollection, taskId)
  const previousAssigneeId = previous.find(taskCollection, taskId)?.assigneeId
  if (assigneeId === null || [previousAssigneeId, caller.userId].includes(assigneeId)) return

  const membershipId = getMembershipId(transaction.businessId, caller.userId)
  const { displayName } = transaction.get(membershipCollection, membershipId)
  queuePush(transaction, {
    type: 'taskAssigned',
    refId: taskId,
    title: `Task from ${displayName}`,
    body: title,
    recipientIds: [assigneeId],
    actorId: caller.userId,
  })
}
