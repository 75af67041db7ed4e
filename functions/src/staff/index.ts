import { leaveBusiness, removeStaff } from '@domain/staff/commands'
import type { ServerArea } from '@functions/core/area'
import { handleCommand } from '@functions/core/commands/handlers'
import { completeRemoval } from './completeRemoval'
import { inviteHandlers } from './inviteHandlers'
import { inviteMailJob } from './inviteMail'
import { unassignWorkJob } from './unassignWork'

export const staffArea: ServerArea = {
  commandHandlers: [
    ...inviteHandlers,
    handleCommand(removeStaff, ({ userId }, { transaction }) =>
      completeRemoval(transaction, userId),
    ),
    handleCommand(leaveBusiness, (_, { transaction, caller }) =>
      completeRemoval(transaction, caller.userId),
    ),
  ],
  jobs: [inviteMailJob, unassignWorkJob],
}
