import { businessRecordSchema, defineCollection } from '@domain/core/records/collection'
import { Refusal } from '@domain/core/refusal'
import { businessCollection } from '@domain/core/tenancy/business'
import {
  getMessageCollection,
  MESSAGE_COLLECTIONS,
  messageLinkSchema,
} from '@domain/mailThreads/threadMessage'
import { MAX_MEMBERSHIP_COUNT, staffQuery } from '@domain/staff/queries'
import { createAttachment, writeAttachmentFile } from '@functions/attachments/storeAttachment'
import { deriveId } from '@functions/core/database/deriveId'
import { runTransaction } from '@functions/core/database/runTransaction'
import type { Transaction } from '@functions/core/database/Transaction'
import type { ServerAdapters } from '@functions/core/server'
import { loadMessage } from '@functions/mail/loadMessage'
import { getOriginMarker } from '@functions/mail/ownHeaders'
import { isErasedSince } from '@functions/members/memberEmails'
import type { WebhookResult } from '@functions/webhooks/webhookSource'
import { identifySender, type ReceivedMail } from './identifySender'
import type { MailOrigin } from './mailOrigin'
import { IDENTIFYING_HEADERS, parseMail, type InboundMail } from './parsing/parseMail'
import { prepareMessage } from './prepareMessage'
import { recordBounce } from './recordBounce'
import { resolveThread } from './resolveThread'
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

/**
 * Stores one raw mail exactly once, and returns its message. It refuses only a webhook body that is
 * no mail at all.
 */
export async function ingestMail(
  server: ServerAdapters,
  businessId: string,
  source: Buffer,
  origin: MailOrigin = {},
): Promise<WebhookResult> {
  const parsedMail = await parseMail(source)
  if (!parsedMail.hasHeaders && origin.folder === undefined) {
    throw new Refusal(
      'invalid-argument',
      `body: Expected an RFC 5322 message with one of the headers ${IDENTIFYING_HEADERS.join(', ')}`,
    )
  }
  const { originMarker, kind, fingerprint } = parsedMail
  if (originMarker === getOriginMarker(businessId) && kind !== 'bounce') return { ignored: true }

  const id = deriveId(businessId, 'mail', fingerprint)
  const mail = await runTransaction(server.firestore, businessId, (transaction) =>
    screenMail(transaction, id, parsedMail, origin),
  )
  if (!('customer' in mail)) return mail

  const { fields, files } = await prepareMessage(mail, id, source, origin)
  const storedFiles = await Promise.all(
    files.map((file) => writeAttachmentFile(server, businessId, file)),
  )
  return runTransaction(server.firestore, businessId, async (transaction) => {
    const concurrentDuplicate = await findDuplicate(transaction, id)
    if (concurrentDuplicate) return concurrentDuplicate

    for (const file of storedFiles) createAttachment(transaction, file)
    const thread = await routeMessage(transaction, mail, { id, fields }, origin)
    if (mail.bounce?.isFailure) await recordBounce(transaction, mail.bounce)
    transaction.create(mailReceiptCollection, id, { threadKind: thread.kind })
    return { collection: MESSAGE_COLLECTIONS[thread.kind].name, id }
  })
}

/** Returns the mail with its sender identified, or the result if there is nothing to store. */
async function screenMail(
  transaction: Transaction,
  id: string,
  parsedMail: InboundMail,
  { folder, isOld, receivedAt }: MailOrigin,
): Promise<ReceivedMail | WebhookResult> {
  const [duplicate, staffAddresses] = await Promise.all([
    findDuplicate(transaction, id),
    loadStaffAddresses(transaction),
  ])
  if (duplicate) return duplicate
  const { senderAddresses } = transaction.getBusiness()
  const mail = await identifySender(parsedMail, { senderAddresses, staffAddresses })
  if (receivedAt && (await isErasedSince(transaction, mail.customer?.email, receivedAt))) {
    return { ignored: true }
  }
  if (folder !== 'sent') return mail
  // A mail to the business itself is read from the copy that it received.
  const isToOthers = mail.to.some((address) => !senderAddresses.includes(address))
  const isReply = isToOthers && !isOld && (await resolveThread(transaction, mail)) !== undefined
  return isReply ? mail : { ignored: true }
}

async function loadStaffAddresses(transaction: Transaction): Promise<string[]> {
  const query = staffQuery({ businessId: transaction.businessId, limit: MAX_MEMBERSHIP_COUNT })
  const staff = await transaction.loadQuery(query)
  return staff.map(({ email }) => email).filter((email) => email !== '')
}

/** Also loads the business, in the same round trip. */
async function findDuplicate(
  transaction: Transaction,
  id: string,
): Promise<WebhookResult | undefined> {
  await transaction.loadAll([
    [mailReceiptCollection, id],
    [businessCollection, transaction.businessId],
  ])
  const receipt = transaction.find(mailReceiptCollection, id)
  if (!receipt) return undefined
  const { threadKind } = receipt
  const message = await loadMessage(transaction, { threadKind, messageId: id })
  const collection = message ? getMessageCollection(message) : MESSAGE_COLLECTIONS[threadKind]
  return { collection: collection.name, id }
}
