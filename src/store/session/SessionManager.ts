import { createStore } from 'zustand/vanilla'
import { syncSessions } from '@domain/accounts/commands'
import type { AppDependencies } from '@/dependencies'
import { accountSchema, signOut, watchAccount, type Account } from '@/services/accounts'
import {
  eraseDownloads,
  eraseLocalFiles,
  startFileCleanup,
} from '@/services/attachments/fileCleanup'
import { createId } from '@/services/createId'
import { createFirebaseBackend } from '@/services/firebaseBackend'
import type { Unsubscribe } from '../Backend'
import { eraseCaches, parseStoredJson } from '../UserStorage'
import { Session } from './Session'
import { startSync } from './startSync'

const ACCOUNT_KEY = 'tilldesk/account'

export type AuthState =
  | { status: 'starting' }
  | { status: 'signedOut' }
  | { status: 'signedIn'; account: Account; session: Session }
  | { status: 'failed'; error: unknown }

/**
 * Opens and closes the session as users sign in and out. Firebase Auth asks the server before it
 * reports a stored user, so the last account is kept here too, and opens without a round trip.
 */
export class SessionManager {
  readonly state = createStore<AuthState>(() => ({ status: 'starting' }))
  private readonly dependencies: AppDependencies
  private readonly showNotice: (message: string) => void
  private sessionSubscriptions: Unsubscribe[] = []
  private lastTransition: Promise<void> = Promise.resolve()

  constructor(dependencies: AppDependencies, showNotice: (message: string) => void) {
    this.dependencies = dependencies
    this.showNotice = showNotice
  }

  start(): Unsubscribe {
    const { firebase, storage } = this.dependencies
    void this.runTransition(async () => {
      const account = parseStoredJson(accountSchema, await storage.getItem(ACCOUNT_KEY))
      if (account) await this.openSession(account)
    })
    const unsubscribe = watchAccount(firebase, (account) => {
      void this.runTransition(() => this.handleAccount(account))
    })
    return () => {
      unsubscribe()
      void this.runTransition(() => this.closeSession('starting'))
    }
  }

  /** Removes the user's cache, drafts and outbox from this phone. It never waits for the network. */
  signOut(session: Session): Promise<void> {
    return this.runTransition(async () => {
      await this.closeSession('signedOut')
      await this.dependencies.storage.removeItem(ACCOUNT_KEY)
      await Promise.all([
        session.storage.erase(),
        eraseLocalFiles(session.userId),
        this.eraseReceivedData(),
      ])
      await signOut(this.dependencies.firebase)
    })
  }

  private async handleAccount(account: Account | null): Promise<void> {
    const { storage } = this.dependencies
    const session = this.getSession()
    if (!account) {
      // The outbox and drafts stay in storage until the same user signs in again.
      if (session) this.showNotice('Your session has expired. Sign in again to continue.')
      await this.closeSession('signedOut')
      await this.eraseReceivedData()
      await storage.removeItem(ACCOUNT_KEY)
      return
    }
    // Without this entry, the next start waits for Firebase Auth.
    await storage.setItem(ACCOUNT_KEY, JSON.stringify(account)).catch(() => undefined)
    if (session?.userId === account.id) {
      this.state.setState({ status: 'signedIn', account, session }, true)
      return
    }
    if (session) {
      await this.closeSession('starting')
      await this.eraseReceivedData()
    }
    await this.openSession(account)
    // A sign-in may follow a password reset. If this request fails, a schedule does the same.
    this.getSession()
      ?.runAction(null, syncSessions, {})
      .catch(() => undefined)
  }

  /** Erases all that came from the server: cached records, downloads and notifications. */
  private async eraseReceivedData(): Promise<void> {
    const { storage, pushGateway } = this.dependencies
    await Promise.allSettled([eraseCaches(storage), eraseDownloads(), pushGateway.dismissAll()])
  }

  private async openSession(account: Account): Promise<void> {
    const { firebase, storage, network, pushGateway } = this.dependencies
    const backend = createFirebaseBackend(firebase, account.id)
    const session = new Session({ userId: account.id, backend, storage, createId })
    await session.restore()
    const eraseCopies = (): void =>
      void Promise.allSettled([eraseDownloads(), pushGateway.dismissAll()])
    this.sessionSubscriptions = [
      startSync(session, { network, showNotice: this.showNotice }),
      startFileCleanup(session),
      session.records.state.subscribe((next, previous) => {
        const isBusinessLost = next.collections.size < previous.collections.size
        if (isBusinessLost) eraseCopies()
      }),
      session.state.subscribe((next, previous) => {
        if (next.purgeCount > previous.purgeCount) eraseCopies()
      }),
    ]
    this.state.setState({ status: 'signedIn', account, session }, true)
  }

  private async closeSession(status: 'starting' | 'signedOut'): Promise<void> {
    const session = this.getSession()
    this.state.setState({ status }, true)
    for (const unsubscribe of this.sessionSubscriptions.splice(0)) unsubscribe()
    await session?.storage.close()
  }

  private getSession(): Session | undefined {
    const state = this.state.getState()
    return state.status === 'signedIn' ? state.session : undefined
  }

  private runTransition(transition: () => Promise<void>): Promise<void> {
    this.lastTransition = this.lastTransition
      .then(transition)
      .catch((error: unknown) => this.state.setState({ status: 'failed', error }, true))
    return this.lastTransition
  }
}
