import type { Agent } from 'undici'
import { Refusal } from '@domain/core/refusal'
import { memoize } from '@domain/core/values/memoize'
import { resolveAllowedAddress, type HostPolicy } from './hostPolicy'

const MAX_RESPONSE_BYTES = 2 * 1024 * 1024

const loadAgent = memoize(async (policy: HostPolicy): Promise<Agent> => {
  const { Agent, buildConnector } = await import('undici')
  const connect = buildConnector({})
  return new Agent({
    maxResponseSize: MAX_RESPONSE_BYTES,
    // The TLS server name derives from `options.host`, which keeps the name that the owner typed.
    connect(options, callback) {
      resolveAllowedAddress(policy, options.hostname).then(
        (address) => connect({ ...options, hostname: address }, callback),
        (error: Error) => callback(error, null),
      )
    },
  })
})

/**
 * A `fetch` for addresses that an owner typed. It connects only where `policy` allows, follows no
 * redirect, and rejects with the policy's `Refusal` otherwise.
 */
export function createGuardedFetch(policy: HostPolicy): typeof fetch {
  return async (input, init) => {
    const options = { ...init, redirect: 'error', dispatcher: await loadAgent(policy) } as const
    try {
      return await fetch(input, options)
    } catch (error) {
      const { cause }: { cause?: unknown } = Object(error)
      throw cause instanceof Refusal ? cause : error
    }
  }
}
