import { RateLimiterMemory } from 'rate-limiter-flexible'
import { Refusal } from '@domain/core/refusal'

export interface RateLimiter {
  /** Counts a request, and returns false if `key` is past its limit. */
  tryConsume(key: string): Promise<boolean>
  /** Counts a request, and refuses if `key` is past its limit. */
  consume(key: string): Promise<void>
}

/** Limits requests in one instance's memory, before they cost a database read. */
export function createRateLimiter(maxRequestsPerMinute: number): RateLimiter {
  const limiter = new RateLimiterMemory({ points: maxRequestsPerMinute, duration: 60 })

  function tryConsume(key: string): Promise<boolean> {
    return limiter.consume(key).then(
      () => true,
      () => false,
    )
  }

  async function consume(key: string): Promise<void> {
    if (await tryConsume(key)) return
    throw new Refusal('resource-exhausted', 'Too many requests. Try again in a minute.')
  }

  return { tryConsume, consume }
}

interface ClientRateLimiter {
  consume(clientAddress: string, businessId: string): Promise<void>
}

/**
 * Limits each client address, so that an unauthenticated caller cannot exhaust a business's limit.
 * `toAllBusinesses` keeps a client from lifting its limit by varying the business id.
 */
export function createClientRateLimiter(
  maxRequestsPerMinute: Record<'toOneBusiness' | 'toAllBusinesses', number>,
): ClientRateLimiter {
  const businessLimiter = createRateLimiter(maxRequestsPerMinute.toOneBusiness)
  const totalLimiter = createRateLimiter(maxRequestsPerMinute.toAllBusinesses)
  return {
    async consume(clientAddress, businessId) {
      await totalLimiter.consume(clientAddress)
      await businessLimiter.consume(`${clientAddress} ${businessId}`)
    },
  }
}
