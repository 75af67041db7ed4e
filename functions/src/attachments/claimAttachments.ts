import {
  attachmentIdsSchema,
  listAttachmentReferences,
  requireAttachmentSize,
} from '@domain/attachments/limits'
import {
  attachmentCollection,
  canReadAttachment,
  type Attachment,
} from '@domain/attachments/records'
import { parseOrRefuse, Refusal } from '@domain/core/refusal'
import type { Transaction } from '@functions/core/database/Transaction'
import { queueFileDeletion } from './deleteFiles'

export interface AttachmentClaim {
  /** The user or chat visitor who sends the message. */
  claimerId: string
  /** The only users who may read the message. All of the staff by default. */
  readerIds?: string[] | null
  /** Also accepts files of other messages that the claimer can read. Only for staff. */
  canForward?: boolean
}

/** Assigns the attachments to one new message, or refuses. */
export async function claimAttachments(
  transaction: Transaction,
  attachmentIds: string[],
  claim: AttachmentClaim,
): Promise<Attachment[]> {
  const uniqueIds = parseOrRefuse(attachmentIdsSchema, attachmentIds)
  await transaction.loadAll(listAttachmentReferences(uniqueIds))
  return uniqueIds.map((id) => {
    const attachment = transaction.get(attachmentCollection, id)
    if (!canClaim(attachment, claim)) {
      throw new Refusal('permission-denied', 'You do not have access to this attachment.')
    }
    requireAttachmentSize(attachment.fileName, attachment.sizeBytes)
    return transaction.update(attachmentCollection, id, {
      readerIds: mergeReaderIds(attachment.readerIds, claim.readerIds ?? null),
      claimDueAt: null,
      referenceCount: attachment.referenceCount + 1,
    })
  })
}

function canClaim(attachment: Attachment, { claimerId, canForward }: AttachmentClaim): boolean {
  if (attachment.referenceCount === 0) return attachment.uploaderId === claimerId
  return canForward === true && canReadAttachment(attachment, claimerId)
}

function mergeReaderIds(first: string[] | null, second: string[] | null): string[] | null {
  return first && second && [...new Set([...first, ...second])]
}

/** Releases the attachments of one deleted message, and deletes those that no other one lists. */
export async function releaseAttachments(
  transaction: Transaction,
  attachmentIds: string[],
): Promise<void> {
  await transaction.loadAll(listAttachmentReferences(attachmentIds))
  const unusedPaths: string[] = []
  for (const id of new Set(attachmentIds)) {
    const attachment = transaction.find(attachmentCollection, id)
    if (!attachment) continue
    const referenceCount = attachment.referenceCount - 1
    if (referenceCount > 0) {
      transaction.update(attachmentCollection, id, { referenceCount })
    } else {
      transaction.delete(attachmentCollection, id)
      unusedPaths.push(attachment.storagePath)
    }
  }
  queueFileDeletion(transaction, unusedPaths)
}
