import { z } from 'zod'
import { businessRecordSchema, defineCollection } from '@domain/core/records/collection'
import { pickChanges } from '@domain/core/records/pickChanges'
import { businessCollection } from '@domain/core/tenancy/business'
import { parsePhone } from '@domain/core/values/phone'
import type { Customer } from '@domain/members/customer'
import { memberCollection, type Member } from '@domain/members/records'
import type { StorefrontKind } from '@domain/orders/records'
import { readdressMemberCarts } from '@functions/carts/readdressCart'
import { deriveId } from '@functions/core/database/deriveId'
import type { Transaction } from '@functions/core/database/Transaction'
import { completeMemberChange } from '@functions/members/completeMemberChange'
import {
  isStillErased,
  findMemberByEmail,
  preloadMembersByEmail,
} from '@functions/members/memberEmails'
import { resolveMember } from '@functions/members/resolveMember'
import { normalizeLabel } from '@functions/webhooks/eventFields'
import { createEventVersion } from '@functions/webhooks/eventVersion'
import type { WebhookResult } from '@functions/webhooks/webhookSource'

/** One version of a storefront's customer account. */
export interface MemberEvent {
  source: StorefrontKind
  sourceId: string
  updatedAt: number
  customer: Customer
}

/** Links a customer account to its member, and holds the profile that the storefront last sent. */
export const customerAccountCollection = defineCollection({
  name: 'customerAccounts',
  noun: 'customer',
  isPrivate: true,
  schema: businessRecordSchema.extend({
    memberId: z.string(),
    eventVersion: z.string(),
    profile: z.object({ email: z.string(), name: z.string(), phone: z.string().nullable() }),
  }),
})

function getAccountId(businessId: string, { source, sourceId }: MemberEvent): string {
  return deriveId(businessId, 'customer', source, sourceId)
}

/** Ingests a page of at most 100 customers. */
export async function ingestMembers(
  transaction: Transaction,
  events: MemberEvent[],
): Promise<void> {
  const { businessId } = transaction
  await transaction.loadAll(
    events.map((event) => [customerAccountCollection, getAccountId(businessId, event)]),
  )
  const newEvents = events.filter((event) => {
    const account = transaction.find(customerAccountCollection, getAccountId(businessId, event))
    return account?.eventVersion !== createEventVersion(event)
  })
  const emails = newEvents.map(({ customer }) => customer.email)
  await preloadMembersByEmail(transaction, emails)
  for (const event of newEvents) await ingestMember(transaction, event)
}

/** Applies only what changed in the storefront since its last event, so edits in the app survive. */
export async function ingestMember(
  transaction: Transaction,
  event: MemberEvent,
): Promise<WebhookResult> {
  const { customer } = event
  const accountId = getAccountId(transaction.businessId, event)
  await transaction.loadAll([
    [businessCollection, transaction.businessId],
    [customerAccountCollection, accountId],
  ])
  const account = transaction.find(customerAccountCollection, accountId)
  const eventVersion = createEventVersion(event)
  if (account && eventVersion <= account.eventVersion) {
    return { collection: memberCollection.name, id: account.memberId }
  }

  const profile = {
    email: customer.email,
    name: normalizeLabel(customer.name ?? ''),
    phone: parsePhone(customer.phone ?? '', transaction.getBusiness().country),
  }
  const { email, name, phone } = account ? pickChanges(account.profile, profile) : profile
  let member = account && (await transaction.load(memberCollection, account.memberId))
  if (member && email)
    member = await changeEmail(transaction, member, account?.profile.email, email)
  const isDeleted = account && !member && !(await findMemberByEmail(transaction, customer.email))
  // Only a new order or message brings a deleted or erased customer back.
  if (isDeleted || (!member && (await isStillErased(transaction, customer.email)))) {
    return { ignored: true }
  }
  member ??= await resolveMember(transaction, customer, event.updatedAt)
  if (name) transaction.update(memberCollection, member.id, { name })
  if (phone) transaction.update(memberCollection, member.id, { phone })
  await completeMemberChange(transaction, member)

  transaction.upsert(customerAccountCollection, accountId, {
    memberId: member.id,
    eventVersion,
    profile,
  })
  return { collection: memberCollection.name, id: member.id }
}

/** Returns the member that has `email` afterwards, which is another one if it was taken. */
async function changeEmail(
  transaction: Transaction,
  member: Member,
  previousEmail: string | undefined,
  email: string,
): Promise<Member> {
  const memberWithEmail = await findMemberByEmail(transaction, email)
  if (memberWithEmail) return memberWithEmail
  const otherEmails = member.otherEmails.map((other) => (other === previousEmail ? email : other))
  transaction.update(
    memberCollection,
    member.id,
    otherEmails.includes(email) ? { otherEmails } : { email },
  )
  const changedMember = await completeMemberChange(transaction, member)
  await readdressMemberCarts(transaction, changedMember, member.email)
  return changedMember
}
