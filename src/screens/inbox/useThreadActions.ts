import { formatCount } from '@domain/core/values/text'
import { deleteEmailThreads, updateEmailThreads } from '@domain/inbox/commands'
import type { EmailThread, MailFolder } from '@domain/inbox/records'
import type { RowAction } from '@/components/SwipeActions'
import { useBulkCommand, type ThreadScreenOptions } from '@/screens/mail/useBulkCommand'
import { confirmAction } from '@/services/notices'
import { INBOX_FILTERS } from './inboxFilters'

interface ThreadActions {
  /** Marks as read, or as unread if all are read. */
  mark: RowAction
  /** Archives, or moves back to the inbox from Archive and Trash. */
  move: RowAction
  /** Moves to Trash, or deletes permanently from there. */
  remove: RowAction
}

/** What a swipe, a selection and the thread screen can do with `threads`, which share a folder. */
export function useThreadActions(
  threads: EmailThread[],
  { seenCount, onUndone }: ThreadScreenOptions = {},
): ThreadActions {
  const queueBulkCommand = useBulkCommand(threads, seenCount)
  const folder = threads[0]?.folder ?? 'inbox'
  const subject = threads.length === 1 ? 'Conversation' : `${threads.length} conversations`

  function updateThreads(changes: { folder?: MailFolder; unread?: boolean }): Promise<boolean> {
    const canHideMessage = changes.folder !== 'inbox' && changes.unread !== true
    const destination = changes.folder && INBOX_FILTERS[changes.folder].label
    return queueBulkCommand(
      updateEmailThreads,
      ({ ids, lastSeenMessageCounts }) => ({
        threadIds: ids,
        changes,
        ...(canHideMessage && { lastSeenMessageCounts }),
      }),
      destination ? { message: `${subject} moved to ${destination}`, onUndone } : undefined,
    )
  }

  async function deleteThreads(): Promise<boolean> {
    const isConfirmed = await confirmAction({
      title: `Delete ${formatCount(threads.length, 'conversation')} for good?`,
      message: 'The messages and their files are deleted for everyone. This cannot be undone.',
      confirmLabel: 'Delete',
    })
    return isConfirmed && queueBulkCommand(deleteEmailThreads, ({ ids }) => ({ threadIds: ids }))
  }

  const hasUnread = threads.some(({ unread }) => unread)
  const isFiled = folder === 'archive' || folder === 'trash'
  return {
    mark: {
      label: hasUnread ? 'Mark as read' : 'Mark as unread',
      icon: hasUnread ? 'mail-open-outline' : 'mail-unread-outline',
      tone: 'blue',
      onPress: () => updateThreads({ unread: !hasUnread }),
    },
    move: {
      label: isFiled ? 'Move to inbox' : 'Archive',
      icon: isFiled ? 'file-tray-outline' : 'archive-outline',
      tone: 'green',
      onPress: () => updateThreads({ folder: isFiled ? 'inbox' : 'archive' }),
    },
    remove: {
      label: folder === 'trash' ? 'Delete for good' : 'Delete',
      icon: 'trash-outline',
      tone: 'red',
      isDestructive: true,
      onPress: folder === 'trash' ? deleteThreads : () => updateThreads({ folder: 'trash' }),
    },
  }
}
