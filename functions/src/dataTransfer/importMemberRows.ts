import { randomUUID } from 'node:crypto'
import {
  createSkippedResult,
  type ImportRow,
  type RowResult,
} from '@domain/dataTransfer/importRows'
import { planRowImport } from '@domain/dataTransfer/planRowImport'
import { NEVER_ACTIVE_AT } from '@domain/members/hiddenMembers'
import { memberCollection } from '@domain/members/records'
import type { Transaction } from '@functions/core/database/Transaction'
import { completeMemberChange } from '@functions/members/completeMemberChange'
import {
  claimMemberEmail,
  findMemberByEmail,
  isStillErased,
  preloadMembersByEmail,
} from '@functions/members/memberEmails'
import { resolveCountryNames } from './resolveCountryNames'

export async function importMemberRows(
  transaction: Transaction,
  rows: ImportRow[],
  { isPreview, shouldOverwrite }: { isPreview: boolean; shouldOverwrite: boolean },
): Promise<RowResult[]> {
  const emails = rows.map((row) => row.email)
  const [business] = await Promise.all([
    transaction.loadBusiness(),
    preloadMembersByEmail(transaction, emails),
  ])
  const results: RowResult[] = []
  for (const row of await resolveCountryNames(rows)) {
    if (await isStillErased(transaction, row.email)) {
      results.push(createSkippedResult(row, 'This person’s data was erased'))
      continue
    }
    const member = await findMemberByEmail(transaction, row.email)
    const { result, profile } = planRowImport(row, member, business.country, { shouldOverwrite })
    results.push(result)
    if (isPreview || !profile) continue
    if (member) {
      transaction.update(memberCollection, member.id, profile)
      await completeMemberChange(transaction, member)
    } else {
      const fields = { ...profile, lastActiveAt: NEVER_ACTIVE_AT }
      await claimMemberEmail(
        transaction,
        transaction.create(memberCollection, randomUUID(), fields),
      )
    }
  }
  return results
}
