import { z } from 'zod'
import {
  businessRecordSchema,
  defineCollection,
  type RecordOf,
} from '@domain/core/records/collection'
import { businessCollection } from '@domain/core/tenancy/business'
import { HOUR_MS } from '@domain/core/values/time'
import type { Member } from '@domain/members/records'
import { deleteDocuments } from '@functions/core/database/deleteDocuments'
import { deriveId } from '@functions/core/database/deriveId'
import { readRecord } from '@functions/core/database/readRecords'
import { runTransaction } from '@functions/core/database/runTransaction'
import type { Transaction } from '@functions/core/database/Transaction'
import {
  CLAIM_DURATION_MS,
  defineJob,
  jobCollection,
  queueJob,
  type Job,
  type JobContext,
} from '@functions/core/jobs/job'
import { markEmailErased } from '@functions/members/memberEmails'
import { pushJob } from '@functions/push/pushJob'
import { collectDetails, listSharedValues } from './collectDetails'
import { runStep } from './erasureStep'
import { listMentionSteps } from './mentionSteps'
import { createPerson, personSchema } from './person'
import { listRecordSteps } from './recordSteps'
import { createRedactors } from './Redactor'

/** An unfinished erasure. The person's details are here because a job's payload outlives the job. */
export const erasureCollection = defineCollection({
  name: 'erasures',
  noun: 'member',
  isPrivate: true,
  schema: businessRecordSchema.extend({
    person: personSchema,
    /** Null until the details on the person's records have been collected. */
    sharedValues: z.array(z.string()).nullable().default(null),
    stepIndex: z.int().default(0),
    lastId: z.string().nullable().default(null),
  }),
})
type Erasure = RecordOf<typeof erasureCollection>

const payloadSchema = z.object({ erasureId: z.string(), memberIds: z.array(z.string()) })

/** It runs once more after the erasure has ended, for writes that were in flight. */
export const erasureJob: Job<z.infer<typeof payloadSchema>, boolean> = defineJob({
  kind: 'erasePersonalData',
  payloadSchema,
  isIdempotent: true,

  /** Resolves with whether phones may hold something that it erased. */
  async run({ erasureId, memberIds }, context) {
    const { firestore } = context.server
    const erasure = await readRecord(firestore, context.businessId, erasureCollection, erasureId)
    if (erasure)
      await continueErasure(
        context,
        erasure.sharedValues ? erasure : await saveDetails(context, erasure),
      )
    const hasErased = erasure !== undefined || (await eraseLateRecords(context, memberIds))
    await deleteEndedPushJobs(context)
    return hasErased
  },

  async recordOutcome(payload, transaction, failureReason, hasErased) {
    const business = await transaction.load(businessCollection, transaction.businessId)
    if (!business) return
    if (failureReason !== null)
      return queueJob(transaction, erasureJob, payload, { delayMs: HOUR_MS })
    if (hasErased)
      transaction.update(businessCollection, business.id, {
        erasureCount: business.erasureCount + 1,
      })
    if (!(await transaction.load(erasureCollection, payload.erasureId))) return
    transaction.delete(erasureCollection, payload.erasureId)
    queueJob(transaction, erasureJob, payload, { delayMs: CLAIM_DURATION_MS })
  },
})

/** Starts the erasure of `member`, which the transaction has deleted. */
export async function startErasure(transaction: Transaction, member: Member): Promise<void> {
  const person = createPerson(member)
  const erasureId = deriveId(member.businessId, 'erasure', member.id, String(member.createdAt))
  await Promise.all(
    person.emails.map((email) => markEmailErased(transaction, email, transaction.now)),
  )
  transaction.create(erasureCollection, erasureId, { person })
  queueJob(transaction, erasureJob, { erasureId, memberIds: person.memberIds })
}

async function saveDetails(
  { server: { firestore }, businessId }: JobContext,
  erasure: Erasure,
): Promise<Erasure> {
  const person = await collectDetails(firestore, businessId, erasure.person)
  const sharedValues = await listSharedValues(firestore, businessId, person, erasure.createdAt)
  const emails = person.emails.filter((email) => !sharedValues.includes(email))
  return runTransaction(firestore, businessId, async (transaction) => {
    await transaction.load(erasureCollection, erasure.id)
    await Promise.all(emails.map((email) => markEmailErased(transaction, email, erasure.createdAt)))
    return transaction.update(erasureCollection, erasure.id, {
      person: { ...person, emails },
      sharedValues,
    })
  })
}

async function continueErasure(
  { server: { firestore, attachmentStore }, businessId }: JobContext,
  erasure: Erasure,
): Promise<void> {
  const { id, person, sharedValues, createdAt: erasedAt } = erasure
  const context = { person, erasedAt, redactors: createRedactors(person, sharedValues ?? []) }
  const steps = [
    ...listRecordSteps(context, businessId),
    ...listMentionSteps(context, attachmentStore),
  ]
  for (const [stepIndex, step] of steps.entries()) {
    if (stepIndex < erasure.stepIndex) continue
    const afterId = stepIndex === erasure.stepIndex ? erasure.lastId : null
    await runStep(firestore, businessId, { ...step, afterId }, (lastId) =>
      runTransaction(firestore, businessId, async (transaction) => {
        await transaction.load(erasureCollection, id)
        transaction.update(erasureCollection, id, { stepIndex, lastId })
      }),
    )
  }
}

/** Returns whether it changed a record. */
async function eraseLateRecords(
  { server: { firestore }, businessId }: JobContext,
  memberIds: string[],
): Promise<boolean> {
  const person = personSchema.parse({ memberIds })
  const context = { person, erasedAt: Date.now(), redactors: createRedactors(person, []) }
  let hasChanges = false
  for (const step of listRecordSteps(context, businessId)) {
    if (await runStep(firestore, businessId, step)) hasChanges = true
  }
  return hasChanges
}

/** A push can quote the person without naming them, and an ended job has no further use. */
function deleteEndedPushJobs({ server, businessId }: JobContext): Promise<void> {
  const jobs = server.firestore.collection(jobCollection.name).where('businessId', '==', businessId)
  return deleteDocuments(jobs.where('kind', '==', pushJob.kind).where('dueAt', '==', null))
}
