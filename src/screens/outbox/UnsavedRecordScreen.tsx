import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { RecordUnavailableScreen } from '@/components/RecordUnavailableScreen'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import type { UnavailableStatus } from '@/store/hooks/useRecord'
import { useSession } from '@/store/hooks/useSession'
import { UnsentChangeCard } from './UnsentChangeCard'

interface UnsavedRecordScreenProps {
  title: string
  recordId: string
  status: UnavailableStatus
}

/** Like `RecordUnavailableScreen`, but shows the record's form if that was refused or is held up. */
export function UnsavedRecordScreen({
  title,
  recordId,
  status,
}: UnsavedRecordScreenProps): ReactElement {
  const { outbox } = useSession()
  const formEntry = useStore(outbox.state, ({ entries }) =>
    entries.find(
      (entry) => entry.draft && outbox.listTargets(entry).some(([, id]) => id === recordId),
    ),
  )
  if (!formEntry) return <RecordUnavailableScreen title={title} status={status} />
  return (
    <Screen title={title}>
      <ScrollContent>
        <UnsentChangeCard entry={formEntry} />
      </ScrollContent>
    </Screen>
  )
}
