import { randomUUID } from 'node:crypto'
import { savedRepliesQuery } from '@domain/savedReplies/queries'
import { savedReplyCollection } from '@domain/savedReplies/records'
import { selectPage } from '@/store/records/selectRecords'
import { Session } from '@/store/session/Session'
import { startSync } from '@/store/session/startSync'
import { MemoryStorage } from './MemoryStorage'
import { TestNetwork } from './TestNetwork'

export const BUSINESS_ID = 'shop'
export const REPLIES_QUERY = savedRepliesQuery({ businessId: BUSINESS_ID })

export function buildReply(id, overrides = {}) {
  const fields = { title: id, body: 'Text', channels: ['chat'], createdAt: 1, updatedAt: 1 }
  return { id, businessId: BUSINESS_ID, ...fields, ...overrides }
}

export function listVisibleReplies(session, query = REPLIES_QUERY) {
  return selectPage(session.getView(query.businessId, savedReplyCollection), query).records
}

/** A real session whose commands stay in `requests` until the test resolves or rejects them. */
export async function openFakeSession({ storage = new MemoryStorage(), isConnected = true } = {}) {
  const requests = []
  const notices = []
  const watchNothing = () => () => undefined
  const backend = {
    watchQuery: watchNothing,
    watchRecord: watchNothing,
    watchReachability: watchNothing,
    setNetworkEnabled: async () => undefined,
    runCommand: (request) =>
      new Promise((resolve, reject) => requests.push({ ...request, resolve, reject })),
  }
  const network = new TestNetwork()
  network.setConnected(isConnected)
  const session = new Session({ userId: 'user', backend, storage, createId: randomUUID })
  await session.restore()
  const stopSync = startSync(session, { network, showNotice: (text) => notices.push(text) })
  await jest.advanceTimersByTimeAsync(0)

  async function restart() {
    stopSync()
    await session.storage.close()
    return openFakeSession({ storage, isConnected: network.isConnected })
  }

  return { session, storage, network, requests, notices, restart }
}
