import { z } from 'zod'
import type { ConnectionKind } from '@domain/core/tenancy/connectionKind'
import { createLineSchema, MAX_NAME_LENGTH } from '@domain/core/values/text'

const MIN_SECRET_LENGTH = 8
const MAX_SETTING_LENGTH = 1000

/** Settings with these names are stored encrypted only, and never returned to a client. */
export const SECRET_SETTINGS = ['secret', 'password', 'apiKey']

const secretSchema = createLineSchema(MAX_SETTING_LENGTH).min(
  MIN_SECRET_LENGTH,
  `Use at least ${MIN_SECRET_LENGTH} characters`,
)
const baseUrlSchema = createLineSchema(MAX_SETTING_LENGTH)
  .regex(/^(?!\w+:\/\/[^/]*@)/, 'Leave the username and password out of the address')
  .pipe(z.url({ protocol: /^https?$/, error: 'Enter an address that starts with https://' }))
const credentials = {
  username: createLineSchema(MAX_SETTING_LENGTH).default(''),
  password: z.string().max(MAX_SETTING_LENGTH).default(''),
}
const mailServer = {
  host: createLineSchema(253, 'Enter the server name')
    .toLowerCase()
    .regex(/^[\w.:-]*$/, 'Enter a server name like mail.example.com'),
  port: z
    .int('Enter a port number')
    .min(1, 'Enter a port number')
    .max(65_535, 'Enter a port number'),
  security: z.enum(['tls', 'starttls', 'none']).default('starttls'),
  ...credentials,
}

export const connectionSettingsSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('storefront'), secret: secretSchema }),
  z.object({ kind: z.literal('shopify'), secret: secretSchema }),
  z.object({ kind: z.literal('woocommerce'), secret: secretSchema }),
  z.object({ kind: z.literal('email'), secret: secretSchema }),
  z.object({ kind: z.literal('smtp'), ...mailServer }),
  z.object({ kind: z.literal('imap'), ...mailServer }),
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
