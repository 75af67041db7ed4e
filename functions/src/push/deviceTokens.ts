import type { Firestore } from 'firebase-admin/firestore'
import { z } from 'zod'
import { PAGE_SIZE } from '@domain/core/query/query'
import { parseOrRefuse } from '@domain/core/refusal'
import { idSchema } from '@domain/core/values/ids'
import { deviceTokenCollection } from '@domain/push/records'
import {
  getClientAddress,
  getRequestBody,
  withErrorResponses,
  type HttpHandler,
} from '@functions/core/http/httpHandler'
import { parseJsonBody } from '@functions/core/http/parseJsonBody'
import { createRateLimiter } from '@functions/core/limits/rateLimiter'

const MAX_REVOCATIONS_PER_MINUTE = 120
const MAX_REVOCATION_BYTES = 4096

const revocationSchema = z.object({ id: idSchema, token: z.string() })

/**
 * Keeps only the latest document with `token`, so a phone that changes user stops getting the
 * previous user's pushes. Stored write times decide, because triggers run in any order.
 */
export async function removeSupersededTokens(firestore: Firestore, token: string): Promise<void> {
  const { docs } = await firestore
    .collection(deviceTokenCollection.name)
    .where('token', '==', token)
    .limit(PAGE_SIZE)
    .get()
  const [, ...superseded] = [...docs].sort((a, b) => (a.updateTime > b.updateTime ? -1 : 1))
  await Promise.all(superseded.map((snapshot) => snapshot.ref.delete()))
}

/**
 * Removes a device token after its user has signed out, perhaps offline. There is no ID token any
 * more, so the phone proves that the document is its own by its random id and its token.
 */
export function createRevocationHandler(firestore: Firestore): HttpHandler {
  const limiter = createRateLimiter(MAX_REVOCATIONS_PER_MINUTE)
  return withErrorResponses(async (request, response) => {
    await limiter.consume(getClientAddress(request))
    const body = parseJsonBody(getRequestBody(request, MAX_REVOCATION_BYTES))
    const { id, token } = parseOrRefuse(revocationSchema, body)
    const snapshot = await firestore.collection(deviceTokenCollection.name).doc(id).get()
    if (snapshot.get('token') === token) await snapshot.ref.delete()
    response.sendStatus(204)
  })
}
