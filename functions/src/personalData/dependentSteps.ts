import { aiRunCollection } from '@domain/ai/records'
import { chatMessageCollection } from '@domain/chat/records'
import type { Collection } from '@domain/core/records/collection'
import { failureCollection } from '@domain/failures/records'
import { listMessageAttachmentIds, type MailMessage } from '@domain/mail/records'
import { activityCollection } from '@domain/members/records'
import { snoozeCollection } from '@domain/needsMe/records'
import { taskCollection } from '@domain/tasks/records'
import { releaseAttachments } from '@functions/attachments/claimAttachments'
import { erasedMessageCollection, isMessageErased } from '@functions/chat/erasedMessages'
import type { ScanFilter } from '@functions/core/database/scanRecords'
import { defineStep, type ErasureContext, type ErasureStep } from './erasureStep'

/** The steps for everything that points to one of the person's records `ids`. */
export function listReferenceSteps({ redactors }: ErasureContext, ids: string[]): ErasureStep[] {
  return [
    { collection: activityCollection, filter: ['refId', ids] },
    { collection: failureCollection, filter: ['refId', ids] },
    { collection: snoozeCollection, filter: ['refId', ids] },
    { collection: aiRunCollection, filter: ['link.id', ids] },
    defineStep({
      collection: taskCollection,
      filter: ['link.id', ids],
      erase: ({ id, title, link }, transaction) =>
        transaction.migrate(taskCollection, id, {
          title: redactors.subject.redact(title),
          link: link?.kind === 'order' || link?.kind === 'deal' ? link : null,
        }),
    }),
  ]
}

export function createMailMessageStep(
  collection: Collection<MailMessage>,
  filter: ScanFilter,
): ErasureStep {
  return defineStep({
    collection,
    filter,
    async erase(message, transaction) {
      transaction.delete(collection, message.id)
      await releaseAttachments(transaction, listMessageAttachmentIds(message))
    },
  })
}

export function createChatMessageStep(conversationIds: string[]): ErasureStep {
  return defineStep({
    collection: chatMessageCollection,
    filter: ['conversationId', conversationIds],
    async erase({ id, isFromCustomer, attachmentIds }, transaction) {
      transaction.delete(chatMessageCollection, id)
      await releaseAttachments(transaction, attachmentIds)
      if (isFromCustomer && !(await isMessageErased(transaction, id))) {
        transaction.create(erasedMessageCollection, id, {})
      }
    },
  })
}
