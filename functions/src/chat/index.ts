import { onRequest } from 'firebase-functions/https'
import type { ServerArea } from '@functions/core/area'
import { chatMessageEventHandler } from './chatMessageEvent'
import { chatCommandHandlers, deleteChatMessagesJob } from './commandHandlers'
import { conversationBackfill } from './conversationBackfill'
import { createChatHandler } from './createChatHandler'
import { erasedMessageCollection } from './erasedMessages'
import { mailChatLinkJob } from './mailChatLinkJob'
import { batchChatMailJob } from './queueReplyMail'

export const chatArea: ServerArea = {
  collections: [erasedMessageCollection],
  commandHandlers: chatCommandHandlers,
  jobs: [mailChatLinkJob, batchChatMailJob, deleteChatMessagesJob],
  backfills: [conversationBackfill],
  storefrontEventHandlers: [chatMessageEventHandler],
  createFunctions: (server) => ({
    // A request may hold a whole file in memory.
    chat: onRequest({ memory: '1GiB', concurrency: 20 }, createChatHandler(server)),
  }),
}
