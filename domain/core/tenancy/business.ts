import { z } from 'zod'
import { businessRecordSchema, defineCollection, type RecordOf } from '../records/collection'
import { connectionKindSchema } from './connectionKind'

/** What an invoice prints about the seller. Every part is optional. */
export const sellerDetailsSchema = z.object({
  legalName: z.string().default(''),
  address: z.string().default(''),
  taxId: z.string().default(''),
  paymentInstructions: z.string().default(''),
})
export type SellerDetails = z.infer<typeof sellerDetailsSchema>

export const DEFAULT_INVOICE_PREFIX = 'INV-'

const invoicingSchema = z.object({
  prefix: z.string().default(DEFAULT_INVOICE_PREFIX),
  /** As the owner last set it. The server's counter continues from there. */
  nextNumber: z.int().default(1),
  /** From the day on which an invoice is written to its due date. */
  termDayCount: z.int().default(30),
})

const awaySettingsSchema = z.object({
  /** Monday to Sunday. `from` and `to` are `HH:mm` in the business's time zone. */
  openingHours: z
    .array(z.object({ isOpen: z.boolean(), from: z.string(), to: z.string() }))
    .default(
      Array.from({ length: 7 }, (_, index) => ({ isOpen: index < 5, from: '09:00', to: '17:00' })),
    ),
  isReplyEnabled: z.boolean().default(false),
  replyText: z
    .string()
    .default(
      'Thanks for your message. We are closed right now, and will reply as soon as we are back.',
    ),
})
export type AwaySettings = z.infer<typeof awaySettingsSchema>

export const businessCollection = defineCollection({
  name: 'businesses',
  noun: 'business',
  schema: businessRecordSchema.extend({
    name: z.string(),
    currency: z.string(),
    /** Set with the first order, cart, invoice or deal. */
    isCurrencyLocked: z.boolean().default(false),
    timeZone: z.string(),
    /** The ISO 3166-1 alpha-2 country of phone numbers that are typed in national form. */
    country: z.string().nullable().default(null),
    senderAddresses: z.array(z.string()),
    /** The sender addresses whose incoming mail opens tickets. */
    ticketAddresses: z.array(z.string()),
    /** Ends each ticket reply and inbox mail. */
    signature: z.string().default(''),
    away: awaySettingsSchema.prefault({}),
    ownerId: z.string(),
    /** Lets agents, who cannot read connections, see which ones exist. */
    connectedKinds: z.array(connectionKindSchema).default([]),
    /** The storefront connections that take order actions. */
    writableKinds: z.array(connectionKindSchema).default([]),
    /** How much of each order all agents together can refund. */
    agentRefundLimit: z.int().default(0),
    /** Increases when an erasure has ended, upon which each phone purges its cache. */
    erasureCount: z.int().default(0),
    seller: sellerDetailsSchema.prefault({}),
    invoicing: invoicingSchema.prefault({}),
  }),
})
export type Business = RecordOf<typeof businessCollection>
