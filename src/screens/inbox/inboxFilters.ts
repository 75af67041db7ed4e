import { z } from 'zod'
import type { MailFolder } from '@domain/inbox/records'
import type { EmptyStateProps } from '@/components/EmptyState'
import { listOptions } from '@/components/options'

export const inboxFilterSchema = z.enum(['inbox', 'unread', 'sent', 'archive', 'trash'])

interface InboxFilter {
  label: string
  conditions: { folder: MailFolder; unread?: true }
  empty: EmptyStateProps
}

export const INBOX_FILTERS: Record<z.infer<typeof inboxFilterSchema>, InboxFilter> = {
  inbox: {
    label: 'Inbox',
    conditions: { folder: 'inbox' },
    empty: {
      icon: 'mail-outline',
      title: 'Your inbox is empty',
      explanation: 'Email that does not open a ticket arrives here.',
    },
  },
  unread: {
    label: 'Unread',
    conditions: { folder: 'inbox', unread: true },
    empty: {
      icon: 'mail-open-outline',
      title: 'No unread email',
      explanation: 'Everything in the inbox has been read.',
    },
  },
  sent: {
    label: 'Sent',
    conditions: { folder: 'sent' },
    empty: {
      icon: 'paper-plane-outline',
      title: 'No sent email',
      explanation: 'Conversations that you start stay here until someone answers.',
    },
  },
  archive: {
    label: 'Archive',
    conditions: { folder: 'archive' },
    empty: {
      icon: 'archive-outline',
      title: 'Nothing archived',
      explanation: 'Archive a conversation when you are done with it. A reply brings it back.',
    },
  },
  trash: {
    label: 'Trash',
    conditions: { folder: 'trash' },
    empty: {
      icon: 'trash-outline',
      title: 'Trash is empty',
      explanation: 'Deleted conversations stay here until you delete them for good.',
    },
  },
}

export const FILTER_OPTIONS = listOptions(inboxFilterSchema.options, INBOX_FILTERS)
