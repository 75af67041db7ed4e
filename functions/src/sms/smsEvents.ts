import { z } from 'zod'
import { MAX_CHAT_TEXT_LENGTH } from '@domain/chat/appendMessage'
import { createLineSchema, createTextSchema, MAX_NAME_LENGTH } from '@domain/core/values/text'
import { isoTimeSchema } from '@functions/webhooks/eventFields'

const gatewayIdSchema = z.string().min(1).max(200)
const senderSchema = createLineSchema(MAX_NAME_LENGTH).nullish()

/** A malformed time or SIM number is dropped, because a refused event is a lost message. */
const incomingPayloadSchema = z
  .object({
    sender: senderSchema,
    /** The deprecated name of `sender`. */
    phoneNumber: senderSchema,
    simNumber: z.int().min(1).max(3).nullish().catch(null),
    receivedAt: isoTimeSchema.nullish().catch(null),
  })
  .refine(({ sender, phoneNumber }) => Boolean(sender ?? phoneNumber), {
    path: ['sender'],
    error: 'Expected a phone number or a sender name',
  })

const incomingEventSchema = z.object({
  id: gatewayIdSchema,
  deviceId: gatewayIdSchema.nullish(),
  payload: incomingPayloadSchema,
})
export type IncomingEvent = z.infer<typeof incomingEventSchema>

const textEventSchema = incomingEventSchema.extend({
  event: z.literal('sms:received'),
  payload: incomingPayloadSchema.safeExtend({ message: createTextSchema(MAX_CHAT_TEXT_LENGTH) }),
})

/** `mms:received` announces an MMS. `mms:downloaded` follows with its content, if the phone gets it. */
const mmsEventSchema = incomingEventSchema.extend({
  event: z.enum(['mms:received', 'mms:downloaded']),
  payload: incomingPayloadSchema.safeExtend({
    messageId: gatewayIdSchema.nullish(),
    subject: z.string().nullish(),
    body: z.string().nullish(),
    attachments: z
      .array(
        z.object({
          contentType: z.string(),
          name: z.string().nullish(),
          /** Base64. Missing for a file above the inline limit of the gateway's app. */
          data: z.string().nullish(),
        }),
      )
      .nullish(),
  }),
})
export type MmsEvent = z.infer<typeof mmsEventSchema>

const reportEventSchema = z.object({
  event: z.enum(['sms:delivered', 'sms:failed']),
  payload: z.object({ messageId: gatewayIdSchema, reason: z.string().nullish() }),
})
export type ReportEvent = z.infer<typeof reportEventSchema>

export const smsEventSchema = z.discriminatedUnion('event', [
  textEventSchema,
  mmsEventSchema,
  reportEventSchema,
])

export const MMS_EVENT_NAMES: string[] = mmsEventSchema.shape.event.options

export const SMS_EVENT_NAMES: string[] = [
  textEventSchema.shape.event.value,
  ...reportEventSchema.shape.event.options,
  ...MMS_EVENT_NAMES,
]

export function getSender({ payload }: IncomingEvent): string {
  return payload.sender ?? payload.phoneNumber ?? ''
}
