import { createContext } from 'react'
import { useStore } from 'zustand'
import type { Account } from '@/services/accounts'
import type { OutboxEntry } from '../outbox/outboxEntry'
import type { Session } from '../session/Session'
import { useRequiredContext } from '../useRequiredContext'

export interface SignedInUser {
  account: Account
  session: Session
  signOut: () => Promise<void>
}

export const SignedInUserContext = createContext<SignedInUser | null>(null)
SignedInUserContext.displayName = 'SignedInUserContext'

export function useSignedInUser(): SignedInUser {
  return useRequiredContext(SignedInUserContext)
}

export function useSession(): Session {
  return useSignedInUser().session
}

export function useIsOnline(): boolean {
  return useStore(useSession().state, (state) => state.isOnline)
}

export function useOutboxEntries(): OutboxEntry[] {
  return useStore(useSession().outbox.state, (state) => state.entries)
}
