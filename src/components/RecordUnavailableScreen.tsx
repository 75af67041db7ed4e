import type { ReactElement } from 'react'
import type { UnavailableStatus } from '@/store/hooks/useRecord'
import { EmptyState, type EmptyStateProps } from './EmptyState'
import { Screen } from './Screen'
import { ScrollContent } from './ScrollContent'
import { SkeletonCards } from './SkeletonCards'

const EXPLANATIONS: Record<Exclude<UnavailableStatus, 'loading'>, EmptyStateProps> = {
  missing: {
    icon: 'trash-outline',
    title: 'Item no longer exists',
    explanation: 'Someone may have deleted it.',
  },
  offline: {
    icon: 'cloud-offline-outline',
    title: 'Not available offline',
    explanation: 'This item is not saved on this phone yet. It opens when you are back online.',
  },
  forbidden: {
    icon: 'lock-closed-outline',
    title: 'You no longer have access',
    explanation: 'Ask the owner of the business if you need this item.',
  },
  error: {
    icon: 'alert-circle-outline',
    title: 'This could not be loaded',
    explanation: 'Go back and open it again. If it keeps happening, check for an update.',
  },
}

interface RecordUnavailableScreenProps {
  title: string
  status: UnavailableStatus
}

/** Stands in for a detail screen or editor while `useRecord` has no record. */
export function RecordUnavailableScreen({
  title,
  status,
}: RecordUnavailableScreenProps): ReactElement {
  return (
    <Screen title={title}>
      <ScrollContent>
        {status === 'loading' ? <SkeletonCards /> : <EmptyState {...EXPLANATIONS[status]} />}
      </ScrollContent>
    </Screen>
  )
}
