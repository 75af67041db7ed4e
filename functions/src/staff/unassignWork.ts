import { z } from 'zod'
import { aiRunCollection } from '@domain/ai/records'
import { conversationsQuery } from '@domain/chat/queries'
import { readMarkerCollection } from '@domain/chat/records'
import type { Query } from '@domain/core/query/query'
import type { RecordFields, StoredRecord } from '@domain/core/records/collection'
import { businessCollection } from '@domain/core/tenancy/business'
import { userFailuresQuery } from '@domain/failures/queries'
import { snoozeCollection } from '@domain/needsMe/records'
import { notificationPrefCollection } from '@domain/push/records'
import { ticketsQuery } from '@domain/tickets/queries'
import { readMembership } from '@functions/core/commands/requirePermission'
import { deleteDocuments } from '@functions/core/database/deleteDocuments'
import { readRecord } from '@functions/core/database/readRecords'
import { runTransaction } from '@functions/core/database/runTransaction'
import { defineJob, type JobContext } from '@functions/core/jobs/job'
import { assignedTasksQuery, attendedEventsQuery, restrictedAttachmentsQuery } from './queries'

/** What a user keeps within one business, and nobody else can read. */
const PERSONAL_COLLECTIONS = [
  aiRunCollection,
  notificationPrefCollection,
  readMarkerCollection,
  snoozeCollection,
]

/** Takes a former staff member off the business's records, and deletes their personal ones. */
export const unassignWorkJob = defineJob({
  kind: 'unassignWork',
  payloadSchema: z.object({ userId: z.string() }),
  isIdempotent: true,
  async run({ userId }, context) {
    const hasRejoined = await readMembership(context.server.firestore, context.businessId, userId)
    if (hasRejoined) return
    await removeReferences(context, userId)
    await transferFailures(context, userId)
    await deletePersonalRecords(context, userId)
  },
})

async function removeReferences(context: JobContext, userId: string): Promise<void> {
  const { businessId } = context
  const omitUser = (userIds: string[]): string[] => userIds.filter((id) => id !== userId)
  await updateMatches(context, ticketsQuery({ businessId, assigneeId: userId }), () => ({
    assigneeId: null,
  }))
  await updateMatches(context, assignedTasksQuery({ businessId, assigneeId: userId }), () => ({
    assigneeId: null,
  }))
  await updateMatches(
    context,
    attendedEventsQuery({ businessId, attendeeIds: userId }),
    (event) => ({ attendeeIds: omitUser(event.attendeeIds) }),
  )
  await updateMatches(
    context,
    conversationsQuery({ businessId, kind: 'team', participantIds: userId }),
    (conversation) => ({ participantIds: omitUser(conversation.participantIds) }),
  )
  await updateMatches(
    context,
    restrictedAttachmentsQuery({ businessId, readerIds: userId }),
    (attachment) => ({ readerIds: omitUser(attachment.readerIds ?? []) }),
  )
}

/** A failure must still reach a person, so the owner takes over the notices. */
async function transferFailures(context: JobContext, userId: string): Promise<void> {
  const { server, businessId } = context
  const business = await readRecord(server.firestore, businessId, businessCollection, businessId)
  if (!business || business.ownerId === userId) return
  await updateMatches(context, userFailuresQuery({ businessId, userId }), () => ({
    userId: business.ownerId,
  }))
}

/** Updates the first page of `query` until it is empty, so `getChanges` must end the match. */
async function updateMatches<R extends StoredRecord>(
  { server, businessId }: JobContext,
  query: Query<R>,
  getChanges: (record: R) => NoInfer<Partial<RecordFields<R>>>,
): Promise<void> {
  let updatedCount: number
  do {
    updatedCount = await runTransaction(server.firestore, businessId, async (transaction) => {
      const records = await transaction.loadQuery(query)
      for (const record of records) {
        transaction.update(query.collection, record.id, getChanges(record))
      }
      return records.length
    })
  } while (updatedCount === query.limit)
}

async function deletePersonalRecords(
  { server, businessId }: JobContext,
  userId: string,
): Promise<void> {
  for (const { name } of PERSONAL_COLLECTIONS) {
    const ownDocuments = server.firestore.collection(name).where('userId', '==', userId)
    await deleteDocuments(ownDocuments.where('businessId', '==', businessId))
  }
}
