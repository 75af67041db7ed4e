import { z } from 'zod'
import {
  businessRecordSchema,
  defineCollection,
  type RecordOf,
} from '@domain/core/records/collection'
import { lineSchema } from '@domain/core/values/lines'
import { timestampSchema } from '@domain/core/values/time'

/** A `closed` cart was emptied, deleted, or checked out before it was abandoned. No list shows it. */
const cartStatusSchema = z.enum(['active', 'contacted', 'recovered', 'expired', 'closed'])
export type CartStatus = z.infer<typeof cartStatusSchema>

const recoveryMailSchema = z.object({
  from: z.string(),
  /** Null, like `authorId`, on a mail of version 1.0. */
  to: z.string().nullable().default(null),
  authorId: z.string().nullable().default(null),
  subject: z.string(),
  body: z.string(),
  queuedAt: timestampSchema,
  deliveryStatus: z.enum(['sending', 'sent', 'failed']),
  deliveryError: z.string().nullable(),
})
export type RecoveryMail = z.infer<typeof recoveryMailSchema>

export const cartCollection = defineCollection({
  name: 'carts',
  noun: 'cart',
  schema: businessRecordSchema.extend({
    memberId: z.string().nullable().default(null),
    customerName: z.string().default(''),
    /** Whether `customerName` has followed a rename of the member, which no event then reverts. */
    isNameFromMember: z.boolean().default(false),
    /** Null if the customer left before entering an address. */
    email: z.string().nullable(),
    /** The address in the storefront's cart, if `email` has since followed the member's. */
    enteredEmail: z.string().nullable().default(null),
    lines: z.array(lineSchema),
    currency: z.string(),
    value: z.int(),
    /**
     * What the cart adds to the business's figures: `value`, or the total of the order that recovered
     * it. It is 0 in another currency, and if the order counts on another of the customer's carts.
     */
    countedValue: z.int().default(0),
    /** An hour after the last activity, so in the future while the customer is shopping. */
    abandonedAt: timestampSchema,
    /** Set if the customer came back to the cart after it had been abandoned. */
    previouslyAbandonedAt: timestampSchema.nullable().default(null),
    status: cartStatusSchema,
    /** Always an http or https URL. */
    recoveryUrl: z.string().nullable().default(null),
    /** The latest recovery mail. */
    recoveryMail: recoveryMailSchema.nullable().default(null),
    /** When a recovery mail was last accepted by the mail server. */
    contactedAt: timestampSchema.nullable().default(null),
    isUnsubscribed: z.boolean().default(false),
    /** Null if the storefront does not say. */
    hasMarketingConsent: z.boolean().nullable().default(null),
    /** When the order was placed, or when staff marked the cart. Null unless it is recovered. */
    recoveredAt: timestampSchema.nullable().default(null),
    isMarkedRecovered: z.boolean().default(false),
    /** When the storefront's deletion of the cart was received. */
    deletedAt: timestampSchema.nullable().default(null),
    /** Further ids by which the storefront can name the cart when it deletes it. */
    sourceAliases: z.array(z.string()).default([]),
    /** The order that recovered or closed the cart. */
    orderId: z.string().nullable().default(null),
    /** The sort key of the latest storefront event. */
    eventVersion: z.string().default(''),
  }),
  getSummaryInput: (cart) => ({ times: [cart.recoveredAt], values: [cart.countedValue] }),
  getSearchFields: (cart) => [cart.customerName, cart.email],
})
export type Cart = RecordOf<typeof cartCollection>
