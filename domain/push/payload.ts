import { z } from 'zod'
import type { RecordKind, RecordLink } from '@domain/core/records/recordLink'
import { idSchema, newIdSchema } from '@domain/core/values/ids'
import { pushTypeSchema, type PushType } from './records'

export const ANDROID_CHANNEL_ID = 'activity'

export const pushPayloadSchema = z.object({
  type: pushTypeSchema,
  businessId: newIdSchema,
  refId: idSchema,
})
export type PushPayload = z.infer<typeof pushPayloadSchema>

export const pushMessageSchema = z.object({
  title: z.string(),
  body: z.string(),
  payload: pushPayloadSchema,
})
export type PushMessage = z.infer<typeof pushMessageSchema>

const RECORD_KIND_BY_TYPE: Record<PushType, RecordKind> = {
  chat: 'chat',
  newTicket: 'ticket',
  customerReply: 'ticket',
  paidOrder: 'order',
  taskAssigned: 'task',
}

export function getPushLink({ type, refId }: PushPayload): RecordLink {
  return { kind: RECORD_KIND_BY_TYPE[type], id: refId }
}
