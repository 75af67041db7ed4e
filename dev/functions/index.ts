import { initializeApp } from 'firebase-admin/app'
import { getFirestore } from 'firebase-admin/firestore'
import { onRequest } from 'firebase-functions/https'
import { isPublicAddress, publicHostPolicy } from '@functions/core/network/hostPolicy'
import type { ServerAdapters } from '@functions/core/server'
import { createFunctions, SCHEDULES } from '@functions/createFunctions'
import { getEmulatedFunctionsOrigin, LOOPBACK_HOST } from '../addresses'
import { DEFAULT_CONNECTIONS } from '../defaultConnections'
import { createDiskAttachmentStore } from './diskAttachmentStore'
import { resolveStandInSrv } from './standInDns'
import { standInPushSender } from './standInPushSender'

// Inlined by `buildFunctions`.
declare const FILES_DIRECTORY: string
declare const PUBLIC_HOST: string

initializeApp()

const server: ServerAdapters = {
  firestore: getFirestore(),
  loadAuth: async () => (await import('firebase-admin/auth')).getAuth(),
  attachmentStore: createDiskAttachmentStore(FILES_DIRECTORY),
  hostPolicy: {
    ...publicHostPolicy,
    isAllowedAddress: (address) =>
      [LOOPBACK_HOST, '::1'].includes(address) || isPublicAddress(address),
  },
  resolveSrv: resolveStandInSrv,
  pushSenders: { android: standInPushSender, ios: standInPushSender },
  defaultConnections: DEFAULT_CONNECTIONS,
  // A development build, Expo Go, or the browser preview.
  isAppUrl: (url) => /^(tilldesk:|exp:|http:\/\/(localhost|127\.0\.0\.1):\d+\/)/.test(url),
  getMasterKey: () => 'dev-master-key',
  getFunctionsOrigin: () => getEmulatedFunctionsOrigin(PUBLIC_HOST),
}

export = {
  ...createFunctions(server),
  /** The baseline of the webhook benchmarks. */
  baselineBareWrite: onRequest(async (request, response) => {
    const { id } = await server.firestore.collection('baselineOrders').add(request.body)
    response.json({ id })
  }),
  /** `POST /runSchedule/<name>` runs one schedule, and `/runSchedule` all. The emulator runs none. */
  runSchedule: onRequest({ timeoutSeconds: 540 }, async (request, response) => {
    const name = request.path.slice(1)
    const schedules = SCHEDULES.filter((schedule) => name === '' || schedule.name === name)
    await Promise.all(schedules.map((schedule) => schedule.run(server)))
    response.sendStatus(schedules.length > 0 ? 204 : 404)
  }),
}
