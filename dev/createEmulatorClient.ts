import { initializeApp } from 'firebase/app'
import { connectAuthEmulator, type Persistence } from 'firebase/auth'
import { connectFirestoreEmulator } from 'firebase/firestore'
import { createFirebaseClient, type FirebaseClient } from '@/services/firebaseClient'
import { BACKEND_PORTS, getEmulatedFunctionsOrigin, LOOPBACK_HOST, PROJECT_ID } from './addresses'

interface EmulatorClientOptions {
  persistence: Persistence
  appName?: string
  host?: string
  ports?: Pick<typeof BACKEND_PORTS, 'auth' | 'firestore' | 'functions'>
}

export function createEmulatorClient({
  persistence,
  appName,
  host = LOOPBACK_HOST,
  ports = BACKEND_PORTS,
}: EmulatorClientOptions): FirebaseClient {
  const client = createFirebaseClient(
    initializeApp({ projectId: PROJECT_ID, apiKey: 'demo-key' }, appName),
    persistence,
    getEmulatedFunctionsOrigin(host, ports.functions),
  )
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, { disableWarnings: true })
  connectFirestoreEmulator(client.firestore, host, ports.firestore)
  return client
}
