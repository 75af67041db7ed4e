import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { initializeTestEnvironment } from '@firebase/rules-unit-testing'
import { setLogLevel } from 'firebase/firestore'
import { BACKEND_PORTS, LOOPBACK_HOST } from '@dev/addresses'
import { ROOT_DIRECTORY } from '@dev/backend/paths'

/** A project of its own has its own coverage report, and its writes trigger no function. */
export const RULES_PROJECT_ID = `demo-rules-${randomUUID().slice(0, 8)}`
export const RULES = readFileSync(join(ROOT_DIRECTORY, 'firestore.rules'), 'utf8')

/** User ids. `owner` and `agent` work at the business `shop`, and `outsider` owns `other`. */
export const ACTORS = ['owner', 'agent', 'removed', 'outsider', 'signedOut']

let environment
const clients = new Map()

export async function startEnvironment() {
  setLogLevel('silent')
  environment = await initializeTestEnvironment({
    projectId: RULES_PROJECT_ID,
    firestore: { host: LOOPBACK_HOST, port: BACKEND_PORTS.firestore, rules: RULES },
  })
  await storeDocuments({
    'memberships/shop_owner': { businessId: 'shop', userId: 'owner', role: 'owner' },
    'memberships/shop_agent': { businessId: 'shop', userId: 'agent', role: 'agent' },
    'memberships/other_outsider': { businessId: 'other', userId: 'outsider', role: 'owner' },
    // The profile of the removed agent still names the business, which must grant nothing.
    'users/removed': { email: 'removed@example.com', displayName: 'Rae', businessIds: ['shop'] },
  })
}

export function stopEnvironment() {
  return environment.cleanup()
}

/** Sets each document, by path, without the rules. */
export function storeDocuments(dataByPath) {
  return environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore()
    const batch = firestore.batch()
    for (const [path, data] of Object.entries(dataByPath)) batch.set(firestore.doc(path), data)
    await batch.commit()
  })
}

/** Firestore as `actor`, whose verified address is `<actor>@example.com` unless `claims` differ. */
export function getClient(actor, claims = {}) {
  const key = JSON.stringify([actor, claims])
  if (!clients.has(key)) {
    const token = { email: `${actor}@example.com`, email_verified: true, ...claims }
    const context =
      actor === 'signedOut'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(actor, token)
    clients.set(key, context.firestore())
  }
  return clients.get(key)
}

export function isAllowed(request) {
  return request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  )
}

/** Sends the request as each actor, and returns those whom the rules allow. */
export async function listAllowedActors(sendRequest) {
  const results = await Promise.all(ACTORS.map((actor) => isAllowed(sendRequest(getClient(actor)))))
  return ACTORS.filter((_, index) => results[index])
}

/** Each filter is `[field, operator, value]`. */
export function runQuery(client, collectionName, filters) {
  return filters
    .reduce((query, filter) => query.where(...filter), client.collection(collectionName))
    .get()
}
