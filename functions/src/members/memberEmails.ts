import { z } from 'zod'
import { memberCollection, type Member } from '../../../domain/members/records'
import { businessRecordSchema, defineCollection } from '../../../domain/records/collection'
import { deriveId } from '../database/deriveId'
import type { Transaction } from '../database/Transaction'

/** A unique index from a normalised email address to its member. */
export const memberEmailCollection = defineCollection({
  name: 'memberEmails',
  noun: 'member',
  isPrivate: true,
  schema: businessRecordSchema.extend({ memberId: z.string() }),
})

export function getMemberEmailId(businessId: string, email: string): string {
  return deriveId(businessId, 'memberEmail', email)
}

export async function findMemberByEmail(
  transaction: Transaction,
  email: string,
): Promise<Member | undefined> {
  const entryId = getMemberEmailId(transaction.businessId, email)
  const entry = await transaction.load(memberEmailCollection, entryId)
  return entry && transaction.load(memberCollection, entry.memberId)
}
