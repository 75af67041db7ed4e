import type { Query as FirestoreQuery } from 'firebase-admin/firestore'

const DELETION_PAGE_SIZE = 100

/** Deletes every match of `query`, page by page. Equality filters alone need no composite index. */
export async function deleteDocuments(query: FirestoreQuery): Promise<void> {
  for (;;) {
    const { docs } = await query.select().limit(DELETION_PAGE_SIZE).get()
    if (docs.length === 0) return
    // Not a batch: index entries count towards its 10 MiB, and one document may have thousands.
    const writer = query.firestore.bulkWriter({ throttling: false })
    await Promise.all([...docs.map(({ ref }) => writer.delete(ref)), writer.close()])
  }
}
