import type { ChangeSet } from '@domain/core/commands/ChangeSet'
import type { RecordReference } from '@domain/core/records/collection'
import { Refusal, type ConflictDetail } from '@domain/core/refusal'
import { getMembershipId, membershipCollection } from '@domain/core/tenancy/membership'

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

export function describeAssignee(assigneeId: string | null): ConflictDetail {
  return { label: 'Assignee', text: '', userIds: assigneeId === null ? [] : [assigneeId] }
}
