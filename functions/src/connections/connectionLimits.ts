import { userCollection } from '@domain/accounts/records'
import { isWritableStorefront } from '@domain/connections/isWritableStorefront'
import { getConnectionId } from '@domain/connections/records'
import { SERVER_KINDS, type ConnectionSettings } from '@domain/connections/settings'
import { Refusal } from '@domain/core/refusal'
import type { ConnectionKind } from '@domain/core/tenancy/connectionKind'
import { MAX_MEMBERSHIP_COUNT, userMembershipsQuery } from '@domain/staff/queries'
import type { Caller } from '@functions/core/commands/handlers'
import { createVersionBump } from '@functions/core/database/createVersionBump'
import { readPage } from '@functions/core/database/readRecords'
import type { Transaction } from '@functions/core/database/Transaction'
import { connectionScheduleCollection } from './records'

const MAX_POLLED_CONNECTION_COUNT = 20
const POLLED_KINDS: ConnectionKind[] = ['imap', 'woocommerce']

/** Whether Tilldesk would send requests with `settings`, and not only receive webhooks. */
export function hasOutsideServer(settings: ConnectionSettings): boolean {
  return SERVER_KINDS.includes(settings.kind) || isWritableStorefront(settings)
}

export function requireVerifiedEmail({ isEmailVerified, email }: Caller): void {
  if (isEmailVerified) return
  throw new Refusal(
    'permission-denied',
    `Verify your email before you connect a server. Open the link we sent to ${email}.`,
  )
}

/** Refuses a further polled connection beyond the limit for all businesses of the owner. */
export async function requirePollingCapacity(
  transaction: Transaction,
  settings: ConnectionSettings,
): Promise<void> {
  const { firestore, businessId } = transaction
  if (!POLLED_KINDS.includes(settings.kind) || !hasOutsideServer(settings)) return
  const id = getConnectionId(businessId, settings.kind)
  if (transaction.withoutChanges().find(connectionScheduleCollection, id)) return

  const userId = transaction.getBusiness().ownerId
  // Each new connection writes the profile, so that two of them cannot both pass the count below.
  const profile = await firestore.collection(userCollection.name).doc(userId).get()
  const memberships = await readPage(
    firestore,
    userMembershipsQuery({ userId, limit: MAX_MEMBERSHIP_COUNT }),
  )
  const documents = memberships
    .filter(({ role }) => role === 'owner')
    .flatMap((owned) => POLLED_KINDS.map((kind) => getConnectionId(owned.businessId, kind)))
    .map((scheduleId) => firestore.collection(connectionScheduleCollection.name).doc(scheduleId))
  const schedules = await firestore.getAll(...documents)
  if (schedules.filter(({ exists }) => exists).length >= MAX_POLLED_CONNECTION_COUNT) {
    throw new Refusal(
      'resource-exhausted',
      `You can connect at most ${MAX_POLLED_CONNECTION_COUNT} mailboxes and WooCommerce shops in all. Remove one first.`,
    )
  }
  transaction.addWrite(createVersionBump(profile), profile.ref.path)
}
