import { Refusal } from '@domain/core/refusal'
import { DAY_MS } from '@domain/core/values/time'
import {
  acceptInvite,
  declineInvite,
  inviteStaff,
  renewInvite,
  revokeInvite,
} from '@domain/staff/inviteCommands'
import { findInviteRefusal, isInviteExpired } from '@domain/staff/invites'
import { inviteCollection, type Invite } from '@domain/staff/records'
import {
  handleCommand,
  type CommandHandler,
  type CommandHandlerContext,
} from '@functions/core/commands/handlers'
import type { Transaction } from '@functions/core/database/Transaction'
import { consumeQuota, type Quota } from '@functions/core/limits/quota'
import { clearFailure } from '@functions/failures/failures'
import { addMembership } from './addMembership'
import { queueInviteMail } from './inviteMail'
import { loadTeam } from './loadTeam'

const MAX_INVITES_PER_DAY = 60
const INVITE_QUOTA: Quota = {
  name: 'invites',
  maxCount: MAX_INVITES_PER_DAY,
  windowMs: DAY_MS,
  message: `You can send at most ${MAX_INVITES_PER_DAY} invites a day. Try again tomorrow.`,
}

/** The quota is one document for each business, so concurrent invites exclude each other. */
async function sendInvite(transaction: Transaction, inviteId: string): Promise<void> {
  await consumeQuota(transaction, INVITE_QUOTA, transaction.businessId)
  queueInviteMail(transaction, inviteId)
}

/** Deletes and returns the invite. It refuses unless the caller is its verified recipient. */
function consumeInvite(inviteId: string, { transaction, caller }: CommandHandlerContext): Invite {
  const invite = transaction.get(inviteCollection, inviteId)
  if (invite.email !== caller.email || !caller.isEmailVerified) {
    throw new Refusal('permission-denied', 'This invite needs the verified address it was sent to.')
  }
  transaction.delete(inviteCollection, inviteId)
  return invite
}

export const inviteHandlers: CommandHandler[] = [
  handleCommand(inviteStaff, async ({ inviteId, email }, { transaction }) => {
    // The quota loads before the team, so an invite that commits in between causes a conflict.
    await sendInvite(transaction, inviteId)
    const team = await loadTeam(transaction)
    const refusal = findInviteRefusal(email, team, transaction.now)
    if (refusal) throw refusal
    const expiredInvite = team.invites.find((invite) => invite.email === email)
    if (expiredInvite) transaction.delete(inviteCollection, expiredInvite.id)
  }),

  handleCommand(renewInvite, ({ inviteId }, { transaction }) => sendInvite(transaction, inviteId)),

  handleCommand(acceptInvite, async ({ inviteId }, context) => {
    const { transaction, caller } = context
    if (isInviteExpired(consumeInvite(inviteId, context), transaction.now)) {
      throw new Refusal('failed-precondition', 'This invite has expired. Ask for a new one.')
    }
    await addMembership(transaction, caller, 'agent')
  }),

  handleCommand(declineInvite, ({ inviteId }, context) => {
    consumeInvite(inviteId, context)
  }),

  ...[renewInvite, revokeInvite, acceptInvite, declineInvite].map((command) =>
    handleCommand(command, ({ inviteId }, { transaction }) =>
      clearFailure(transaction, { link: { kind: 'invite', id: inviteId } }),
    ),
  ),
]
