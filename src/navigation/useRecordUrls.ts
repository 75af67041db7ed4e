import { addEventListener, getInitialURL } from 'expo-linking'
import { useEffect, useEffectEvent, useRef } from 'react'
import type { Session } from '@/store/session/Session'
import { openItem } from './openItem'
import { parseRecordUrl, type RecordUrl } from './recordUrl'

/** Opens the record of each link into the app. Without a `session`, the link waits for a sign-in. */
export function useRecordUrls(session: Session | undefined): void {
  const pendingLink = useRef<RecordUrl>(undefined)

  const openPendingLink = useEffectEvent(() => {
    const link = pendingLink.current
    if (!session || !link) return
    pendingLink.current = undefined
    void openItem(session, link.businessId, link)
  })

  useEffect(() => {
    function receiveUrl(url: string | null): void {
      pendingLink.current = parseRecordUrl(url ?? '') ?? pendingLink.current
      openPendingLink()
    }
    void getInitialURL().then(receiveUrl)
    const subscription = addEventListener('url', ({ url }) => receiveUrl(url))
    return () => subscription.remove()
  }, [])

  useEffect(() => openPendingLink(), [session])
}
