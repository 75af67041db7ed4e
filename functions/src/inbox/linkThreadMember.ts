import { formatThreadSubject } from '@domain/inbox/labels'
import { emailThreadCollection } from '@domain/inbox/records'
import type { Member } from '@domain/members/records'
import type { Transaction } from '@functions/core/database/Transaction'
import { saveActivity } from '@functions/members/activities'
import { findMemberByEmail } from '@functions/members/memberEmails'

/** Adds the thread to its contact's timeline if that is a member. Inbox mail creates no member. */
export async function linkThreadMember(
  transaction: Transaction,
  threadId: string,
): Promise<Member | undefined> {
  const thread = transaction.get(emailThreadCollection, threadId)
  const member = thread.contactEmail && (await findMemberByEmail(transaction, thread.contactEmail))
  if (!member) return undefined
  const contactName = thread.contactName || member.name
  transaction.update(emailThreadCollection, threadId, { memberId: member.id, contactName })
  await saveActivity(transaction, {
    memberId: member.id,
    customerName: member.name,
    kind: 'email',
    refId: threadId,
    summary: `Email: ${formatThreadSubject(thread)}`,
    at: thread.lastMessageAt,
  })
  return member
}
