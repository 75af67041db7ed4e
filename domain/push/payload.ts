import { z } from 'zod'
import { itemLinkSchema, type ItemLink, type RecordKind } from '@domain/core/records/recordLink'
import { idSchema, newIdSchema } from '@domain/core/values/ids'
import { pushTypeSchema, type PushType } from './records'

export const ANDROID_CHANNEL_ID = 'activity'

export const pushPayloadSchema = z.object({
  type: pushTypeSchema,
  businessId: newIdSchema,
  refId: idSchema,
  /** The kind of item that a `deliveryFailure` is about. */
  refKind: itemLinkSchema.shape.kind.optional(),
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
  deliveryFailure: 'ticket',
}

export function getPushLink({ type, refKind, refId }: PushPayload): ItemLink {
  return { kind: refKind ?? RECORD_KIND_BY_TYPE[type], id: refId }
}
