import { randomUUID } from 'node:crypto'
import { runCommand } from '@dev/client/callables'
import { readStoredRecord } from '@dev/client/database'
import { deliverWebhook } from '@dev/client/webhooks'
import { cartCollection } from '@domain/carts/records'
import { HOUR_MS } from '@domain/core/values/time'

/** The ISO 8601 time `hourCount` hours before now. */
export function getPastTime(hourCount) {
  return new Date(Date.now() - hourCount * HOUR_MS).toISOString()
}

/** A storefront event for a cart of 64.00 USD, last active two hours ago. */
export function buildCartEvent(overrides = {}) {
  return {
    type: 'cart',
    id: randomUUID(),
    updatedAt: getPastTime(2),
    currency: 'USD',
    customer: { email: 'casey@example.com', name: 'Casey Customer' },
    lines: [{ name: 'Terracotta planter', qty: 2, unitPrice: 3200 }],
    recoveryUrl: 'https://shop.example/cart/42',
    ...overrides,
  }
}

/** Delivers a cart through the storefront webhook, and returns the id of its record. */
export function createTestCart(business, overrides = {}) {
  return deliverWebhook(business.id, 'storefront', buildCartEvent(overrides))
}

export function readCart(cartId) {
  return readStoredRecord(cartCollection, cartId)
}

export function sendTestRecovery(business, cartId, overrides = {}) {
  return runCommand(business.owner, business.id, 'sendCartRecovery', {
    cartId,
    from: 'hello@shop.example',
    subject: 'Your cart',
    body: 'We saved it for you.',
    ...overrides,
  })
}
