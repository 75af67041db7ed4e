import { randomUUID } from 'node:crypto'
import { getOrderId } from '@functions/orders/orderEvent'
import { STAND_IN_ORIGIN } from '../../addresses'
import { runCommand } from '../../client/callables'
import { DEV_WEBHOOK_SECRET } from '../../defaultConnections'
import type { Seeder } from '../seeder'

const REFUNDS = [
  { sourceId: 'order-1047', amount: 695, reason: 'Late delivery' },
  { sourceId: 'order-1050', amount: 500, reason: 'Declined the replacement' },
]

export const seed: Seeder = async ({ id, owner }) => {
  const actionUrl = `${STAND_IN_ORIGIN}/storefront/${id}`
  await runCommand(owner, id, 'saveConnection', {
    kind: 'storefront',
    secret: DEV_WEBHOOK_SECRET,
    actionUrl,
  })
  await runCommand(owner, id, 'setAgentRefundLimit', { amount: 5000 })
  for (const { sourceId, ...refund } of REFUNDS) {
    const orderId = getOrderId(id, 'storefront', sourceId)
    await runCommand(owner, id, 'refundOrder', { ...refund, orderId, refundId: randomUUID() })
  }
}
