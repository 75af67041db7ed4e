import { useIsFocused } from '@react-navigation/native'
import { useEffect, useRef } from 'react'
import { updateEmailThreads } from '@domain/inbox/commands'
import type { EmailMessage, EmailThread } from '@domain/inbox/records'
import { getSeenCount } from '@/screens/mail/seenCounts'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { useSession } from '@/store/hooks/useSession'

/**
 * Marks the thread as read when its newest message is on screen. It does so once for each message,
 * so that it does not undo a "Mark as unread".
 */
export function useMarkAsRead(
  thread: EmailThread | undefined,
  [newestMessage]: EmailMessage[],
): void {
  const queueCommand = useQueueCommand()
  const { userId } = useSession()
  const isFocused = useIsFocused()
  const seenMessageAt = useRef<number>(undefined)

  useEffect(() => {
    if (!isFocused || !thread || !newestMessage) return
    const { id, unread, lastMessageAt } = thread
    if (newestMessage.createdAt < lastMessageAt || seenMessageAt.current === lastMessageAt) return
    seenMessageAt.current = lastMessageAt
    if (!unread) return
    void queueCommand(updateEmailThreads, {
      threadIds: [id],
      changes: { unread: false },
      lastSeenMessageCounts: { [id]: getSeenCount(thread, userId) },
      shouldSkipUnseen: true,
    })
  }, [isFocused, thread, newestMessage, queueCommand, userId])
}
