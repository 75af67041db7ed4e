import { aiRunCollection } from '@domain/ai/records'
import { connectionCollection } from '@domain/connections/records'
import type { Collection, RecordFields, StoredRecord } from '@domain/core/records/collection'
import { dealCollection } from '@domain/deals/records'
import { eventCollection } from '@domain/events/records'
import { failureCollection } from '@domain/failures/records'
import { activityCollection, memberCollection } from '@domain/members/records'
import { taskCollection } from '@domain/tasks/records'
import { queueFileDeletion } from '@functions/attachments/deleteFiles'
import { deleteChatMessagesJob } from '@functions/chat/commandHandlers'
import type { AttachmentStore } from '@functions/core/AttachmentStore'
import { receiptCollection } from '@functions/core/commands/receipts'
import { jobCollection } from '@functions/core/jobs/job'
import { sentCopyJob } from '@functions/mail/sentCopyJob'
import { defineStep, type ErasureContext, type ErasureStep } from './erasureStep'
import { listMessageMentionSteps } from './messageMentionSteps'
import { Redactor } from './Redactor'

const NEUTRAL_REFUSAL = 'This change was not saved.'

/** The steps for records that are not the person's, but may quote them. Each reads a whole collection. */
export function listMentionSteps(context: ErasureContext, store: AttachmentStore): ErasureStep[] {
  const { person, erasedAt } = context
  const { identity } = context.redactors
  // Nothing of value is lost with a job or a receipt's key, so a shared detail counts there too.
  const anyContact = new Redactor({ emails: person.emails, phones: person.phones })

  function createTextStep<R extends StoredRecord>(
    collection: Collection<R>,
    getTexts: (record: R) => NoInfer<Partial<RecordFields<R>>>,
  ): ErasureStep {
    return defineStep({
      collection,
      isAffected: (record) => identity.isFoundIn(getTexts(record)),
      erase: (record, transaction) =>
        transaction.migrate(collection, record.id, identity.redact(getTexts(record))),
    })
  }

  const steps: ErasureStep[] = [
    createSentCopyStep(anyContact, store),
    defineStep({
      collection: jobCollection,
      isAffected: ({ kind, payload, dueAt }) =>
        (anyContact.isFoundIn(payload) || identity.isFoundIn(payload)) &&
        (dueAt === null || kind !== deleteChatMessagesJob.kind),
    }),
    createTextStep(taskCollection, ({ title }) => ({ title })),
    createTextStep(dealCollection, ({ title }) => ({ title })),
    createTextStep(eventCollection, ({ title, location }) => ({ title, location })),
    createTextStep(failureCollection, ({ title, reason }) => ({ title, reason })),
    createTextStep(connectionCollection, ({ lastError }) => ({ lastError })),
    createTextStep(memberCollection, ({ notes }) => ({ notes })),
    createTextStep(activityCollection, ({ summary }) => ({ summary })),
    defineStep({
      collection: aiRunCollection,
      // A digest can paraphrase what the person wrote.
      isAffected: (run) => run.tool === 'dailyDigest' || identity.isFoundIn(run),
    }),
    ...listMessageMentionSteps(context),
    createReceiptStep(anyContact),
  ]
  return steps.map((step) => ({
    ...step,
    isAffected: (record, transaction) =>
      record.createdAt <= erasedAt && (step.isAffected?.(record, transaction) ?? true),
  }))
}

/** A sent mail is in the file store until its job has put it in the mailbox. */
function createSentCopyStep(redactor: Redactor, store: AttachmentStore): ErasureStep {
  const getPath = (payload: unknown): string => sentCopyJob.payloadSchema.parse(payload).storagePath
  return defineStep({
    collection: jobCollection,
    filter: ['kind', [sentCopyJob.kind]],
    isAffected: async ({ payload, dueAt }) =>
      dueAt !== null && redactor.isFoundIn(String(await store.read(getPath(payload)))),
    erase({ id, payload }, transaction) {
      transaction.delete(jobCollection, id)
      queueFileDeletion(transaction, [getPath(payload)])
    },
  })
}

/** An SMS thread's id holds its number. Any refusal but a conflict can quote part of an input. */
function createReceiptStep(redactor: Redactor): ErasureStep {
  return defineStep({
    collection: receiptCollection,
    isAffected: ({ written, deleted, refusal }) =>
      refusal
        ? !refusal.isConflict && refusal.message !== NEUTRAL_REFUSAL
        : redactor.isFoundIn([written, deleted]),
    erase: ({ id, written, deleted, refusal }, transaction) =>
      transaction.update(receiptCollection, id, {
        written: written.filter((key) => !redactor.isFoundIn(key)),
        deleted: deleted.filter((key) => !redactor.isFoundIn(key)),
        refusal: refusal && { ...refusal, message: NEUTRAL_REFUSAL },
      }),
  })
}
