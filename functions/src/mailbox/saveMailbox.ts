import { connectionCollection, getConnectionId } from '@domain/connections/records'
import type { ConnectionSettings } from '@domain/connections/settings'
import { Refusal } from '@domain/core/refusal'
import { getMembershipId, membershipCollection } from '@domain/core/tenancy/membership'
import type { Mailbox } from '@domain/mailbox/settings'
import { storeConnection } from '@functions/connections/connectionSettings'
import type { ActionHandlerContext } from '@functions/core/commands/handlers'
import { requirePermission } from '@functions/core/commands/requirePermission'
import { runTransaction } from '@functions/core/database/runTransaction'
import type { Transaction } from '@functions/core/database/Transaction'
import { JobFailure } from '@functions/core/jobs/job'
import { scheduleMailbox } from '@functions/imap/pollSchedule'
import {
  deleteUnusedGrant,
  storeGrant,
  type GrantSecrets,
  type MailKind,
} from '@functions/mailServers/mailboxGrant'
import { readBusiness, testImapLogin, testSmtpLogin } from './connectionTests'

/** Tests the servers of `mailbox`, and stores their connections only if both work. */
export async function saveMailbox(
  { server, businessId, caller }: ActionHandlerContext,
  mailbox: Mailbox,
  { password = '', grant }: { password?: string; grant?: GrantSecrets },
): Promise<void> {
  const { address, username } = mailbox
  const accessToken = grant?.tokens.accessToken
  const imap = { kind: 'imap', ...mailbox.imap, username, password } as const
  const smtp = mailbox.smtp && ({ kind: 'smtp', ...mailbox.smtp, username, password } as const)

  await testImapLogin(server.hostPolicy, { ...imap, accessToken }).catch(throwAsRefusal)
  if (smtp) {
    const business = await readBusiness(server, businessId)
    const message = { business, from: address, to: caller.email }
    await testSmtpLogin(server.hostPolicy, { ...smtp, accessToken }, message).catch(throwAsRefusal)
  }

  async function storeServer(
    transaction: Transaction,
    settings: ConnectionSettings<MailKind>,
  ): Promise<void> {
    await storeConnection(transaction, server.getMasterKey(), settings)
    const id = getConnectionId(businessId, settings.kind)
    const client = grant?.client
    const publicSettings = {
      ...transaction.get(connectionCollection, id).publicSettings,
      address,
      ...(client && { issuer: client.issuer, scopes: client.scopes, clientId: client.clientId }),
    }
    transaction.update(connectionCollection, id, { publicSettings, lastSuccessAt: transaction.now })
  }

  async function storeMailbox(transaction: Transaction): Promise<void> {
    // The tests can take minutes, in which the caller may lose the role.
    const membershipId = getMembershipId(businessId, caller.userId)
    const membership = await transaction.load(membershipCollection, membershipId)
    requirePermission(membership, 'manageConnections')
    await transaction.loadBusiness()
    await storeServer(transaction, imap)
    if (smtp) await storeServer(transaction, smtp)
    await scheduleMailbox(transaction, imap)
    if (grant) await storeGrant(transaction, server, smtp ? ['imap', 'smtp'] : ['imap'], grant)
    else await deleteUnusedGrant(transaction)
  }

  await runTransaction(server.firestore, businessId, storeMailbox, { shouldCheckReads: true })
}

/** Lets the caller of an action see the message of a `JobFailure`. */
export function throwAsRefusal(error: unknown): never {
  throw error instanceof JobFailure ? new Refusal('failed-precondition', error.message) : error
}
