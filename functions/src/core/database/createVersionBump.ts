import { Timestamp, type DocumentSnapshot } from 'firebase-admin/firestore'
import type { DocumentWrite } from './commitWrites'

/** A write that only increases `updatedAt`, and fails if the document has changed since `snapshot`. */
export function createVersionBump(snapshot: DocumentSnapshot): DocumentWrite {
  const storedVersion: Timestamp | undefined = snapshot.get('updatedAt')
  const updatedAt = Timestamp.fromMillis(Math.max(Date.now(), (storedVersion?.toMillis() ?? 0) + 1))
  return (writer) =>
    snapshot.exists &&
    writer.update(snapshot.ref, { updatedAt }, { lastUpdateTime: snapshot.updateTime })
}
