import { z } from 'zod'
import { MAX_CHAT_TEXT_LENGTH } from '@domain/chat/appendMessage'
import { createLineSchema, createTextSchema, MAX_NAME_LENGTH } from '@domain/core/values/text'

const gatewayIdSchema = z.string().min(1).max(200)
const senderSchema = createLineSchema(MAX_NAME_LENGTH).nullish()

const receivedEventSchema = z.object({
  event: z.literal('sms:received'),
  id: gatewayIdSchema,
  payload: z
    .object({
      message: createTextSchema(MAX_CHAT_TEXT_LENGTH),
      sender: senderSchema,
      /** The deprecated name of `sender`. */
      phoneNumber: senderSchema,
    })
    .transform(({ message, sender, phoneNumber }) => ({ message, sender: sender ?? phoneNumber }))
    .pipe(z.object({ message: z.string(), sender: z.string().min(1) })),
})
export type ReceivedEvent = z.infer<typeof receivedEventSchema>

const reportEventSchema = z.object({
  event: z.enum(['sms:delivered', 'sms:failed']),
  payload: z.object({ messageId: gatewayIdSchema, reason: z.string().nullish() }),
})
export type ReportEvent = z.infer<typeof reportEventSchema>

export const smsEventSchema = z.discriminatedUnion('event', [
  receivedEventSchema,
  reportEventSchema,
])

export const SMS_EVENT_NAMES: string[] = [
  receivedEventSchema.shape.event.value,
  ...reportEventSchema.shape.event.options,
]
