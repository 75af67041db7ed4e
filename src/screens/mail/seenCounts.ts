import type { Collection } from '@domain/core/records/collection'
import type { MailMessage } from '@domain/mail/records'
import type { MailThread } from '@domain/mailThreads/threadMessage'
import { useCollectionView } from '@/store/hooks/useCollectionView'
import { useSession } from '@/store/hooks/useSession'
import { CollectionView } from '@/store/records/selectRecords'

/*
 * A `lastSeenMessageCount` is the number of a message that someone else wrote. Pending commands add
 * only the user's own messages, so it always comes from a confirmed record.
 */

export function getSeenCount({ latestWriters }: MailThread, userId: string): number {
  const otherWriters = latestWriters.filter(({ authorId }) => authorId !== userId)
  return otherWriters.at(-1)?.messageNumber ?? 0
}

export function getShownCount(messages: MailMessage[], userId: string): number {
  const otherMessages = messages.filter(({ authorId }) => authorId !== userId)
  return Math.max(0, ...otherMessages.map(({ number }) => number ?? 0))
}

/** For a thread's own screen, whose cached `messages` can be older than `thread`. */
export function useSeenCount<T extends MailThread>(
  collection: Collection<T>,
  thread: T,
  messages: MailMessage[],
): number {
  const { userId } = useSession()
  const { cached } = useCollectionView(thread.businessId, collection)
  const lastMessageId = new CollectionView<T>(cached).find(thread.id)?.lastMessageId
  const shownCount = getShownCount(messages, userId)
  // Until a message has loaded, the user has seen what the thread's list row shows.
  const isOutdated =
    Boolean(lastMessageId) &&
    messages.some(({ authorId }) => authorId !== userId) &&
    messages.every(({ id }) => id !== lastMessageId)
  return isOutdated ? shownCount : Math.max(shownCount, getSeenCount(thread, userId))
}
