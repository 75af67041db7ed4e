import type { Firestore } from 'firebase-admin/firestore'
import { hasPermission, type Permission } from '../../../domain/permissions'
import { Refusal } from '../../../domain/refusal'
import {
  getMembershipId,
  membershipCollection,
  type Membership,
} from '../../../domain/staff/records'
import { readRecord } from '../database/readRecords'

export function requirePermission(
  membership: Membership | undefined,
  permission: Permission,
): void {
  if (!membership) {
    throw new Refusal('permission-denied', 'You do not have access to this business.')
  }
  if (!hasPermission(membership.role, permission)) {
    throw new Refusal('permission-denied', 'Only the owner can do this.')
  }
}

export function readMembership(
  firestore: Firestore,
  businessId: string,
  userId: string,
): Promise<Membership | undefined> {
  return readRecord(
    firestore,
    businessId,
    membershipCollection,
    getMembershipId(businessId, userId),
  )
}
