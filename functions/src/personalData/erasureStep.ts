import type { Firestore } from 'firebase-admin/firestore'
import type { StoredRecord } from '@domain/core/records/collection'
import {
  changeRecords,
  scanRecords,
  splitIntoIdGroups,
  type RecordScan,
} from '@functions/core/database/scanRecords'
import { Transaction } from '@functions/core/database/Transaction'
import type { Person } from './person'
import type { Redactors } from './Redactor'

export interface ErasureContext {
  person: Person
  redactors: Redactors
  /** A record from after this time means that the person has come back, and stays. */
  erasedAt: number
}

/** One scan of an erasure. It must be safe to run again. */
export interface ErasureStep<R extends StoredRecord = StoredRecord> extends RecordScan<R> {
  /** True for every record by default. */
  isAffected?(record: R, transaction: Transaction): boolean | Promise<boolean>
  /** The steps for what can be found only through the records `ids`. */
  listDependents?(ids: string[]): ErasureStep[]
  /** Deletes the record by default. */
  erase?(record: R, transaction: Transaction): unknown
}

export function defineStep<R extends StoredRecord>(step: ErasureStep<R>): ErasureStep<R> {
  return step
}

/** Returns whether it changed a record. `saveProgress` gets the last id of each finished page. */
export async function runStep(
  firestore: Firestore,
  businessId: string,
  step: ErasureStep,
  saveProgress?: (lastId: string) => Promise<unknown>,
): Promise<boolean> {
  const { collection, isAffected = () => true, listDependents, erase } = step
  let hasChanges = false

  async function eraseDependents(ids: string[]): Promise<void> {
    await Promise.all(
      (listDependents?.(ids) ?? []).map((dependent) => runStep(firestore, businessId, dependent)),
    )
  }

  async function eraseRecord(transaction: Transaction, record: StoredRecord): Promise<void> {
    if (!(await isAffected(record, transaction))) return
    if (erase) await erase(record, transaction)
    else transaction.delete(collection, record.id)
    hasChanges ||= transaction.listChanges().length > 0
  }

  for await (const records of scanRecords(firestore, businessId, step)) {
    const reader = new Transaction(firestore, businessId)
    const affectedRecords: StoredRecord[] = []
    for (const record of records) if (await isAffected(record, reader)) affectedRecords.push(record)
    for (const ids of splitIntoIdGroups(affectedRecords)) {
      // First so that a crash orphans nothing, and again for what was added in the meantime.
      await eraseDependents(ids)
      await changeRecords(firestore, businessId, { collection, ids }, eraseRecord)
      await eraseDependents(ids)
    }

    const lastRecord = records.at(-1)
    if (lastRecord) await saveProgress?.(lastRecord.id)
  }
  return hasChanges
}
