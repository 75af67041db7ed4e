import type { Firestore } from 'firebase-admin/firestore'
import { MAX_MEMBERSHIP_COUNT, userMembershipsQuery } from '../../../domain/staff/queries'
import type { Membership } from '../../../domain/staff/records'
import { readPage } from '../database/readRecords'

export function readUserMemberships(firestore: Firestore, userId: string): Promise<Membership[]> {
  return readPage(firestore, userMembershipsQuery({ userId, limit: MAX_MEMBERSHIP_COUNT }))
}
