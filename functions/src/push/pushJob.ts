import { z } from 'zod'
import type { RecordReference } from '@domain/core/records/collection'
import { businessCollection } from '@domain/core/tenancy/business'
import { pushPayloadSchema, type PushMessage } from '@domain/push/payload'
import { getNotificationPrefId, isPushAllowed } from '@domain/push/preferences'
import {
  deviceTokenCollection,
  notificationPrefCollection,
  pushTypeSchema,
  type DeviceToken,
} from '@domain/push/records'
import { MAX_MEMBERSHIP_COUNT, staffQuery } from '@domain/staff/queries'
import { readPage } from '@functions/core/database/readRecords'
import { Transaction } from '@functions/core/database/Transaction'
import { defineJob, JobFailure } from '@functions/core/jobs/job'
import { logError } from '@functions/core/logError'
import type { ServerAdapters } from '@functions/core/server'
import { userDeviceTokensQuery } from './queries'

const pushEventSchema = z.object({
  type: pushTypeSchema,
  refId: z.string(),
  refKind: pushPayloadSchema.shape.refKind,
  title: z.string(),
  body: z.string(),
  /** Null for all staff. */
  recipientIds: z.array(z.string()).nullable(),
  /** The user who caused the event, and is not told of it. Null for a customer. */
  actorId: z.string().nullable(),
})
export type PushEvent = z.infer<typeof pushEventSchema>

export const pushJob = defineJob({
  kind: 'push',
  payloadSchema: pushEventSchema,
  isIdempotent: false,
  async run(event, { server, businessId }) {
    const recipientDevices = await listRecipientDevices(server, businessId, event)
    if (recipientDevices.length === 0) return
    const getPrefId = ({ userId }: DeviceToken): string => getNotificationPrefId(businessId, userId)
    const records = new Transaction(server.firestore, businessId)
    await records.loadAll([
      [businessCollection, businessId],
      ...recipientDevices.map((device): RecordReference => [
        notificationPrefCollection,
        getPrefId(device),
      ]),
    ])
    const business = records.find(businessCollection, businessId)
    const devices = recipientDevices.filter((device) => {
      const pref = records.find(notificationPrefCollection, getPrefId(device))
      return isPushAllowed(pref, event.type, records.now)
    })
    if (!business || devices.length === 0) return
    const message = {
      title: `${event.title} · ${business.name}`,
      body: event.body,
      payload: { type: event.type, businessId, refId: event.refId, refKind: event.refKind },
    }
    const results = await Promise.all(devices.map((device) => sendPush(server, device, message)))
    // After a partial failure, a retry would notify the other devices twice.
    if (!results.includes(true))
      throw new JobFailure('No push was accepted.', { isTemporary: true })
  },
})

/** Membership is checked when the push is sent, so a removal also stops those already queued. */
async function listRecipientDevices(
  { firestore }: ServerAdapters,
  businessId: string,
  { recipientIds, actorId }: PushEvent,
): Promise<DeviceToken[]> {
  const staff = await readPage(firestore, staffQuery({ businessId, limit: MAX_MEMBERSHIP_COUNT }))
  const deviceLists = staff
    .filter(({ userId }) => userId !== actorId && (recipientIds?.includes(userId) ?? true))
    .map(({ userId }) => readPage(firestore, userDeviceTokensQuery({ userId })))
  return (await Promise.all(deviceLists)).flat()
}

/** Resolves with false if the push service failed. An unregistered token is removed. */
async function sendPush(
  server: ServerAdapters,
  device: DeviceToken,
  message: PushMessage,
): Promise<boolean> {
  try {
    const result = await server.pushSenders[device.platform].send(device.token, message)
    if (result === 'unregistered') {
      await server.firestore.collection(deviceTokenCollection.name).doc(device.id).delete()
    }
    return true
  } catch (error) {
    logError(`A push to a device of platform ${device.platform} failed`, error)
    return false
  }
}
