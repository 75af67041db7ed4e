import { z } from 'zod'
import { defineCommand, type Command, type CommandContext } from '@domain/core/commands/command'
import { createConflict, Refusal } from '@domain/core/refusal'
import { businessCollection } from '@domain/core/tenancy/business'
import { emailSchema } from '@domain/core/values/email'
import { idSchema } from '@domain/core/values/ids'
import {
  createLineSchema,
  createTextSchema,
  MAX_NOTES_LENGTH,
  MAX_SUBJECT_LENGTH,
} from '@domain/core/values/text'
import { DAY_MS, timestampSchema } from '@domain/core/values/time'
import { requireMailSender } from '@domain/mail/outgoingMail'
import { memberCollection } from '@domain/members/records'
import { cartCollection, type Cart } from './records'
import { findRecoveryRefusal } from './recoveryMail'
import { getOpenStatus } from './status'

export const recoveryMailFieldsSchema = z.object({
  from: emailSchema,
  subject: createLineSchema(MAX_SUBJECT_LENGTH, 'Enter a subject'),
  body: createTextSchema(MAX_NOTES_LENGTH, 'Write a message'),
})

/** Returns the cart's address, or refuses if no recovery mail may be sent at `now`. */
export function requireRecoverableCart(cart: Cart, now: number): string {
  const refusalMessage = findRecoveryRefusal(cart, now)
  if (refusalMessage) throw new Refusal('failed-precondition', refusalMessage)
  return cart.email ?? ''
}

/** Without `lastSeenMailAt`, a colleague's mail of the last day counts as unseen. */
function requireNoUnseenMail(
  { recoveryMail: mail }: Cart,
  lastSeenMailAt: number | null | undefined,
  { records, userId }: CommandContext,
): void {
  if (!mail || mail.authorId === userId || mail.deliveryStatus === 'failed') return
  const isSeen =
    lastSeenMailAt === undefined
      ? mail.queuedAt < records.now - DAY_MS
      : mail.queuedAt === lastSeenMailAt
  if (isSeen) return
  throw createConflict('Someone else has already emailed this customer about the cart.', {
    details: [
      { label: mail.subject, text: mail.body, userIds: mail.authorId ? [mail.authorId] : [] },
    ],
    override: { lastSeenMailAt: mail.queuedAt },
  })
}

export const sendCartRecovery = defineCommand({
  type: 'sendCartRecovery',
  permission: 'editRecords',
  payloadSchema: recoveryMailFieldsSchema.extend({
    cartId: idSchema,
    /** The cart's member, so that the command waits for a queued correction of the address. */
    memberId: idSchema.nullish(),
    expectedRecipient: emailSchema.optional(),
    /** The `queuedAt` of the latest recovery mail that the author saw, or null if there was none. */
    lastSeenMailAt: timestampSchema.nullish(),
  }),
  describe: ({ subject, body }) => ({ title: `Send recovery email “${subject}”`, text: body }),
  listTargets: ({ cartId }) => [[cartCollection, cartId]],
  listReads: ({ memberId }, businessId) => [
    [businessCollection, businessId],
    [memberCollection, memberId],
  ],
  apply({ cartId, from, subject, body, expectedRecipient, lastSeenMailAt }, context) {
    const { records, userId } = context
    const cart = records.get(cartCollection, cartId)
    const email = requireRecoverableCart(cart, records.now)
    requireMailSender(records.getBusiness(), from)
    requireNoUnseenMail(cart, lastSeenMailAt, context)
    records.update(cartCollection, cartId, {
      status: 'contacted',
      recoveryMail: {
        from,
        to: expectedRecipient ?? email,
        authorId: userId,
        subject,
        body,
        queuedAt: records.now,
        deliveryStatus: 'sending',
        deliveryError: null,
      },
    })
  },
})

export const markCartRecovered = defineCommand({
  type: 'markCartRecovered',
  permission: 'editRecords',
  payloadSchema: z.object({ cartId: idSchema }),
  describe: () => ({ title: 'Mark cart as recovered' }),
  listTargets: ({ cartId }) => [[cartCollection, cartId]],
  apply({ cartId }, { records }) {
    const { status } = records.get(cartCollection, cartId)
    if (status === 'recovered') return
    if (status === 'closed') {
      throw new Refusal('failed-precondition', 'This cart is no longer abandoned.')
    }
    records.update(cartCollection, cartId, {
      status: 'recovered',
      recoveredAt: records.now,
      isMarkedRecovered: true,
    })
  },
})

/** Undoes `markCartRecovered`. */
export const reopenCart = defineCommand({
  type: 'reopenCart',
  permission: 'editRecords',
  payloadSchema: z.object({ cartId: idSchema }),
  describe: () => ({ title: 'Mark cart as not recovered' }),
  listTargets: ({ cartId }) => [[cartCollection, cartId]],
  apply({ cartId }, { records }) {
    const cart = records.get(cartCollection, cartId)
    if (cart.status !== 'recovered') return
    if (cart.orderId !== null) {
      throw new Refusal('failed-precondition', 'An order recovered this cart.')
    }
    records.update(cartCollection, cartId, {
      status: getOpenStatus(cart, records.now),
      recoveredAt: null,
      isMarkedRecovered: false,
    })
  },
})

export const cartCommands: Command[] = [sendCartRecovery, markCartRecovered, reopenCart]
