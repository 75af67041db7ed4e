import { z } from 'zod'
import { businessCollection } from '@domain/core/tenancy/business'
import { getDefaultSender, hasSmtpConnection } from '@domain/mail/outgoingMail'
import { findAction } from '@domain/orderActions/orderState'
import { saveAction } from '@domain/orderActions/saveAction'
import type { OrderAction } from '@domain/orders/orderAction'
import { orderCollection, type Order } from '@domain/orders/records'
import { readRecord } from '@functions/core/database/readRecords'
import type { Transaction } from '@functions/core/database/Transaction'
import { queueJob } from '@functions/core/jobs/job'
import { defineMailDelivery } from '@functions/mail/mailDelivery'

/** Tells the order's own address, because the request for the change may have been forged. */
export const addressMailJob = defineMailDelivery({
  kind: 'mailAddressChange',
  payloadSchema: z.object({ orderId: z.string(), actionId: z.string() }),

  async buildMail({ orderId, actionId }, { server, businessId }) {
    const [business, order] = await Promise.all([
      readRecord(server.firestore, businessId, businessCollection, businessId),
      readRecord(server.firestore, businessId, orderCollection, orderId),
    ])
    const action = order && findAction(order, actionId)
    const from = business && getDefaultSender(business)
    if (!business || !from || !order?.customerEmail || action?.type !== 'updateAddress')
      return undefined
    return {
      from,
      to: [order.customerEmail],
      subject: `New delivery address for order ${order.reference}`,
      text: [
        `Your order ${order.reference} will now be delivered to:`,
        action.lines.join('\n'),
        'If you did not ask for this change, reply to this email right away.',
        business.name,
      ].join('\n\n'),
      headers: { 'Auto-Submitted': 'auto-generated' },
    }
  },

  async markRecord({ orderId, actionId }, transaction, { status, reason }) {
    if (status === 'sent' || status === 'delayed') return undefined
    const order = await transaction.load(orderCollection, orderId)
    const action = order && findAction(order, actionId)
    if (!order || !action) return undefined
    saveAction(transaction, orderId, { ...action, failureReason: reason })
    return {
      link: { kind: 'order', id: orderId },
      partId: actionId,
      title: `The address confirmation for order ${order.reference} was not delivered`,
      authorId: action.authorId,
    }
  },
})

export async function queueAddressMail(
  transaction: Transaction,
  order: Order,
  action: OrderAction,
): Promise<void> {
  if (!order.customerEmail || !hasSmtpConnection(await transaction.loadBusiness())) return
  queueJob(transaction, addressMailJob, { orderId: order.id, actionId: action.id })
}
