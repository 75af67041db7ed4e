import type { Command } from '@domain/core/commands/command'
import {
  deleteConversation,
  leaveGroupChat,
  markConversationRead,
  markConversationUnread,
  renameGroupChat,
} from './conversationCommands'
import { retrySms, sendChatMessage } from './messageCommands'
import { startDirectChat, startGroupChat, startMemberChat, startSmsThread } from './startCommands'

export const chatCommands: Command[] = [
  startMemberChat,
  startSmsThread,
  startDirectChat,
  startGroupChat,
  sendChatMessage,
  retrySms,
  markConversationRead,
  markConversationUnread,
  renameGroupChat,
  leaveGroupChat,
  deleteConversation,
]
