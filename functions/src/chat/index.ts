import { onRequest } from 'firebase-functions/https'
import type { ServerArea } from '@functions/core/area'
import { chatMessageEventHandler } from './chatMessageEvent'
import {
  deleteChatMessagesJob,
  deleteConversationHandler,
  sendChatMessageHandler,
} from './commandHandlers'
import { createChatHandler } from './createChatHandler'
import { mailChatLinkJob } from './mailChatLinkJob'

export const chatArea: ServerArea = {
  commandHandlers: [sendChatMessageHandler, deleteConversationHandler],
  jobs: [mailChatLinkJob, deleteChatMessagesJob],
  storefrontEventHandlers: [chatMessageEventHandler],
  createFunctions: (server) => ({
    // A request may hold a whole file in memory.
    chat: onRequest({ memory: '1GiB', concurrency: 20 }, createChatHandler(server)),
  }),
}
