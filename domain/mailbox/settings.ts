import { z } from 'zod'
import { baseUrlSchema, mailServerSchema, MAX_SETTING_LENGTH } from '@domain/connections/settings'
import { emailSchema } from '@domain/core/values/email'
import { createLineSchema } from '@domain/core/values/text'

/** The two servers of one mailbox, which share a login. */
export const mailboxSchema = z.object({
  address: emailSchema,
  username: createLineSchema(MAX_SETTING_LENGTH, 'Enter the username'),
  imap: mailServerSchema,
  /** Null leaves outgoing mail as it is. */
  smtp: mailServerSchema.nullable(),
})
export type Mailbox = z.infer<typeof mailboxSchema>

export const mailboxPasswordSchema = z.string().min(1, 'Enter the password').max(MAX_SETTING_LENGTH)

/** The OAuth 2.0 client that the owner has registered with their mail provider. */
export const oauthClientSchema = z.object({
  issuer: baseUrlSchema,
  /** Separated by spaces. */
  scopes: createLineSchema(MAX_SETTING_LENGTH, 'Enter the scopes'),
  clientId: createLineSchema(MAX_SETTING_LENGTH, 'Enter the client ID'),
  clientSecret: createLineSchema(MAX_SETTING_LENGTH, 'Enter the client secret'),
})
export type OAuthClient = z.infer<typeof oauthClientSchema>
