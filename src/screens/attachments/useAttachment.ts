import { useEffect, useState } from 'react'
import { useStore } from 'zustand'
import {
  attachmentCollection,
  type AttachmentMetadata,
  type LocalAttachment,
} from '@domain/attachments/records'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useIsOnline, useSession } from '@/store/hooks/useSession'

export interface ResolvedAttachment {
  attachment: AttachmentMetadata
  /** Whether the file is on this phone and not yet part of a stored message. */
  isLocal: boolean
}

export type AttachmentUnavailableStatus = 'loading' | 'offline' | 'missing'

/** Finds an attachment in the cache, the outbox or on the server, where it never changes. */
export function useAttachment(
  id: string,
  draftAttachment?: LocalAttachment,
): ResolvedAttachment | AttachmentUnavailableStatus {
  const session = useSession()
  const isOnline = useIsOnline()
  const businessId = useBusiness().id
  const [fetchedId, setFetchedId] = useState<string>()
  const stored = useStore(session.records.state, () =>
    session.records.findRecord(businessId, attachmentCollection, id),
  )
  const queued = useStore(session.outbox.state, ({ entries }) =>
    entries.flatMap((entry) => entry.uploads).find((upload) => upload.id === id),
  )
  const attachment = stored ?? queued ?? draftAttachment
  const shouldLoad = attachment === undefined && fetchedId !== id

  useEffect(() => {
    if (!shouldLoad) return undefined
    const markFetched = (): void => setFetchedId(id)
    const observer = { next: markFetched, error: markFetched }
    return session.watchRecord(businessId, attachmentCollection, id, observer)
  }, [session, businessId, id, shouldLoad])

  if (attachment) return { attachment, isLocal: stored === undefined }
  if (!shouldLoad) return 'missing'
  return isOnline ? 'loading' : 'offline'
}
