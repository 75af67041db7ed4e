import {
  GrpcStatus,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  type Precondition,
  type SetOptions,
  type Timestamp,
} from 'firebase-admin/firestore'

/** What a Firestore batch and a Firestore transaction share. */
interface DocumentWriter {
  create(document: DocumentReference, data: DocumentData): unknown
  set(document: DocumentReference, data: DocumentData, options: SetOptions): unknown
  update(document: DocumentReference, data: DocumentData, precondition: Precondition): unknown
  delete(document: DocumentReference, precondition?: Precondition): unknown
}

export type DocumentWrite = (writer: DocumentWriter) => void

/** The `updateTime` of each document, by path. Undefined if it did not exist. */
export type ReadVersions = Map<string, Timestamp | undefined>

const CONFLICT_CODES: unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
]

class StaleReadError extends Error {
  constructor(path: string) {
    super(`Document ${path} changed after it was read`)
    this.name = 'StaleReadError'
  }
}

/** Whether `commitWrites` failed, without effect, because of a concurrent write. */
export function isCommitConflict(error: unknown): boolean {
  return (
    error instanceof StaleReadError || CONFLICT_CODES.includes(Reflect.get(Object(error), 'code'))
  )
}

/** Commits `writes` atomically, unless a document of `readVersions` has changed. */
export async function commitWrites(
  firestore: Firestore,
  writes: DocumentWrite[],
  readVersions: ReadVersions,
): Promise<void> {
  if (writes.length === 0) return
  if (readVersions.size === 0) {
    const batch = firestore.batch()
    for (const write of writes) write(batch)
    await batch.commit()
    return
  }

  const documents = [...readVersions.keys()].map((path) => firestore.doc(path))
  await firestore.runTransaction(
    async (transaction) => {
      // Only these get a read lock. Locking a document and then writing it collapses under contention.
      for (const { ref, updateTime } of await transaction.getAll(...documents)) {
        if (updateTime?.valueOf() !== readVersions.get(ref.path)?.valueOf()) {
          throw new StaleReadError(ref.path)
        }
      }
      for (const write of writes) write(transaction)
    },
    { maxAttempts: 1 },
  )
}
