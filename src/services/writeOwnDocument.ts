import { doc, runTransaction, type Firestore } from 'firebase/firestore'
import { ChangeSet } from '@domain/core/commands/ChangeSet'
import type { CommandOutcome, CommandRequest } from '@domain/core/commands/command'
import { decodeRecord, encodeRecord } from '@domain/core/document'
import { getCollection } from '@domain/registry/collections'
import { saveOwnDocument } from '@/store/outbox/saveOwnDocument'

/**
 * Executes a `saveOwnDocument` command. A transaction rejects while offline, where `setDoc` would
 * wait in a second queue beside the outbox.
 */
export function writeOwnDocument(
  firestore: Firestore,
  request: CommandRequest,
): Promise<CommandOutcome> {
  const { id, fields, ...payload } = saveOwnDocument.payloadSchema.parse(request.payload)
  const collection = getCollection(payload.collection)
  const reference = doc(firestore, collection.name, id)

  return runTransaction(
    firestore,
    async (transaction) => {
      const snapshot = await transaction.get(reference)
      const stored = snapshot.exists() ? decodeRecord(collection, snapshot) : undefined
      const changes = new ChangeSet(request.businessId, Date.now(), () => stored)
      const record = changes.upsert(collection, id, fields)
      transaction.set(reference, encodeRecord(collection, record))
      return { records: [{ collection: collection.name, record }], deleted: [] }
    },
    { maxAttempts: 1 },
  )
}
