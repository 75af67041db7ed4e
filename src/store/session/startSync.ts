import { userCollection } from '@domain/accounts/records'
import type { NetworkMonitor } from '@/services/networkMonitor'
import { AttachmentUploader } from '../attachments/AttachmentUploader'
import { UnreachableError, type Unsubscribe } from '../Backend'
import { isPending } from '../outbox/outboxEntry'
import { OutboxSender, type OutboxTransport } from '../outbox/OutboxSender'
import { watchDeadlines } from '../outbox/watchDeadlines'
import { ACCOUNT_SCOPE } from '../records/cachedCollection'
import { returnDraft } from './repairEntry'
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
  /** False once the user has discarded the entry or opened its form again. */
  const isQueued = (id: string): boolean => {
    const entry = session.outbox.findEntry(id)
    return entry !== undefined && isPending(entry)
  }
  return {
    async send(entry) {
      const { id, businessId, type, payload, uploads } = entry
      if (uploads.length > 0) await uploader.uploadAll(entry)
      // A full disk must not stop the outbox from draining, which is what frees space.
      if (isQueued(id)) await session.outbox.markInFlight(id).catch(() => undefined)
      if (!isQueued(id)) throw new UnreachableError()
      return session.backend.runCommand({ id, businessId, type, payload })
    },
    onAcknowledged(entry, outcome) {
      session.records.storeOutcome(entry.businessId, outcome)
      return session.cache.waitForSave()
    },
    onRefused(entry, refusal) {
      const records = refusal.repair.records ?? []
      session.records.storeOutcome(entry.businessId, { records, deleted: [] })
      const hasNewerDraft = entry.draft && session.drafts.find(entry.businessId, entry.draft.key)
      // After a conflict, the author first sees what changed. Without access, there is no form.
      const canReopen = !refusal.repair.conflict && refusal.code !== 'permission-denied'
      if (canReopen && !hasNewerDraft) returnDraft(session, entry)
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
