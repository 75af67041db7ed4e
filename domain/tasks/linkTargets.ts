import { cartCollection } from '@domain/carts/records'
import { conversationCollection } from '@domain/chat/records'
import type { Collection, StoredRecord } from '@domain/core/records/collection'
import type { RecordKind } from '@domain/core/records/recordLink'
import { dealCollection } from '@domain/deals/records'
import { eventCollection } from '@domain/events/records'
import { emailThreadCollection } from '@domain/inbox/records'
import { invoiceCollection } from '@domain/invoices/records'
import { memberCollection } from '@domain/members/records'
import { orderCollection } from '@domain/orders/records'
import { ticketCollection } from '@domain/tickets/records'
import { taskCollection } from './records'

interface LinkTarget<R extends StoredRecord = StoredRecord> {
  collection: Collection<R>
  getTitle(record: R): string | null
}

function defineTarget<R extends StoredRecord>(
  collection: Collection<R>,
  getTitle: LinkTarget<R>['getTitle'],
): LinkTarget<R> {
  return { collection, getTitle }
}

/** Where each kind of record that a task can link to is stored, and how the task names it. */
export const LINK_TARGETS: Record<RecordKind, LinkTarget> = {
  member: defineTarget(memberCollection, (member) => member.name),
  ticket: defineTarget(ticketCollection, (ticket) => ticket.subject),
  email: defineTarget(emailThreadCollection, (thread) => thread.subject),
  chat: defineTarget(conversationCollection, (conversation) => conversation.customerName),
  order: defineTarget(orderCollection, (order) => order.reference),
  cart: defineTarget(cartCollection, (cart) => cart.email),
  invoice: defineTarget(invoiceCollection, (invoice) => invoice.number),
  deal: defineTarget(dealCollection, (deal) => deal.title),
  task: defineTarget(taskCollection, (task) => task.title),
  event: defineTarget(eventCollection, (event) => event.title),
}
