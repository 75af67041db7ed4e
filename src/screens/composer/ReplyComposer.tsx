import { useState, type ReactElement, type ReactNode } from 'react'
import type { Command } from '@domain/core/commands/command'
import { requireMailSender, type OutgoingMail } from '@domain/mail/outgoingMail'
import { EditorScreen } from '@/components/EditorScreen'
import { TextField } from '@/components/form/TextField'
import { useDraftForm } from '@/components/form/useDraftForm'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { STILL_ATTACHING_MESSAGE } from '@/screens/attachments/AttachChip'
import { MissingSmtpBanner } from '@/screens/mail/MissingSmtpBanner'
import { createId } from '@/services/createId'
import { showWarning } from '@/services/notices'
import { useBusiness } from '@/store/hooks/useBusiness'
import { AddressFields } from './AddressFields'
import { createComposerSchema } from './composerForm'
import { MessageFields } from './MessageFields'
import { UnseenMessagesSheet } from './UnseenMessagesSheet'
import { useDuplicateReplyGuard } from './useDuplicateReplyGuard'
import { useGuardedMessages, type MailThread } from './useGuardedMessages'
import { useSuggestedText, type Suggestion } from './useSuggestedText'

export type ComposedMail = OutgoingMail & { subject: string }

/** Queues a command with the composer's uploads. A refusal turns it into a draft again. */
export type SubmitMail = <Payload, Input>(
  command: Command<Payload, Input>,
  payload: NoInfer<Input>,
) => Promise<void>

export type ComposerInitialValues = Partial<
  Pick<ComposedMail, 'from' | 'to' | 'cc' | 'subject' | 'body'> & {
    forwardedAttachmentIds: string[]
  }
>

interface ReplyComposerProps {
  title: string
  draftKey: string
  initialValues: ComposerInitialValues
  hasSubject?: boolean
  /** For a forward, which has content without any typed text. */
  isBodyOptional?: boolean
  /** For the variables of saved replies. */
  customerName: string
  /** The thread that the mail replies to, for the duplicate reply guard. */
  thread?: MailThread
  suggestion?: Suggestion
  footer?: ReactNode
  /** The composer closes once the promise resolves. */
  onSend: (mail: ComposedMail, submit: SubmitMail) => Promise<void>
}

/** The modal screen in which ticket replies and inbox mail are written. */
export function ReplyComposer(props: ReplyComposerProps): ReactElement {
  const { draftKey, hasSubject = false, initialValues } = props
  const navigation = useAppNavigation()
  const business = useBusiness()
  const [isAttaching, setIsAttaching] = useState(false)
  const [schema] = useState(() => createComposerSchema(hasSubject))
  const draft = useDraftForm(draftKey, schema, {
    from: initialValues.from ?? business.senderAddresses[0] ?? '',
    to: initialValues.to?.join(', ') ?? '',
    cc: initialValues.cc?.join(', ') ?? '',
    bcc: '',
    subject: initialValues.subject ?? '',
    body: initialValues.body ?? '',
    attachments: [],
    forwardedAttachmentIds: initialValues.forwardedAttachmentIds ?? [],
  })
  const { form } = draft
  const messages = useGuardedMessages(props.thread)
  const guard = useDuplicateReplyGuard({ draftKey, messages, isThreadVisible: false })
  useSuggestedText(
    props.suggestion,
    () => form.getValues('body'),
    (text) => form.setValue('body', text, { shouldValidate: true }),
  )

  const sendMail = form.handleSubmit(async ({ attachments, forwardedAttachmentIds, ...fields }) => {
    requireMailSender(business, fields.from)
    if (isAttaching) return showWarning(STILL_ATTACHING_MESSAGE)
    const attachmentIds = [...forwardedAttachmentIds, ...attachments.map(({ id }) => id)]
    // Not in the schema, which would report it as soon as the user leaves the field to attach a file.
    if (!props.isBodyOptional && fields.body === '' && attachmentIds.length === 0) {
      return form.setError(
        'body',
        { message: 'Write a message or attach a file' },
        { shouldFocus: true },
      )
    }
    if (guard.showUnseenMessages()) return
    await props.onSend({ ...fields, messageId: createId(), attachmentIds }, (command, payload) =>
      draft.submitCommand(command, payload, { uploads: attachments }),
    )
    navigation.goBack()
  })

  return (
    <EditorScreen title={props.title} submitLabel="Send" draft={draft} onSubmit={sendMail}>
      <MissingSmtpBanner />
      <AddressFields control={form.control} />
      {hasSubject && <TextField control={form.control} name="subject" label="Subject" />}
      <MessageFields
        form={form}
        customerName={props.customerName}
        autoFocus={draft.initialValues.to !== '' && !hasSubject}
        isAttaching={isAttaching}
        onAttachingChange={setIsAttaching}
      />
      {props.footer}
      <UnseenMessagesSheet {...guard.sheet} onSend={sendMail} />
    </EditorScreen>
  )
}
