import { randomUUID } from 'node:crypto'
import { deleteApp } from 'firebase/app'
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth'
import { NODE_CLIENT_PORTS } from '@dev/addresses'
import { createEmulatorClient } from '@dev/createEmulatorClient'
import { TEST_PASSWORD } from '@dev/testLogins'

// Only uploads use this native module, which plain Node cannot load.
jest.doMock('expo-file-system', () => ({}))
jest.doMock('expo-crypto', () => ({ randomUUID }))
const { createFirebaseBackend } = require('@/services/firebaseBackend')

/** The app's real `Backend` for `user`, without the app. */
export async function connectBackend(user, ports = NODE_CLIENT_PORTS) {
  const client = createEmulatorClient({
    appName: randomUUID(),
    persistence: inMemoryPersistence,
    ports,
  })
  await signInWithEmailAndPassword(client.auth, user.email, TEST_PASSWORD)
  return {
    client,
    backend: createFirebaseBackend(client, user.id),
    disconnect: () => deleteApp(client.auth.app),
  }
}
