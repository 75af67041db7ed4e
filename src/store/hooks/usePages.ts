import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useMemo } from 'react'
import { useStore } from 'zustand'
import type { Query } from '@domain/core/query/query'
import type { StoredRecord } from '@domain/core/records/collection'
import { createPager, type Pager, type PagerState } from '../session/pager'
import { useSession } from './useSession'

/** The open pages of a stable `query`. Each has a listener while the screen is focused. */
export function usePages<R extends StoredRecord>(
  query: Query<R>,
  isEnabled: boolean,
): PagerState<R> & Pick<Pager<R>, 'addPage' | 'resetPages'> {
  const session = useSession()
  const { state, watchPages, addPage, resetPages } = useMemo(
    () => createPager(session, query),
    [session, query],
  )
  useFocusEffect(useCallback(() => (isEnabled ? watchPages() : undefined), [watchPages, isEnabled]))
  return { ...useStore(state), addPage, resetPages }
}
