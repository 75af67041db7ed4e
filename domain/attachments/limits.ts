import { z } from 'zod'
import type { RecordReference } from '@domain/core/records/collection'
import { Refusal } from '@domain/core/refusal'
import { idSchema } from '@domain/core/values/ids'
import { attachmentCollection } from './records'

export const MAX_ATTACHMENT_BYTES = 20 * 1024 * 1024
export const MAX_ATTACHMENT_COUNT = 10
export const ATTACHMENT_COUNT_MESSAGE = `A message can have at most ${MAX_ATTACHMENT_COUNT} attachments.`

export const attachmentIdsSchema = z
  .array(idSchema)
  .max(MAX_ATTACHMENT_COUNT, ATTACHMENT_COUNT_MESSAGE)
  .overwrite((ids) => [...new Set(ids)])

export function requireAttachmentSize(fileName: string, sizeBytes: number): void {
  if (sizeBytes > MAX_ATTACHMENT_BYTES) {
    throw new Refusal('invalid-argument', `“${fileName}” is larger than 20 MB.`)
  }
}

/** The `listReads` entries of a command that names `attachmentIds`. */
export function listAttachmentReferences(attachmentIds: string[]): RecordReference[] {
  return attachmentIds.map((id) => [attachmentCollection, id])
}
