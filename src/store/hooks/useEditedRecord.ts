import { useState } from 'react'
import type { Collection, StoredRecord } from '@domain/core/records/collection'
import { useHasDraft } from './useHasDraft'
import { useRecord, type UnavailableStatus } from './useRecord'

interface EditedRecord<R> {
  /** Undefined if the form creates a record. */
  record: R | undefined
  /** Set if there is no form to show. */
  unavailableStatus: UnavailableStatus | undefined
}

/** The record of an editor. The draft of a record that was deleted opens as a new one. */
export function useEditedRecord<R extends StoredRecord>(
  collection: Collection<R>,
  id: string | undefined,
  draftKey: string,
): EditedRecord<R> {
  const { record, status } = useRecord(collection, id)
  const hasDraft = useHasDraft(draftKey)
  // The form stays while it closes, although saving removes the draft.
  const [isOrphaned, setIsOrphaned] = useState(false)
  if (status === 'missing' && hasDraft && !isOrphaned) setIsOrphaned(true)
  const hasForm = status === 'ready' || id === undefined || isOrphaned
  return { record, unavailableStatus: hasForm ? undefined : status }
}
