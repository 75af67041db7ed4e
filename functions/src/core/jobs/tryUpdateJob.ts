import type { Firestore, Timestamp } from 'firebase-admin/firestore'
import { encodeField } from '@domain/core/document'
import { isCommitConflict } from '../database/commitWrites'
import { jobCollection, type JobRecord } from './job'

export interface JobVersion {
  record: JobRecord
  updateTime: Timestamp
}

/** Sets `fields` without a read. Returns undefined if the job has changed since `updateTime`. */
export async function tryUpdateJob(
  firestore: Firestore,
  { record, updateTime }: JobVersion,
  fields: Partial<JobRecord>,
): Promise<JobVersion | undefined> {
  const changes = { ...fields, updatedAt: Math.max(Date.now(), record.updatedAt + 1) }
  const entries = Object.entries(changes).map(([field, value]) => [
    field,
    encodeField(jobCollection, field, value),
  ])
  try {
    const { writeTime } = await firestore
      .collection(jobCollection.name)
      .doc(record.id)
      .update(Object.fromEntries(entries), { lastUpdateTime: updateTime })
    return { record: { ...record, ...changes }, updateTime: writeTime }
  } catch (error) {
    if (isCommitConflict(error)) return undefined
    throw error
  }
}
