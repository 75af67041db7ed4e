import { useState } from 'react'
import type { Command } from '@domain/core/commands/command'
import { sendEmail } from '@domain/inbox/commands'
import { findOwnRecipientError, requireMailSender } from '@domain/mail/outgoingMail'
import type { TicketReply } from '@domain/tickets/messageCommands'
import { useDraftForm, type DraftForm } from '@/components/form/useDraftForm'
import { STILL_ATTACHING_MESSAGE } from '@/screens/attachments/AttachChip'
import { createId } from '@/services/createId'
import { showWarning } from '@/services/notices'
import { useBusiness } from '@/store/hooks/useBusiness'
import type { QueueOptions } from '@/store/session/queueCommand'
import { createComposerSchema, type ComposerOutput, type ComposerValues } from './composerForm'

export type ComposedMail = Omit<TicketReply, 'ticketId'> & { subject: string }

/** Queues a command with the composer's uploads. A refusal turns it into a draft again. */
export type SubmitMail = <Payload, Input>(
  command: Command<Payload, Input>,
  payload: NoInfer<Input>,
  undo?: QueueOptions['undo'],
) => Promise<void>

export type SendMail = (mail: ComposedMail, submit: SubmitMail) => Promise<void>

export const sendNewEmail: SendMail = (mail, submit) =>
  submit(sendEmail, { ...mail, threadId: createId() })

export interface MailForm {
  draft: DraftForm<ComposerValues, ComposerOutput>
  isAttaching: boolean
  setIsAttaching: (isAttaching: boolean) => void
  /** Calls `send` if the form holds a mail that can be sent, and else shows what is wrong. */
  submitForm: (send: SendMail) => Promise<void>
}

/** The form of an outgoing mail. One without `hasSubject` is a reply. */
export function useMailForm(
  draftKey: string,
  currentValues: ComposerValues,
  { hasSubject = false } = {},
): MailForm {
  const business = useBusiness()
  const [isAttaching, setIsAttaching] = useState(false)
  const [schema] = useState(() => createComposerSchema(hasSubject))
  const draft = useDraftForm(draftKey, schema, currentValues)
  const { handleSubmit, setError } = draft.form

  async function sendFields(output: ComposerOutput, send: SendMail): Promise<void> {
    const { attachments, forwardedAttachmentIds, ...fields } = output
    requireMailSender(business, fields.from)
    if (isAttaching) return showWarning(STILL_ATTACHING_MESSAGE)
    const ownRecipientError = !hasSubject && findOwnRecipientError(business, fields.to)
    if (ownRecipientError) return setError('to', { message: ownRecipientError })
    const attachmentIds = [...forwardedAttachmentIds, ...attachments.map(({ id }) => id)]
    // Not in the schema, which would report it as soon as the user leaves the field to attach a file.
    if (fields.body === '' && attachmentIds.length === 0) {
      return setError(
        'body',
        { message: 'Write a message or attach a file' },
        { shouldFocus: true },
      )
    }
    const mail = {
      ...fields,
      messageId: createId(),
      attachmentIds,
      parentMessageId: fields.parentMessageId ?? undefined,
      status: fields.status ?? undefined,
      orderAction: fields.orderAction ?? undefined,
    }
    await send(mail, (command, payload, undo) =>
      draft.submitCommand(command, payload, { uploads: attachments, undo }),
    )
  }

  return {
    draft,
    isAttaching,
    setIsAttaching,
    submitForm: (send) => handleSubmit((output) => sendFields(output, send))(),
  }
}
