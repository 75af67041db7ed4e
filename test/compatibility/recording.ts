import { readFileSync } from 'node:fs'
import { createBackfillSchedule } from '@functions/core/jobs/backfill'
import { createWebhookHandler } from '@functions/webhooks/createWebhookHandler'
import { createStorefrontSource } from '@functions/webhooks/storefrontSource'
import { listAreaItems, openIsolatedShop } from '../support/isolatedShop'
import { requireNatively } from '../support/requireNatively'

jest.mock('pdfmake', () => requireNatively('pdfmake'))
jest.mock('fontkit', () => requireNatively('fontkit'))

// The server of commit 00b9ef3 accepted the earlier requests, then held the documents, and then
// accepted the later requests. The files are a recording of that run: never edit them.
export const EARLIER_REQUESTS = readRecording('earlierRequests')
export const DOCUMENTS = readRecording('documents')
export const LATER_REQUESTS = readRecording('laterRequests')
export const BUSINESS_ID = 'shop'

function readRecording(name) {
  const lines = readFileSync(`${__dirname}/version1.0/${name}.jsonl`, 'utf8').trim().split('\n')
  return lines.map((line) =>
    JSON.parse(line, (_, value) =>
      value?.$timestamp === undefined ? value : new Date(value.$timestamp),
    ),
  )
}

/** The id of a member that a webhook creates differs in each run. */
export function serializeWithoutUuids(value) {
  return JSON.stringify(value).replace(/\w{8}(-\w{4}){3}-\w{12}/g, '<uuid>')
}

function setClock(time) {
  jest.spyOn(Date, 'now').mockReturnValue(time)
}

/** Stores the documents, and sets the clock to just after the last of them was written. */
export async function restoreDocuments(server) {
  const batch = server.firestore.batch()
  for (const [path, fields] of DOCUMENTS) batch.set(server.firestore.doc(path), fields)
  await batch.commit()
  setClock(LATER_REQUESTS[0].sentAt)
  return openIsolatedShop(server, BUSINESS_ID)
}

export function runBackfills(server) {
  return createBackfillSchedule(listAreaItems('backfills')).run(server)
}

async function postWebhook(server, { webhook, body, headers }) {
  const handleRequest = createWebhookHandler(server, [
    createStorefrontSource(listAreaItems('storefrontEventHandlers')),
    ...listAreaItems('webhookSources'),
  ])
  const request = {
    method: 'POST',
    path: `/${BUSINESS_ID}/${webhook}`,
    rawBody: Buffer.from(typeof body === 'string' ? body : JSON.stringify(body)),
    get: (name) => new Headers(headers).get(name) ?? undefined,
  }
  const response = { status: jest.fn().mockReturnThis(), json: jest.fn() }
  await handleRequest(request, response)
  return response.json.mock.lastCall[0]
}

/** Resolves with a description of how the outcome differs from the recorded one, if it does. */
async function replayRequest(server, request) {
  const { webhook, job, action, command, id, payload, sentAt, userId = 'owner' } = request
  const shop = openIsolatedShop(server, BUSINESS_ID)
  const email = `${userId}@example.com`
  const caller = { userId, email, isEmailVerified: true, authenticatedAt: sentAt }
  setClock(sentAt)
  if (webhook) {
    const response = serializeWithoutUuids(await postWebhook(server, request))
    return response === serializeWithoutUuids(request.response)
      ? undefined
      : `${webhook}: ${response}`
  }
  try {
    if (job) await shop.runJobs(job)
    if (action) await shop.runAction(action, payload)
    if (command) await shop.runCommand(command, payload, { id, caller })
  } catch (error) {
    return `${job ?? action ?? command}: ${error.message}`
  }
}

/** Sends each request at its recorded time, and returns the outcomes that differ. */
export async function replayRequests(server, requests) {
  const differences = []
  for (const request of requests) differences.push(await replayRequest(server, request))
  return differences.filter(Boolean)
}
