import { localAttachmentSchema } from '@domain/attachments/records'
import { SECOND_MS } from '@domain/core/values/time'
import type { Unsubscribe } from '../Backend'
import { createScanScheduler } from '../outbox/scanScheduler'
import type { Session } from '../session/Session'

/** A file that moves from a draft to the outbox may be in neither for a moment. */
export const CLEANUP_DELAY_MS = 5 * SECOND_MS

type AttachmentStores = Pick<Session, 'drafts' | 'outbox'>

/**
 * Calls `deleteFiles` at once, and again after a local attachment has left the drafts and the
 * outbox. A later call spares a file that was just picked and has not reached its draft yet.
 */
export function watchUnusedAttachments(
  session: AttachmentStores,
  deleteFiles: (isUnused: (attachmentId: string) => boolean) => void,
): Unsubscribe {
  const initialIds = listUsedIds(session)
  let knownIds = initialIds
  let timer: ReturnType<typeof setTimeout> | undefined

  function deleteReleasedFiles(): void {
    const usedIds = listUsedIds(session)
    const releasedIds = knownIds.filter((id) => !usedIds.includes(id))
    knownIds = usedIds
    deleteFiles((id) => releasedIds.includes(id))
  }

  function scheduleCleanup(): void {
    const usedIds = listUsedIds(session)
    knownIds = [...new Set([...knownIds, ...usedIds])]
    clearTimeout(timer)
    if (knownIds.length > usedIds.length) timer = setTimeout(deleteReleasedFiles, CLEANUP_DELAY_MS)
  }

  deleteFiles((id) => !initialIds.includes(id))
  const { requestScan, cancelScan } = createScanScheduler(session.outbox, scheduleCleanup)
  const subscriptions = [
    session.drafts.state.subscribe(requestScan),
    session.outbox.state.subscribe(requestScan),
  ]
  return () => {
    cancelScan()
    clearTimeout(timer)
    for (const unsubscribe of subscriptions) unsubscribe()
  }
}

/** A draft names a file by holding it in a top-level field of type `LocalAttachment[]`. */
function listUsedIds({ drafts, outbox }: AttachmentStores): string[] {
  const inDrafts = [...drafts.state.getState().drafts.values()]
    .flatMap(({ values }) => Object.values(values).filter(Array.isArray).flat())
    .flatMap((value) => localAttachmentSchema.safeParse(value).data ?? [])
  const inOutbox = outbox.listEntries().flatMap((entry) => entry.uploads)
  return [...new Set([...inDrafts, ...inOutbox].map((attachment) => attachment.id))]
}
