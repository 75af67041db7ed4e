/** What the embed script posts to the chat page. */
export interface EmbedEvent {
  type: 'panel'
  isOpen: boolean
}

/** What the chat page posts to the embed script. Any site can embed the page, so it holds no text. */
export type PageEvent =
  { type: 'close' } | { type: 'status'; hasConversation: boolean; unreadCount: number }
