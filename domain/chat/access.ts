import type { ChangeSet } from '@domain/core/commands/ChangeSet'
import { Refusal } from '@domain/core/refusal'
import type { Business } from '@domain/core/tenancy/business'
import type { Member } from '@domain/members/records'
import { isDirectChatId } from './conversationIds'
import { conversationCollection, type Conversation } from './records'

export const OPTED_OUT_REASON =
  'This customer replied STOP. You can text them again after they reply START.'
export const NO_GATEWAY_REASON = 'Text messages need an SMS gateway, and none is connected.'

export function isGroupChat({ id, kind }: Conversation): boolean {
  return kind === 'team' && !isDirectChatId(id)
}

export function requireParticipant(participantIds: string[], userId: string): void {
  if (participantIds.includes(userId)) return
  throw new Refusal('permission-denied', 'You are not in this team chat.')
}

/** Returns the conversation, and refuses if it is a team chat of which `userId` is not part. */
export function getAccessibleConversation(
  records: ChangeSet,
  conversationId: string,
  userId: string,
): Conversation {
  const conversation = records.get(conversationCollection, conversationId)
  if (conversation.kind === 'team') requireParticipant(conversation.participantIds, userId)
  return conversation
}

/** Why staff cannot write in the conversation, or null if they can. */
export function getSendRestriction(conversation: Conversation, business: Business): string | null {
  if (conversation.kind !== 'sms') return null
  if (conversation.phone === null) return 'This sender has no phone number to reply to.'
  if (conversation.isOptedOut) return OPTED_OUT_REASON
  return business.connectedKinds.includes('sms') ? null : NO_GATEWAY_REASON
}

export function requireSendable(conversation: Conversation, business: Business): void {
  const restriction = getSendRestriction(conversation, business)
  if (restriction !== null) throw new Refusal('failed-precondition', restriction)
}

/** The member's number, if it has replaced the one of their SMS thread. */
export function getNewPhone(
  { phone, isSecondNumber }: Conversation,
  member: Member | undefined,
): string | undefined {
  if (phone === null || isSecondNumber || member?.phone === phone) return undefined
  return member?.phone ?? undefined
}

/** A team chat belongs to all of its participants, and an opted-out thread records the STOP. */
export function isDeletable({ kind, isOptedOut }: Conversation): boolean {
  return kind !== 'team' && !isOptedOut
}
