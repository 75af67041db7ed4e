import { z } from 'zod'

export const connectionKindSchema = z.enum([
  'storefront',
  'shopify',
  'woocommerce',
  'email',
  'smtp',
  'imap',
  'sms',
  'ai',
])
export type ConnectionKind = z.infer<typeof connectionKindSchema>
