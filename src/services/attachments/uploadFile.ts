import type { UploadResult } from 'expo-file-system'
import { z } from 'zod'
import { BINARY_MIME } from '@domain/attachments/fileMetadata'
import { InternalError } from '@domain/core/errors/InternalError'
import { Refusal, refusalCodeSchema } from '@domain/core/refusal'
import { UnreachableError, type UploadRequest } from '@/store/Backend'
import { parseStoredJson } from '@/store/UserStorage'
import { getLocalFile } from './localFiles'
import { getUploadUrl } from './urls'

/** These failures are transient, so the upload is retried. */
const UNREACHABLE_STATUSES = [401, 408, 429, 502, 503, 504]

const refusalSchema = z.object({
  code: refusalCodeSchema,
  error: z.string(),
  /** Set for a daily limit. */
  retryAfterSeconds: z.number().optional(),
})

interface UploadCredentials {
  functionsOrigin: string
  userId: string
  idToken: string
}

/** Streams a local file to the `attachments` function. It rejects like any `Backend` request. */
export async function uploadFile(
  { functionsOrigin, userId, idToken }: UploadCredentials,
  { businessId, attachment, signal, onProgress }: UploadRequest,
): Promise<void> {
  const file = getLocalFile(userId, attachment)
  if (!file.exists) {
    const message = `“${attachment.fileName}” is no longer on this phone. Attach it again.`
    throw new Refusal('not-found', message)
  }
  const result = await file
    .upload(getUploadUrl(functionsOrigin, businessId, attachment), {
      httpMethod: 'PUT',
      // With the file's own type, Cloud Functions would parse the body of a JSON or text file.
      headers: { Authorization: `Bearer ${idToken}`, 'Content-Type': BINARY_MIME },
      signal,
      onProgress: ({ bytesSent }) => onProgress(bytesSent / Math.max(attachment.sizeBytes, 1)),
    })
    .catch(() => Promise.reject(new UnreachableError()))
  if (result.status !== 200) throw createUploadError(result)
}

function createUploadError({ status, body }: UploadResult): Error {
  const refusal = parseStoredJson(refusalSchema, body)
  const isTransient = UNREACHABLE_STATUSES.includes(status) && !refusal?.retryAfterSeconds
  if (isTransient) return new UnreachableError()
  if (refusal) return new Refusal(refusal.code, refusal.error)
  return new InternalError(`The upload failed with HTTP status ${status}`)
}
