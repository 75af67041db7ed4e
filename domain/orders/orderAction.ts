import { z } from 'zod'
import { postalAddressSchema } from './postalAddress'

const baseSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  requestedAt: z.int(),
  /** `unconfirmed` means that the storefront may or may not have applied it. */
  status: z.enum(['requested', 'confirmed', 'refused', 'unconfirmed']).default('requested'),
  failureReason: z.string().nullable().default(null),
  /** Whether its job has been stored. Only one requested action of an order has a job. */
  isQueued: z.boolean().default(false),
  /** Whether a request may have reached the storefront. It is stored before the request leaves. */
  isSent: z.boolean().default(false),
  /** Whether a refused or unconfirmed action no longer marks its order. */
  isDismissed: z.boolean().default(false),
  /** The owner who decided the outcome of an unconfirmed refund. */
  resolverId: z.string().nullable().default(null),
  /** An earlier action that must have been confirmed. */
  prerequisiteId: z.string().nullable().default(null),
  /** A ticket reply that is mailed once the storefront has confirmed the action. */
  heldMessageId: z.string().nullable().default(null),
})

const trackingFields = { trackingNumber: z.string().nullable(), carrier: z.string().nullable() }

export const orderActionSchema = z.discriminatedUnion('type', [
  baseSchema.extend({
    type: z.literal('fulfil'),
    ...trackingFields,
    /** Whether staff agreed that completing an unpaid order marks it as paid. */
    shouldMarkPaid: z.boolean(),
  }),
  baseSchema.extend({ type: z.literal('cancel') }),
  baseSchema.extend({
    type: z.literal('refund'),
    amount: z.int(),
    /** Each `amount`, like `shippingAmount`, includes tax and is part of the refund's `amount`. */
    lines: z.array(
      z.object({ id: z.string().nullable(), name: z.string(), qty: z.number(), amount: z.int() }),
    ),
    shippingAmount: z.int(),
    reason: z.string(),
    shouldRestock: z.boolean(),
    /** The storefront records the refund, and moves no money. */
    isManual: z.boolean(),
    /** Whether it counts against the business's `agentRefundLimit`. */
    isLimited: z.boolean(),
    expectedRefundedAmount: z.int().nullable(),
    /** The sum of the order's confirmed refunds when this one was first sent. */
    previousRefundedAmount: z.int().default(0),
    /** True while it is confirmed but not part of the order's `refundedAmount`. */
    isUnlisted: z.boolean().default(false),
  }),
  baseSchema.extend({
    type: z.literal('updateAddress'),
    lines: z.array(z.string()),
    /** Null if the address was given as lines only. */
    fields: postalAddressSchema.nullable(),
  }),
  /** A change of the fulfilment status or the tracking that stayed in Tilldesk. */
  baseSchema.extend({ type: z.literal('localChange'), fulfilment: z.string(), ...trackingFields }),
])

/** One entry of an order's history. */
export type OrderAction<Type = string> = Extract<z.infer<typeof orderActionSchema>, { type: Type }>
export type OrderActionInput = z.input<typeof orderActionSchema>
