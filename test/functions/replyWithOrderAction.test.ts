import { createTestAgent } from '../support/builders'
import { listCaughtMail, waitForMail } from '../support/mailCatcher'
import {
  placeShopOrder,
  requestRefund,
  setUpWritableShop,
  waitForSettledOrder,
} from '../support/orderActions'
import { readOrder } from '../support/orders'
import {
  createTestTicket,
  deliverCustomerReply,
  listTicketMessages,
  readTicket,
  sendTicketReply,
} from '../support/tickets'

const shop = setUpWritableShop()
let orderId
let ticket

beforeEach(async () => {
  orderId = await placeShopOrder(shop)
  ticket = await createTestTicket(shop.business, { from: shop.customerEmail })
})

function replyWithRefund(overrides = {}, user = undefined) {
  const payload = { orderId, refundId: 'refund-1', amount: 1250, expectedRefundedAmount: 0 }
  return sendTicketReply(
    shop.business,
    ticket,
    { orderAction: { type: 'refundOrder', payload }, ...overrides },
    user,
  )
}

it('mails the reply and resolves the ticket only after the shop has confirmed', async () => {
  const releaseRequests = shop.storefront.holdRequests()
  await replyWithRefund()
  expect((await readTicket(ticket.id)).status).toBe('open')
  expect((await listTicketMessages(ticket.id))[1]).toMatchObject({
    isHeld: true,
    internetMessageId: null,
  })

  releaseRequests()
  await waitForMail(shop.customerEmail)

  expect((await readOrder(orderId)).refundedAmount).toBe(1250)
  expect((await readTicket(ticket.id)).status).toBe('resolved')
})

it('mails nothing and keeps the ticket open if the shop refuses', async () => {
  shop.storefront.respondWith(402, { error: 'The card has expired.' })

  await replyWithRefund()
  await waitForSettledOrder(orderId)

  expect((await listTicketMessages(ticket.id))[1]).toMatchObject({
    deliveryStatus: 'failed',
    deliveryError: 'Refund of $12.50 failed. The card has expired.',
  })
  expect((await readTicket(ticket.id)).status).toBe('open')
  expect(await listCaughtMail(shop.customerEmail)).toEqual([])
})

it('keeps the ticket open if the customer writes while the shop is deciding', async () => {
  const releaseRequests = shop.storefront.holdRequests()
  await replyWithRefund()
  await deliverCustomerReply(shop.business, ticket)

  releaseRequests()
  await waitForMail(shop.customerEmail)

  expect((await readTicket(ticket.id)).status).toBe('open')
})

it('refunds nothing if the reply is in conflict', async () => {
  await deliverCustomerReply(shop.business, ticket)

  await expect(replyWithRefund({ lastSeenMessageCount: 1 })).rejects.toMatchObject({
    code: 'failed-precondition',
  })

  expect((await readOrder(orderId)).actions).toEqual([])
})

it('accepts the override of a conflict in its refund', async () => {
  await requestRefund(shop, orderId, { amount: 100 })
  await waitForSettledOrder(orderId)
  const { details } = await replyWithRefund().catch((error) => error)

  await replyWithRefund(details.conflict.override)

  expect((await waitForSettledOrder(orderId, 2)).refundedAmount).toBe(1350)
})

it('stores no reply if the refund is above the agent’s limit', async () => {
  const agent = await createTestAgent(shop.business)

  await expect(replyWithRefund({}, agent)).rejects.toMatchObject({ code: 'permission-denied' })

  expect(await listTicketMessages(ticket.id)).toHaveLength(1)
})
