import { z } from 'zod'
import { mailServerSchema, MAX_SETTING_LENGTH } from '@domain/connections/settings'
import { defineAction } from '@domain/core/commands/action'
import { emailSchema } from '@domain/core/values/email'
import { mailboxPasswordSchema, mailboxSchema, oauthClientSchema } from './settings'

const MAX_QUERY_LENGTH = 10_000

/** The servers that the address's domain names in its SRV records. */
export const suggestMailServers = defineAction({
  type: 'suggestMailServers',
  permission: 'manageConnections',
  payloadSchema: z.object({ address: emailSchema }),
  resultSchema: z.object({ imap: mailServerSchema.nullable(), smtp: mailServerSchema.nullable() }),
})

/** Tests the servers with the password, and saves them only if they work. */
export const connectMailbox = defineAction({
  type: 'connectMailbox',
  permission: 'manageConnections',
  payloadSchema: mailboxSchema.extend({ password: mailboxPasswordSchema }),
  resultSchema: z.object({}),
})

/** Returns the address of the provider's sign-in page. `clientSecret` may be `STORED_SECRET`. */
export const startMailboxSignIn = defineAction({
  type: 'startMailboxSignIn',
  permission: 'manageConnections',
  payloadSchema: mailboxSchema.extend({
    client: oauthClientSchema,
    appUrl: z.string().max(MAX_SETTING_LENGTH),
  }),
  resultSchema: z.object({ url: z.string() }),
})

/** Like `connectMailbox`, with the query that the browser brought back from the provider. */
export const completeMailboxSignIn = defineAction({
  type: 'completeMailboxSignIn',
  permission: 'manageConnections',
  payloadSchema: z.object({ responseQuery: z.string().max(MAX_QUERY_LENGTH) }),
  resultSchema: z.object({}),
})
