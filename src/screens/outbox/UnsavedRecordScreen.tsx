import { useRoute } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { RecordUnavailableScreen } from '@/components/RecordUnavailableScreen'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import type { UnavailableStatus } from '@/store/hooks/useRecord'
import { useSession } from '@/store/hooks/useSession'
import { OrphanedForm } from './OrphanedForm'
import { UnsentChangeCard } from './UnsentChangeCard'

interface UnsavedRecordScreenProps {
  title: string
  recordId: string
  status: UnavailableStatus
  /** Whether this route can edit a returned draft without the record. */
  hasOwnEditor?: boolean
}

/** Like `RecordUnavailableScreen`, but shows the record's form if that was refused or is held up. */
export function UnsavedRecordScreen({
  title,
  recordId,
  status,
  hasOwnEditor = false,
}: UnsavedRecordScreenProps): ReactElement {
  const { outbox } = useSession()
  const routeName = useRoute().name
  const formEntry = useStore(outbox.state, ({ entries }) =>
    entries.find(
      (entry) => entry.draft && outbox.listTargets(entry).some(([, id]) => id === recordId),
    ),
  )
  if (!formEntry) return <RecordUnavailableScreen title={title} status={status} />
  const isOrphaned =
    (status === 'missing' || status === 'forbidden') &&
    !hasOwnEditor &&
    formEntry.draft?.route?.name === routeName
  return (
    <Screen title={title}>
      <ScrollContent>
        {isOrphaned ? <OrphanedForm entry={formEntry} /> : <UnsentChangeCard entry={formEntry} />}
      </ScrollContent>
    </Screen>
  )
}
