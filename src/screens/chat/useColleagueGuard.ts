import type { ChatMessage, Conversation } from '@domain/chat/records'
import {
  useDuplicateReplyGuard,
  type DuplicateReplyGuard,
} from '@/screens/composer/useDuplicateReplyGuard'
import type { ListState } from '@/store/hooks/useRecordList'
import { useSession } from '@/store/hooks/useSession'

/**
 * Guards a customer conversation against a duplicate reply. Only colleagues' messages count: a
 * customer often writes several lines in a row, and each appears right above the composer.
 */
export function useColleagueGuard(
  draftKey: string,
  { kind }: Conversation,
  { records, status }: ListState<ChatMessage>,
): DuplicateReplyGuard {
  const { userId } = useSession()
  const colleagueReplies = records
    .filter(({ isFromCustomer, isAutomatic }) => !isFromCustomer && !isAutomatic)
    .filter(({ senderId }) => senderId !== userId)
    .map(({ id, senderName, text, sentAt }) => ({
      id,
      text,
      authorName: senderName,
      createdAt: sentAt,
    }))
  return useDuplicateReplyGuard({
    draftKey,
    messages: kind !== 'team' && status === 'ready' ? colleagueReplies : undefined,
  })
}
