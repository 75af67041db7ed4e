import { useEffect } from 'react'
import { z } from 'zod'
import { userCollection, type UserProfile } from '@domain/accounts/records'
import { useDependencies } from '@/dependencies'
import { showError } from '@/services/notices'
import { useSignedInUser } from '@/store/hooks/useSession'
import { ACCOUNT_SCOPE } from '@/store/records/cachedCollection'
import { parseStoredJson, StorageFullError, type KeyValueStorage } from '@/store/UserStorage'

const PENDING_PROFILE_KEY = 'tilldesk/pendingProfile'

const pendingProfileSchema = z.object({ email: z.string(), displayName: z.string() })

/** Keeps the name typed at sign-up, which has no user id and so no outbox yet. */
export async function storePendingProfile(
  storage: KeyValueStorage,
  profile: z.infer<typeof pendingProfileSchema>,
): Promise<void> {
  await storage.setItem(PENDING_PROFILE_KEY, JSON.stringify(profile)).catch((error: unknown) => {
    throw new StorageFullError(PENDING_PROFILE_KEY, error)
  })
}

/** Moves the pending profile to the outbox, once the server confirms that the user has no name. */
export function usePendingProfile(): void {
  const { storage } = useDependencies()
  const { account, session } = useSignedInUser()
  const { email } = account

  useEffect(() => {
    async function savePendingProfile(stored: UserProfile | undefined): Promise<void> {
      const text = await storage.getItem(PENDING_PROFILE_KEY)
      const pending = parseStoredJson(pendingProfileSchema, text)
      if (!pending) return
      // The server names a user without a profile by their address.
      const hasName = stored !== undefined && stored.displayName !== email
      if (pending.email === email && !hasName) {
        await session.saveOwnDocument(ACCOUNT_SCOPE, userCollection, session.userId, pending)
      }
      await storage.removeItem(PENDING_PROFILE_KEY)
    }

    return session.watchRecord(ACCOUNT_SCOPE, userCollection, session.userId, {
      next: (stored) => void savePendingProfile(stored).catch(showError),
      // The pending profile stays in storage for the next attempt.
      error: () => undefined,
    })
  }, [storage, session, email])
}
