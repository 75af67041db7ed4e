import { randomUUID } from 'node:crypto'
import { STAND_IN_ORIGIN } from '@dev/addresses'
import { insertStoredRecords, listStoredRecords } from '@dev/client/database'
import { fetchLocal } from '@dev/client/fetchLocal'
import { waitUntil } from '@dev/waitUntil'
import { deviceTokenCollection } from '@domain/push/records'
import { jobCollection } from '@functions/core/jobs/job'

/** Gives `user` a device without running the app, and returns its token. */
export async function registerTestDevice(user, token = randomUUID()) {
  const id = `${randomUUID()}_${user.id}`
  await insertStoredRecords(deviceTokenCollection, [
    { id, userId: user.id, token, platform: 'ios' },
  ])
  return token
}

/** Waits until the app on `phone` has saved its token, and returns the token. */
export async function waitForDeviceToken({ pushGateway: { token } }) {
  await waitUntil(async () => (await listStoredRecords(deviceTokenCollection, { token })).length)
  return token
}

async function listPushes(token) {
  const response = await fetchLocal(`${STAND_IN_ORIGIN}/push/${token}`)
  return JSON.parse(await response.text())
}

/** Waits for a push of `type`, and returns `{ title, body, payload }`. */
export function waitForPush(token, type) {
  return waitUntil(async () =>
    (await listPushes(token)).find(({ payload }) => payload.type === type),
  )
}

/** All pushes to `token`, once the business has none in progress. It can show that none was sent. */
export async function listPushesAfterJobs(businessId, token) {
  await waitUntil(async () => {
    const jobs = await listStoredRecords(jobCollection, { businessId, kind: 'push' })
    return jobs.every(({ status }) => status === 'done')
  })
  return listPushes(token)
}
