import { Refusal } from '../../../domain/refusal'
import { acceptInvite } from '../../../domain/staff/commands'
import { inviteCollection } from '../../../domain/staff/records'
import type { ServerArea } from '../area'
import { handleCommand } from '../commands/handlers'
import { addMembership } from './addMembership'

export const staffArea: ServerArea = {
  commandHandlers: [
    handleCommand(acceptInvite, async ({ inviteId }, { transaction, caller }) => {
      const invite = transaction.get(inviteCollection, inviteId)
      if (invite.email !== caller.email || !caller.isEmailVerified) {
        throw new Refusal(
          'permission-denied',
          'This invite needs the verified address it was sent to.',
        )
      }
      if (invite.expiresAt <= transaction.now) {
        throw new Refusal('failed-precondition', 'This invite has expired. Ask for a new one.')
      }
      transaction.delete(inviteCollection, inviteId)
      await addMembership(transaction, caller, 'agent')
    }),
  ],
}
