import { emailThreadsQuery } from '@domain/inbox/queries'
import type { MailBodyRequest } from '@domain/mailThreads/commands'
import type { AppArea } from '@/navigation/area'
import { MailBodyScreen } from '@/screens/mail/MailBodyScreen'
import { EmailForwardScreen } from './EmailForwardScreen'
import { EmailReplyScreen } from './EmailReplyScreen'
import { EmailThreadScreen } from './EmailThreadScreen'
import { InboxScreen } from './InboxScreen'
import { NewEmailScreen } from './NewEmailScreen'

export type InboxRoutes = {
  EmailThread: { id: string }
  NewEmail: { to?: string }
  EmailReply: { threadId: string; messageId: string; isToAll: boolean }
  EmailForward: { messageId: string }
  MailBody: MailBodyRequest
}

export const inboxArea: AppArea = {
  sections: [{ id: 'inbox', label: 'Inbox', icon: 'mail-outline', component: InboxScreen }],
  screens: { EmailThread: EmailThreadScreen },
  modals: {
    NewEmail: NewEmailScreen,
    EmailReply: EmailReplyScreen,
    EmailForward: EmailForwardScreen,
    MailBody: MailBodyScreen,
  },
  listPrefetchQueries: ({ business }) => [
    emailThreadsQuery({ businessId: business.id, folder: 'inbox' }),
  ],
}
