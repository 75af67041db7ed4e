import { useNavigation, useRoute } from '@react-navigation/native'
import type { UseFormReturn } from 'react-hook-form'
import { z } from 'zod'
import { localAttachmentSchema } from '@domain/attachments/records'
import { MAX_CHAT_TEXT_LENGTH } from '@domain/chat/appendMessage'
import { sendChatMessage } from '@domain/chat/messageCommands'
import type { Conversation } from '@domain/chat/records'
import { createTextSchema } from '@domain/core/values/text'
import { isWithinSmsLimit, SMS_LENGTH_MESSAGE } from '@domain/sms/segments'
import { useDraftForm } from '@/components/form/useDraftForm'
import type { ScreenProps } from '@/navigation/routes'
import { useSuggestedText } from '@/screens/composer/useSuggestedText'
import { createId } from '@/services/createId'

const chatDraftSchema = z.object({
  text: createTextSchema(MAX_CHAT_TEXT_LENGTH),
  attachments: z.array(localAttachmentSchema),
})
const smsDraftSchema = chatDraftSchema.extend({
  text: chatDraftSchema.shape.text.refine(isWithinSmsLimit, SMS_LENGTH_MESSAGE),
})

type MessageFields = z.infer<typeof chatDraftSchema>

interface MessageDraft {
  draftKey: string
  form: UseFormReturn<MessageFields, unknown, MessageFields>
  sendMessage: () => Promise<void>
}

export function getMessageDraftKey(conversationId: string): string {
  return `chat/${conversationId}`
}

/** The composer's form. It is saved as it is typed, and takes the route's `suggestedText`. */
export function useMessageDraft({ id: conversationId, kind }: Conversation): MessageDraft {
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

  const sendMessage = form.handleSubmit(async ({ text, attachments }) => {
    const submittedLength = form.getValues('text').length
    const attachmentIds = attachments.map(({ id }) => id)
    const payload = { conversationId, messageId: createId(), text, attachmentIds }
    await submitCommand(sendChatMessage, payload, { uploads: attachments })
    // What the user typed while the message was being stored begins the next one.
    form.reset({ text: form.getValues('text').slice(submittedLength), attachments: [] })
  })

  return { draftKey, form, sendMessage }
}
