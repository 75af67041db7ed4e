import { randomUUID } from 'node:crypto'
import { z } from 'zod'
import { getConnectionId } from '@domain/connections/records'
import {
  businessRecordSchema,
  defineCollection,
  type RecordOf,
} from '@domain/core/records/collection'
import { timestampSchema } from '@domain/core/values/time'
import { oauthClientSchema } from '@domain/mailbox/settings'
import { connectionSecretCollection } from '@functions/connections/records'
import type { Transaction } from '@functions/core/database/Transaction'
import { decryptJson, encryptJson } from '@functions/core/security/encryption'
import type { ServerAdapters } from '@functions/core/server'
import { tokensSchema } from './oauthClient'

const MAIL_KINDS = ['imap', 'smtp'] as const
export type MailKind = (typeof MAIL_KINDS)[number]

/** The OAuth sign-in that IMAP and SMTP share. It has the id of its business. */
export const mailboxGrantCollection = defineCollection({
  name: 'mailboxGrants',
  noun: 'connection',
  isPrivate: true,
  schema: businessRecordSchema.extend({
    /** Differs for each sign-in. */
    signInId: z.string(),
    /** It serves only these versions of the settings, so no token is sent to another server. */
    settingsVersions: z.partialRecord(z.enum(MAIL_KINDS), z.number()),
    ciphertext: z.string(),
    /** Set while one instance refreshes the tokens. */
    claimExpiresAt: timestampSchema.nullable(),
  }),
})
export type MailboxGrant = RecordOf<typeof mailboxGrantCollection>

const grantSecretsSchema = z.object({ client: oauthClientSchema, tokens: tokensSchema })
export type GrantSecrets = z.infer<typeof grantSecretsSchema>

export function encryptGrant(
  server: ServerAdapters,
  businessId: string,
  secrets: GrantSecrets,
): string {
  return encryptJson(server.getMasterKey(), `mailbox grant ${businessId}`, secrets)
}

export function decryptGrant(
  server: ServerAdapters,
  { businessId, ciphertext }: MailboxGrant,
): GrantSecrets | undefined {
  const purpose = `mailbox grant ${businessId}`
  return decryptJson(server.getMasterKey(), purpose, ciphertext, grantSecretsSchema)
}

/** Binds the grant to the settings of `kinds` that `transaction` has just stored. */
export async function storeGrant(
  transaction: Transaction,
  server: ServerAdapters,
  kinds: MailKind[],
  secrets: GrantSecrets,
): Promise<void> {
  const { businessId } = transaction
  const settingsVersions: MailboxGrant['settingsVersions'] = {}
  for (const kind of kinds) settingsVersions[kind] = await loadSettingsVersion(transaction, kind)
  await transaction.load(mailboxGrantCollection, businessId)
  transaction.upsert(mailboxGrantCollection, businessId, {
    signInId: randomUUID(),
    settingsVersions,
    ciphertext: encryptGrant(server, businessId, secrets),
    claimExpiresAt: null,
  })
}

/** Deletes the grant once both of its connections have been replaced or removed. */
export async function deleteUnusedGrant(transaction: Transaction): Promise<void> {
  const grant = await transaction.load(mailboxGrantCollection, transaction.businessId)
  if (!grant) return
  for (const kind of MAIL_KINDS) {
    const version = await loadSettingsVersion(transaction, kind)
    if (version !== undefined && version === grant.settingsVersions[kind]) return
  }
  transaction.delete(mailboxGrantCollection, grant.id)
}

async function loadSettingsVersion(
  transaction: Transaction,
  kind: MailKind,
): Promise<number | undefined> {
  const id = getConnectionId(transaction.businessId, kind)
  return (await transaction.load(connectionSecretCollection, id))?.updatedAt
}
