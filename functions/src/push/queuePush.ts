import { createPreview } from '@domain/core/values/text'
import type { Transaction } from '@functions/core/database/Transaction'
import { queueJob } from '@functions/core/jobs/job'
import { pushJob, type PushEvent } from './pushJob'

/** Notifies staff once the transaction has committed. The texts are cut to fit a 4 KB payload. */
export function queuePush(transaction: Transaction, event: PushEvent): void {
  queueJob(transaction, pushJob, {
    ...event,
    title: createPreview(event.title),
    body: createPreview(event.body),
  })
}
