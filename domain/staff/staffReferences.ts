import type { ChangeSet } from '../records/ChangeSet'
import type { RecordReference } from '../records/collection'
import { Refusal } from '../refusal'
import { getMembershipId, membershipCollection } from './records'

type OptionalUserId = string | null | undefined

/** The `listReads` entries that `requireStaff` needs for `userIds`. */
export function listStaffReferences(
  businessId: string,
  userIds: OptionalUserId[],
): RecordReference[] {
  return userIds.map((userId) => [
    membershipCollection,
    userId && getMembershipId(businessId, userId),
  ])
}

/** Refuses unless each of `userIds` that is set belongs to the business's staff. */
export function requireStaff(records: ChangeSet, userIds: OptionalUserId[]): void {
  for (const [collection, id] of listStaffReferences(records.businessId, userIds)) {
    if (id && !records.find(collection, id)) {
      throw new Refusal('failed-precondition', 'That person is no longer on the team.')
    }
  }
}
