import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { parseMemberId, parseSmsPhone } from '@domain/chat/conversationIds'
import { sendChatMessage } from '@domain/chat/messageCommands'
import { formatPhone } from '@domain/core/values/phone'
import { memberCollection, type Member } from '@domain/members/records'
import { Banner } from '@/components/Banner'
import { EditorScreen } from '@/components/EditorScreen'
import { TextField } from '@/components/form/TextField'
import { useDraftForm } from '@/components/form/useDraftForm'
import { RecordUnavailableScreen } from '@/components/RecordUnavailableScreen'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { AttachmentList } from '@/screens/attachments/AttachmentList'
import { MailEditor } from '@/screens/composer/MailEditor'
import { sendNewEmail } from '@/screens/composer/useMailForm'
import { UnsavedRecordScreen } from '@/screens/outbox/UnsavedRecordScreen'
import { createId } from '@/services/createId'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useRecord, type UnavailableStatus } from '@/store/hooks/useRecord'
import { useRetainedDraft } from '@/store/hooks/useRetainedDraft'
import { chatDraftSchema, getMessageDraftKey, smsDraftSchema } from './useMessageDraft'

const TITLE = 'Unsent message'

interface MissingConversationScreenProps {
  conversationId: string
  status: UnavailableStatus
}

/** Stands in for a conversation that was deleted or left. Its unsent message can still be sent. */
export function MissingConversationScreen({
  conversationId,
  status,
}: MissingConversationScreenProps): ReactElement {
  const draftKey = getMessageDraftKey(conversationId)
  const isGone = status === 'missing' || status === 'forbidden'
  const draft = useRetainedDraft(draftKey)
  const member = useRecord(memberCollection, parseMemberId(conversationId))
  const phone = parseSmsPhone(useBusiness().id, conversationId)
  if (!isGone || !draft) {
    return (
      <UnsavedRecordScreen
        title="Conversation"
        recordId={conversationId}
        status={status}
        hasOwnEditor
      />
    )
  }
  if (member.status === 'loading') return <RecordUnavailableScreen title={TITLE} status="loading" />
  const name = phone ? formatPhone(phone) : member.record?.name
  if (name !== undefined) {
    return <RestartForm conversationId={conversationId} name={name} member={member.record} />
  }
  const message = 'This conversation is no longer available. You can send your message as an email.'
  return (
    <MailEditor
      title={TITLE}
      draftKey={draftKey}
      defaults={{ body: String(draft.values.text ?? '') }}
      notice={<Banner tone="amber" message={message} />}
      onSend={sendNewEmail}
    />
  )
}

interface RestartFormProps {
  conversationId: string
  name: string
  /** Undefined for an SMS thread. */
  member: Member | undefined
}

function RestartForm({ conversationId, name, member }: RestartFormProps): ReactElement {
  const navigation = useAppNavigation()
  const schema = member ? chatDraftSchema : smsDraftSchema
  const draft = useDraftForm(getMessageDraftKey(conversationId), schema, {
    text: '',
    attachments: [],
  })
  const { control, handleSubmit } = draft.form
  const { field } = useController({ control, name: 'attachments' })

  const sendMessage = handleSubmit(async ({ text, attachments }) => {
    const payload = {
      conversationId,
      messageId: createId(),
      text,
      attachmentIds: attachments.map(({ id }) => id),
      expectedRecipient: member?.email,
      shouldRestart: true,
    }
    await draft.submitCommand(sendChatMessage, payload, { uploads: attachments })
    navigation.goBack()
  })

  return (
    <EditorScreen title={TITLE} submitLabel="Send" draft={draft} onSubmit={sendMessage}>
      <Banner
        tone="amber"
        message={`This conversation was deleted. Your message starts a new one with ${name}.`}
      />
      <TextField control={control} name="text" label="Message" multiline />
      <AttachmentList
        localAttachments={field.value}
        onRemove={(removedId) => field.onChange(field.value.filter(({ id }) => id !== removedId))}
      />
    </EditorScreen>
  )
}
