import type { Session } from '@/store/session/Session'

export interface TransferProgress {
  completedCount: number
  totalCount: number
}

/** A series of requests that passes neither through the outbox nor through the cache. */
export interface Transfer {
  session: Pick<Session, 'runAction'>
  businessId: string
  /** Once aborted, no further request starts. */
  signal: AbortSignal
  onProgress: (progress: TransferProgress) => void
}
