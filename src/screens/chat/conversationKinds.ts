import type { ConversationKind } from '@domain/chat/records'
import type { EmptyStateProps } from '@/components/EmptyState'

interface KindDetails {
  label: string
  startLabel: string
  empty: EmptyStateProps
  emptyActionLabel: string
}

export const CONVERSATION_KINDS: Record<ConversationKind, KindDetails> = {
  member: {
    label: 'Members',
    startLabel: 'New chat',
    empty: {
      icon: 'chatbubbles-outline',
      title: 'No member chats yet',
      explanation: 'Chats from your website and storefront appear here. You can also write first.',
    },
    emptyActionLabel: 'Start a chat',
  },
  team: {
    label: 'Team',
    startLabel: 'New team chat',
    empty: {
      icon: 'people-outline',
      title: 'No team chats yet',
      explanation: 'Write to a colleague or a group. Only the people in a chat can read it.',
    },
    emptyActionLabel: 'Start a team chat',
  },
  sms: {
    label: 'SMS',
    startLabel: 'New text message',
    empty: {
      icon: 'phone-portrait-outline',
      title: 'No text messages yet',
      explanation: 'Texts to and from your shop’s phone number appear here.',
    },
    emptyActionLabel: 'Write a text',
  },
}
