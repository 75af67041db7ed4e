import { removeConnection, saveConnection } from '@domain/connections/commands'
import type { ConnectionKind } from '@domain/core/tenancy/connectionKind'
import { connectMailbox, suggestMailServers } from '@domain/mailbox/commands'
import { requireVerifiedEmail } from '@functions/connections/connectionLimits'
import { consumeTestQuota } from '@functions/connections/connectionTest'
import type { ServerArea } from '@functions/core/area'
import {
  handleAction,
  handleCommand,
  type CommandHandlerContext,
} from '@functions/core/commands/handlers'
import { deleteUnusedGrant, mailboxGrantCollection } from '@functions/mailServers/mailboxGrant'
import { imapConnectionTest, smtpConnectionTest } from './connectionTests'
import { findMailServers } from './findMailServers'
import { saveMailbox } from './saveMailbox'
import { completeSignInHandler, startSignInHandler } from './signInHandlers'

async function releaseGrant(
  { kind }: { kind: ConnectionKind },
  { transaction }: CommandHandlerContext,
): Promise<void> {
  if (kind === 'imap' || kind === 'smtp') await deleteUnusedGrant(transaction)
}

export const mailboxArea: ServerArea = {
  collections: [mailboxGrantCollection],
  commandHandlers: [
    handleCommand(saveConnection, releaseGrant),
    handleCommand(removeConnection, releaseGrant),
  ],
  actionHandlers: [
    handleAction(suggestMailServers, async ({ address }, { server, businessId }) => {
      await consumeTestQuota(server, businessId)
      return findMailServers(server, address)
    }),
    handleAction(connectMailbox, async ({ password, ...mailbox }, context) => {
      requireVerifiedEmail(context.caller)
      await consumeTestQuota(context.server, context.businessId)
      await saveMailbox(context, mailbox, { password })
      return {}
    }),
    startSignInHandler,
    completeSignInHandler,
  ],
  connectionTests: [imapConnectionTest, smtpConnectionTest],
}
