import { formatCount } from '@domain/core/values/text'
import { deleteEmailThreads, updateEmailThreads } from '@domain/inbox/commands'
import type { EmailThread, MailFolder } from '@domain/inbox/records'
import { MAX_THREADS_PER_COMMAND } from '@domain/mail/threadProgress'
import type { SheetAction } from '@/components/ActionSheet'
import { confirmAction, showSuccess } from '@/services/notices'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { INBOX_FILTERS } from './inboxFilters'

export interface ThreadAction extends SheetAction {
  /** Resolves with whether the change was queued. */
  onPress: () => Promise<boolean>
}

interface ThreadActions {
  /** Marks as read, or as unread if all are read. */
  mark: ThreadAction
  /** Archives, or moves back to the inbox from Archive and Trash. */
  move: ThreadAction
  /** Moves to Trash, or deletes permanently from there. */
  remove: ThreadAction
}

/** What a swipe, a selection and the thread screen can do with `threads`, which share a folder. */
export function useThreadActions(threads: EmailThread[]): ThreadActions {
  const queueCommand = useQueueCommand()
  const folder = threads[0]?.folder ?? 'inbox'
  const subject = threads.length === 1 ? 'Conversation' : `${threads.length} conversations`

  async function queueInBatches(queueBatch: (ids: string[]) => Promise<boolean>): Promise<boolean> {
    for (let offset = 0; offset < threads.length; offset += MAX_THREADS_PER_COMMAND) {
      const batch = threads.slice(offset, offset + MAX_THREADS_PER_COMMAND)
      if (!(await queueBatch(batch.map(({ id }) => id)))) return false
    }
    return true
  }

  function updateThreads(changes: { folder?: MailFolder; unread?: boolean }): Promise<boolean> {
    return queueInBatches((threadIds) => queueCommand(updateEmailThreads, { threadIds, changes }))
  }

  async function moveThreads(destination: MailFolder): Promise<boolean> {
    if (!(await updateThreads({ folder: destination }))) return false
    showSuccess(`${subject} moved to ${INBOX_FILTERS[destination].label}`, {
      label: 'Undo',
      onPress: () => void updateThreads({ folder }),
    })
    return true
  }

  async function deleteThreads(): Promise<boolean> {
    const isConfirmed = await confirmAction({
      title: `Delete ${formatCount(threads.length, 'conversation')} for good?`,
      message: 'The messages and their files are deleted for everyone. This cannot be undone.',
      confirmLabel: 'Delete',
    })
    return (
      isConfirmed && queueInBatches((threadIds) => queueCommand(deleteEmailThreads, { threadIds }))
    )
  }

  const hasUnread = threads.some(({ unread }) => unread)
  return {
    mark: {
      label: hasUnread ? 'Mark as read' : 'Mark as unread',
      icon: hasUnread ? 'mail-open-outline' : 'mail-unread-outline',
      onPress: () => updateThreads({ unread: !hasUnread }),
    },
    move:
      folder === 'archive' || folder === 'trash'
        ? { label: 'Move to inbox', icon: 'file-tray-outline', onPress: () => moveThreads('inbox') }
        : { label: 'Archive', icon: 'archive-outline', onPress: () => moveThreads('archive') },
    remove: {
      label: folder === 'trash' ? 'Delete for good' : 'Delete',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: folder === 'trash' ? deleteThreads : () => moveThreads('trash'),
    },
  }
}
