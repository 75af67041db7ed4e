import { formatPhone } from '@domain/core/values/phone'
import { getFirstName } from '@domain/core/values/text'
import type { Conversation } from './records'

/** The name of the customer in a member chat or an SMS thread. */
export function getCustomerTitle({ customerName, phone }: Conversation): string {
  return customerName || (phone === null ? 'Visitor' : formatPhone(phone))
}

/** What `userId` sees as the name of the conversation. */
export function getConversationTitle(conversation: Conversation, userId: string): string {
  if (conversation.kind !== 'team') return getCustomerTitle(conversation)
  const names = conversation.participantIds
    .filter((participantId) => participantId !== userId)
    .map((participantId) => conversation.participantNames[participantId] ?? 'Colleague')
  const shortNames = names.length > 1 ? names.map(getFirstName).sort() : names
  return conversation.title || shortNames.join(', ') || 'Only you'
}
