import type { Firestore } from 'firebase-admin/firestore'
import { Refusal } from '@domain/core/refusal'
import {
  getMembershipId,
  membershipCollection,
  type Membership,
} from '@domain/core/tenancy/membership'
import { hasPermission, type Permission } from '@domain/core/tenancy/permissions'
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
