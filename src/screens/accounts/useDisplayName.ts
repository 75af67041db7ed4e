import { userCollection } from '@domain/accounts/records'
import { useCollectionView } from '@/store/hooks/useCollectionView'
import { useSession } from '@/store/hooks/useSession'
import { ACCOUNT_SCOPE } from '@/store/records/cachedCollection'

/** The name in the signed-in user's profile. Undefined until there is a profile. */
export function useDisplayName(): string | undefined {
  const { userId } = useSession()
  return useCollectionView(ACCOUNT_SCOPE, userCollection).find(userId)?.displayName
}
