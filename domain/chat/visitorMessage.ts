import type { Attachment } from '@domain/attachments/records'
import type { ChatMessage } from './records'

/** What the chat page may know of a message. It holds no user id. */
export interface VisitorMessage extends Pick<ChatMessage, 'id' | 'text' | 'sentAt'> {
  /** Null for the visitor's own message. */
  staffName: string | null
  attachments: Pick<Attachment, 'id' | 'fileName' | 'mime'>[]
}
