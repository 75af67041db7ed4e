import type { ReactElement } from 'react'
import { replyToEmail } from '@domain/inbox/commands'
import type { EmailMessage, EmailThread } from '@domain/inbox/records'
import { findSenderName } from '@domain/mail/replyAddresses'
import type { SheetAction } from '@/components/ActionSheet'
import { Button } from '@/components/Button'
import { ThreadComposer } from '@/screens/composer/ThreadComposer'
import type { ThreadReply } from '@/screens/composer/useThreadReply'
import { useTypedRecipients } from '@/screens/composer/useTypedRecipients'

interface EmailComposerProps {
  thread: EmailThread
  messages: EmailMessage[]
  reply: ThreadReply
  tools: SheetAction[]
}

export function EmailComposer({
  thread,
  messages,
  reply,
  tools,
}: EmailComposerProps): ReactElement {
  const [recipient] = useTypedRecipients(reply.draft.form.control).to
  const isToContact = recipient === thread.contactEmail
  return (
    <ThreadComposer
      reply={reply}
      customerName={isToContact ? thread.contactName : findSenderName(messages, recipient)}
      tools={tools.map(({ label, onPress }) => (
        <Button key={label} variant="plain" label={label} onPress={onPress} />
      ))}
      onSend={(mail, submit) => submit(replyToEmail, { ...mail, threadId: thread.id })}
    />
  )
}
