import {
  getRecordPath,
  type Collection,
  type RecordFields,
  type StoredRecord,
} from '../records/collection'
import { Refusal } from '../refusal'
import { businessCollection, type Business } from '../tenancy/business'
import { requireReadAccess, requireWriteAccess, type RecordAccess } from './recordAccess'

export type RecordReader = <R extends StoredRecord>(
  collection: Collection<R>,
  id: string,
) => R | undefined

export interface RecordChange {
  collection: Collection
  id: string
  /** Undefined if the record was deleted. */
  record: StoredRecord | undefined
}

/**
 * Buffers changes to one business's records over a read-only source. The source is the cache on the
 * phone and the documents loaded by a transaction on the server, so both run the same command code.
 */
export class ChangeSet {
  readonly businessId: string
  readonly now: number
  private readonly readSource: (collection: Collection, id: string) => StoredRecord | undefined
  private readonly changesByPath = new Map<string, RecordChange>()
  private access: RecordAccess | undefined

  constructor(businessId: string, now: number, readSource: ChangeSet['readSource']) {
    this.businessId = businessId
    this.now = now
    this.readSource = readSource
  }

  find<R extends StoredRecord>(collection: Collection<R>, id: string): R | undefined {
    const path = getRecordPath(collection, id)
    if (this.access) requireReadAccess(this.access, path)
    const change = this.changesByPath.get(path)
    // Every record under a collection's name was parsed by that collection's schema.
    return (change ? change.record : this.readSource(collection, id)) as R | undefined
  }

  get<R extends StoredRecord>(collection: Collection<R>, id: string): R {
    const record = this.find(collection, id)
    if (record) return record
    throw new Refusal('not-found', `This ${collection.noun} no longer exists.`)
  }

  getBusiness(): Business {
    return this.get(businessCollection, this.businessId)
  }

  /** A record that moves here from another collection passes its original `createdAt`. */
  create<R extends StoredRecord, Input>(
    collection: Collection<R, Input>,
    id: string,
    fields: NoInfer<RecordFields<Input>>,
    createdAt = this.now,
  ): R {
    if (this.find(collection, id)) {
      throw new Refusal('already-exists', `This ${collection.noun} already exists.`)
    }
    const { businessId, now } = this
    return this.put(collection, { ...fields, id, businessId, createdAt, updatedAt: now })
  }

  /** Sets the given fields. An undefined value leaves its field unchanged. */
  update<R extends StoredRecord>(
    collection: Collection<R>,
    id: string,
    fields: NoInfer<Partial<RecordFields<R>>>,
  ): R {
    return this.merge(collection, this.get(collection, id), fields)
  }

  upsert<R extends StoredRecord, Input>(
    collection: Collection<R, Input>,
    id: string,
    fields: NoInfer<RecordFields<Input>>,
  ): R {
    const current = this.find(collection, id)
    return current ? this.merge(collection, current, fields) : this.create(collection, id, fields)
  }

  /** Like `update`, but the record does not count as recently changed. */
  migrate<R extends StoredRecord>(
    collection: Collection<R>,
    id: string,
    fields: NoInfer<Partial<RecordFields<R>>>,
  ): R {
    const { updatedAt } = this.get(collection, id)
    return this.put(collection, {
      ...this.update(collection, id, fields),
      updatedAt: updatedAt + 1,
    })
  }

  /** Does nothing if the record does not exist. */
  delete(collection: Collection, id: string): void {
    const path = this.getWritablePath(collection, id)
    if (!this.find(collection, id)) return
    this.changesByPath.set(path, { collection, id, record: undefined })
  }

  /** While `run` runs, the use of a record outside `access` throws. */
  runWithAccess(access: RecordAccess, run: () => void): void {
    const outerAccess = this.access
    this.access = access
    try {
      run()
    } finally {
      this.access = outerAccess
    }
  }

  listChanges(): RecordChange[] {
    return [...this.changesByPath.values()]
  }

  /** A view of the source alone. */
  withoutChanges(): ChangeSet {
    return new ChangeSet(this.businessId, this.now, this.readSource)
  }

  private merge<R extends StoredRecord>(collection: Collection<R>, current: R, fields: object): R {
    const definedFields = Object.entries(fields).filter(([, value]) => value !== undefined)
    // `updatedAt` is also the record's version, so it increases even if clocks disagree.
    const updatedAt = Math.max(this.now, current.updatedAt + 1)
    return this.put(collection, { ...current, ...Object.fromEntries(definedFields), updatedAt })
  }

  private put<R extends StoredRecord>(collection: Collection<R>, data: object): R {
    const record = collection.schema.parse(data)
    const { id } = record
    this.changesByPath.set(this.getWritablePath(collection, id), { collection, id, record })
    return record
  }

  private getWritablePath(collection: Collection, id: string): string {
    const path = getRecordPath(collection, id)
    if (this.access) requireWriteAccess(this.access, path)
    return path
  }
}
