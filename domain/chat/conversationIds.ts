import { idSchema } from '@domain/core/values/ids'
import { parsePhone } from '@domain/core/values/phone'

// These ids derive from the other party, so two phones that start the same conversation offline
// create one record. The dot keeps them apart from every id that a client may choose.

const MEMBER_CHAT_PREFIX = 'member.'
const DIRECT_CHAT_PREFIX = 'direct.'

export function getMemberChatId(memberId: string): string {
  return `${MEMBER_CHAT_PREFIX}${memberId}`
}

/** The inverse of `getMemberChatId`. Undefined for any other conversation. */
export function parseMemberId(conversationId: string): string | undefined {
  if (!conversationId.startsWith(MEMBER_CHAT_PREFIX)) return undefined
  return idSchema.safeParse(conversationId.slice(MEMBER_CHAT_PREFIX.length)).data
}

/** `phone` is in E.164. */
export function getSmsThreadId(businessId: string, phone: string): string {
  return `sms.${businessId}.${phone.slice(1)}`
}

/** The inverse of `getSmsThreadId`. Undefined for any other conversation. */
export function parseSmsPhone(businessId: string, conversationId: string): string | undefined {
  const phone = parsePhone(`+${conversationId.split('.').at(-1)}`, null)
  return phone && getSmsThreadId(businessId, phone) === conversationId ? phone : undefined
}

export function getDirectChatId(businessId: string, userIds: readonly string[]): string {
  return `${DIRECT_CHAT_PREFIX}${businessId}.${[...userIds].sort().join('.')}`
}

export function isDirectChatId(conversationId: string): boolean {
  return conversationId.startsWith(DIRECT_CHAT_PREFIX)
}
