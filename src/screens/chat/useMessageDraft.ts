import { useNavigation, useRoute } from '@react-navigation/native'
import { useEffect } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import { z } from 'zod'
import { localAttachmentSchema } from '../../../domain/attachments/records'
import { MAX_CHAT_TEXT_LENGTH } from '../../../domain/chat/appendMessage'
import { sendChatMessage } from '../../../domain/chat/messageCommands'
import type { Conversation } from '../../../domain/chat/records'
import { isWithinSmsLimit, SMS_LENGTH_MESSAGE } from '../../../domain/sms/segments'
import { createTextSchema } from '../../../domain/values/text'
import { useDraftForm } from '../../components/form/useDraftForm'
import type { ScreenProps } from '../../navigation/routes'
import { createId } from '../../services/createId'
import { confirmAction } from '../../services/notices'

const chatDraftSchema = z.object({
  text: createTextSchema(MAX_CHAT_TEXT_LENGTH),
  attachments: z.array(localAttachmentSchema),
})
const smsDraftSchema = chatDraftSchema.extend({
  text: chatDraftSchema.shape.text.refine(isWithinSmsLimit, SMS_LENGTH_MESSAGE),
})

type MessageFields = z.infer<typeof chatDraftSchema>
type MessageForm = UseFormReturn<MessageFields, unknown, MessageFields>

interface MessageDraft {
  draftKey: string
  form: MessageForm
  sendMessage: () => Promise<void>
}

/** The composer's form. It is saved as it is typed, and takes the route's `suggestedText`. */
export function useMessageDraft({ id: conversationId, kind }: Conversation): MessageDraft {
  const draftKey = `chat/${conversationId}`
  const schema = kind === 'sms' ? smsDraftSchema : chatDraftSchema
  const { form, submitCommand } = useDraftForm(draftKey, schema, { text: '', attachments: [] })
  useSuggestedText(form)

  const sendMessage = form.handleSubmit(async ({ text, attachments }) => {
    const submittedLength = form.getValues('text').length
    const attachmentIds = attachments.map(({ id }) => id)
    const payload = { conversationId, messageId: createId(), text, attachmentIds }
    await submitCommand(sendChatMessage, payload, attachments)
    // What the user typed while the message was being stored begins the next one.
    form.reset({ text: form.getValues('text').slice(submittedLength), attachments: [] })
  })

  return { draftKey, form, sendMessage }
}

function useSuggestedText({ getValues, setValue }: MessageForm): void {
  const navigation = useNavigation<ScreenProps<'Conversation'>['navigation']>()
  const { suggestedText } = useRoute<ScreenProps<'Conversation'>['route']>().params

  useEffect(() => {
    async function applySuggestion(text: string): Promise<void> {
      const canReplace =
        getValues('text').trim() === '' ||
        (await confirmAction({
          title: 'Replace what you have typed?',
          message: 'The suggested reply will take the place of your text.',
          confirmLabel: 'Replace',
        }))
      if (canReplace) setValue('text', text)
    }

    if (suggestedText === undefined) return
    navigation.setParams({ suggestedText: undefined })
    void applySuggestion(suggestedText)
  }, [navigation, suggestedText, getValues, setValue])
}
