import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { BackHandler } from 'react-native'
import { toggleValue } from '@/components/options'

interface ThreadSelection {
  /** Undefined while the list is not in selection mode. */
  selectedIds: string[] | undefined
  setSelectedIds: (ids: string[] | undefined) => void
  toggleThread: (id: string) => void
}

/** The multi-select state of the list. Android's back button ends selection mode. */
export function useThreadSelection(): ThreadSelection {
  const [selectedIds, setSelectedIds] = useState<string[]>()
  const toggleThread = useCallback(
    (id: string) => setSelectedIds((ids = []) => toggleValue(ids, id)),
    [],
  )
  const isSelecting = selectedIds !== undefined

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return undefined
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(undefined)
        return true
      })
      return () => subscription.remove()
    }, [isSelecting]),
  )

  return { selectedIds, setSelectedIds, toggleThread }
}
