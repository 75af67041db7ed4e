import type { Firestore } from 'firebase-admin/firestore'
import { cartCollection } from '@domain/carts/records'
import { conversationCollection, type Conversation } from '@domain/chat/records'
import type { Collection, RecordFields, StoredRecord } from '@domain/core/records/collection'
import { dealCollection } from '@domain/deals/records'
import { emailThreadCollection } from '@domain/inbox/records'
import { invoiceCollection } from '@domain/invoices/records'
import { getCustomerFields } from '@domain/members/customer'
import { activityCollection, memberCollection, type Member } from '@domain/members/records'
import { orderCollection, type Order } from '@domain/orders/records'
import { listFormerEmails } from '@domain/tickets/customerAddress'
import { ticketCollection, type Ticket } from '@domain/tickets/records'
import { loadCurrentRecord } from '@functions/core/commands/redirects'
import { changeRecords, scanRecords, splitIntoIdGroups } from '@functions/core/database/scanRecords'

/** How the records of one collection refer to a member. */
export interface MemberLink<R extends StoredRecord = StoredRecord> {
  collection: Collection<R>
  /** The path of the field that `getMemberId` reads. */
  field: string
  getMemberId(record: R): string | null | undefined
  /** The fields with which `record` refers to `member` as the member is now. */
  getFields(record: R, member: Member): NoInfer<Partial<RecordFields<R>>>
}

export function defineMemberLink<R extends StoredRecord & { memberId: string | null }>(
  collection: Collection<R>,
  getCopiedFields: NoInfer<MemberLink<R>['getFields']>,
): MemberLink<R> {
  return {
    collection,
    field: 'memberId',
    getMemberId: (record) => record.memberId,
    getFields: (record, member) => ({ ...getCopiedFields(record, member), memberId: member.id }),
  }
}

/** A ticket stays with the address from which it came, for as long as that is one of the member's. */
export function getMemberDetails(ticket: Ticket, member: Member): Partial<Ticket> {
  const customerEmail =
    member.otherEmails.find((email) => email === ticket.customerEmail) ?? member.email
  return {
    ...getCustomerFields(member),
    customerEmail,
    formerCustomerEmails: listFormerEmails(ticket, customerEmail),
  }
}

function getConversationDetails(conversation: Conversation, member: Member): Partial<Conversation> {
  const { isUnverified, memberId, phone } = conversation
  // No detail of the member may enter a visitor's chat.
  if (isUnverified) return {}
  const isMovedSmsThread = phone !== null && memberId !== member.id
  return {
    ...getCustomerFields(member),
    ...(isMovedSmsThread && { isSecondNumber: phone !== member.phone }),
  }
}

function getStorefrontName(
  { customerName }: Pick<Order, 'customerName'>,
  { name, email }: Member,
): Partial<Pick<Order, 'customerName' | 'isNameFromMember'>> {
  return [customerName, email].includes(name) ? {} : { customerName: name, isNameFromMember: true }
}

/** The collections that hold a copy of a member's details. An issued invoice keeps its own. */
export const MEMBER_COPIES: MemberLink[] = [
  defineMemberLink(ticketCollection, getMemberDetails),
  defineMemberLink(conversationCollection, getConversationDetails),
  defineMemberLink(emailThreadCollection, (_, { name }) => ({ contactName: name })),
  defineMemberLink(dealCollection, (_, member) => getCustomerFields(member)),
  defineMemberLink(invoiceCollection, ({ status }, member) =>
    status === 'draft' ? getCustomerFields(member) : {},
  ),
  defineMemberLink(orderCollection, getStorefrontName),
  defineMemberLink(cartCollection, getStorefrontName),
  defineMemberLink(activityCollection, (_, { name }) => ({ customerName: name })),
]

/** Updates each record of `memberId` from that member, or from the one that it was merged into. */
export async function updateMemberLinks(
  firestore: Firestore,
  businessId: string,
  memberId: string,
  links: MemberLink[],
): Promise<void> {
  for (const { collection, field, getMemberId, getFields } of links) {
    const filter = [field, [memberId]] as const
    for await (const page of scanRecords(firestore, businessId, { collection, filter })) {
      for (const ids of splitIntoIdGroups(page)) {
        await changeRecords(
          firestore,
          businessId,
          { collection, ids },
          async (transaction, record) => {
            const member = await loadCurrentRecord(transaction, memberCollection, memberId)
            if (!member || getMemberId(record) !== memberId) return
            // Even a write without changes conflicts with the job of an earlier rename.
            transaction.migrate(collection, record.id, getFields(record, member))
          },
        )
      }
    }
  }
}
