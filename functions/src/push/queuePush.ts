import { createPreview } from '../../../domain/values/text'
import type { Transaction } from '../database/Transaction'
import { queueJob } from '../jobs/job'
import { pushJob, type PushEvent } from './pushJob'

/** Notifies staff once the transaction has committed. The texts are cut to fit a 4 KB payload. */
export function queuePush(transaction: Transaction, event: PushEvent): void {
  queueJob(transaction, pushJob, {
    ...event,
    title: createPreview(event.title),
    body: createPreview(event.body),
  })
}
