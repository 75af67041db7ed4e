import { z } from 'zod'
import { parseOrRefuse } from '@domain/core/refusal'
import { getMembershipId, membershipCollection } from '@domain/core/tenancy/membership'
import { HOUR_MS } from '@domain/core/values/time'
import { authorizeWooCommerce } from '@domain/wooCommerce/actions'
import { requireVerifiedEmail } from '@functions/connections/connectionLimits'
import {
  consumeSignInState,
  createSignInState,
  getSignInReturnUrl,
} from '@functions/connections/signInState'
import { handleAction } from '@functions/core/commands/handlers'
import { requirePermission } from '@functions/core/commands/requirePermission'
import { runTransaction } from '@functions/core/database/runTransaction'
import {
  getRequestBody,
  HttpError,
  withErrorResponses,
  type HttpHandler,
} from '@functions/core/http/httpHandler'
import { parseJsonBody } from '@functions/core/http/parseJsonBody'
import { consumeQuota, type Quota } from '@functions/core/limits/quota'
import type { ServerAdapters } from '@functions/core/server'
import { findShopUrl } from './api/findShopUrl'
import { connectShop } from './connectShop'

export const KEYS_FUNCTION_NAME = 'wooCommerceKeys'
const MAX_BODY_BYTES = 8 * 1024

/** Keeps the action from serving to scan other servers. */
const AUTHORIZATION_QUOTA: Quota = {
  name: 'shopAuthorizations',
  maxCount: 30,
  windowMs: HOUR_MS,
  message: 'Too many attempts to connect. Try again in an hour.',
}

const apiKeySchema = z.string().regex(/^\w{1,100}$/)
const keysSchema = z.object({
  /** The request is unsigned, so this single-use token is all that authenticates it. */
  user_id: z.string(),
  consumer_key: apiKeySchema,
  consumer_secret: apiKeySchema,
})

export const authorizeHandler = handleAction(
  authorizeWooCommerce,
  async ({ baseUrl: typedUrl, appUrl }, { server, businessId, caller }) => {
    const { userId } = caller
    requireVerifiedEmail(caller)
    await runTransaction(server.firestore, businessId, (transaction) =>
      consumeQuota(transaction, AUTHORIZATION_QUOTA, businessId),
    )
    const baseUrl = await findShopUrl(server.hostPolicy, typedUrl)
    return runTransaction(server.firestore, businessId, async (transaction) => {
      const { name } = await transaction.loadBusiness()
      const signIn = { kind: 'woocommerce', userId, appUrl, data: baseUrl } as const
      const token = createSignInState(transaction, server, signIn)
      const query = new URLSearchParams({
        // The approval page names the business that gets access.
        app_name: `Tilldesk (${name})`,
        scope: 'read_write',
        user_id: token,
        return_url: `${getSignInReturnUrl(server)}?state=${token}`,
        callback_url: `${server.getFunctionsOrigin()}/${KEYS_FUNCTION_NAME}`,
      })
      return { url: `${baseUrl}/wc-auth/v1/authorize?${query}` }
    })
  },
)

/** Receives the keys that WooCommerce creates on approval. It deletes them unless it gets 200. */
export function createKeysHandler(server: ServerAdapters): HttpHandler {
  return withErrorResponses(async (request, response) => {
    if (request.method !== 'POST') throw new HttpError(405, 'The method must be POST')
    const keys = parseOrRefuse(keysSchema, parseJsonBody(getRequestBody(request, MAX_BODY_BYTES)))
    const signIn = await consumeSignInState(server, 'woocommerce', keys.user_id, z.string())
    if (!signIn) throw new HttpError(401, 'user_id is not a valid token')
    const { businessId, userId, data: baseUrl } = signIn

    await runTransaction(server.firestore, businessId, async (transaction) => {
      await transaction.loadBusiness()
      const membership = await transaction.load(
        membershipCollection,
        getMembershipId(businessId, userId),
      )
      requirePermission(membership, 'manageConnections')
      await connectShop(transaction, server, {
        kind: 'woocommerce',
        secret: '',
        baseUrl,
        consumerKey: keys.consumer_key,
        consumerSecret: keys.consumer_secret,
      })
    })
    response.json({})
  })
}
