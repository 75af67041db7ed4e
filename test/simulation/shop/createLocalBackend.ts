import { decodeRecord } from '@domain/core/document'
import { buildFirestoreQuery } from '@functions/core/database/readRecords'

/** A `Backend` that calls the server's code in this process. Offline, it keeps each last snapshot. */
export function createLocalBackend({ firestore }, runCommand) {
  const deferredSnapshots = new Map()
  let isNetworkEnabled = true

  function watchSource(source, observer, decodeSnapshot) {
    const unsubscribe = source.onSnapshot((snapshot) => {
      if (isNetworkEnabled) observer.next(decodeSnapshot(snapshot))
      else deferredSnapshots.set(observer, decodeSnapshot(snapshot))
    })
    return () => {
      unsubscribe()
      deferredSnapshots.delete(observer)
    }
  }

  return {
    runCommand,
    watchQuery: (query, observer) =>
      watchSource(buildFirestoreQuery(firestore, query), observer, ({ docs }) => ({
        records: docs.map((snapshot) => decodeRecord(query.collection, snapshot)),
      })),
    watchRecord: (collection, id, observer) =>
      watchSource(firestore.collection(collection.name).doc(id), observer, (snapshot) =>
        snapshot.exists ? decodeRecord(collection, snapshot) : undefined,
      ),
    watchReachability: () => () => undefined,
    async setNetworkEnabled(isEnabled) {
      isNetworkEnabled = isEnabled
      if (!isEnabled) return
      for (const [observer, value] of deferredSnapshots) observer.next(value)
      deferredSnapshots.clear()
    },
  }
}
