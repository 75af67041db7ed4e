import type { Response } from 'express'
import type { Request } from 'firebase-functions/https'
import { Refusal, type RefusalCode } from '@domain/core/refusal'
import { logError } from '../logError'

export type HttpHandler = (request: Request, response: Response) => Promise<void>

/** A response with a status for which `Refusal` has no code, such as 401 or 413. */
export class HttpError extends Error {
  readonly status: number

  constructor(status: number, message: string) {
    super(message)
    this.name = 'HttpError'
    this.status = status
  }
}

/** Unlike a rate limit, it lasts too long for a client to wait without telling its user. */
export class DailyLimitRefusal extends Refusal {
  readonly retryAfterSeconds: number

  constructor(message: string, retryAfterSeconds: number) {
    super('resource-exhausted', message)
    this.retryAfterSeconds = retryAfterSeconds
  }
}

const STATUS_BY_REFUSAL_CODE: Record<RefusalCode, number> = {
  'invalid-argument': 400,
  'permission-denied': 403,
  'not-found': 404,
  'already-exists': 409,
  'failed-precondition': 409,
  'resource-exhausted': 429,
}

/** Sends whatever `handle` throws as JSON: `{ error }`, with `code` for a `Refusal`. */
export function withErrorResponses(handle: HttpHandler): HttpHandler {
  return async (request, response) => {
    try {
      await handle(request, response)
    } catch (error) {
      if (error instanceof Refusal) {
        const status = STATUS_BY_REFUSAL_CODE[error.code]
        const retryAfterSeconds =
          error instanceof DailyLimitRefusal ? error.retryAfterSeconds : undefined
        if (status === 429) response.set('Retry-After', String(retryAfterSeconds ?? 60))
        response.status(status).json({ error: error.message, code: error.code, retryAfterSeconds })
      } else if (error instanceof HttpError) {
        response.status(error.status).json({ error: error.message })
      } else {
        logError(`${request.method} request failed`, error)
        response.status(500).json({ error: 'Internal server error' })
      }
    }
  }
}

/** Returns the request's bytes, or responds with 413 if there are more than `maxBytes`. */
export function getRequestBody(request: Request, maxBytes: number): Buffer {
  const body = request.rawBody ?? Buffer.alloc(0)
  if (body.length > maxBytes) {
    throw new HttpError(413, `The body has ${body.length} bytes; the limit is ${maxBytes}`)
  }
  return body
}

/** Google's front end appends the peer's address to `X-Forwarded-For`. Earlier ones can be forged. */
export function getClientAddress(request: Request): string {
  return request.get('X-Forwarded-For')?.split(',').at(-1)?.trim() ?? 'unknown'
}
