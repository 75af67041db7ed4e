import { z } from 'zod'
import type { ConnectionKind } from '@domain/core/tenancy/connectionKind'
import { createLineSchema, MAX_NAME_LENGTH } from '@domain/core/values/text'

const MIN_SECRET_LENGTH = 8
export const MAX_SETTING_LENGTH = 1000

/** Settings with these names are stored encrypted only, and never returned to a client. */
export const SECRET_SETTINGS = ['secret', 'password', 'apiKey', 'consumerKey', 'consumerSecret']

const secretSchema = createLineSchema(MAX_SETTING_LENGTH).min(
  MIN_SECRET_LENGTH,
  `Use at least ${MIN_SECRET_LENGTH} characters`,
)
export const baseUrlSchema = createLineSchema(MAX_SETTING_LENGTH)
  .regex(/^(?!\w+:\/\/[^/]*@)/, 'Leave the username and password out of the address')
  .pipe(z.url({ protocol: /^https?$/, error: 'Enter an address that starts with https://' }))
/** Also accepts a bare host name, and the address of a page in the WordPress admin. */
export const shopUrlSchema = createLineSchema(MAX_SETTING_LENGTH, 'Enter your shop’s address')
  .overwrite((text) => (text.includes('://') ? text : `https://${text}`))
  .overwrite((url) => url.replace(/^\w+:\/\/[^/]*/, (origin) => origin.toLowerCase()))
  .overwrite((url) => url.replace(/\b\/wp-(admin|login|json)\b.*|[?#].*/, '').replace(/\/+$/, ''))
  .pipe(baseUrlSchema)

/** A setting that may be left out or empty, either of which becomes ''. */
function createOptionalSchema(
  schema: z.ZodType<string, string>,
): z.ZodDefault<z.ZodType<string, string>> {
  return z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(schema.default(''))
    .default('')
}

const credentials = {
  username: createLineSchema(MAX_SETTING_LENGTH).default(''),
  password: z.string().max(MAX_SETTING_LENGTH).default(''),
}
export const mailServerSchema = z.object({
  host: createLineSchema(253, 'Enter the server name')
    .toLowerCase()
    .regex(/^[\w.:-]*$/, 'Enter a server name like mail.example.com'),
  port: z
    .int('Enter a port number')
    .min(1, 'Enter a port number')
    .max(65_535, 'Enter a port number'),
  security: z.enum(['tls', 'starttls', 'none']).default('starttls'),
})
export type MailServer = z.infer<typeof mailServerSchema>

const apiKeySchema = createLineSchema(MAX_SETTING_LENGTH).regex(
  /^[ -~]*$/,
  'Paste the key as WooCommerce shows it',
)
/** Without `baseUrl`, the owner has made the webhooks by hand. With it, the server supplies `secret`. */
const wooCommerceSchema = z
  .object({
    kind: z.literal('woocommerce'),
    secret: createOptionalSchema(secretSchema),
    baseUrl: createOptionalSchema(shopUrlSchema),
    consumerKey: apiKeySchema.default(''),
    consumerSecret: apiKeySchema.default(''),
  })
  .superRefine((settings, context) => {
    const hasApiSettings = settings.baseUrl || settings.consumerKey || settings.consumerSecret
    const messagesByName = hasApiSettings
      ? {
          baseUrl: 'Enter your shop’s address',
          consumerKey: 'Paste the consumer key',
          consumerSecret: 'Paste the consumer secret',
        }
      : { secret: `Use at least ${MIN_SECRET_LENGTH} characters` }
    for (const [name, message] of Object.entries(messagesByName)) {
      if (!Reflect.get(settings, name))
        context.addIssue({ code: 'custom', path: [name], message, input: '' })
    }
  })

export const connectionSettingsSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('storefront'),
    secret: secretSchema,
    actionUrl: createOptionalSchema(baseUrlSchema),
  }),
  z.object({ kind: z.literal('shopify'), secret: secretSchema }),
  wooCommerceSchema,
  z.object({ kind: z.literal('email'), secret: secretSchema }),
  z.object({ kind: z.literal('smtp'), ...mailServerSchema.shape, ...credentials }),
  z.object({ kind: z.literal('imap'), ...mailServerSchema.shape, ...credentials }),
  z.object({
    kind: z.literal('sms'),
    baseUrl: baseUrlSchema,
    ...credentials,
    secret: secretSchema,
  }),
  z.object({
    kind: z.literal('ai'),
    baseUrl: baseUrlSchema,
    model: createLineSchema(MAX_NAME_LENGTH, 'Enter the name of the model'),
    apiKey: createLineSchema(MAX_SETTING_LENGTH).default(''),
  }),
])

export type ConnectionSettings<Kind extends ConnectionKind = ConnectionKind> = Extract<
  z.infer<typeof connectionSettingsSchema>,
  { kind: Kind }
>

/** The kinds of connection that always name an outside server. */
export const SERVER_KINDS: ConnectionKind[] = ['imap', 'smtp', 'sms', 'ai']
