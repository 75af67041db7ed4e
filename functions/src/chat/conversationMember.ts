import type { Conversation } from '@domain/chat/records'
import { memberCollection, type Member } from '@domain/members/records'
import { readRecord } from '@functions/core/database/readRecords'
import type { Transaction } from '@functions/core/database/Transaction'
import type { ServerAdapters } from '@functions/core/server'

export async function loadConversationMember(
  transaction: Transaction,
  { memberId }: Conversation,
): Promise<Member | undefined> {
  return memberId === null ? undefined : transaction.load(memberCollection, memberId)
}

export async function readConversationMember(
  { firestore }: ServerAdapters,
  { businessId, memberId }: Conversation,
): Promise<Member | undefined> {
  if (memberId === null) return undefined
  return readRecord(firestore, businessId, memberCollection, memberId)
}
