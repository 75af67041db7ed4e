import { z } from 'zod'
import { saveConnection } from '@domain/connections/commands'
import { Refusal } from '@domain/core/refusal'
import { SECOND_MS } from '@domain/core/values/time'
import type { Order } from '@domain/orders/records'
import { handleCommand } from '@functions/core/commands/handlers'
import { createGuardedFetch } from '@functions/core/network/guardedFetch'
import { requireAllowedScheme } from '@functions/core/network/hostPolicy'
import { createSignature } from '@functions/core/security/signature'
import {
  defineStorefrontWriter,
  type ActionOutcome,
} from '@functions/orderActions/storefrontWriter'
import { convertStorefrontOrder, storefrontOrderSchema } from './order'

const TIMEOUT_MS = 30 * SECOND_MS
const RETRIED_CLIENT_STATUSES = [408, 429]

const errorBodySchema = z.object({ error: z.string().trim().min(1) })
/** The errors of `fetch` that occur before a connection exists. */
const connectErrorSchema = z.object({
  cause: z.object({
    code: z.enum(['ECONNREFUSED', 'EHOSTUNREACH', 'ENETUNREACH', 'UND_ERR_CONNECT_TIMEOUT']),
  }),
})

export const actionUrlHandler = handleCommand(saveConnection, (settings, { server }) => {
  if (settings.kind !== 'storefront' || !settings.actionUrl) return
  requireAllowedScheme(server.hostPolicy, settings.actionUrl)
})

/** Posts signed actions to the `actionUrl` of a storefront in Tilldesk's own format. */
export const actionUrlWriter = defineStorefrontWriter(
  'storefront',
  ({ actionUrl, secret }, server) => {
    if (!actionUrl) return undefined
    const guardedFetch = createGuardedFetch(server.hostPolicy)

    const postAction = (order: Order, action: object): Promise<ActionOutcome> => {
      const body = JSON.stringify({ ...action, orderId: order.sourceId })
      return guardedFetch(actionUrl, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          'X-Tilldesk-Signature': createSignature(secret, body),
        },
        body,
        signal: AbortSignal.timeout(TIMEOUT_MS),
      }).then((response) => readOutcome(response, order), getErrorOutcome)
    }

    return {
      isRefundIdempotent: true,
      fulfilOrder: (order, { id, trackingNumber, carrier }) =>
        postAction(order, {
          id,
          type: 'fulfil',
          trackingNumber: trackingNumber ?? undefined,
          carrier: carrier ?? undefined,
        }),
      cancelOrder: (order, { id }) => postAction(order, { id, type: 'cancel' }),
      refundOrder: (order, { id, amount, lines, reason, shouldRestock, isManual }) =>
        postAction(order, {
          id,
          type: 'refund',
          amount,
          lines:
            lines.length > 0
              ? lines.map(({ id, name, qty }) => ({ id: id ?? undefined, name, qty }))
              : undefined,
          reason: reason || undefined,
          shouldRestock,
          isManual,
        }),
      updateOrderAddress: (order, { id, lines }) =>
        postAction(order, { id, type: 'updateAddress', address: lines }),
    }
  },
)

async function readOutcome(response: Response, order: Order): Promise<ActionOutcome> {
  const { status } = response
  const body: unknown = await response.json().catch(() => undefined)
  if (response.ok) {
    const { data: event, error } = storefrontOrderSchema.safeParse(body)
    const field = error?.issues[0]?.path.join('.') || 'id'
    return event?.id === order.sourceId
      ? { status: 'confirmed', event: convertStorefrontOrder(event) }
      : { status: 'unknown', reason: `The shop’s answer is not this order: check its “${field}”.` }
  }
  const reason = `The shop answered with error ${status}.`
  if (status >= 500 || RETRIED_CLIENT_STATUSES.includes(status))
    return { status: 'unknown', reason }
  const error = errorBodySchema.safeParse(body).data?.error
  // Without `error`, the response may be a proxy's, and says nothing about an earlier attempt.
  return error
    ? { status: 'refused', reason: error }
    : { status: 'unsent', reason, isPermanent: true }
}

function getErrorOutcome(error: unknown): ActionOutcome {
  if (error instanceof Refusal) {
    return { status: 'unsent', reason: error.message, isPermanent: error.code !== 'not-found' }
  }
  return connectErrorSchema.safeParse(error).success
    ? { status: 'unsent', reason: 'The shop could not be reached.' }
    : { status: 'unknown', reason: 'The shop did not answer.' }
}
