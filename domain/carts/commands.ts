import { z } from 'zod'
import { defineCommand, type Command } from '@domain/core/commands/command'
import { Refusal } from '@domain/core/refusal'
import { businessCollection } from '@domain/core/tenancy/business'
import { emailSchema } from '@domain/core/values/email'
import { idSchema } from '@domain/core/values/ids'
import {
  createLineSchema,
  createTextSchema,
  MAX_NOTES_LENGTH,
  MAX_SUBJECT_LENGTH,
} from '@domain/core/values/text'
import { requireMailSender } from '@domain/mail/outgoingMail'
import { cartCollection } from './records'
import { findRecoveryRefusal } from './recoveryMail'
import { getOpenStatus } from './status'

export const recoveryMailFieldsSchema = z.object({
  from: emailSchema,
  subject: createLineSchema(MAX_SUBJECT_LENGTH, 'Enter a subject'),
  body: createTextSchema(MAX_NOTES_LENGTH, 'Write a message'),
})

export const sendCartRecovery = defineCommand({
  type: 'sendCartRecovery',
  permission: 'editRecords',
  payloadSchema: recoveryMailFieldsSchema.extend({ cartId: idSchema }),
  describe: ({ subject, body }) => ({ title: `Send recovery email “${subject}”`, text: body }),
  listTargets: ({ cartId }) => [[cartCollection, cartId]],
  listReads: (_, businessId) => [[businessCollection, businessId]],
  apply({ cartId, ...mail }, { records }) {
    const refusalMessage = findRecoveryRefusal(records.get(cartCollection, cartId), records.now)
    if (refusalMessage) throw new Refusal('failed-precondition', refusalMessage)
    requireMailSender(records.getBusiness(), mail.from)
    records.update(cartCollection, cartId, {
      status: 'contacted',
      recoveryMail: {
        ...mail,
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
