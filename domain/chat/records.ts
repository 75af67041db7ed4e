import { z } from 'zod'
import { ownRecordSchema } from '@domain/accounts/records'
import {
  businessRecordSchema,
  defineCollection,
  type RecordOf,
} from '@domain/core/records/collection'
import { timestampSchema } from '@domain/core/values/time'
import { customerFields } from '@domain/members/records'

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
    /** The users who can read a team chat. Empty for the other kinds, which all staff can read. */
    participantIds: z.array(z.string()),
    /** The name of a team group. Empty if its participants name it. */
    title: z.string().default(''),
    /** Each participant's last known name, which outlives their membership. */
    participantNames: z.record(z.string(), z.string()).default({}),
    phone: z.string().nullable().default(null),
    /** True from the customer's STOP until their START. */
    isOptedOut: z.boolean().default(false),
    /** True from a failed SMS delivery until staff retry or write again. */
    hasFailedMessage: z.boolean().default(false),
    /** Empty until the first message. */
    preview: z.string().default(''),
    /** The user who wrote the last message. Null if the customer did. */
    lastSenderId: z.string().nullable().default(null),
    lastMessageAt: timestampSchema,
    lastCustomerMessageAt: timestampSchema.nullable().default(null),
    /** The customer's messages that no staff member has read. Always 0 in a team chat. */
    unreadCount: z.int(),
    customerMessageCount: z.int().default(0),
    /** How many messages each user has sent. */
    sentCounts: z.record(z.string(), z.int()).default({}),
    /** When the member was last mailed a link to the chat page. */
    linkMailedAt: timestampSchema.nullable().default(null),
    linkRecipient: z.string().nullable().default(null),
    linkFailureReason: z.string().nullable().default(null),
  }),
  isReadableBy: ({ kind, participantIds }, { userId }) =>
    kind !== 'team' || participantIds.includes(userId),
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
    failureReason: z.string().nullable().default(null),
    /** The id under which the SMS gateway knows the message. */
    gatewayMessageId: z.string().nullable().default(null),
    /** When the SMS gateway reported that the message reached the customer's phone. */
    deliveredAt: timestampSchema.nullable().default(null),
  }),
})
export type ChatMessage = RecordOf<typeof chatMessageCollection>

/** How many of the other participants' messages in a team chat a user has read. */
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

export function getReadMarkerId(conversationId: string, userId: string): string {
  return `${conversationId}_${userId}`
}
