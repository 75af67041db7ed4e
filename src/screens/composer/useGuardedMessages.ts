import type { MailMessage } from '@domain/mail/records'
import { useStaff } from '@/store/hooks/useBusiness'
import type { ListState } from '@/store/hooks/useRecordList'
import { useSession } from '@/store/hooks/useSession'
import type { GuardedMessage } from './useDuplicateReplyGuard'

/** What customers and colleagues have written in a mail thread, internal notes included. */
export function useGuardedMessages(thread: ListState<MailMessage>): GuardedMessage[] | undefined {
  const { userId } = useSession()
  const staff = useStaff()
  if (thread.status !== 'ready' && thread.records.length === 0) return undefined

  function getAuthorName({ direction, authorId, fromName, from }: MailMessage): string {
    if (direction === 'in') return fromName || from
    const name = staff.find((member) => member.userId === authorId)?.displayName ?? 'A colleague'
    return direction === 'note' ? `${name} added a note` : `${name} replied`
  }

  return thread.records
    .filter(({ kind, authorId }) => kind === 'normal' && authorId !== userId)
    .map((message) => ({
      id: message.id,
      authorName: getAuthorName(message),
      text: message.replyText || message.body,
      createdAt: message.createdAt,
    }))
}
