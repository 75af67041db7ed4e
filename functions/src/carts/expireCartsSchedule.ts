import { cartsAbandonedBeforeQuery } from '@domain/carts/queries'
import { cartCollection, type Cart } from '@domain/carts/records'
import { CART_LIFETIME_MS, getCartStatus, OPEN_CART_STATUSES } from '@domain/carts/status'
import { readPages } from '@functions/core/database/readRecords'
import { runTransaction } from '@functions/core/database/runTransaction'
import type { Schedule } from '@functions/core/jobs/schedule'
import type { ServerAdapters } from '@functions/core/server'

function expireCart({ firestore }: ServerAdapters, { businessId, id }: Cart): Promise<void> {
  return runTransaction(firestore, businessId, async (transaction) => {
    // An order or new activity may have been stored since the page was read.
    const cart = await transaction.load(cartCollection, id)
    if (cart && cart.status !== 'expired' && getCartStatus(cart, transaction.now) === 'expired') {
      transaction.update(cartCollection, id, { status: 'expired' })
    }
  })
}

export const expireCartsSchedule: Schedule = {
  name: 'expireCarts',
  interval: 'every 60 minutes',
  async run(server) {
    const query = cartsAbandonedBeforeQuery({
      status: OPEN_CART_STATUSES,
      abandonedAt: Date.now() - CART_LIFETIME_MS,
    })
    for await (const carts of readPages(server.firestore, query)) {
      await Promise.all(carts.map((cart) => expireCart(server, cart)))
    }
  },
}
