import { formatCount } from '@domain/core/values/text'
import { confirmAction } from '@/services/notices'
import { useSignedInUser } from '@/store/hooks/useSession'

/** Returns a function that signs out, and asks first if that would erase anything. */
export function useConfirmedSignOut(): () => Promise<void> {
  const { session, signOut } = useSignedInUser()
  return async () => {
    const changeCount = session.outbox.listEntries().length
    const draftCount = session.drafts.state.getState().drafts.size
    const unsyncedDataLabels = [
      ...(changeCount > 0 ? [formatCount(changeCount, 'unsent change')] : []),
      ...(draftCount > 0 ? [formatCount(draftCount, 'draft')] : []),
    ]
    const isConfirmed =
      unsyncedDataLabels.length === 0 ||
      (await confirmAction({
        title: 'Sign out anyway?',
        message: `You will lose ${unsyncedDataLabels.join(' and ')} on this phone.`,
        confirmLabel: 'Sign out',
      }))
    if (isConfirmed) await signOut()
  }
}
