import { userCollection } from './accounts/records'
import { aiRunCollection } from './ai/records'
import { attachmentCollection } from './attachments/records'
import { businessCollection } from './businesses/records'
import { cartCollection } from './carts/records'
import { chatMessageCollection, conversationCollection, readMarkerCollection } from './chat/records'
import { connectionCollection } from './connections/records'
import { dealCollection } from './deals/records'
import { eventCollection } from './events/records'
import { emailMessageCollection, emailThreadCollection } from './inbox/records'
import { invoiceCollection } from './invoices/records'
import { activityCollection, memberCollection } from './members/records'
import { snoozeCollection } from './needsMe/records'
import { orderCollection, orderTotalsCollection } from './orders/records'
import { deviceTokenCollection, notificationPrefCollection } from './push/records'
import { savedReplyCollection } from './savedReplies/records'
import { inviteCollection, membershipCollection } from './staff/records'
import { taskCollection } from './tasks/records'
import { ticketCollection, ticketMessageCollection } from './tickets/records'
import type { Collection } from './records/collection'

/** Every collection that the app reads. Server-only collections are declared in `functions/`. */
export const CLIENT_COLLECTIONS: Collection[] = [
  activityCollection,
  aiRunCollection,
  attachmentCollection,
  businessCollection,
  cartCollection,
  chatMessageCollection,
  connectionCollection,
  conversationCollection,
  dealCollection,
  deviceTokenCollection,
  emailMessageCollection,
  emailThreadCollection,
  eventCollection,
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

export function findCollection(name: string): Collection | undefined {
  return CLIENT_COLLECTIONS.find((collection) => collection.name === name)
}

export function getCollection(name: string): Collection {
  const collection = findCollection(name)
  if (!collection) throw new Error(`Unknown collection name: ${name}`)
  return collection
}
