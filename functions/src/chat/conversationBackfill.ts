import { chatMessagesQuery } from '@domain/chat/queries'
import { conversationCollection, type ChatMessage, type Conversation } from '@domain/chat/records'
import { DAY_MS } from '@domain/core/values/time'
import { parseOptOutKeyword } from '@domain/sms/optOut'
import { readPage } from '@functions/core/database/readRecords'
import { defineBackfill } from '@functions/core/jobs/backfill'

/** A chat that was read and then left alone for longer, perhaps after a "Thanks", counts as done. */
const MAX_READ_WAIT_MS = 7 * DAY_MS

export const conversationBackfill = defineBackfill({
  name: 'conversationWaits',
  collection: conversationCollection,
  async migrate(conversation, { firestore, now }) {
    const { id: conversationId, businessId, kind, unreadCount, lastMessageAt } = conversation
    if (kind === 'team' || isCurrent(conversation)) return undefined
    const messages = await readPage(firestore, chatMessagesQuery({ businessId, conversationId }))
    const replies = messages.filter(({ isFromCustomer }) => !isFromCustomer)
    const answeredAt = replies.find(({ status }) => status !== 'failed')?.sentAt ?? 0
    const needsAnswer = ({ sentAt, text }: ChatMessage): boolean =>
      sentAt > answeredAt && (kind !== 'sms' || parseOptOutKeyword(text) === undefined)
    const isDone = unreadCount === 0 && now - lastMessageAt > MAX_READ_WAIT_MS
    const firstUnansweredAt = isDone ? null : (messages.findLast(needsAnswer)?.sentAt ?? null)
    return { lastReplyAt: replies[0]?.sentAt ?? null, firstUnansweredAt }
  },
})

function isCurrent({ firstUnansweredAt, lastReplyAt, resolvedAt }: Conversation): boolean {
  return (firstUnansweredAt ?? lastReplyAt ?? resolvedAt) !== null
}
