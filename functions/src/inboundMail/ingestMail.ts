import { businessRecordSchema, defineCollection } from '@domain/core/records/collection'
import { businessCollection } from '@domain/core/tenancy/business'
import {
  getMessageCollection,
  MESSAGE_COLLECTIONS,
  messageLinkSchema,
} from '@domain/mailThreads/threadMessage'
import { createAttachment, writeAttachmentFile } from '@functions/attachments/storeAttachment'
import { deriveId } from '@functions/core/database/deriveId'
import { runTransaction } from '@functions/core/database/runTransaction'
import type { Transaction } from '@functions/core/database/Transaction'
import type { ServerAdapters } from '@functions/core/server'
import { loadMessage } from '@functions/mail/loadMessage'
import { getOriginMarker } from '@functions/mail/ownHeaders'
import type { WebhookResult } from '@functions/webhooks/webhookSource'
import { parseMail } from './parsing/parseMail'
import { prepareMessage } from './prepareMessage'
import { recordBounce } from './recordBounce'
import { claimThreadKeys } from './resolveThread'
import { routeMessage } from './routeMessage'

/** Holds a 20 MiB file in base64, and is below the 32 MB that a function accepts. */
export const MAX_MAIL_BYTES = 30 * 1024 * 1024

/** Has the id of its message and outlives it, so that a redelivery cannot undo a deletion. */
export const mailReceiptCollection = defineCollection({
  name: 'mailReceipts',
  noun: 'message',
  isPrivate: true,
  schema: businessRecordSchema.extend({ threadKind: messageLinkSchema.shape.threadKind }),
})

/** Stores one raw mail exactly once, and returns its message. */
export async function ingestMail(
  server: ServerAdapters,
  businessId: string,
  source: Buffer,
): Promise<WebhookResult> {
  const mail = await parseMail(source)
  const isOwnMail = mail.originMarker === getOriginMarker(businessId) && mail.kind !== 'bounce'
  if (isOwnMail) return { ignored: true }

  const id = deriveId(businessId, 'mail', mail.fingerprint)
  const duplicate = await runTransaction(server.firestore, businessId, (transaction) =>
    findDuplicate(transaction, id),
  )
  if (duplicate) return duplicate

  const { fields, files } = await prepareMessage(mail, id)
  const storedFiles = await Promise.all(
    files.map((file) => writeAttachmentFile(server, businessId, file)),
  )
  return runTransaction(server.firestore, businessId, async (transaction) => {
    await transaction.loadAll([
      [mailReceiptCollection, id],
      [businessCollection, businessId],
    ])
    const concurrentDuplicate = await findDuplicate(transaction, id)
    if (concurrentDuplicate) return concurrentDuplicate

    for (const file of storedFiles) createAttachment(transaction, file)
    const thread = await routeMessage(transaction, mail, id, fields)
    if (mail.bounce?.isFailure) await recordBounce(transaction, mail.bounce)
    await claimThreadKeys(transaction, mail, thread, id)
    transaction.create(mailReceiptCollection, id, { threadKind: thread.kind })
    return { collection: MESSAGE_COLLECTIONS[thread.kind].name, id }
  })
}

async function findDuplicate(
  transaction: Transaction,
  id: string,
): Promise<WebhookResult | undefined> {
  const receipt = await transaction.load(mailReceiptCollection, id)
  if (!receipt) return undefined
  const { threadKind } = receipt
  const message = await loadMessage(transaction, { threadKind, messageId: id })
  const collection = message ? getMessageCollection(message) : MESSAGE_COLLECTIONS[threadKind]
  return { collection: collection.name, id }
}
