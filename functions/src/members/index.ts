import { createMember, deleteMember, updateMember } from '@domain/members/commands'
import { memberCollection } from '@domain/members/records'
import type { ServerArea } from '@functions/core/area'
import { handleCommand } from '@functions/core/commands/handlers'
import { queueJob } from '@functions/core/jobs/job'
import { deleteTimelineJob } from './deleteTimelineJob'
import { claimMemberEmail, releaseMemberEmail, memberEmailCollection } from './memberEmails'

export const membersArea: ServerArea = {
  collections: [memberEmailCollection],
  commandHandlers: [
    handleCommand(createMember, ({ memberId }, { transaction }) =>
      claimMemberEmail(transaction, transaction.get(memberCollection, memberId), { isNew: true }),
    ),
    handleCommand(updateMember, async ({ memberId }, { transaction, previous }) => {
      const previousMember = previous.get(memberCollection, memberId)
      const member = transaction.get(memberCollection, memberId)
      if (member.email === previousMember.email) return
      await claimMemberEmail(transaction, member)
      await releaseMemberEmail(transaction, previousMember)
    }),
    handleCommand(deleteMember, async ({ memberId }, { transaction, previous }) => {
      const member = previous.find(memberCollection, memberId)
      if (!member) return
      await releaseMemberEmail(transaction, member)
      queueJob(transaction, deleteTimelineJob, { memberId })
    }),
  ],
  jobs: [deleteTimelineJob],
}
