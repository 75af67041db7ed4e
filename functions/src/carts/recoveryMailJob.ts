import { z } from 'zod'
import { recoveryMailFieldsSchema } from '@domain/carts/commands'
import { cartCollection } from '@domain/carts/records'
import { findRecoveryRefusal } from '@domain/carts/recoveryMail'
import { readRecord } from '@functions/core/database/readRecords'
import { JobFailure, type JobContext } from '@functions/core/jobs/job'
import { defineMailDelivery } from '@functions/mail/mailDelivery'
import { getShopperId, shopperCollection } from './shoppers'
import { createUnsubscribeUrl } from './unsubscribeLinks'

/** Checks the cart again, because the customer may have ordered or unsubscribed before a retry. */
async function readRecipient(
  { server: { firestore }, businessId }: JobContext,
  cartId: string,
): Promise<{ email: string; recoveryUrl: string | null }> {
  const cart = await readRecord(firestore, businessId, cartCollection, cartId)
  if (!cart?.email) throw new JobFailure('The cart has no email address.', { isTemporary: false })
  const shopperId = getShopperId(businessId, cart.email)
  const shopper = await readRecord(firestore, businessId, shopperCollection, shopperId)
  const isUnsubscribed = shopper?.isUnsubscribed ?? false
  const refusalMessage = findRecoveryRefusal({ ...cart, isUnsubscribed }, Date.now())
  if (refusalMessage) throw new JobFailure(refusalMessage, { isTemporary: false })
  return { email: cart.email, recoveryUrl: cart.recoveryUrl }
}

export const recoveryMailJob = defineMailDelivery({
  kind: 'cartRecoveryMail',
  payloadSchema: recoveryMailFieldsSchema.extend({
    cartId: z.string(),
    /** Absent from a job of version 1.0. */
    to: z.string().optional(),
    queuedAt: z.int(),
    /** The cart's `contactedAt` before this mail, to which a failure returns it. */
    previousContactedAt: z.int().nullable().default(null),
  }),

  async buildMail({ cartId, from, to, subject, body }, context) {
    const { server, businessId } = context
    const { email, recoveryUrl } = await readRecipient(context, cartId)
    if (to !== undefined && to !== email) {
      throw new JobFailure('The customer’s email address changed before this was sent.', {
        isTemporary: false,
      })
    }
    const unsubscribeUrl = createUnsubscribeUrl(server, { businessId, email })
    const paragraphs = [
      body,
      recoveryUrl && !body.includes(recoveryUrl) && `Your cart:\n${recoveryUrl}`,
      `Unsubscribe from cart reminders:\n${unsubscribeUrl}`,
    ]
    return {
      from,
      to: [email],
      subject,
      text: paragraphs.filter(Boolean).join('\n\n'),
      headers: {
        'List-Unsubscribe': `<${unsubscribeUrl}>`,
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      },
    }
  },

  async markRecord(payload, transaction, { status, reason: deliveryError }) {
    const { cartId, queuedAt, previousContactedAt } = payload
    const cart = await transaction.load(cartCollection, cartId)
    if (!cart || status === 'delayed') return undefined
    const isSent = deliveryError === null
    const { recoveryMail: mail } = cart
    if (mail?.queuedAt !== queuedAt) {
      if (isSent) transaction.update(cartCollection, cartId, { contactedAt: transaction.now })
      return undefined
    }
    // The bounce was received before the send had ended.
    if (isSent && mail.deliveryStatus === 'failed') return undefined

    const earlierContactedAt =
      mail.deliveryStatus === 'sent' ? previousContactedAt : cart.contactedAt
    const contactedAt = isSent ? transaction.now : earlierContactedAt
    transaction.update(cartCollection, cartId, {
      contactedAt,
      status: cart.status === 'contacted' && contactedAt === null ? 'active' : cart.status,
      recoveryMail: { ...mail, deliveryStatus: isSent ? 'sent' : 'failed', deliveryError },
    })
    // Once the customer has ordered, the failure needs nobody's attention.
    if (cart.orderId !== null) return undefined
    return {
      link: { kind: 'cart', id: cartId },
      title: 'A recovery email was not delivered',
      authorId: mail.authorId,
    }
  },
})
