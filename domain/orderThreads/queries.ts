import { conversationCollection } from '@domain/chat/records'
import { defineQuery } from '@domain/core/query/defineQuery'
import { emailThreadCollection } from '@domain/inbox/records'
import { orderCollection } from '@domain/orders/records'
import { ticketCollection } from '@domain/tickets/records'

const UNANSWERED_SHAPE = {
  where: { memberId: 'in', firstUnansweredAt: '>' },
  orderBy: ['firstUnansweredAt', 'desc'],
} as const

export const unansweredTicketsQuery = defineQuery(ticketCollection, UNANSWERED_SHAPE)

export const unansweredChatsQuery = defineQuery(conversationCollection, {
  ...UNANSWERED_SHAPE,
  where: { kind: 'in', ...UNANSWERED_SHAPE.where },
})

export const unansweredEmailsQuery = defineQuery(emailThreadCollection, {
  ...UNANSWERED_SHAPE,
  where: { folder: '==', ...UNANSWERED_SHAPE.where },
})

export const namedOrdersQuery = defineQuery(orderCollection, {
  where: { memberId: '==', reference: 'in' },
  orderBy: ['placedAt', 'desc'],
})
