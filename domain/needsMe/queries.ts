import { defineQuery } from '@domain/core/query/defineQuery'
import { ticketCollection } from '@domain/tickets/records'
import { snoozeCollection } from './records'

/** With a `firstUnansweredAt` of 0, the tickets in which a customer waits, longest first. */
export const waitingTicketsQuery = defineQuery(ticketCollection, {
  where: { status: '==', assigneeId: '==', priority: '==', firstUnansweredAt: '>' },
  orderBy: ['firstUnansweredAt', 'asc'],
})

/** With a `firstUnansweredAt` of null, the tickets that staff opened, or answered and kept open. */
export const idleTicketsQuery = defineQuery(ticketCollection, {
  where: { status: '==', assigneeId: '==', priority: '==', firstUnansweredAt: '==' },
  orderBy: ['lastMessageAt', 'asc'],
})

export const snoozesQuery = defineQuery(snoozeCollection, {
  where: { userId: '==' },
  orderBy: ['expiresAt', 'desc'],
})
