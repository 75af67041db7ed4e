import { z } from 'zod'
import { defineCommand, type CommandContext } from '@domain/core/commands/command'
import { Refusal } from '@domain/core/refusal'
import { idSchema } from '@domain/core/values/ids'
import { getAccessibleConversation, isDeletable, isGroupChat } from './access'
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
    const { kind, unreadCount } = getAccessibleConversation(records, conversationId, userId)
    if (kind === 'team') {
      throw new Refusal('failed-precondition', 'A team chat cannot be marked as unread.')
    }
    records.update(conversationCollection, conversationId, { unreadCount: unreadCount || 1 })
  },
})

export const renameGroupChat = defineCommand({
  type: 'renameGroupChat',
  permission: 'editRecords',
  payloadSchema: z.object({ conversationId: idSchema, title: groupTitleSchema }),
  describe: ({ title }) => ({ title: 'Rename a group', text: title }),
  listTargets: ({ conversationId }) => [[conversationCollection, conversationId]],
  apply({ conversationId, title }, context) {
    const { id } = getGroupChat(conversationId, context)
    context.records.update(conversationCollection, id, { title })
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
  payloadSchema: z.object({ conversationId: idSchema }),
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
