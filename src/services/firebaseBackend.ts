import {
  count,
  doc,
  getAggregateFromServer,
  getDocsFromServer,
  onSnapshot,
  sum,
  type QuerySnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore'
import { httpsCallable } from 'firebase/functions'
import { syncSessions } from '@domain/accounts/commands'
import { userCollection } from '@domain/accounts/records'
import { ACTION_TIMEOUT_SECONDS, type ActionRequest } from '@domain/core/commands/action'
import { commandOutcomeSchema } from '@domain/core/commands/command'
import { decodeCursor, decodeRecord } from '@domain/core/document'
import type { Cursor, Query } from '@domain/core/query/query'
import type { StoredRecord } from '@domain/core/records/collection'
import { SECOND_MS } from '@domain/core/values/time'
import { UnreachableError, type Backend, type Observer, type QueryResult } from '@/store/Backend'
import { saveOwnDocument } from '@/store/outbox/saveOwnDocument'
import { uploadFile } from './attachments/uploadFile'
import { isRevokedSessionError, translateBackendError } from './backendErrors'
import type { FirebaseClient } from './firebaseClient'
import { buildPageQuery, buildUnlimitedQuery } from './firestoreQuery'
import { reportError } from './reportError'
import { setNetworkEnabled } from './setNetworkEnabled'
import { writeOwnDocument } from './writeOwnDocument'

/** Without it, no snapshot follows when the server confirms what Firestore had in memory. */
const LISTEN_OPTIONS = { includeMetadataChanges: true }

export function createFirebaseBackend(client: FirebaseClient, userId: string): Backend {
  const { auth, firestore, functions, functionsOrigin } = client
  const callRunCommand = httpsCallable(functions, 'runCommand')
  const callRunAction = httpsCallable(functions, 'runAction', {
    timeout: ACTION_TIMEOUT_SECONDS * SECOND_MS,
  })

  /** Sends a request as `userId`, and never as a user who has signed in since. */
  async function sendRequest<Result>(send: (idToken: string) => Promise<Result>): Promise<Result> {
    let idToken: string | undefined
    try {
      await auth.authStateReady()
      if (auth.currentUser?.uid !== userId) throw new UnreachableError()
      idToken = await auth.currentUser.getIdToken()
      return await send(idToken)
    } catch (error) {
      // The phone that revoked the sessions has replaced its token since an earlier request left.
      const isRevoked =
        isRevokedSessionError(error) && idToken === (await auth.currentUser?.getIdToken())
      if (isRevoked) await auth.signOut()
      throw translateBackendError(error)
    }
  }

  function runAction(request: ActionRequest): Promise<unknown> {
    return sendRequest(async () => (await callRunAction(omitUndefined(request))).data)
  }

  return {
    watchQuery: (query, observer) =>
      onSnapshot(
        buildPageQuery(firestore, query),
        LISTEN_OPTIONS,
        observeServerSnapshots(observer, (snapshot: QuerySnapshot) => decodePage(query, snapshot)),
      ),
    watchRecord: (collection, id, observer) =>
      onSnapshot(
        doc(firestore, collection.name, id),
        LISTEN_OPTIONS,
        observeServerSnapshots(observer, (snapshot) =>
          snapshot.exists() ? decodeRecord(collection, snapshot) : undefined,
        ),
      ),
    watchReachability: (listener) =>
      onSnapshot(doc(firestore, userCollection.name, userId), LISTEN_OPTIONS, {
        next: (snapshot) => listener(!snapshot.metadata.fromCache),
        error() {
          // A refusal is a response from the server too.
          listener(true)
          // Only a revoked session cannot read its profile. This request confirms it, and signs out.
          runAction({ businessId: null, type: syncSessions.type, payload: {} }).catch(
            () => undefined,
          )
        },
      }),
    fetchQuery: (query) =>
      sendRequest(async () =>
        decodePage(query, await getDocsFromServer(buildPageQuery(firestore, query))),
      ),
    fetchAggregate: (query) =>
      sendRequest(async () => {
        const fields = { count: count(), ...(query.sumField && { sum: sum(query.sumField) }) }
        const snapshot = await getAggregateFromServer(buildUnlimitedQuery(firestore, query), fields)
        return { count: snapshot.data().count, sum: Number(snapshot.data().sum ?? 0) }
      }),
    runCommand: (request) =>
      sendRequest(async () =>
        request.type === saveOwnDocument.type
          ? writeOwnDocument(firestore, request)
          : commandOutcomeSchema.parse((await callRunCommand(omitUndefined(request))).data),
      ),
    runAction,
    uploadAttachment: (request) =>
      sendRequest((idToken) => uploadFile({ functionsOrigin, userId, idToken }, request)),
    getIdToken: () => sendRequest(async (idToken) => idToken),
    setNetworkEnabled: (isEnabled) => setNetworkEnabled(firestore, isEnabled),
  }
}

/** The callable protocol sends undefined as null, which would clear a field that is meant to stay. */
function omitUndefined(data: object): unknown {
  return JSON.parse(JSON.stringify(data))
}

/** Skips a document that does not parse, such as one with a value that a later release added. */
function decodePage<R extends StoredRecord>(
  query: Query<R>,
  snapshot: QuerySnapshot,
): QueryResult<R> {
  const records: R[] = []
  const skippedCursors: Cursor[] = []
  for (const document of snapshot.docs) {
    try {
      records.push(decodeRecord(query.collection, document))
    } catch (error) {
      reportError(`A document of ${query.collection.name} does not match its schema`, error)
      skippedCursors.push(decodeCursor(query, document))
    }
  }
  return { records, skippedCursors }
}

function observeServerSnapshots<Snapshot extends { metadata: SnapshotMetadata }, Value>(
  observer: Observer<Value>,
  decode: (snapshot: Snapshot) => Value,
): Observer<Snapshot> {
  return {
    next(snapshot) {
      if (snapshot.metadata.fromCache) return
      try {
        observer.next(decode(snapshot))
      } catch (error) {
        observer.error(error)
      }
    },
    error: (error) => observer.error(translateBackendError(error)),
  }
}
