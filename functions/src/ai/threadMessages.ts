import type { ChatMessage } from '@domain/chat/records'
import { truncateText } from '@domain/core/values/text'
import type { MailMessage } from '@domain/mail/records'

export const MAX_MESSAGE_COUNT = 60
const MAX_MESSAGE_LENGTH = 3000
const MAX_AUTHOR_NAME_LENGTH = 80
/** In characters of JSON. */
const THREAD_SIZE_BUDGET = 12_000

/** The only parts of a message that can enter a prompt. It has no address, and so no Bcc. */
export interface ThreadMessage {
  type: 'incoming' | 'staff' | 'internalNote' | 'automatic'
  authorName: string
  sentAt: string
  text: string
  attachmentCount: number
}

const TYPES_BY_DIRECTION = { in: 'incoming', out: 'staff', note: 'internalNote' } as const

export function convertMailMessage(message: MailMessage): ThreadMessage {
  return {
    type: message.kind === 'normal' ? TYPES_BY_DIRECTION[message.direction] : 'automatic',
    authorName: truncateText(message.fromName, MAX_AUTHOR_NAME_LENGTH),
    sentAt: new Date(message.createdAt).toISOString(),
    text: truncateText(message.replyText || message.body, MAX_MESSAGE_LENGTH),
    attachmentCount: message.attachmentIds.length,
  }
}

export function convertChatMessage(message: ChatMessage): ThreadMessage {
  return {
    type: message.isFromCustomer ? 'incoming' : 'staff',
    authorName: truncateText(message.senderName, MAX_AUTHOR_NAME_LENGTH),
    sentAt: new Date(message.sentAt).toISOString(),
    text: truncateText(message.text, MAX_MESSAGE_LENGTH),
    attachmentCount: message.attachmentIds.length,
  }
}

/** Automatic mail counts as internal, because a bounce can name a Bcc recipient. */
export function isVisibleToCustomer({ type }: ThreadMessage): boolean {
  return type === 'incoming' || type === 'staff'
}

/** The newest messages that fit the size budget, at least one, in chronological order. */
export function selectWithinBudget(newestFirst: ThreadMessage[]): ThreadMessage[] {
  const selected: ThreadMessage[] = []
  let size = 0
  for (const message of newestFirst) {
    size += JSON.stringify(message).length
    if (size > THREAD_SIZE_BUDGET && selected.length > 0) break
    selected.unshift(message)
  }
  return selected
}
