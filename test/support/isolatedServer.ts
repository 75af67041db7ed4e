import { randomUUID } from 'node:crypto'
import { deleteApp, initializeApp } from 'firebase-admin/app'
import { getFirestore } from 'firebase-admin/firestore'
import { BACKEND_PORTS, LOOPBACK_HOST } from '@dev/addresses'

process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${BACKEND_PORTS.firestore}`

/** Gives each test a Firestore project of its own, in which no trigger runs. */
export function setUpIsolatedServer(adapters = {}) {
  const server = { firestore: undefined, ...adapters }
  let app
  beforeEach(() => {
    const projectId = `demo-${randomUUID().slice(0, 8)}`
    app = initializeApp({ projectId }, projectId)
    server.firestore = getFirestore(app)
  })
  afterEach(() => deleteApp(app))
  return server
}
