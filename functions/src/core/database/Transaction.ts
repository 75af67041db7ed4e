import type { DocumentSnapshot, Firestore, Timestamp } from 'firebase-admin/firestore'
import { ChangeSet } from '@domain/core/commands/ChangeSet'
import { decodeRecord, encodeRecord } from '@domain/core/document'
import { InternalError } from '@domain/core/errors/InternalError'
import type { Query } from '@domain/core/query/query'
import {
  getRecordPath,
  type Collection,
  type RecordFields,
  type RecordReference,
  type StoredRecord,
} from '@domain/core/records/collection'
import { Refusal } from '@domain/core/refusal'
import { businessCollection, type Business } from '@domain/core/tenancy/business'
import type { DocumentWrite, ReadVersions } from './commitWrites'
import { buildFirestoreQuery } from './readRecords'

interface LoadedDocument {
  /** Undefined, like `updateTime`, if the document does not exist. */
  record?: StoredRecord
  updateTime?: Timestamp
  /** False for a document that was loaded in advance and then not used. */
  isRead: boolean
}

/**
 * An optimistic transaction over one business's records. It reads without locks and buffers its
 * changes. Each write has the precondition that its document is unchanged since it was loaded.
 *
 * `find`, `get`, `update`, `upsert` and `delete` throw for a record that has not been loaded.
 */
export class Transaction extends ChangeSet {
  readonly firestore: Firestore
  private readonly documentsByPath: Map<string, LoadedDocument>
  private readonly directWrites = new Map<unknown, DocumentWrite>()
  private readonly deferredReferences: RecordReference[] = []

  constructor(firestore: Firestore, businessId: string) {
    const documentsByPath = new Map<string, LoadedDocument>()
    super(businessId, Date.now(), (collection, id) => {
      const path = getRecordPath(collection, id)
      const document = documentsByPath.get(path)
      if (!document) throw new InternalError(`The transaction has not loaded ${path}`)
      document.isRead = true
      return document.record
    })
    this.firestore = firestore
    this.documentsByPath = documentsByPath
  }

  /** Needs no load: the commit fails if the document exists. */
  override create<R extends StoredRecord, Input>(
    collection: Collection<R, Input>,
    id: string,
    fields: NoInfer<RecordFields<Input>>,
    createdAt?: number,
  ): R {
    this.assumeMissing(collection, id)
    return super.create(collection, id, fields, createdAt)
  }

  /** Saves the read of a record that is about to be created. The commit fails if it exists. */
  assumeMissing(collection: Collection, id: string): void {
    const path = getRecordPath(collection, id)
    if (!this.documentsByPath.has(path)) this.documentsByPath.set(path, { isRead: false })
  }

  /** Adds a write that needs no read, such as an increment. Of writes with one `key`, the last counts. */
  addWrite(write: DocumentWrite, key: unknown = write): void {
    this.directWrites.set(key, write)
  }

  /** Adds `references` to the round trip of the next `loadAll`. */
  deferLoad(references: RecordReference[]): void {
    this.deferredReferences.push(...references)
  }

  /** Loads the records in one round trip. Refuses if one of them belongs to another business. */
  async loadAll(references: RecordReference[]): Promise<void> {
    const collectionsByPath = new Map<string, Collection>()
    for (const [collection, id] of [...references, ...this.deferredReferences.splice(0)]) {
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

  listWrites(): DocumentWrite[] {
    const recordWrites = this.listChanges().flatMap(
      ({ collection, id, record }): DocumentWrite[] => {
        const document = this.firestore.collection(collection.name).doc(id)
        const lastUpdateTime = this.documentsByPath.get(document.path)?.updateTime
        const data = record && encodeRecord(collection, record)
        if (!lastUpdateTime) return data ? [(writer) => writer.create(document, data)] : []
        if (!data) return [(writer) => writer.delete(document, { lastUpdateTime })]
        return [(writer) => writer.update(document, data, { lastUpdateTime })]
      },
    )
    return [...this.directWrites.values(), ...recordWrites]
  }

  /** The versions of the documents that were read and have no write to check them. */
  getReadVersions(): ReadVersions {
    const versions: ReadVersions = new Map()
    for (const [path, { isRead, updateTime }] of this.documentsByPath) {
      if (isRead) versions.set(path, updateTime)
    }
    for (const { collection, id } of this.listChanges()) {
      versions.delete(getRecordPath(collection, id))
    }
    return versions
  }

  private addSnapshot(collection: Collection, snapshot: DocumentSnapshot): void {
    if (this.documentsByPath.has(snapshot.ref.path)) return
    const ownerId: unknown = snapshot.get('businessId')
    if (ownerId !== undefined && ownerId !== this.businessId) {
      throw new Refusal('permission-denied', `You do not have access to this ${collection.noun}.`)
    }
    const record = snapshot.exists ? decodeRecord(collection, snapshot) : undefined
    this.documentsByPath.set(snapshot.ref.path, {
      record,
      updateTime: snapshot.updateTime,
      isRead: false,
    })
  }
}
