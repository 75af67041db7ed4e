import type { Firestore } from 'firebase-admin/firestore'
import { cartCollection } from '@domain/carts/records'
import { conversationCollection } from '@domain/chat/records'
import type { Collection, StoredRecord } from '@domain/core/records/collection'
import { emailThreadCollection } from '@domain/inbox/records'
import { memberCollection } from '@domain/members/records'
import { orderCollection } from '@domain/orders/records'
import { MAX_MEMBERSHIP_COUNT, staffQuery } from '@domain/staff/queries'
import { ticketCollection } from '@domain/tickets/records'
import { scanRecords } from '@functions/core/database/scanRecords'
import { Transaction } from '@functions/core/database/Transaction'
import { findMemberByEmail } from '@functions/members/memberEmails'
import { selectStreet, type Person } from './person'
import { Redactor } from './Redactor'

/** As many as one `ScanFilter` takes. */
const MAX_VALUE_COUNT = 30
const DETAIL_KINDS = ['emails', 'phones', 'names', 'streets'] as const

type Details = Partial<Record<(typeof DETAIL_KINDS)[number], (string | null)[]>>

interface DetailSource<R extends StoredRecord = StoredRecord> {
  collection: Collection<R>
  getDetails(record: R): Details
}

function defineSource<R extends StoredRecord>(
  collection: Collection<R>,
  getDetails: DetailSource<R>['getDetails'],
): DetailSource<R> {
  return { collection, getDetails }
}

const SOURCES: DetailSource[] = [
  defineSource(orderCollection, (order) => ({
    emails: [order.customerEmail],
    names: [order.customerName],
    streets: selectStreet(order.shippingAddress),
  })),
  defineSource(ticketCollection, (ticket) => ({
    emails: [ticket.customerEmail, ...ticket.formerCustomerEmails],
  })),
  defineSource(emailThreadCollection, (thread) => ({ emails: [thread.contactEmail] })),
  defineSource(cartCollection, (cart) => ({ emails: [cart.email, cart.enteredEmail] })),
  defineSource(conversationCollection, (conversation) => ({ phones: [conversation.phone] })),
]

/** `person` with the earlier addresses, further numbers, names and streets on their records. */
export async function collectDetails(
  firestore: Firestore,
  businessId: string,
  person: Person,
): Promise<Person> {
  const collected = { ...person }
  const filter = ['memberId', person.memberIds] as const
  for (const { collection, getDetails } of SOURCES) {
    for await (const records of scanRecords(firestore, businessId, { collection, filter })) {
      for (const kind of DETAIL_KINDS) {
        const values = records
          .flatMap((record) => getDetails(record)[kind] ?? [])
          .flatMap((value) => value || [])
        collected[kind] = [...new Set([...collected[kind], ...values])].slice(0, MAX_VALUE_COUNT)
      }
    }
  }
  // A customer without a name is named by their address.
  return { ...collected, names: collected.names.filter((name) => !name.includes('@')) }
}

/** The details of `person` that the business, its staff or another member had at `time` too. */
export async function listSharedValues(
  firestore: Firestore,
  businessId: string,
  person: Person,
  time: number,
): Promise<string[]> {
  const reader = new Transaction(firestore, businessId)
  const businessRecords = await Promise.all([
    reader.loadBusiness(),
    reader.loadQuery(staffQuery({ businessId, limit: MAX_MEMBERSHIP_COUNT })),
  ])
  const sharedValues = DETAIL_KINDS.flatMap((kind) =>
    person[kind].filter((value) => new Redactor({ [kind]: [value] }).isFoundIn(businessRecords)),
  )
  for (const email of person.emails) {
    const member = await findMemberByEmail(reader, email)
    if (member && member.createdAt <= time) sharedValues.push(email)
  }
  for (const filter of [
    ['name', person.names],
    ['phone', person.phones],
  ] as const) {
    for await (const members of scanRecords(firestore, businessId, {
      collection: memberCollection,
      filter,
    })) {
      const others = members.filter(({ createdAt }) => createdAt <= time)
      sharedValues.push(...others.flatMap((member) => member[filter[0]] ?? []))
    }
  }
  return [...new Set(sharedValues)]
}
