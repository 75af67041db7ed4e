import type { AppArea } from '../../navigation/area'

export type ChatRoutes = {
  Conversation: { id: string; suggestedText?: string }
  NewConversation: { kind: 'member' | 'team' | 'sms'; memberId?: string }
}

export const chatArea: AppArea = {}
