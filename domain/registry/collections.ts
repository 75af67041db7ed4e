import { userCollection } from '@domain/accounts/records'
import { aiRunCollection } from '@domain/ai/records'
import { attachmentCollection } from '@domain/attachments/records'
import { blockedSenderCollection } from '@domain/blockedSenders/records'
import { cartCollection } from '@domain/carts/records'
import {
  chatMessageCollection,
  conversationCollection,
  readMarkerCollection,
} from '@domain/chat/records'
import { connectionCollection } from '@domain/connections/records'
import type { Collection } from '@domain/core/records/collection'
import { businessCollection } from '@domain/core/tenancy/business'
import { membershipCollection } from '@domain/core/tenancy/membership'
import { dealCollection } from '@domain/deals/records'
import { eventCollection } from '@domain/events/records'
import { failureCollection } from '@domain/failures/records'
import { emailMessageCollection, emailThreadCollection } from '@domain/inbox/records'
import { creditNoteCollection, invoiceCollection } from '@domain/invoices/records'
import { activityCollection, memberCollection } from '@domain/members/records'
import { snoozeCollection } from '@domain/needsMe/records'
import { orderCollection, orderTotalsCollection } from '@domain/orders/records'
import { deviceTokenCollection, notificationPrefCollection } from '@domain/push/records'
import { cachedReportCollection } from '@domain/reports/records'
import { savedReplyCollection } from '@domain/savedReplies/records'
import { inviteCollection } from '@domain/staff/records'
import { taskCollection } from '@domain/tasks/records'
import { ticketCollection, ticketMessageCollection } from '@domain/tickets/records'

/** Every collection that the app reads. Server-only collections are declared in `functions/`. */
export const CLIENT_COLLECTIONS: Collection[] = [
  activityCollection,
  aiRunCollection,
  attachmentCollection,
  blockedSenderCollection,
  businessCollection,
  cartCollection,
  chatMessageCollection,
  connectionCollection,
  conversationCollection,
  creditNoteCollection,
  dealCollection,
  deviceTokenCollection,
  emailMessageCollection,
  emailThreadCollection,
  eventCollection,
  failureCollection,
  inviteCollection,
  invoiceCollection,
  memberCollection,
  membershipCollection,
  notificationPrefCollection,
  orderCollection,
  orderTotalsCollection,
  readMarkerCollection,
  savedReplyCollection,
  snoozeCollection,
  taskCollection,
  ticketCollection,
  ticketMessageCollection,
  userCollection,
]

const CACHED_COLLECTIONS: Collection[] = [...CLIENT_COLLECTIONS, cachedReportCollection]

export function findCollection(name: string): Collection | undefined {
  return CACHED_COLLECTIONS.find((collection) => collection.name === name)
}

export function getCollection(name: string): Collection {
  const collection = findCollection(name)
  if (!collection) throw new Error(`Unknown collection name: ${name}`)
  return collection
}
