import { z } from 'zod'
import { businessRecordSchema, defineCollection } from '@domain/core/records/collection'
import { Refusal } from '@domain/core/refusal'
import { timestampSchema } from '@domain/core/values/time'
import { memberCollection, type Member } from '@domain/members/records'
import { deriveId } from '@functions/core/database/deriveId'
import type { Transaction } from '@functions/core/database/Transaction'

/** A unique index from a normalised email address to its member. */
export const memberEmailCollection = defineCollection({
  name: 'memberEmails',
  noun: 'member',
  isPrivate: true,
  schema: businessRecordSchema.extend({
    memberId: z.string().nullable(),
    /** When the person with this address was erased. The entry, whose id is a hash, then stays. */
    erasedAt: timestampSchema.nullable().default(null),
  }),
})

type MemberAddress = Pick<Member, 'id' | 'email'>

export function getMemberEmailId(businessId: string, email: string): string {
  return deriveId(businessId, 'memberEmail', email)
}

export async function findMemberByEmail(
  transaction: Transaction,
  email: string,
): Promise<Member | undefined> {
  const entryId = getMemberEmailId(transaction.businessId, email)
  const entry = await transaction.load(memberEmailCollection, entryId)
  return entry?.memberId ? transaction.load(memberCollection, entry.memberId) : undefined
}

/** Loads in two round trips everything that `findMemberByEmail` reads for each of `emails`. */
export async function preloadMembersByEmail(
  transaction: Transaction,
  emails: string[],
): Promise<void> {
  const entryIds = emails.map((email) => getMemberEmailId(transaction.businessId, email))
  await transaction.loadAll(entryIds.map((id) => [memberEmailCollection, id]))
  const entries = entryIds.map((id) => transaction.find(memberEmailCollection, id))
  await transaction.loadAll(entries.map((entry) => [memberCollection, entry?.memberId]))
}

/**
 * Writes the index entry of `member.email`, or refuses if another member has that address.
 * Concurrent claims conflict on the entry, so only one of them commits. The refusal of a new member
 * names the existing one, to which the commands that were queued for the new one then apply.
 */
export async function claimMemberEmail(
  transaction: Transaction,
  member: MemberAddress,
  { isNew = false } = {},
): Promise<void> {
  const memberWithEmail = await findMemberByEmail(transaction, member.email)
  if (memberWithEmail && memberWithEmail.id !== member.id) {
    throw new Refusal(
      'already-exists',
      `${memberWithEmail.name} already has the address ${member.email}.`,
      { duplicate: isNew ? { newId: member.id, existingId: memberWithEmail.id } : null },
    )
  }
  const entryId = getMemberEmailId(transaction.businessId, member.email)
  transaction.upsert(memberEmailCollection, entryId, { memberId: member.id })
}

export async function releaseMemberEmail(
  transaction: Transaction,
  member: MemberAddress,
): Promise<void> {
  const entryId = getMemberEmailId(transaction.businessId, member.email)
  const entry = await transaction.load(memberEmailCollection, entryId)
  if (entry?.memberId !== member.id) return
  if (entry.erasedAt === null) transaction.delete(memberEmailCollection, entryId)
  else transaction.update(memberEmailCollection, entryId, { memberId: null })
}

export async function markEmailErased(
  transaction: Transaction,
  email: string,
  erasedAt: number,
): Promise<void> {
  const entryId = getMemberEmailId(transaction.businessId, email)
  const member = await findMemberByEmail(transaction, email)
  transaction.upsert(memberEmailCollection, entryId, { memberId: member?.id ?? null, erasedAt })
}

/** Whether the person with `email` was erased at or after `time`. */
export async function isErasedSince(
  transaction: Transaction,
  email: string | undefined,
  time: number,
): Promise<boolean> {
  if (email === undefined) return false
  const entryId = getMemberEmailId(transaction.businessId, email)
  const entry = await transaction.load(memberEmailCollection, entryId)
  return (entry?.erasedAt ?? -Infinity) >= time
}

/** Whether the person with `email` was erased, and has not become a member again. */
export async function isStillErased(transaction: Transaction, email: string): Promise<boolean> {
  return (
    (await isErasedSince(transaction, email, 0)) && !(await findMemberByEmail(transaction, email))
  )
}
