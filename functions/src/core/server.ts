import type { Auth } from 'firebase-admin/auth'
import type { Firestore } from 'firebase-admin/firestore'
import type { AttachmentStore } from './AttachmentStore'
import type { HostPolicy } from './network/hostPolicy'

/**
 * The outside dependencies that an entry point passes to `createFunctions`. An area adds its own by
 * declaration merging, as `PushSender.ts` does.
 */
export interface ServerAdapters {
  firestore: Firestore
  /** Loaded on demand, because few requests need it and it is slow to import. */
  loadAuth(): Promise<Auth>
  attachmentStore: AttachmentStore
  hostPolicy: HostPolicy
  /** The secret from which encryption and signing keys derive. */
  getMasterKey(): string
  /** The public URL that prefixes each HTTP function's name, without a trailing slash. */
  getFunctionsOrigin(): string
}
