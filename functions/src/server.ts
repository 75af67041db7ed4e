import type { Auth } from 'firebase-admin/auth'
import type { Firestore } from 'firebase-admin/firestore'
import type { ConnectionSettings } from '../../domain/connections/settings'
import type { DeviceToken } from '../../domain/push/records'
import type { AttachmentStore } from './attachments/AttachmentStore'
import type { HostPolicy } from './network/hostPolicy'
import type { PushSender } from './push/PushSender'

/** The outside dependencies that an entry point passes to `createFunctions`. */
export interface ServerAdapters {
  firestore: Firestore
  /** Loaded on demand, because few requests need it and it is slow to import. */
  loadAuth(): Promise<Auth>
  attachmentStore: AttachmentStore
  hostPolicy: HostPolicy
  pushSenders: Record<DeviceToken['platform'], PushSender>
  /** The connections with which a new business starts. */
  defaultConnections: ConnectionSettings[]
  /** The secret from which encryption and signing keys derive. */
  getMasterKey(): string
  /** The public URL that prefixes each HTTP function's name, without a trailing slash. */
  getFunctionsOrigin(): string
}
