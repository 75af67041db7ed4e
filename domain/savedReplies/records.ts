import { z } from 'zod'
import {
  businessRecordSchema,
  defineCollection,
  type RecordOf,
} from '@domain/core/records/collection'

export const replyChannelSchema = z.enum(['ticket', 'chat', 'sms'])
export type ReplyChannel = z.infer<typeof replyChannelSchema>

export const REPLY_CHANNEL_LABELS: Record<ReplyChannel, string> = {
  ticket: 'Tickets and email',
  chat: 'Chat',
  sms: 'SMS',
}

export const savedReplyCollection = defineCollection({
  name: 'savedReplies',
  noun: 'saved reply',
  schema: businessRecordSchema.extend({
    title: z.string(),
    body: z.string(),
    channels: z.array(replyChannelSchema),
  }),
  getSearchFields: (reply) => [reply.title, reply.body],
})
export type SavedReply = RecordOf<typeof savedReplyCollection>
