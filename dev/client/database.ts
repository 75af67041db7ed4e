import { initializeApp } from 'firebase/app'
import {
  collection as getCollectionReference,
  connectFirestoreEmulator,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore/lite'
import { decodeRecord, encodeField, encodeRecord } from '@domain/core/document'
import type { Collection, StoredRecord } from '@domain/core/records/collection'
import { BACKEND_PORTS, LOOPBACK_HOST, PROJECT_ID } from '../addresses'

const BATCH_SIZE = 500

/** Bypasses the security rules. The REST-based SDK holds no connection open. */
export const adminFirestore = getFirestore(initializeApp({ projectId: PROJECT_ID }, 'admin'))
connectFirestoreEmulator(adminFirestore, LOOPBACK_HOST, BACKEND_PORTS.firestore, {
  mockUserToken: 'owner',
})

export async function readStoredRecord<R extends StoredRecord>(
  collection: Collection<R>,
  id: string,
): Promise<R | undefined> {
  const snapshot = await getDoc(doc(adminFirestore, collection.name, id))
  return snapshot.exists() ? decodeRecord(collection, snapshot) : undefined
}

/** The records whose fields equal `fields`, oldest first. */
export async function listStoredRecords<R extends StoredRecord>(
  collection: Collection<R>,
  fields: Partial<R>,
): Promise<R[]> {
  const filters = Object.entries(fields).map(([field, value]) =>
    where(field, '==', encodeField(collection, field, value)),
  )
  const { docs } = await getDocs(
    query(getCollectionReference(adminFirestore, collection.name), ...filters),
  )
  return docs
    .map((snapshot) => decodeRecord(collection, snapshot))
    .sort((first, second) => first.createdAt - second.createdAt)
}

/** Sets fields directly, for a state that no command produces, such as an old date. */
export async function updateStoredRecord<R extends StoredRecord>(
  collection: Collection<R>,
  id: string,
  fields: Partial<R>,
): Promise<void> {
  const entries = Object.entries(fields).map(([field, value]) => [
    field,
    encodeField(collection, field, value),
  ])
  await updateDoc(doc(adminFirestore, collection.name, id), Object.fromEntries(entries))
}

/** Writes records directly, for volumes that would take too long through commands. */
export async function insertStoredRecords(
  collection: Collection,
  records: object[],
): Promise<void> {
  const now = Date.now()
  for (let offset = 0; offset < records.length; offset += BATCH_SIZE) {
    const batch = writeBatch(adminFirestore)
    for (const fields of records.slice(offset, offset + BATCH_SIZE)) {
      const record = collection.schema.parse({ createdAt: now, updatedAt: now, ...fields })
      batch.set(doc(adminFirestore, collection.name, record.id), encodeRecord(collection, record))
    }
    await batch.commit()
  }
}
