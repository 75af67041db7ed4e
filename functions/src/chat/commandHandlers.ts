import { deleteConversation, resolveConversation } from '@domain/chat/conversationCommands'
import { linkConversation } from '@domain/chat/linkConversation'
import { mailChatReplies, sendChatMessage } from '@domain/chat/messageCommands'
import { chatMessagesQuery } from '@domain/chat/queries'
import {
  chatMessageCollection,
  conversationCollection,
  type Conversation,
} from '@domain/chat/records'
import { createConflict } from '@domain/core/refusal'
import { claimAttachments } from '@functions/attachments/claimAttachments'
import { defineMessageDeletionJob } from '@functions/attachments/deleteMessages'
import { handleCommand, type CommandHandler } from '@functions/core/commands/handlers'
import { readPage } from '@functions/core/database/readRecords'
import type { Transaction } from '@functions/core/database/Transaction'
import { queueJob } from '@functions/core/jobs/job'
import { clearItemFailures } from '@functions/failures/failures'
import { deleteActivity } from '@functions/members/activities'
import { queueChatPush, saveChatActivity } from './announceMessage'
import { messagesByStatusQuery } from './queries'
import { mailUnreadReplies, scheduleReplyMail } from './queueReplyMail'
import { requireSeenMessages } from './requireSeenMessages'

/** It stops at `lastMessageAt`, because the customer's next message recreates the conversation. */
export const deleteChatMessagesJob = defineMessageDeletionJob(
  'deleteChatMessages',
  (businessId, conversationId, lastMessageAt) =>
    chatMessagesQuery({ businessId, conversationId, sentAt: lastMessageAt }),
)

/** For a text in an ongoing conversation, this handler reads nothing. */
const sendHandler = handleCommand(
  sendChatMessage,
  async (payload, { transaction, previous, caller: { userId } }) => {
    const { conversationId, messageId, attachmentIds, expectedRecipient } = payload
    const earlierState = previous.find(conversationCollection, conversationId)
    if (earlierState)
      await requireSeenMessages(transaction, earlierState, userId, payload.lastSeenSentAt)

    const conversation = transaction.get(conversationCollection, conversationId)
    const message = transaction.get(chatMessageCollection, messageId)
    const { kind, participantIds, isUnverified } = conversation
    const readerIds = kind === 'team' ? participantIds : null
    await claimAttachments(transaction, attachmentIds, { claimerId: userId, readerIds })
    if (kind === 'team') return queueChatPush(transaction, conversation, message)

    const mailRequest = { conversationId, authorId: userId, expectedRecipient }
    if (payload.shouldMail) await mailUnreadReplies(transaction, mailRequest)
    else if (kind === 'member' && !isUnverified) await scheduleReplyMail(transaction, mailRequest)
    const isFirstMessage = !earlierState?.preview
    if (isFirstMessage) await saveChatActivity(transaction, conversation)
  },
)

const resolveHandler = handleCommand(
  resolveConversation,
  async ({ conversationId, lastSeenSentAt }, { transaction, previous, caller }) => {
    const conversation = previous.find(conversationCollection, conversationId)
    if (!conversation || conversation.firstUnansweredAt === null) return
    await requireSeenMessages(transaction, conversation, caller.userId, lastSeenSentAt)
  },
)

const deleteHandler = handleCommand(
  deleteConversation,
  async (payload, { transaction, previous, caller }) => {
    const conversation = previous.find(conversationCollection, payload.conversationId)
    if (!conversation) return
    await requireSeenMessages(transaction, conversation, caller.userId, payload.lastSeenSentAt)
    if (!payload.shouldDropUnsent && (await hasUnsentReply(transaction, conversation))) {
      throw createConflict('A reply in this conversation has not reached the customer yet.', {
        details: [{ label: 'Unsent reply', text: 'Deleting the conversation cancels it.' }],
        override: { shouldDropUnsent: true },
      })
    }
    const { id, lastMessageAt } = conversation
    queueJob(transaction, deleteChatMessagesJob, { parentId: id, lastMessageAt })
    await deleteActivity(transaction, { kind: 'chat', refId: id })
    await clearItemFailures(transaction, id)
  },
)

async function hasUnsentReply(
  { firestore }: Transaction,
  { id: conversationId, businessId, kind, isMailPending }: Conversation,
): Promise<boolean> {
  if (kind !== 'sms') return isMailPending
  const query = messagesByStatusQuery({ businessId, conversationId, status: 'sending', limit: 1 })
  return (await readPage(firestore, query)).length > 0
}

export const chatCommandHandlers: CommandHandler[] = [
  sendHandler,
  resolveHandler,
  deleteHandler,
  handleCommand(mailChatReplies, (payload, { transaction, caller }) =>
    mailUnreadReplies(transaction, { ...payload, authorId: caller.userId }),
  ),
  handleCommand(linkConversation, async ({ conversationId }, { transaction }) => {
    const conversation = transaction.get(conversationCollection, conversationId)
    if (conversation.preview !== '') await saveChatActivity(transaction, conversation)
  }),
]
