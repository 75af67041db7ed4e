import type { ReactElement } from 'react'
import type { ListState } from '@/store/hooks/useRecordList'
import { EmptyState, type EmptyStateProps } from './EmptyState'
import { SkeletonCards } from './SkeletonCards'

export const NO_MATCHES: EmptyStateProps = {
  icon: 'search-outline',
  title: 'No matches',
  explanation: 'Try other words, or another filter.',
}

interface ListPlaceholderProps {
  list: Pick<ListState<unknown>, 'status' | 'refresh'>
  empty: EmptyStateProps
}

/** What a list without records shows: loading, offline, error and empty are four states. */
export function ListPlaceholder({ list, empty }: ListPlaceholderProps): ReactElement {
  switch (list.status) {
    case 'loading':
      return <SkeletonCards />
    case 'offline':
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title="Not available offline"
          explanation="Nothing here is saved on this phone yet. It loads when you are back online."
        />
      )
    case 'error':
      return (
        <EmptyState
          icon="alert-circle-outline"
          title="This could not be loaded"
          explanation="Try again. If it keeps happening, check for an update of Tilldesk."
          action={{ label: 'Try again', onPress: list.refresh }}
        />
      )
    case 'ready':
      return <EmptyState {...empty} />
  }
}
