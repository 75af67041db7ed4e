import { z } from 'zod'
import { ownRecordSchema } from '../accounts/records'
import { customerFields } from '../members/records'
import { businessRecordSchema, defineCollection, type RecordOf } from '../records/collection'
import { timestampSchema } from '../values/time'

export const conversationKindSchema = z.enum(['member', 'team', 'sms'])
export type ConversationKind = z.infer<typeof conversationKindSchema>

export const conversationCollection = defineCollection({
  name: 'conversations',
  noun: 'conversation',
  schema: businessRecordSchema.extend({
    kind: conversationKindSchema,
    ...customerFields,
    /** True if a visitor typed `customerEmail` into the chat page, which proves nothing. */
    isUnverified: z.boolean().default(false),
    participantIds: z.array(z.string()),
    phone: z.string().nullable().default(null),
    preview: z.string().default(''),
    lastMessageAt: timestampSchema,
    unreadCount: z.int(),
  }),
})
export type Conversation = RecordOf<typeof conversationCollection>

export const chatMessageCollection = defineCollection({
  name: 'messages',
  noun: 'message',
  schema: businessRecordSchema.extend({
    conversationId: z.string(),
    senderId: z.string(),
    senderName: z.string().default(''),
    isFromCustomer: z.boolean().default(false),
    text: z.string(),
    attachmentIds: z.array(z.string()),
    sentAt: timestampSchema,
    status: z.enum(['sending', 'sent', 'failed']),
  }),
})
export type ChatMessage = RecordOf<typeof chatMessageCollection>

/** How many messages of a team chat a user has read. The id is `<conversationId>_<userId>`. */
export const readMarkerCollection = defineCollection({
  name: 'readMarkers',
  noun: 'read status',
  schema: ownRecordSchema.extend({
    businessId: z.string(),
    userId: z.string(),
    conversationId: z.string(),
    readCount: z.int(),
  }),
})
export type ReadMarker = RecordOf<typeof readMarkerCollection>
