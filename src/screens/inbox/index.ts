import { emailThreadsQuery } from '@domain/inbox/queries'
import type { MailBodyRequest } from '@domain/mailThreads/commands'
import type { MessageLink } from '@domain/mailThreads/threadMessage'
import type { AppArea } from '@/navigation/area'
import { MailRecipientsScreen } from '@/screens/composer/MailRecipientsScreen'
import { MailBodyScreen } from '@/screens/mail/MailBodyScreen'
import { BlockedSenderEditorScreen } from '@/screens/mailSettings/BlockedSenderEditorScreen'
import { BlockedSendersScreen } from '@/screens/mailSettings/BlockedSendersScreen'
import { SignatureEditorScreen } from '@/screens/mailSettings/SignatureEditorScreen'
import { EmailForwardScreen } from './EmailForwardScreen'
import { EmailThreadScreen } from './EmailThreadScreen'
import { InboxScreen } from './InboxScreen'
import { NewEmailScreen } from './NewEmailScreen'

export type InboxRoutes = {
  EmailThread: { id: string }
  NewEmail: { to?: string }
  EmailForward: { messageId: string }
  MailBody: MailBodyRequest
  MailRecipients: MessageLink
  BlockedSenders: undefined
  BlockedSenderEditor: undefined
  SignatureEditor: undefined
}

export const inboxArea: AppArea = {
  sections: [{ id: 'inbox', label: 'Inbox', icon: 'mail-outline', component: InboxScreen }],
  screens: { EmailThread: EmailThreadScreen, BlockedSenders: BlockedSendersScreen },
  modals: {
    NewEmail: NewEmailScreen,
    EmailForward: EmailForwardScreen,
    MailBody: MailBodyScreen,
    MailRecipients: MailRecipientsScreen,
    BlockedSenderEditor: BlockedSenderEditorScreen,
    SignatureEditor: SignatureEditorScreen,
  },
  listPrefetchQueries: ({ business }) => [
    emailThreadsQuery({ businessId: business.id, folder: 'inbox' }),
  ],
}
