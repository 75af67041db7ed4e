import type { ItemLink } from '@domain/core/records/recordLink'
import { businessCollection } from '@domain/core/tenancy/business'
import { getMembershipId, membershipCollection } from '@domain/core/tenancy/membership'
import { itemFailuresQuery } from '@domain/failures/queries'
import { failureCollection } from '@domain/failures/records'
import { deriveId } from '@functions/core/database/deriveId'
import type { Transaction } from '@functions/core/database/Transaction'
import { queuePush } from '@functions/push/queuePush'

const MAX_CLEARED_COUNT = 200

export interface FailureKey {
  link: ItemLink
  /** Tells several failures of one item apart, such as the ids of a ticket's messages. */
  partId?: string
}

export interface FailureSubject extends FailureKey {
  /** What failed, such as "Invoice INV-0012 was not delivered". */
  title: string
  /** Null tells the owner. */
  authorId: string | null
}

/** Puts the failure at the top of its author's Needs me, and pushes it unless it is already there. */
export async function reportFailure(
  transaction: Transaction,
  subject: FailureSubject,
  reason: string,
): Promise<void> {
  const { businessId } = transaction
  const { link, title, authorId } = subject
  const id = getFailureId(businessId, subject)
  const [earlier, business, author] = await Promise.all([
    transaction.load(failureCollection, id),
    transaction.load(businessCollection, businessId),
    authorId === null
      ? undefined
      : transaction.load(membershipCollection, getMembershipId(businessId, authorId)),
  ])
  if (!business) return
  const userId = author?.userId ?? business.ownerId
  const reference = { refKind: link.kind, refId: link.id }
  if (earlier?.userId === userId && earlier.reason === reason) return
  transaction.upsert(failureCollection, id, { ...reference, userId, title, reason })
  if (earlier?.userId === userId) return
  queuePush(transaction, {
    ...reference,
    type: 'deliveryFailure',
    title,
    body: reason,
    recipientIds: [userId],
    actorId: null,
  })
}

/** Call it when the delivery is tried again or has succeeded. */
export async function clearFailure(transaction: Transaction, key: FailureKey): Promise<void> {
  const id = getFailureId(transaction.businessId, key)
  await transaction.load(failureCollection, id)
  transaction.delete(failureCollection, id)
}

/** Call it when the item `refId` is deleted. */
export async function clearItemFailures(transaction: Transaction, refId: string): Promise<void> {
  const query = itemFailuresQuery({
    businessId: transaction.businessId,
    refId,
    limit: MAX_CLEARED_COUNT,
  })
  for (const { id } of await transaction.loadQuery(query)) transaction.delete(failureCollection, id)
}

/** Keeps the notices of a converted or merged item, which then open `target`. Nothing is pushed. */
export async function moveFailures(
  transaction: Transaction,
  source: ItemLink,
  target: ItemLink,
  partIds: string[],
): Promise<void> {
  const { businessId } = transaction
  for (const partId of partIds) {
    const sourceId = getFailureId(businessId, { link: source, partId })
    const failure = await transaction.load(failureCollection, sourceId)
    if (!failure) continue
    const targetId = getFailureId(businessId, { link: target, partId })
    const fields = { ...failure, refKind: target.kind, refId: target.id }
    transaction.create(failureCollection, targetId, fields, failure.createdAt)
  }
  await clearItemFailures(transaction, source.id)
}

function getFailureId(businessId: string, { link, partId = '' }: FailureKey): string {
  return deriveId(businessId, 'failure', link.kind, link.id, partId)
}
