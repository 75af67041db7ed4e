import { createMessagesQuery } from '@domain/mailThreads/messageQueries'
import type { ThreadLink } from '@domain/mailThreads/threadMessage'
import { defineMessageDeletionJob } from '@functions/attachments/deleteMessages'
import { readPage } from '@functions/core/database/readRecords'
import type { Transaction } from '@functions/core/database/Transaction'
import { queueJob, type Job } from '@functions/core/jobs/job'

/** The job does nothing while a reply is still being sent. The end of that delivery queues it again. */
function defineDeletionJob(jobKind: string, kind: ThreadLink['kind']): Job<{ parentId: string }> {
  const job = defineMessageDeletionJob(jobKind, (businessId, id) =>
    createMessagesQuery(businessId, { kind, id }),
  )
  return {
    ...job,
    async run(payload, context) {
      const link = { kind, id: payload.parentId }
      const filter = { deliveryStatus: 'sending', limit: 1 } as const
      const query = createMessagesQuery(context.businessId, link, filter)
      const [unsentReply] = await readPage(context.server.firestore, query)
      if (!unsentReply) await job.run(payload, context)
    },
  }
}

export const MESSAGE_DELETION_JOBS = {
  ticket: defineDeletionJob('deleteTicketMessages', 'ticket'),
  email: defineDeletionJob('deleteEmailMessages', 'email'),
}

/** Deletes the messages and files of a deleted ticket or inbox thread after the commit. */
export function queueMessageDeletion(transaction: Transaction, { kind, id }: ThreadLink): void {
  queueJob(transaction, MESSAGE_DELETION_JOBS[kind], { parentId: id })
}
