import { z } from 'zod'
import type { Collection, StoredRecord } from '@domain/core/records/collection'
import { listMemberEmails, memberCollection, type Member } from '@domain/members/records'
import { loadCurrentRecord } from '@functions/core/commands/redirects'
import type { RecordScan, ScanFilter } from '@functions/core/database/scanRecords'
import type { Transaction } from '@functions/core/database/Transaction'

const valuesSchema = z.array(z.string()).default([])

/** What identifies one person in a business's records. */
export const personSchema = z.object({
  memberIds: valuesSchema,
  emails: valuesSchema,
  phones: valuesSchema,
  names: valuesSchema,
  streets: valuesSchema,
})
export type Person = z.infer<typeof personSchema>

export type PersonalRecord = StoredRecord & { memberId: string | null }

/** By collection name, the fields that identify the person on a record without a member. */
const CONTACT_FIELDS: Record<string, Record<string, 'emails' | 'phones'>> = {
  carts: { email: 'emails' },
  conversations: { customerEmail: 'emails', phone: 'phones' },
  customerAccounts: { 'profile.email': 'emails' },
  deals: { customerEmail: 'emails' },
  emailThreads: { contactEmail: 'emails' },
  invoices: { customerEmail: 'emails' },
  orders: { customerEmail: 'emails' },
  tickets: { customerEmail: 'emails' },
}

export function createPerson(member: Member): Person {
  return {
    memberIds: [member.id, ...member.mergedIds],
    emails: listMemberEmails(member),
    phones: member.phone === null ? [] : [member.phone],
    names: [member.name],
    streets: selectStreet(member.billingAddress.split('\n')),
  }
}

/** The first line of an address that has a word and a number, if there is one. */
export function selectStreet(addressLines: string[]): string[] {
  return addressLines.filter((line) => /\d/.test(line) && /\p{L}{3}/u.test(line)).slice(0, 1)
}

/** The scans that find the person's records. Check each result with `isPersonsRecord`. */
export function listPersonScans<R extends PersonalRecord>(
  collection: Collection<R>,
  person: Person,
): RecordScan<R>[] {
  const contactFields = Object.entries(CONTACT_FIELDS[collection.name] ?? {})
  const filters: ScanFilter[] = [
    ['memberId', person.memberIds],
    ...contactFields.map(([field, kind]): ScanFilter => [field, person[kind]]),
  ]
  return filters.map((filter) => ({ collection, filter }))
}

/** False for a record that has the person's address or number, but belongs to another member. */
export async function isPersonsRecord(
  transaction: Transaction,
  { memberIds }: Person,
  { memberId }: PersonalRecord,
): Promise<boolean> {
  if (memberId === null || memberIds.includes(memberId)) return true
  const member = await loadCurrentRecord(transaction, memberCollection, memberId)
  return !member || memberIds.includes(member.id)
}
