import { userCollection } from '@domain/accounts/records'
import type { NetworkMonitor } from '@/services/networkMonitor'
import { AttachmentUploader } from '../attachments/AttachmentUploader'
import type { Unsubscribe } from '../Backend'
import { OutboxSender, type OutboxTransport } from '../outbox/OutboxSender'
import { watchDeadlines } from '../outbox/watchDeadlines'
import { ACCOUNT_SCOPE } from '../records/cachedCollection'
import type { Session } from './Session'
import { watchMemberships } from './watchMemberships'

export interface SyncOptions {
  network: NetworkMonitor
  /** Tells the user of a refusal or of lost access. */
  showNotice: (message: string) => void
}

/** Connects a restored session to the server and to storage, until the result is called. */
export function startSync(session: Session, options: SyncOptions): Unsubscribe {
  const sender = new OutboxSender(session.outbox, createTransport(session, options))
  let isStopped = false
  const cacheRestored = session.cache.restore().then(() => {
    if (!isStopped) session.cache.start()
  })
  const subscriptions = [
    watchConnectivity(session, sender, options.network),
    watchMemberships(session, cacheRestored, options.showNotice),
    watchDeadlines(session.outbox, session.records),
    session.watchRecord(ACCOUNT_SCOPE, userCollection, session.userId),
  ]
  return () => {
    isStopped = true
    for (const unsubscribe of subscriptions) unsubscribe()
    sender.stop()
    session.cache.stop()
  }
}

function createTransport(session: Session, { showNotice }: SyncOptions): OutboxTransport {
  const uploader = new AttachmentUploader(session.outbox, session.backend)
  return {
    async send(entry) {
      const { id, businessId, type, payload, uploads } = entry
      if (uploads.length > 0) await uploader.uploadAll(entry)
      return session.backend.runCommand({ id, businessId, type, payload })
    },
    onAcknowledged(entry, outcome) {
      session.records.storeOutcome(entry.businessId, outcome)
      // The result reaches storage before the entry leaves it, so a restart shows one of the two.
      session.cache.save()
    },
    onRefused({ businessId, draft }, refusal) {
      if (draft && !session.drafts.find(businessId, draft.key)) {
        // If storage is full, the refused entry still holds the text.
        session.drafts.save(businessId, draft.key, draft.values).catch(() => undefined)
      }
      showNotice(refusal.message)
    },
  }
}

/**
 * Firestore alone takes many seconds to notice that the network is back, so it is switched off and
 * on with the device's connection. A connection without a reachable server counts as offline too.
 */
function watchConnectivity(
  session: Session,
  sender: OutboxSender,
  network: NetworkMonitor,
): Unsubscribe {
  let isDeviceConnected: boolean | undefined
  const stopWatchingDevice = network.subscribe((isConnected) => {
    if (isConnected === isDeviceConnected) return
    isDeviceConnected = isConnected
    void session.backend.setNetworkEnabled(isConnected)
    session.state.setState({ isOnline: isConnected })
    if (isConnected) sender.resume()
    else sender.pause()
  })
  const stopWatchingServer = session.backend.watchReachability((isReachable) => {
    const isOnline = isReachable && isDeviceConnected !== false
    session.state.setState({ isOnline })
    if (isOnline) sender.resume()
  })
  return () => {
    stopWatchingDevice()
    stopWatchingServer()
  }
}
