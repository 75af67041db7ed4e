import { z } from 'zod'
import { chatMessageCollection, conversationCollection } from '@domain/chat/records'
import type { Collection, StoredRecord } from '@domain/core/records/collection'
import { emailMessageCollection } from '@domain/inbox/records'
import { listMessageAttachmentIds, type MailMessage } from '@domain/mail/records'
import { ticketMessageCollection } from '@domain/tickets/records'
import { releaseAttachments } from '@functions/attachments/claimAttachments'
import type { Transaction } from '@functions/core/database/Transaction'
import { migrateDocument } from '@functions/core/jobs/backfill'
import { defineJob, queueJob } from '@functions/core/jobs/job'
import { searchBackfills } from '@functions/search/backfills'
import { defineStep, type ErasureContext, type ErasureStep } from './erasureStep'
import type { Redactor } from './Redactor'

const ERASED_TEXT = 'This message was erased.'
const ERASED_CONTENT: Partial<MailMessage> = {
  fromName: '',
  originalSender: null,
  body: ERASED_TEXT,
  replyText: ERASED_TEXT,
  isErased: true,
  attachmentIds: [],
  inlineAttachmentIds: [],
  fullBodyAttachmentId: null,
}

export const rebuildMessageIndexJob = defineJob({
  kind: 'rebuildMessageIndex',
  payloadSchema: z.object({ collectionName: z.string(), threadId: z.string() }),
  isIdempotent: true,
  async run({ collectionName, threadId }, { server, businessId }) {
    const backfill = searchBackfills.find(({ collection }) => collection.name === collectionName)
    if (backfill) await migrateDocument(server, backfill, businessId, threadId)
  },
})

/** The steps that remove the person from the messages of other people's threads and of team chats. */
export function listMessageMentionSteps(context: ErasureContext): ErasureStep[] {
  const { contact, identity } = context.redactors
  return [
    createMailStep(ticketMessageCollection, context),
    createMailStep(emailMessageCollection, context),
    defineStep({
      collection: chatMessageCollection,
      async isAffected({ text, conversationId }, transaction) {
        if (!identity.isFoundIn(text)) return false
        const conversation = await transaction.load(conversationCollection, conversationId)
        return conversation?.kind === 'team' || contact.isFoundIn(text)
      },
      async erase(message, transaction) {
        transaction.update(chatMessageCollection, message.id, {
          text: identity.redact(message.text),
        })
        await redactThread(transaction, chatMessageCollection, message, identity)
      },
    }),
  ]
}

/** Outside a note, a name alone may be someone else's, so the mail must have a contact detail. */
function createMailStep(
  collection: Collection<MailMessage>,
  { redactors: { contact, identity } }: ErasureContext,
): ErasureStep {
  return defineStep({
    collection,
    isAffected: (message) => (message.direction === 'note' ? identity : contact).isFoundIn(message),
    async erase(message, transaction) {
      const { id, from, originalSender, replyTo, kind } = message
      const isOwnMessage = kind === 'bounce' || contact.isFoundIn([from, originalSender])
      const redacted = transaction.update(collection, id, {
        ...identity.redact(message),
        ...(contact.isFoundIn(replyTo) && { replyTo: null }),
        ...(isOwnMessage && ERASED_CONTENT),
        htmlAttachmentId: null,
      })
      const keptIds = listMessageAttachmentIds(redacted)
      await releaseAttachments(
        transaction,
        listMessageAttachmentIds(message).filter((fileId) => !keptIds.includes(fileId)),
      )
      await redactThread(transaction, collection, message, identity, isOwnMessage)
    },
  })
}

/** Updates what a thread has copied from `message`: subject, preview, participants and search index. */
async function redactThread(
  transaction: Transaction,
  collection: Collection,
  message: StoredRecord,
  redactor: Redactor,
  isErased = false,
): Promise<void> {
  const { threadCollection, threadId = '' } = collection.getIndexedMessage?.(message) ?? {}
  const thread = threadCollection && (await transaction.load(threadCollection, threadId))
  if (!thread) return
  // A thread does not record which message its preview is from.
  transaction.migrate(threadCollection, threadId, {
    ...redactor.redact(thread),
    ...(isErased && { preview: '' }),
  })
  queueJob(transaction, rebuildMessageIndexJob, { collectionName: threadCollection.name, threadId })
}
