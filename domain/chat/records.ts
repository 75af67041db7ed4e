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
    /** When the gateway's phone received the last STOP or START. */
    optOutKeywordAt: timestampSchema.nullable().default(null),
    /** True if staff linked the thread to a member who has another number. */
    isSecondNumber: z.boolean().default(false),
    /** The gateway's phone and SIM card to which the customer last wrote. */
    gatewayDeviceId: z.string().nullable().default(null),
    simNumber: z.int().nullable().default(null),
    /** The failed texts that staff have not sent again or dismissed, and whether there are any. */
    failedMessageIds: z.array(z.string()).default([]),
    hasFailedMessage: z.boolean().default(false),
    pinnedOrderId: z.string().nullable().default(null),
    /** Empty until the first message. */
    preview: z.string().default(''),
    /** The user who wrote the last message. Null if the customer did. */
    lastSenderId: z.string().nullable().default(null),
    lastMessageAt: timestampSchema,
    lastCustomerMessageAt: timestampSchema.nullable().default(null),
    lastReplyAt: timestampSchema.nullable().default(null),
    /** The customer's first message since staff last replied or marked the chat as done. */
    firstUnansweredAt: timestampSchema.nullable().default(null),
    /** When staff last marked the chat as done. */
    resolvedAt: timestampSchema.nullable().default(null),
    /** The customer's messages that no staff member has read. Always 0 in a team chat. */
    unreadCount: z.int(),
    customerMessageCount: z.int().default(0),
    /** How many messages each user has sent. */
    sentCounts: z.record(z.string(), z.int()).default({}),
    /** The `sentAt` of the newest reply that the chat page has shown, and that a mail holds. */
    lastReadReplyAt: timestampSchema.nullable().default(null),
    lastMailedReplyAt: timestampSchema.nullable().default(null),
    /** True while a reply waits to be mailed. */
    isMailPending: z.boolean().default(false),
    /** When and to whom replies were last mailed, and why that failed. */
    linkMailedAt: timestampSchema.nullable().default(null),
    linkRecipient: z.string().nullable().default(null),
    linkFailureReason: z.string().nullable().default(null),
  }),
  isReadableBy: ({ kind, participantIds }, { userId }) =>
    kind !== 'team' || participantIds.includes(userId),
  getSearchFields: (conversation) => [
    conversation.title,
    conversation.customerName,
    conversation.customerEmail,
    conversation.phone,
    ...conversation.participantIds.map((id) => conversation.participantNames[id] ?? null),
  ],
  searchScope: { kind: ['member', 'sms'] },
  getPreview: (conversation) => conversation.preview,
  holdsMessages: () => true,
})
export type Conversation = RecordOf<typeof conversationCollection>

export const chatMessageCollection = defineCollection({
  name: 'messages',
  noun: 'message',
  hasInheritedAccess: true,
  schema: businessRecordSchema.extend({
    conversationId: z.string(),
    senderId: z.string(),
    senderName: z.string().default(''),
    isFromCustomer: z.boolean().default(false),
    /** An away reply, which does not count as an answer. */
    isAutomatic: z.boolean().default(false),
    text: z.string(),
    /** Tells staff what is missing from a customer's message. */
    notice: z.string().nullable().default(null),
    attachmentIds: z.array(z.string()),
    sentAt: timestampSchema,
    status: z.enum(['sending', 'sent', 'failed']),
    failureReason: z.string().nullable().default(null),
    /** The conversation's `firstUnansweredAt` before this outbound text. */
    questionReceivedAt: timestampSchema.nullable().default(null),
    /** The number to which a copy of this failed text was sent. */
    resentToPhone: z.string().nullable().default(null),
    /** The id under which the SMS gateway knows the message. */
    gatewayMessageId: z.string().nullable().default(null),
    /** When the SMS gateway reported that the message reached the customer's phone. */
    deliveredAt: timestampSchema.nullable().default(null),
  }),
  getIndexedMessage: ({ conversationId, isAutomatic, text }) => ({
    threadCollection: conversationCollection,
    threadId: conversationId,
    text: isAutomatic ? '' : text,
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
