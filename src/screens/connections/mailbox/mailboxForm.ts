import type { Control } from 'react-hook-form'
import { z } from 'zod'
import type { Connection } from '@domain/connections/records'
import type { MailServer } from '@domain/connections/settings'
import { STORED_SECRET } from '@domain/connections/storedSecrets'
import type { Business } from '@domain/core/tenancy/business'
import { mailboxPasswordSchema, mailboxSchema, oauthClientSchema } from '@domain/mailbox/settings'

type PublicSettings = Connection['publicSettings']
type ServerValues = Record<keyof MailServer, string>

export interface StoredMailSettings {
  imap?: PublicSettings
  smtp?: PublicSettings
}

export interface MailboxFormValues {
  address: string
  method: 'password' | 'oauth'
  username: string
  password: string
  client: Record<keyof z.infer<typeof oauthClientSchema>, string>
  imap: ServerValues
  smtp: ServerValues
  shouldSend: boolean
}

const mailboxRequestSchema = z.discriminatedUnion('method', [
  mailboxSchema.extend({ method: z.literal('password'), password: mailboxPasswordSchema }),
  mailboxSchema.extend({ method: z.literal('oauth'), client: oauthClientSchema }),
])
export type MailboxRequest = z.infer<typeof mailboxRequestSchema>
export type MailboxControl = Control<MailboxFormValues, unknown, MailboxRequest>

const DEFAULT_SERVERS = {
  imap: { host: '', port: 993, security: 'tls' },
  smtp: { host: '', port: 587, security: 'starttls' },
}

export function createServerValues(
  kind: 'imap' | 'smtp',
  settings: PublicSettings | null | undefined,
): ServerValues {
  const { host, port, security } = settings ?? DEFAULT_SERVERS[kind]
  return { host: String(host), port: String(port), security: String(security) }
}

export function createMailboxFormValues(
  { ticketAddresses, senderAddresses }: Business,
  { imap, smtp }: StoredMailSettings,
): MailboxFormValues {
  // Outgoing mail that was set up by itself belongs to another login.
  const ownSmtp = smtp?.address === undefined ? undefined : smtp
  const stored = imap ?? ownSmtp
  const getText = (name: string): string => String(stored?.[name] ?? '')
  return {
    address: getText('address') || (ticketAddresses[0] ?? senderAddresses[0] ?? ''),
    method: getText('issuer') ? 'oauth' : 'password',
    username: getText('username'),
    password: '',
    client: {
      issuer: getText('issuer'),
      scopes: getText('scopes'),
      clientId: getText('clientId'),
      clientSecret: '',
    },
    imap: createServerValues('imap', imap),
    smtp: createServerValues('smtp', smtp),
    shouldSend: !imap || smtp?.username === imap.username,
  }
}

/** An empty client secret keeps the stored one, unless the issuer or client ID has changed. */
export function createMailboxFormSchema({
  client: storedClient,
}: MailboxFormValues): z.ZodType<MailboxRequest, MailboxFormValues> {
  function buildRequest({ client, imap, smtp, ...values }: MailboxFormValues): unknown {
    const shouldKeepSecret =
      client.clientSecret === '' &&
      client.issuer !== '' &&
      client.issuer === storedClient.issuer &&
      client.clientId === storedClient.clientId
    return {
      ...values,
      client: shouldKeepSecret ? { ...client, clientSecret: STORED_SECRET } : client,
      imap: { ...imap, port: Number(imap.port) },
      smtp: values.shouldSend ? { ...smtp, port: Number(smtp.port) } : null,
    }
  }

  return z.custom<MailboxFormValues>().transform(buildRequest).pipe(mailboxRequestSchema)
}
