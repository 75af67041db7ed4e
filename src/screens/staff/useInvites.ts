import { isInviteExpired } from '@domain/staff/invites'
import { invitesQuery, MAX_MEMBERSHIP_COUNT, receivedInvitesQuery } from '@domain/staff/queries'
import type { Invite } from '@domain/staff/records'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useNow } from '@/store/hooks/useNow'
import { useRecordList, type ListState } from '@/store/hooks/useRecordList'
import { useSignedInUser } from '@/store/hooks/useSession'

/** The open business's invites, which only its owner may read. */
export function useSentInvites(): ListState<Invite> {
  return useRecordList(invitesQuery({ businessId: useBusiness().id, limit: MAX_MEMBERSHIP_COUNT }))
}

/** The invites that the user can still accept. Without a verified token, only cached ones. */
export function useReceivedInvites(hasVerifiedToken: boolean): Invite[] {
  const { email } = useSignedInUser().account
  const now = useNow()
  const list = useRecordList(receivedInvitesQuery({ email }), { isEnabled: hasVerifiedToken })
  return list.records.filter((invite) => !isInviteExpired(invite, now))
}
