import { z } from 'zod'
import { ownRecordSchema } from '@domain/accounts/records'
import { defineCollection, type RecordOf } from '@domain/core/records/collection'

export const pushTypeSchema = z.enum([
  'chat',
  'newTicket',
  'customerReply',
  'paidOrder',
  'taskAssigned',
  'deliveryFailure',
])
export type PushType = z.infer<typeof pushTypeSchema>

/** The id is `<businessId>_<userId>`. */
export const notificationPrefCollection = defineCollection({
  name: 'notificationPrefs',
  noun: 'notification settings',
  schema: ownRecordSchema.extend({
    businessId: z.string(),
    userId: z.string(),
    chat: z.boolean().default(true),
    newTicket: z.boolean().default(true),
    customerReply: z.boolean().default(true),
    paidOrder: z.boolean().default(true),
    taskAssigned: z.boolean().default(true),
    deliveryFailure: z.boolean().default(true),
    /** `from` and `to` are `HH:mm` times in `timeZone`. */
    quietHours: z
      .object({ from: z.string(), to: z.string(), timeZone: z.string() })
      .nullable()
      .default(null),
  }),
})
export type NotificationPref = RecordOf<typeof notificationPrefCollection>

/** The id is `<random id>_<userId>`. */
export const deviceTokenCollection = defineCollection({
  name: 'deviceTokens',
  noun: 'notification registration',
  schema: ownRecordSchema.extend({
    userId: z.string(),
    token: z.string(),
    platform: z.enum(['android', 'ios']),
  }),
})
export type DeviceToken = RecordOf<typeof deviceTokenCollection>
