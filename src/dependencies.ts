import { createContext } from 'react'
import type { DeviceCalendar } from './services/DeviceCalendar'
import type { FirebaseClient } from './services/firebaseClient'
import type { NetworkMonitor } from './services/networkMonitor'
import type { PushGateway } from './services/PushGateway'
import { useRequiredContext } from './store/useRequiredContext'
import type { KeyValueStorage } from './store/UserStorage'

/** The outside dependencies that an entry point passes to `App`. */
export interface AppDependencies {
  firebase: FirebaseClient
  storage: KeyValueStorage
  network: NetworkMonitor
  pushGateway: PushGateway
  deviceCalendar: DeviceCalendar
}

export const DependenciesContext = createContext<AppDependencies | null>(null)
DependenciesContext.displayName = 'DependenciesContext'

export function useDependencies(): AppDependencies {
  return useRequiredContext(DependenciesContext)
}
