import type { DocumentSnapshot, Firestore, WriteBatch } from 'firebase-admin/firestore'
import { businessCollection, type Business } from '../../../domain/businesses/records'
import type { Query } from '../../../domain/query/query'
import { ChangeSet } from '../../../domain/records/ChangeSet'
import {
  getRecordPath,
  type Collection,
  type RecordReference,
  type StoredRecord,
} from '../../../domain/records/collection'
import { decodeRecord, encodeRecord } from '../../../domain/records/document'
import { Refusal } from '../../../domain/refusal'
import { buildFirestoreQuery } from './readRecords'

interface LoadedDocument {
  snapshot: DocumentSnapshot
  record: StoredRecord | undefined
}

/**
 * An optimistic transaction over one business's records. It takes no locks: changes are buffered and
 * committed as one batch, which fails if a document that it writes has changed since it was loaded.
 * Documents that are only read are not checked, so two transactions that must exclude each other
 * have to write a common document.
 *
 * `find`, `get`, `update`, `upsert` and `delete` see a stored record only after it has been loaded.
 */
export class Transaction extends ChangeSet {
  readonly firestore: Firestore
  /** For writes that need no read, such as increments. They commit with the rest. */
  readonly batch: WriteBatch
  private readonly documentsByPath: Map<string, LoadedDocument>

  constructor(firestore: Firestore, businessId: string) {
    const documentsByPath = new Map<string, LoadedDocument>()
    super(
      businessId,
      Date.now(),
      (collection, id) => documentsByPath.get(getRecordPath(collection, id))?.record,
    )
    this.firestore = firestore
    this.batch = firestore.batch()
    this.documentsByPath = documentsByPath
  }

  /** Loads the records in one round trip. Refuses if one of them belongs to another business. */
  async loadAll(references: RecordReference[]): Promise<void> {
    const collectionsByPath = new Map<string, Collection>()
    for (const [collection, id] of references) {
      const path = id && getRecordPath(collection, id)
      if (path && !this.documentsByPath.has(path)) collectionsByPath.set(path, collection)
    }
    if (collectionsByPath.size === 0) return
    const documents = [...collectionsByPath.keys()].map((path) => this.firestore.doc(path))
    for (const snapshot of await this.firestore.getAll(...documents)) {
      const collection = collectionsByPath.get(snapshot.ref.path)
      if (collection) this.addSnapshot(collection, snapshot)
    }
  }

  async load<R extends StoredRecord>(
    collection: Collection<R>,
    id: string,
  ): Promise<R | undefined> {
    await this.loadAll([[collection, id]])
    return this.find(collection, id)
  }

  async loadBusiness(): Promise<Business> {
    await this.load(businessCollection, this.businessId)
    return this.getBusiness()
  }

  /** Loads the stored matches of `query`, and returns them with this transaction's changes. */
  async loadQuery<R extends StoredRecord>(query: Query<R>): Promise<R[]> {
    const { docs } = await buildFirestoreQuery(this.firestore, query).get()
    for (const snapshot of docs) this.addSnapshot(query.collection, snapshot)
    return docs.flatMap((snapshot) => this.find(query.collection, snapshot.id) ?? [])
  }

  /** Writes nothing, not even `batch`, unless a record has changed. */
  async commit(): Promise<void> {
    const changes = this.listChanges()
    for (const { collection, id, record } of changes) {
      const document = this.firestore.collection(collection.name).doc(id)
      const lastUpdateTime = this.documentsByPath.get(document.path)?.snapshot.updateTime
      if (record && lastUpdateTime) {
        this.batch.update(document, encodeRecord(collection, record), { lastUpdateTime })
      } else if (record) {
        this.batch.create(document, encodeRecord(collection, record))
      } else if (lastUpdateTime) {
        this.batch.delete(document, { lastUpdateTime })
      }
    }
    if (changes.length > 0) await this.batch.commit()
  }

  private addSnapshot(collection: Collection, snapshot: DocumentSnapshot): void {
    if (this.documentsByPath.has(snapshot.ref.path)) return
    const ownerId: unknown = snapshot.get('businessId')
    if (ownerId !== undefined && ownerId !== this.businessId) {
      throw new Refusal('permission-denied', `You do not have access to this ${collection.noun}.`)
    }
    const record = snapshot.exists ? decodeRecord(collection, snapshot) : undefined
    this.documentsByPath.set(snapshot.ref.path, { snapshot, record })
  }
}
