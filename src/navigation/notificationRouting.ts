import type { NavigationContainerRef } from '@react-navigation/native'
import { useEffect } from 'react'
import { getPushLink } from '@domain/push/payload'
import { useDependencies } from '@/dependencies'
import { useSession } from '@/store/hooks/useSession'
import { openItem } from './openItem'
import type { Routes } from './routes'

/** Opens a tapped notification's item, after switching to its business. */
export function useNotificationTaps(): void {
  const { pushGateway } = useDependencies()
  const session = useSession()
  useEffect(
    () =>
      pushGateway.onOpen(
        (payload) => void openItem(session, payload.businessId, getPushLink(payload)),
      ),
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
