import { deleteConversation } from '@domain/chat/conversationCommands'
import { sendChatMessage } from '@domain/chat/messageCommands'
import { chatMessagesQuery } from '@domain/chat/queries'
import { chatMessageCollection, conversationCollection } from '@domain/chat/records'
import { claimAttachments } from '@functions/attachments/claimAttachments'
import { defineMessageDeletionJob } from '@functions/attachments/deleteMessages'
import { handleCommand } from '@functions/core/commands/handlers'
import { queueJob } from '@functions/core/jobs/job'
import { deleteActivity } from '@functions/members/activities'
import { queueChatPush, saveChatActivity } from './announceMessage'
import { queueChatLink } from './mailChatLinkJob'

/** A text in an ongoing conversation needs no read beyond the command's own. */
export const sendChatMessageHandler = handleCommand(
  sendChatMessage,
  async ({ conversationId, messageId, attachmentIds }, { transaction, previous, caller }) => {
    const conversation = transaction.get(conversationCollection, conversationId)
    const message = transaction.get(chatMessageCollection, messageId)
    const readerIds = conversation.kind === 'team' ? conversation.participantIds : null
    await claimAttachments(transaction, attachmentIds, { claimerId: caller.userId, readerIds })
    if (conversation.kind === 'team') return queueChatPush(transaction, conversation, message)

    if (conversation.kind === 'member') queueChatLink(transaction, conversation, message)
    const isFirstMessage = previous.get(conversationCollection, conversationId).preview === ''
    if (isFirstMessage) await saveChatActivity(transaction, conversation)
  },
)

/** It stops at `lastMessageAt`, because the customer's next message recreates the conversation. */
export const deleteChatMessagesJob = defineMessageDeletionJob(
  'deleteChatMessages',
  (businessId, conversationId, lastMessageAt) =>
    chatMessagesQuery({ businessId, conversationId, sentAt: lastMessageAt }),
)

export const deleteConversationHandler = handleCommand(
  deleteConversation,
  async ({ conversationId }, { transaction, previous }) => {
    const { lastMessageAt } = previous.find(conversationCollection, conversationId) ?? {}
    if (lastMessageAt === undefined) return
    queueJob(transaction, deleteChatMessagesJob, { parentId: conversationId, lastMessageAt })
    await deleteActivity(transaction, { kind: 'chat', refId: conversationId })
  },
)
