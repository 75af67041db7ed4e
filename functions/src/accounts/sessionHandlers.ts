import type { UserRecord } from 'firebase-admin/auth'
import type { Firestore } from 'firebase-admin/firestore'
import { signOutOtherDevices, syncSessions } from '@domain/accounts/commands'
import { DAY_MS, SECOND_MS } from '@domain/core/values/time'
import { handleAction, type ActionHandler } from '@functions/core/commands/handlers'
import type { Schedule } from '@functions/core/jobs/schedule'
import { requireRecentPassword, revokeSessions } from './revokeSessions'

const USER_PAGE_SIZE = 1000

/** Applies a revocation that Firebase Auth made after `earliestTime`. */
async function copyAuthRevocation(
  firestore: Firestore,
  { uid, tokensValidAfterTime = '', metadata }: UserRecord,
  earliestTime = 0,
): Promise<void> {
  const revokedAt = Date.parse(tokensValidAfterTime)
  // A new account's tokens are valid from its creation, which can end in the next second.
  const isRevoked =
    revokedAt > Math.max(earliestTime, Date.parse(metadata.creationTime) + SECOND_MS)
  if (isRevoked) await revokeSessions(firestore, uid, revokedAt)
}

export const sessionHandlers: ActionHandler[] = [
  handleAction(signOutOtherDevices, async (_, { caller, server }) => {
    requireRecentPassword(caller, 'sign out your other devices')
    await revokeSessions(server.firestore, caller.userId, caller.authenticatedAt)
    return {}
  }),
  handleAction(syncSessions, async (_, { caller, server }) => {
    const auth = await server.loadAuth()
    await copyAuthRevocation(server.firestore, await auth.getUser(caller.userId))
    return {}
  }),
]

/** Firebase has no trigger for a password reset. This covers one that no sign-in follows. */
export const sessionSyncSchedule: Schedule = {
  name: 'syncRevokedSessions',
  interval: 'every 5 minutes',
  async run(server) {
    const auth = await server.loadAuth()
    let pageToken: string | undefined
    do {
      const page = await auth.listUsers(USER_PAGE_SIZE, pageToken)
      for (const user of page.users) {
        await copyAuthRevocation(server.firestore, user, Date.now() - DAY_MS)
      }
      pageToken = page.pageToken
    } while (pageToken)
  },
}
