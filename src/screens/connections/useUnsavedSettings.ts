import { usePreventRemove } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import type { ConnectionKind } from '@domain/core/tenancy/connectionKind'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { confirmAction } from '@/services/notices'

/** Asks before changed settings are discarded. The result leaves for the saved connection. */
export function useUnsavedSettings(kind: ConnectionKind, hasChanges: boolean): () => void {
  const navigation = useAppNavigation()
  const [isSaved, setIsSaved] = useState(false)

  usePreventRemove(hasChanges && !isSaved, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: 'Leave without saving?',
      message: 'These settings are not in use until you save them.',
      confirmLabel: 'Discard',
    })
    if (isConfirmed) navigation.dispatch(data.action)
  })

  // An effect, so that it runs after the guard above has been disabled.
  useEffect(() => {
    if (isSaved) navigation.popTo('ConnectionDetail', { kind })
  }, [isSaved, navigation, kind])

  return () => setIsSaved(true)
}
