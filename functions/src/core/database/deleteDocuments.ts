import type { Query as FirestoreQuery } from 'firebase-admin/firestore'

/** Index entries count towards a commit's 10 MiB, and a searchable record has hundreds. */
const DELETION_PAGE_SIZE = 100

/** Deletes every match of `query`, page by page. Equality filters alone need no composite index. */
export async function deleteDocuments(query: FirestoreQuery): Promise<void> {
  for (;;) {
    const { docs } = await query.select().limit(DELETION_PAGE_SIZE).get()
    if (docs.length === 0) return
    const batch = query.firestore.batch()
    for (const { ref } of docs) batch.delete(ref)
    await batch.commit()
  }
}
