import { Platform } from 'react-native'
import { z } from 'zod'
import { deviceTokenCollection } from '@domain/push/records'
import type { AppDependencies } from '@/dependencies'
import { saveOwnDocument } from '@/store/outbox/saveOwnDocument'
import { ACCOUNT_SCOPE } from '@/store/records/cachedCollection'
import type { Session } from '@/store/session/Session'
import { parseStoredJson } from '@/store/UserStorage'
import { createId } from './createId'

/** Outlives a sign-out, so that the token can be revoked once there is a network. */
const REGISTRATION_KEY = 'tilldesk/deviceToken'

const registrationSchema = z.object({ id: z.string(), userId: z.string(), token: z.string() })
type Registration = z.infer<typeof registrationSchema>

/** Makes this phone receive the pushes of the session's user, or nobody's without a session. */
export async function syncDeviceToken(
  dependencies: AppDependencies,
  session: Session | null,
): Promise<void> {
  const { storage, pushGateway } = dependencies
  const stored = parseStoredJson(registrationSchema, await storage.getItem(REGISTRATION_KEY))
  const current = stored?.userId === session?.userId ? stored : undefined
  if (stored && !current) await revokeRegistration(dependencies, stored)

  // The permission prompt waits until there is a business to be notified about.
  if (!session || session.state.getState().selectedBusinessId === null) return
  const token = await pushGateway.register()
  if (token === null) return

  const { userId } = session
  const id = current?.id ?? `${createId()}_${userId}`
  await storage.setItem(REGISTRATION_KEY, JSON.stringify({ id, userId, token }))
  // It bypasses the outbox, where it would count as a change of the user's that is not saved.
  await session.executeCommand(ACCOUNT_SCOPE, saveOwnDocument, {
    collection: deviceTokenCollection.name,
    id,
    fields: { userId, token, platform: Platform.OS === 'ios' ? 'ios' : 'android' },
  })
}

async function revokeRegistration(
  { firebase, storage }: AppDependencies,
  { id, token }: Registration,
): Promise<void> {
  const response = await fetch(`${firebase.functionsOrigin}/revokeDeviceToken`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ id, token }),
  })
  if (response.ok) await storage.removeItem(REGISTRATION_KEY)
}
