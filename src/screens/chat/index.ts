import { conversationKindSchema, type ConversationKind } from '@domain/chat/records'
import type { AppArea } from '@/navigation/area'
import { ChatScreen } from './ChatScreen'
import { ConversationScreen } from './ConversationScreen'
import { GroupEditorScreen } from './GroupEditorScreen'
import { NewConversationScreen } from './NewConversationScreen'
import { createConversationsQuery } from './unread'
import { WebsiteChatScreen } from './WebsiteChatScreen'

export type ChatRoutes = {
  Conversation: { id: string; suggestedText?: string }
  NewConversation: { kind: ConversationKind; memberId?: string }
  GroupEditor: { conversationId: string }
  WebsiteChat: undefined
}

export const chatArea: AppArea = {
  sections: [{ id: 'chat', label: 'Chat', icon: 'chatbubbles-outline', component: ChatScreen }],
  screens: {
    Conversation: ConversationScreen,
    NewConversation: NewConversationScreen,
    WebsiteChat: WebsiteChatScreen,
  },
  modals: { GroupEditor: GroupEditorScreen },
  listPrefetchQueries: ({ membership: { businessId, userId } }) =>
    conversationKindSchema.options.map((kind) =>
      createConversationsQuery(businessId, kind, userId),
    ),
}
