import type { Command } from '@domain/core/commands/command'
import {
  createMember,
  deleteMember,
  removeMemberEmail,
  updateMember,
} from '@domain/members/commands'
import { listMemberEmails, memberCollection } from '@domain/members/records'
import type { ServerArea } from '@functions/core/area'
import { handleCommand } from '@functions/core/commands/handlers'
import { queueJob } from '@functions/core/jobs/job'
import { completeMemberChange, copyMemberDetailsJob } from './completeMemberChange'
import { deleteTimelineJob } from './deleteTimelineJob'
import { claimMemberEmail, releaseMemberEmail, memberEmailCollection } from './memberEmails'

const EDIT_COMMANDS: Command<{ memberId: string }>[] = [updateMember, removeMemberEmail]

export const membersArea: ServerArea = {
  collections: [memberEmailCollection],
  commandHandlers: [
    handleCommand(createMember, ({ memberId }, { transaction }) =>
      claimMemberEmail(transaction, transaction.get(memberCollection, memberId), { isNew: true }),
    ),
    ...EDIT_COMMANDS.map((command) =>
      handleCommand(command, async ({ memberId }, { transaction, previous }) => {
        await completeMemberChange(transaction, previous.get(memberCollection, memberId))
      }),
    ),
    handleCommand(deleteMember, async ({ memberId }, { transaction, previous }) => {
      const member = previous.find(memberCollection, memberId)
      if (!member) return
      for (const email of listMemberEmails(member)) {
        await releaseMemberEmail(transaction, { id: memberId, email })
      }
      queueJob(transaction, deleteTimelineJob, { memberId })
    }),
  ],
  jobs: [copyMemberDetailsJob, deleteTimelineJob],
}
