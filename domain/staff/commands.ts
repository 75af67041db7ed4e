import { z } from 'zod'
import type { ChangeSet } from '@domain/core/commands/ChangeSet'
import { defineCommand, type Command } from '@domain/core/commands/command'
import { Refusal } from '@domain/core/refusal'
import { businessCollection } from '@domain/core/tenancy/business'
import { getMembershipId, membershipCollection } from '@domain/core/tenancy/membership'
import { idSchema } from '@domain/core/values/ids'
import {
  acceptInvite,
  declineInvite,
  inviteStaff,
  renewInvite,
  revokeInvite,
} from './inviteCommands'
import { listStaffReferences, requireStaff } from './staffReferences'

const userReferenceSchema = z.object({ userId: idSchema })

export function deleteAgentMembership(records: ChangeSet, userId: string): void {
  const membership = records.get(membershipCollection, getMembershipId(records.businessId, userId))
  if (membership.role === 'owner') {
    throw new Refusal(
      'failed-precondition',
      'A business needs its owner. Make someone else the owner first, or delete the business.',
    )
  }
  records.delete(membershipCollection, membership.id)
}

export const removeStaff = defineCommand({
  type: 'removeStaff',
  permission: 'manageStaff',
  payloadSchema: userReferenceSchema,
  describe: () => ({ title: 'Remove from the team' }),
  listTargets: ({ userId }, businessId) => listStaffReferences(businessId, [userId]),
  apply: ({ userId }, { records }) => deleteAgentMembership(records, userId),
})

export const leaveBusiness = defineCommand({
  type: 'leaveBusiness',
  permission: 'editRecords',
  payloadSchema: z.object({}),
  describe: () => ({ title: 'Leave business' }),
  listTargets: (_, businessId, userId) => listStaffReferences(businessId, [userId]),
  apply: (_, { records, userId }) => deleteAgentMembership(records, userId),
})

/** Makes `userId` the owner, and the caller an agent. */
export const transferOwnership = defineCommand({
  type: 'transferOwnership',
  permission: 'manageBusiness',
  payloadSchema: userReferenceSchema,
  describe: () => ({ title: 'Transfer ownership' }),
  listTargets: ({ userId }, businessId, callerId) => [
    [businessCollection, businessId],
    ...listStaffReferences(businessId, [userId, callerId]),
  ],
  apply({ userId: ownerId }, { records, userId: callerId }) {
    if (ownerId === callerId) throw new Refusal('failed-precondition', 'You are already the owner.')
    requireStaff(records, [ownerId])
    const { businessId } = records
    records.update(membershipCollection, getMembershipId(businessId, ownerId), { role: 'owner' })
    records.update(membershipCollection, getMembershipId(businessId, callerId), { role: 'agent' })
    records.update(businessCollection, businessId, { ownerId })
  },
})

export const staffCommands: Command[] = [
  inviteStaff,
  renewInvite,
  revokeInvite,
  acceptInvite,
  declineInvite,
  removeStaff,
  leaveBusiness,
  transferOwnership,
]
