import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { BackHandler } from 'react-native'

export interface Selection<R> {
  /** Each record as it was when the user selected it. Undefined outside selection mode. */
  selected: R[] | undefined
  setSelected: (records: R[] | undefined) => void
  toggleRecord: (record: R) => void
}

/** The multi-select state of a list. Android's back button ends selection mode. */
export function useSelection<R extends { id: string }>(): Selection<R> {
  const [selected, setSelected] = useState<R[]>()
  const toggleRecord = useCallback((record: R) => {
    setSelected((records = []) => {
      const others = records.filter(({ id }) => id !== record.id)
      return others.length < records.length ? others : [...records, record]
    })
  }, [])
  const isSelecting = selected !== undefined

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return undefined
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelected(undefined)
        return true
      })
      return () => subscription.remove()
    }, [isSelecting]),
  )

  return { selected, setSelected, toggleRecord }
}

/** Leaves out what a search or a colleague has since taken off the list. */
export function listSelected<R extends { id: string }>(
  { selected = [] }: Selection<R>,
  listed: R[],
): R[] {
  const listedIds = new Set(listed.map(({ id }) => id))
  return selected.filter(({ id }) => listedIds.has(id))
}
