import { createBusiness, deleteBusiness, updateBusiness } from '@domain/businesses/commands'
import type { ConnectionSettings } from '@domain/connections/settings'
import { Refusal } from '@domain/core/refusal'
import { connectionKindSchema } from '@domain/core/tenancy/connectionKind'
import { membershipCollection } from '@domain/core/tenancy/membership'
import { inviteCollection } from '@domain/staff/records'
import { deleteConnectionRecords, storeConnection } from '@functions/connections/connectionSettings'
import { handleCommand } from '@functions/core/commands/handlers'
import { queueJob } from '@functions/core/jobs/job'
import { addMembership } from '@functions/staff/addMembership'
import { removeBusinessFromProfile } from '@functions/staff/completeRemoval'
import { loadInvites, loadTeam } from '@functions/staff/loadTeam'
import { purgeBusinessJob } from './purgeBusiness'
import { tombstoneCollection } from './tombstones'

declare module '@functions/core/server' {
  interface ServerAdapters {
    /** The connections with which a new business starts. */
    defaultConnections: ConnectionSettings[]
  }
}

export const createBusinessHandler = handleCommand(
  createBusiness,
  async (_, { transaction, caller, server }) => {
    if (await transaction.load(tombstoneCollection, transaction.businessId)) {
      throw new Refusal('already-exists', 'The id of a deleted business cannot be used again.')
    }
    await addMembership(transaction, caller, 'owner')
    for (const settings of server.defaultConnections) {
      await storeConnection(transaction, server.getMasterKey(), settings)
    }
  },
)

export const updateBusinessHandler = handleCommand(
  updateBusiness,
  async ({ changes }, { transaction }) => {
    if (changes.name === undefined) return
    for (const { id } of await loadInvites(transaction)) {
      transaction.update(inviteCollection, id, { businessName: changes.name })
    }
  },
)

/** This commit deletes everything that grants access: memberships, invites and webhook secrets. */
export const deleteBusinessHandler = handleCommand(deleteBusiness, async (_, { transaction }) => {
  const { staff, invites } = await loadTeam(transaction)
  for (const { id } of staff) transaction.delete(membershipCollection, id)
  for (const { id } of invites) transaction.delete(inviteCollection, id)
  await Promise.all([
    ...staff.map(({ userId }) => removeBusinessFromProfile(transaction, userId)),
    ...connectionKindSchema.options.map((kind) => deleteConnectionRecords(transaction, kind)),
  ])
  transaction.create(tombstoneCollection, transaction.businessId, { isPurged: false })
  queueJob(transaction, purgeBusinessJob, {})
})
