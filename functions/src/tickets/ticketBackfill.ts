import { memberCollection } from '@domain/members/records'
import { isFinished, ticketCollection } from '@domain/tickets/records'
import { defineBackfill } from '@functions/core/jobs/backfill'
import { readThreadHistory } from '@functions/mail/readThreadHistory'
import { getMemberDetails } from '@functions/members/memberLinks'

export const ticketBackfill = defineBackfill({
  name: 'ticketProgress',
  collection: ticketCollection,
  async migrate(ticket, transaction) {
    const { id, memberId, assigneeId } = ticket
    const [{ progress, firstReply }, member] = await Promise.all([
      readThreadHistory(transaction, { kind: 'ticket', id }, ticket),
      memberId === null ? undefined : transaction.load(memberCollection, memberId),
    ])
    return {
      ...progress,
      ...(member && getMemberDetails(ticket, member)),
      ...(ticket.firstReplyAt === null && {
        firstReplyAt: firstReply?.createdAt,
        firstReplyAuthorId: firstReply?.authorId,
      }),
      ...(isFinished(ticket) && {
        firstUnansweredAt: null,
        resolvedAt: ticket.resolvedAt ?? ticket.updatedAt,
      }),
      ...(assigneeId !== null && { assignedAt: ticket.assignedAt ?? ticket.createdAt }),
    }
  },
})
