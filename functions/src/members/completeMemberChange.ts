import { z } from 'zod'
import { listMemberEmails, memberCollection, type Member } from '@domain/members/records'
import type { Transaction } from '@functions/core/database/Transaction'
import { defineJob, queueJob } from '@functions/core/jobs/job'
import { claimMemberEmail, releaseMemberEmail } from './memberEmails'
import { MEMBER_COPIES, updateMemberLinks } from './memberLinks'

export const copyMemberDetailsJob = defineJob({
  kind: 'copyMemberDetails',
  payloadSchema: z.object({ memberId: z.string() }),
  isIdempotent: true,
  run: ({ memberId }, { server, businessId }) =>
    updateMemberLinks(server.firestore, businessId, memberId, MEMBER_COPIES),
})

/** Updates the address index and the copies of a member that the transaction changed from `previous`. */
export async function completeMemberChange(
  transaction: Transaction,
  previous: Member,
): Promise<Member> {
  const { id } = previous
  const member = transaction.get(memberCollection, id)
  const emails = listMemberEmails(member)
  const previousEmails = listMemberEmails(previous)
  for (const email of emails) {
    if (!previousEmails.includes(email)) await claimMemberEmail(transaction, { id, email })
  }
  for (const email of previousEmails) {
    if (!emails.includes(email)) await releaseMemberEmail(transaction, { id, email })
  }
  if (member.name !== previous.name || member.email !== previous.email) {
    queueJob(transaction, copyMemberDetailsJob, { memberId: id })
  }
  return member
}
