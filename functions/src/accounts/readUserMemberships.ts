import type { Firestore } from 'firebase-admin/firestore'
import type { Membership } from '@domain/core/tenancy/membership'
import { MAX_MEMBERSHIP_COUNT, userMembershipsQuery } from '@domain/staff/queries'
import { readPage } from '@functions/core/database/readRecords'

export function readUserMemberships(firestore: Firestore, userId: string): Promise<Membership[]> {
  return readPage(firestore, userMembershipsQuery({ userId, limit: MAX_MEMBERSHIP_COUNT }))
}
