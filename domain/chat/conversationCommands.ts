import { z } from 'zod'
import { defineCommand, type CommandContext } from '@domain/core/commands/command'
import { requireExpectedValues } from '@domain/core/commands/expectations'
import { Refusal } from '@domain/core/refusal'
import { idSchema } from '@domain/core/values/ids'
import { getAccessibleConversation, isDeletable, isGroupChat } from './access'
import { lastSeenSentAtSchema } from './messageCommands'
import { conversationCollection, type Conversation } from './records'
import { groupTitleSchema } from './startCommands'

function getGroupChat(conversationId: string, { records, userId }: CommandContext): Conversation {
  const conversation = getAccessibleConversation(records, conversationId, userId)
  if (isGroupChat(conversation)) return conversation
  throw new Refusal('failed-precondition', 'This conversation is not a group.')
}

/** `readCount` is how many of the customer's messages the user has seen. Later ones stay unread. */
export const markConversationRead = defineCommand({
  type: 'markConversationRead',
  permission: 'editRecords',
  payloadSchema: z.object({ conversationId: idSchema, readCount: z.int().min(0) }),
  describe: () => ({ title: 'Mark a conversation as read' }),
  listTargets: ({ conversationId }) => [[conversationCollection, conversationId]],
  apply({ conversationId, readCount }, { records, userId }) {
    if (!records.find(conversationCollection, conversationId)) return
    const conversation = getAccessibleConversation(records, conversationId, userId)
    const unseenCount = Math.max(0, conversation.customerMessageCount - readCount)
    const unreadCount = Math.min(conversation.unreadCount, unseenCount)
    records.update(conversationCollection, conversationId, { unreadCount })
  },
})

export const markConversationUnread = defineCommand({
  type: 'markConversationUnread',
  permission: 'editRecords',
  payloadSchema: z.object({ conversationId: idSchema }),
  describe: () => ({ title: 'Mark a conversation as unread' }),
  listTargets: ({ conversationId }) => [[conversationCollection, conversationId]],
  apply({ conversationId }, { records, userId }) {
    const conversation = getAccessibleConversation(records, conversationId, userId)
    const { kind, unreadCount, firstUnansweredAt, lastMessageAt } = conversation
    if (kind === 'team') {
      throw new Refusal('failed-precondition', 'A team chat cannot be marked as unread.')
    }
    records.update(conversationCollection, conversationId, {
      unreadCount: unreadCount || 1,
      firstUnansweredAt: firstUnansweredAt ?? lastMessageAt,
    })
  },
})

/** Ends the customer's wait without a reply. */
export const resolveConversation = defineCommand({
  type: 'resolveConversation',
  permission: 'editRecords',
  payloadSchema: z.object({ conversationId: idSchema, lastSeenSentAt: lastSeenSentAtSchema }),
  describe: () => ({ title: 'Mark a conversation as done' }),
  listTargets: ({ conversationId }) => [[conversationCollection, conversationId]],
  apply({ conversationId }, { records, userId }) {
    if (!records.find(conversationCollection, conversationId)) return
    const { firstUnansweredAt } = getAccessibleConversation(records, conversationId, userId)
    if (firstUnansweredAt === null) return
    const changes = { firstUnansweredAt: null, resolvedAt: records.now, unreadCount: 0 }
    records.update(conversationCollection, conversationId, changes)
  },
})

export const renameGroupChat = defineCommand({
  type: 'renameGroupChat',
  permission: 'editRecords',
  payloadSchema: z.object({
    conversationId: idSchema,
    title: groupTitleSchema,
    expectedTitle: groupTitleSchema.optional(),
  }),
  describe: ({ title }) => ({ title: 'Rename a group', text: title }),
  listTargets: ({ conversationId }) => [[conversationCollection, conversationId]],
  apply(payload, context) {
    const { id, title } = getGroupChat(payload.conversationId, context)
    if (title === payload.title) return
    requireExpectedValues(payload, 'Someone else renamed this group in the meantime.', {
      expectedTitle: { value: title, label: 'Group name', text: title },
    })
    context.records.update(conversationCollection, id, { title: payload.title })
  },
})

export const leaveGroupChat = defineCommand({
  type: 'leaveGroupChat',
  permission: 'editRecords',
  payloadSchema: z.object({ conversationId: idSchema }),
  describe: () => ({ title: 'Leave a group' }),
  listTargets: ({ conversationId }) => [[conversationCollection, conversationId]],
  apply({ conversationId }, context) {
    const group = getGroupChat(conversationId, context)
    const participantIds = group.participantIds.filter((id) => id !== context.userId)
    context.records.update(conversationCollection, conversationId, { participantIds })
  },
})

export const deleteConversation = defineCommand({
  type: 'deleteConversation',
  permission: 'editRecords',
  payloadSchema: z.object({
    conversationId: idSchema,
    lastSeenSentAt: lastSeenSentAtSchema,
    shouldDropUnsent: z.boolean().default(false),
  }),
  describe: () => ({ title: 'Delete a conversation' }),
  listTargets: ({ conversationId }) => [[conversationCollection, conversationId]],
  apply({ conversationId }, { records, userId }) {
    if (!records.find(conversationCollection, conversationId)) return
    if (!isDeletable(getAccessibleConversation(records, conversationId, userId))) {
      const message = 'A team chat, or a thread that records a STOP, cannot be deleted.'
      throw new Refusal('failed-precondition', message)
    }
    records.delete(conversationCollection, conversationId)
  },
})
