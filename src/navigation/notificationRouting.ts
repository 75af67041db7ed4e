import type { NavigationContainerRef } from '@react-navigation/native'
import { useEffect } from 'react'
import { membershipCollection } from '@domain/core/tenancy/membership'
import { getPushLink, type PushPayload } from '@domain/push/payload'
import { useDependencies } from '@/dependencies'
import { showError, showWarning } from '@/services/notices'
import { useSession } from '@/store/hooks/useSession'
import { ACCOUNT_SCOPE } from '@/store/records/cachedCollection'
import { selectPage } from '@/store/records/selectRecords'
import type { Session } from '@/store/session/Session'
import { createMembershipsQuery } from '@/store/session/watchMemberships'
import { listItemRoutes } from './links'
import type { Routes } from './routes'

async function openNotification(session: Session, payload: PushPayload): Promise<void> {
  const query = createMembershipsQuery(session.userId)
  const hasAccess = (): boolean =>
    selectPage(session.getView(ACCOUNT_SCOPE, membershipCollection), query).records.some(
      (membership) => membership.businessId === payload.businessId,
    )
  if (!hasAccess()) await session.refreshList(query)
  if (hasAccess()) session.selectBusiness(payload.businessId, listItemRoutes(getPushLink(payload)))
  else showWarning('You no longer have access to that business.')
}

/** Opens a tapped notification's item, after switching to its business. */
export function useNotificationTaps(): void {
  const { pushGateway } = useDependencies()
  const session = useSession()
  useEffect(
    () => pushGateway.onOpen((payload) => void openNotification(session, payload).catch(showError)),
    [pushGateway, session],
  )
}

/** Suppresses the banner for the conversation that is on screen. */
export function useBannerFilter(
  navigation: Pick<NavigationContainerRef<Routes>, 'getCurrentRoute'>,
): void {
  const { pushGateway } = useDependencies()
  useEffect(
    () =>
      pushGateway.onReceive(({ type, refId }) => {
        const route = navigation.getCurrentRoute()
        return !(type === 'chat' && route?.name === 'Conversation' && route.params.id === refId)
      }),
    [pushGateway, navigation],
  )
}
