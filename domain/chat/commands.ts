import type { Command } from '@domain/core/commands/command'
import {
  deleteConversation,
  leaveGroupChat,
  markConversationRead,
  markConversationUnread,
  renameGroupChat,
  resolveConversation,
} from './conversationCommands'
import { linkConversation } from './linkConversation'
import { mailChatReplies, sendChatMessage } from './messageCommands'
import { dismissFailedSms, readdressSms, retrySms } from './smsCommands'
import { startDirectChat, startGroupChat, startMemberChat, startSmsThread } from './startCommands'

export const chatCommands: Command[] = [
  startMemberChat,
  startSmsThread,
  startDirectChat,
  startGroupChat,
  sendChatMessage,
  mailChatReplies,
  retrySms,
  readdressSms,
  dismissFailedSms,
  markConversationRead,
  markConversationUnread,
  resolveConversation,
  linkConversation,
  renameGroupChat,
  leaveGroupChat,
  deleteConversation,
]
