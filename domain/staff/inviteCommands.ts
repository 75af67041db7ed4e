import { z } from 'zod'
import { defineCommand, type CommandContext } from '@domain/core/commands/command'
import { Refusal } from '@domain/core/refusal'
import { businessCollection } from '@domain/core/tenancy/business'
import { getMembershipId, membershipCollection } from '@domain/core/tenancy/membership'
import { emailSchema } from '@domain/core/values/email'
import { idSchema, newIdSchema } from '@domain/core/values/ids'
import { DAY_MS } from '@domain/core/values/time'
import { INVITE_LIFETIME_DAYS } from './invites'
import { inviteCollection, type Invite } from './records'

const inviteReferenceSchema = z.object({ inviteId: idSchema })

function createInviteFields({
  records,
  userId,
}: CommandContext): Pick<Invite, 'businessName' | 'inviterName' | 'expiresAt'> {
  const inviter = records.find(membershipCollection, getMembershipId(records.businessId, userId))
  return {
    businessName: records.getBusiness().name,
    inviterName: inviter?.displayName ?? '',
    expiresAt: records.now + INVITE_LIFETIME_DAYS * DAY_MS,
  }
}

export const inviteStaff = defineCommand({
  type: 'inviteStaff',
  permission: 'manageStaff',
  payloadSchema: z.object({ inviteId: newIdSchema, email: emailSchema }),
  describe: ({ email }) => ({ title: `Invite ${email}` }),
  listTargets: ({ inviteId }) => [[inviteCollection, inviteId]],
  listReads: (_, businessId) => [[businessCollection, businessId]],
  apply({ inviteId, email }, context) {
    context.records.create(inviteCollection, inviteId, { email, ...createInviteFields(context) })
  },
})

/** Restarts the invite's lifetime, and mails it again. */
export const renewInvite = defineCommand({
  type: 'renewInvite',
  permission: 'manageStaff',
  payloadSchema: inviteReferenceSchema,
  describe: () => ({ title: 'Renew invite' }),
  listTargets: ({ inviteId }) => [[inviteCollection, inviteId]],
  listReads: (_, businessId) => [[businessCollection, businessId]],
  apply({ inviteId }, context) {
    context.records.update(inviteCollection, inviteId, {
      ...createInviteFields(context),
      deliveryError: null,
    })
  },
})

export const revokeInvite = defineCommand({
  type: 'revokeInvite',
  permission: 'manageStaff',
  payloadSchema: inviteReferenceSchema,
  describe: () => ({ title: 'Revoke invite' }),
  listTargets: ({ inviteId }) => [[inviteCollection, inviteId]],
  apply({ inviteId }, { records }) {
    if (!records.find(inviteCollection, inviteId)) {
      throw new Refusal('not-found', 'This invite was already accepted, declined or revoked.')
    }
    records.delete(inviteCollection, inviteId)
  },
})

export const acceptInvite = defineCommand({
  type: 'acceptInvite',
  permission: null,
  payloadSchema: inviteReferenceSchema,
  describe: () => ({ title: 'Accept invite' }),
  listTargets: ({ inviteId }) => [[inviteCollection, inviteId]],
})

export const declineInvite = defineCommand({
  type: 'declineInvite',
  permission: null,
  payloadSchema: inviteReferenceSchema,
  describe: () => ({ title: 'Decline invite' }),
  listTargets: ({ inviteId }) => [[inviteCollection, inviteId]],
})
