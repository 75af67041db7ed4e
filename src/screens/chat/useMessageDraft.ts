import { useNavigation, useRoute } from '@react-navigation/native'
import type { UseFormReturn } from 'react-hook-form'
import { z } from 'zod'
import { localAttachmentSchema } from '@domain/attachments/records'
import { MAX_CHAT_TEXT_LENGTH } from '@domain/chat/appendMessage'
import { sendChatMessage } from '@domain/chat/messageCommands'
import { formatPhone } from '@domain/core/values/phone'
import { createTextSchema } from '@domain/core/values/text'
import { findVariableError } from '@domain/savedReplies/variables'
import { isWithinSmsLimit, SMS_LENGTH_MESSAGE } from '@domain/sms/segments'
import { useDraftForm } from '@/components/form/useDraftForm'
import type { ScreenProps } from '@/navigation/routes'
import { useSuggestedText } from '@/screens/composer/useSuggestedText'
import { confirmDisclosure } from '@/screens/pinnedOrder/confirmCustomer'
import { createId } from '@/services/createId'
import { confirmAction } from '@/services/notices'
import type { ConversationState } from './useConversationState'

export const chatDraftSchema = z.object({
  text: createTextSchema(MAX_CHAT_TEXT_LENGTH).superRefine((text, context) => {
    const error = findVariableError(text)
    if (error) context.addIssue(error)
  }),
  attachments: z.array(localAttachmentSchema),
})
export const smsDraftSchema = chatDraftSchema.extend({
  text: chatDraftSchema.shape.text.refine(isWithinSmsLimit, SMS_LENGTH_MESSAGE),
})

type MessageFields = z.infer<typeof chatDraftSchema>

export interface SendOptions {
  shouldMail: boolean
}

interface MessageDraft {
  draftKey: string
  form: UseFormReturn<MessageFields, unknown, MessageFields>
  sendMessage: (options: SendOptions) => Promise<void>
}

export function getMessageDraftKey(conversationId: string): string {
  return `chat/${conversationId}`
}

/** The composer's form. It is saved as it is typed, and takes the route's `suggestedText`. */
export function useMessageDraft(state: ConversationState): MessageDraft {
  const { recipient, newPhone, lastSeenSentAt, queueItem } = state
  const { id: conversationId, kind } = state.conversation
  const navigation = useNavigation<ScreenProps<'Conversation'>['navigation']>()
  const { suggestedText } = useRoute<ScreenProps<'Conversation'>['route']>().params
  const draftKey = getMessageDraftKey(conversationId)
  const schema = kind === 'sms' ? smsDraftSchema : chatDraftSchema
  const { form, submitCommand } = useDraftForm(draftKey, schema, { text: '', attachments: [] })
  useSuggestedText(
    { text: suggestedText, onHandled: () => navigation.setParams({ suggestedText: undefined }) },
    () => form.getValues('text'),
    (text) => form.setValue('text', text),
  )

  async function queueMessage(
    { text, attachments }: MessageFields,
    { shouldMail }: SendOptions,
  ): Promise<void> {
    if (newPhone && !(await confirmOldNumber(newPhone))) return
    if (!(await confirmDisclosure(state.pinned, text))) return
    const submittedLength = form.getValues('text').length
    const payload = {
      conversationId,
      messageId: createId(),
      text,
      attachmentIds: attachments.map(({ id }) => id),
      lastSeenSentAt,
      expectedRecipient: recipient,
      shouldMail,
      isOldNumberAllowed: newPhone !== undefined,
    }
    // A live chat is not held back, but one that the user leaves for the next item is.
    const undo = queueItem.isInQueue
      ? { message: 'Sending your message', onUndone: queueItem.reopenItem }
      : undefined
    await submitCommand(sendChatMessage, payload, { uploads: attachments, undo })
    // What the user typed while the message was being stored begins the next one.
    form.reset({ text: form.getValues('text').slice(submittedLength), attachments: [] })
    queueItem.openNextItem()
  }

  function sendMessage(options: SendOptions): Promise<void> {
    return form.handleSubmit((fields) => queueMessage(fields, options))()
  }

  return { draftKey, form, sendMessage }
}

function confirmOldNumber(newPhone: string): Promise<boolean> {
  return confirmAction({
    title: 'Text the old number?',
    message: `This member’s number is now ${formatPhone(newPhone)}.`,
    confirmLabel: 'Send anyway',
    isDestructive: false,
  })
}
