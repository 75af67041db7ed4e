import { Router, type ErrorRequestHandler, type RequestHandler } from 'express'
import { z } from 'zod'
import { fetchLocal } from '../../client/fetchLocal'
import { READ_ONLY_SHOP_KEYS, SHOP_KEYS, formatAuthorization } from '../../client/wooCommerce'
import { createOrderRoutes } from './orderRoutes'
import { sendList } from './sendList'
import {
  ApiError,
  customerSchema,
  formatGmtTime,
  getResource,
  productSchema,
  type Shop,
} from './shopState'
import { createWebhookRoutes, deliverEvent } from './webhookRoutes'

const approvalSchema = z.object({
  app_name: z.string(),
  scope: z.literal('read_write'),
  user_id: z.string(),
  return_url: z.url(),
  // WooCommerce requires HTTPS here, which the local backend lacks.
  callback_url: z.url(),
})

const requireKeys: RequestHandler = (request, _response, next) => {
  const authorization = request.get('Authorization')
  if (authorization === formatAuthorization(READ_ONLY_SHOP_KEYS)) {
    if (request.method === 'GET') return next()
    throw new ApiError(
      401,
      'woocommerce_rest_authentication_error',
      'The API key provided does not have write permissions.',
    )
  }
  if (authorization === formatAuthorization(SHOP_KEYS)) return next()
  throw new ApiError(401, 'woocommerce_rest_cannot_view', 'Sorry, you cannot list resources.')
}

const sendError: ErrorRequestHandler = (error, _request, response, _next) => {
  const { status, code, message } =
    error instanceof ApiError ? error : new ApiError(400, 'rest_invalid_param', String(error))
  response.status(status).json({ code, message, data: { status } })
}

function createApiRoutes(shop: Shop): Router {
  return Router()
    .get('/', (_request, response) => {
      response.json({ namespace: 'wc/v3' })
    })
    .use(requireKeys)
    .use('/orders', createOrderRoutes(shop))
    .use('/webhooks', createWebhookRoutes(shop))
    .get('/refunds', (request, response) => {
      const refunds = shop.orders.flatMap((order) => order.refunds)
      sendList(request, response, refunds)
    })
    .get('/customers', (request, response) => sendList(request, response, shop.customers))
    .post('/customers', async ({ body }, response) => {
      const customer = customerSchema.parse({
        ...body,
        id: ++shop.lastId,
        date_created_gmt: formatGmtTime(),
      })
      shop.customers.push(customer)
      await deliverEvent(shop, 'customer.created', customer)
      response.status(201).json(customer)
    })
    .put('/customers/:id', async ({ body, params }, response) => {
      const customer = shop.customers.find(({ id }) => id === Number(params.id))
      if (!customer) return void response.sendStatus(404)
      Object.assign(customer, body, { date_modified_gmt: formatGmtTime() })
      await deliverEvent(shop, 'customer.updated', customer)
      response.json(customer)
    })
    .post('/products', ({ body }, response) => {
      const product = productSchema.parse({ ...body, id: ++shop.lastId })
      shop.products.push(product)
      response.status(201).json(product)
    })
    .get('/products/:id', ({ params }, response) => {
      response.json(getResource(shop.products, params.id, 'product'))
    })
    .use(() => {
      throw new ApiError(404, 'rest_no_route', 'No route was found.')
    })
}

const approvalRoutes = Router()
  .get('/authorize', ({ query }, response) => {
    const approval = new URLSearchParams(approvalSchema.parse(query))
    response.send(`<meta name="viewport" content="width=device-width">
      <h1>An app would like to connect to your store</h1>
      <a href="access_denied?${approval}">Deny</a>
      <a href="access_granted?${approval}">Approve</a>`)
  })
  .get('/access_denied', ({ query }, response) => {
    response.redirect(`${approvalSchema.parse(query).return_url}&success=0`)
  })
  .get('/access_granted', async ({ query }, response) => {
    const { user_id, callback_url, return_url } = approvalSchema.parse(query)
    const { consumerKey, consumerSecret } = SHOP_KEYS
    const { status } = await fetchLocal(callback_url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ user_id, consumer_key: consumerKey, consumer_secret: consumerSecret }),
    })
    if (status === 200) response.redirect(`${return_url}&success=1&user_id=${user_id}`)
    else response.status(401).send('Unable to send the consumer data.')
  })

/** The part of a WooCommerce site that Tilldesk and its contract suite call. */
export function createShopRouter(shop: Shop): Router {
  return Router()
    .use('/wp-json/wc/v3', createApiRoutes(shop))
    .use('/wc-auth/v1', approvalRoutes)
    .use(sendError)
}
