import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { useSession } from '@/store/hooks/useSession'
import { isPending } from '@/store/outbox/outboxEntry'
import { UnsentChangeCard } from './UnsentChangeCard'

interface UnsentChangeNoticesProps {
  recordId: string
}

/** On a record's own screen, its changes that wait for a decision: conflicts and refusals. */
export function UnsentChangeNotices({ recordId }: UnsentChangeNoticesProps): ReactElement[] {
  const { outbox } = useSession()
  const entries = useStore(
    outbox.state,
    useShallow((state) =>
      state.entries.filter(
        (entry) => !isPending(entry) && outbox.listTargets(entry).some(([, id]) => id === recordId),
      ),
    ),
  )
  return entries.map((entry) => <UnsentChangeCard key={entry.id} entry={entry} />)
}
