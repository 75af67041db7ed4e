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
  payloadSchema: recoveryMailFieldsSchema.extend({ cartId: z.string(), queuedAt: z.int() }),

  async buildMail({ cartId, from, subject, body }, context) {
    const { server, businessId } = context
    const { email, recoveryUrl } = await readRecipient(context, cartId)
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

  async markRecord({ cartId, queuedAt }, transaction, { status, reason: deliveryError }) {
    const cart = await transaction.load(cartCollection, cartId)
    if (!cart || status === 'delayed') return undefined
    const isSent = deliveryError === null
    if (isSent) transaction.update(cartCollection, cartId, { contactedAt: transaction.now })
    if (cart.recoveryMail?.queuedAt !== queuedAt) return undefined
    const isUncontacted = !isSent && cart.status === 'contacted' && cart.contactedAt === null
    transaction.update(cartCollection, cartId, {
      status: isUncontacted ? 'active' : cart.status,
      recoveryMail: {
        ...cart.recoveryMail,
        deliveryStatus: isSent ? 'sent' : 'failed',
        deliveryError,
      },
    })
    return {
      link: { kind: 'cart', id: cartId },
      title: 'A recovery email was not delivered',
      authorId: null,
    }
  },
})
