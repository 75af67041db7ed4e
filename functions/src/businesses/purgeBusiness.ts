import { z } from 'zod'
import { SECOND_MS } from '@domain/core/values/time'
import { deleteDocuments } from '@functions/core/database/deleteDocuments'
import { readPages } from '@functions/core/database/readRecords'
import { runTransaction } from '@functions/core/database/runTransaction'
import { defineJob, JOB_TIMEOUT_SECONDS } from '@functions/core/jobs/job'
import type { Schedule } from '@functions/core/jobs/schedule'
import { logError } from '@functions/core/logError'
import type { ServerAdapters } from '@functions/core/server'
import { tombstonesQuery } from './queries'
import { tombstoneCollection } from './tombstones'

/** After this time, no function that started before the deletion is still running. */
const FINAL_PURGE_DELAY_MS = 2 * JOB_TIMEOUT_SECONDS * SECOND_MS

/** Deletes the business's files, and every document with its id except the tombstone. */
async function purgeBusiness(server: ServerAdapters, businessId: string): Promise<void> {
  await server.attachmentStore.deleteBusiness(businessId)
  for (const collection of await server.firestore.listCollections()) {
    if (collection.id === tombstoneCollection.name) continue
    await deleteDocuments(collection.where('businessId', '==', businessId))
  }
}

async function runFinalPurge(server: ServerAdapters, businessId: string): Promise<void> {
  await purgeBusiness(server, businessId)
  await runTransaction(server.firestore, businessId, async (transaction) => {
    await transaction.load(tombstoneCollection, businessId)
    transaction.update(tombstoneCollection, businessId, { isPurged: true })
  })
}

/** It deletes its own job record too. If it is interrupted after that, the schedule finishes. */
export const purgeBusinessJob = defineJob({
  kind: 'purgeBusiness',
  payloadSchema: z.object({}),
  isIdempotent: true,
  run: (_, { server, businessId }) => purgeBusiness(server, businessId),
})

/** Purges each deleted business once more, for writes that were in flight at its deletion. */
export const finalPurgeSchedule: Schedule = {
  name: 'purgeDeletedBusinesses',
  interval: 'every 60 minutes',
  async run(server) {
    const query = tombstonesQuery({ isPurged: false, createdAt: Date.now() - FINAL_PURGE_DELAY_MS })
    for await (const tombstones of readPages(server.firestore, query)) {
      for (const { id } of tombstones) {
        await runFinalPurge(server, id).catch((error: unknown) =>
          logError(`Business ${id} could not be purged`, error),
        )
      }
    }
  },
}
