import { FieldPath } from 'firebase-admin/firestore'
import { z } from 'zod'
import {
  businessRecordSchema,
  defineCollection,
  type Collection,
  type RecordFields,
  type StoredRecord,
} from '@domain/core/records/collection'
import { SECOND_MS } from '@domain/core/values/time'
import { readRecord } from '../database/readRecords'
import { runTransaction } from '../database/runTransaction'
import type { Transaction } from '../database/Transaction'
import { logError } from '../logError'
import type { ServerAdapters } from '../server'
import type { Schedule } from './schedule'

const PAGE_SIZE = 50
/** A run ends before the next one starts. */
const MAX_RUN_DURATION_MS = 50 * SECOND_MS
/** A business id cannot contain the dot. */
const BACKFILL_SCOPE = 'server.backfills'

/** A migration that visits each stored document of a collection, starting by itself after a deploy. */
export interface Backfill<R extends StoredRecord = StoredRecord> {
  /** Identifies its progress. A new name runs it again. */
  name: string
  collection: Collection<R>
  /** Runs before the others, because a feature pauses until it is done. */
  isUrgent?: boolean
  /**
   * The fields to set, or undefined to leave the document alone. An empty object still writes schema
   * defaults and search terms. It may run twice, and on documents that are already current.
   */
  migrate(record: R, transaction: Transaction): Promise<MigratedFields<R>> | MigratedFields<R>
}

type MigratedFields<R> = NoInfer<Partial<RecordFields<R>>> | undefined

export function defineBackfill<R extends StoredRecord>(backfill: Backfill<R>): Backfill<R> {
  return backfill
}

export const backfillProgressCollection = defineCollection({
  name: 'backfills',
  noun: 'backfill',
  isPrivate: true,
  schema: businessRecordSchema.extend({ lastId: z.string().nullable(), isDone: z.boolean() }),
})

export function createBackfillSchedule(backfills: Backfill[]): Schedule {
  const orderedBackfills = [...backfills].sort((a, b) => Number(!a.isUrgent) - Number(!b.isUrgent))
  return {
    name: 'runBackfills',
    interval: 'every 1 minutes',
    async run(server) {
      const deadline = Date.now() + MAX_RUN_DURATION_MS
      for (const backfill of orderedBackfills) {
        await continueBackfill(server, backfill, deadline).catch((error: unknown) =>
          logError(`Backfill ${backfill.name} failed`, error),
        )
      }
    },
  }
}

async function continueBackfill(
  server: ServerAdapters,
  backfill: Backfill,
  deadline: number,
): Promise<void> {
  const { firestore } = server
  const { name, collection } = backfill
  const query = firestore
    .collection(collection.name)
    .select('businessId')
    .orderBy(FieldPath.documentId())
    .limit(PAGE_SIZE)
  let progress = await readRecord(firestore, BACKFILL_SCOPE, backfillProgressCollection, name)
  while (!progress?.isDone && Date.now() < deadline) {
    const { docs } = await (progress?.lastId ? query.startAfter(progress.lastId) : query).get()
    await Promise.all(
      docs.map((snapshot) =>
        migrateDocument(server, backfill, snapshot.get('businessId'), snapshot.id),
      ),
    )
    const fields = { lastId: docs.at(-1)?.id ?? null, isDone: docs.length < PAGE_SIZE }
    progress = await runTransaction(firestore, BACKFILL_SCOPE, async (transaction) => {
      await transaction.load(backfillProgressCollection, name)
      return transaction.upsert(backfillProgressCollection, name, fields)
    })
  }
}

export async function migrateDocument(
  { firestore }: Pick<ServerAdapters, 'firestore'>,
  { name, collection, migrate }: Backfill,
  businessId: string,
  id: string,
): Promise<void> {
  await runTransaction(firestore, businessId, async (transaction) => {
    const record = await transaction.load(collection, id)
    const fields = record && (await migrate(record, transaction))
    if (fields) transaction.migrate(collection, id, fields)
  }).catch((error: unknown) => {
    // A malformed document must not hold up the others. Any other error repeats the page.
    if (!(error instanceof z.ZodError)) throw error
    logError(`Backfill ${name} skipped document ${id}`, error)
  })
}
