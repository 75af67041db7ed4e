import { useState, type ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { ScrollView, StyleSheet } from 'react-native'
import type { LocalAttachment } from '@domain/attachments/records'
import type { ChatMessage, Conversation } from '@domain/chat/records'
import { useTextInsertion } from '@/components/form/useTextInsertion'
import { IconButton } from '@/components/IconButton'
import { Input } from '@/components/Input'
import { Row, Stack } from '@/components/Stack'
import { useDisclosure } from '@/components/useDisclosure'
import { AttachmentList } from '@/screens/attachments/AttachmentList'
import { AttachmentPickerSheet } from '@/screens/attachments/AttachmentPickerSheet'
import { UnseenMessagesSheet } from '@/screens/composer/UnseenMessagesSheet'
import { SavedReplyPickerSheet } from '@/screens/savedReplies/SavedReplyPickerSheet'
import type { ListState } from '@/store/hooks/useRecordList'
import { colors, sizes, spacing } from '@/theme'
import { ComposerCaption } from './ComposerCaption'
import { useColleagueGuard } from './useColleagueGuard'
import { useMessageDraft } from './useMessageDraft'

interface ChatComposerProps {
  conversation: Conversation
  messages: ListState<ChatMessage>
}

export function ChatComposer({ conversation, messages }: ChatComposerProps): ReactElement {
  const isSms = conversation.kind === 'sms'
  const { draftKey, form, sendMessage } = useMessageDraft(conversation)
  const { field: text, fieldState } = useController({ control: form.control, name: 'text' })
  const { field: attachments } = useController({ control: form.control, name: 'attachments' })
  const guard = useColleagueGuard(draftKey, conversation, messages)
  const { onSelectionChange, insertText } = useTextInsertion()
  const attachmentSheet = useDisclosure()
  const replySheet = useDisclosure()
  const [isAttaching, setIsAttaching] = useState(false)
  const hasAttachments = attachments.value.length > 0

  function addAttachments(added: LocalAttachment[]): void {
    attachments.onChange([...form.getValues('attachments'), ...added])
  }

  function removeAttachment(removedId: string): void {
    attachments.onChange(attachments.value.filter(({ id }) => id !== removedId))
  }

  return (
    <Stack gap="xs" style={styles.composer}>
      {hasAttachments && (
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.attachments}>
          <AttachmentList localAttachments={attachments.value} onRemove={removeAttachment} />
        </ScrollView>
      )}
      <Row gap="none" style={styles.controls}>
        {!isSms && (
          <IconButton
            label="Add an attachment"
            icon="attach"
            color="secondary"
            isDisabled={isAttaching}
            onPress={attachmentSheet.onOpen}
          />
        )}
        <IconButton
          label="Saved replies"
          icon="flash-outline"
          color="secondary"
          onPress={replySheet.onOpen}
        />
        <Stack isFlexible style={styles.inputFrame}>
          <Input
            label="Message"
            placeholder={isSms ? 'Text message' : 'Message'}
            multiline
            value={text.value}
            onChangeText={text.onChange}
            onSelectionChange={onSelectionChange}
            hasError={fieldState.invalid}
            style={styles.input}
          />
        </Stack>
        <IconButton
          label="Send"
          icon="arrow-up"
          isFilled
          isDisabled={isAttaching || (text.value.trim() === '' && !hasAttachments)}
          onPress={() => (guard.showUnseenMessages() ? undefined : sendMessage())}
        />
      </Row>
      <ComposerCaption smsText={isSms ? text.value : undefined} error={fieldState.error?.message} />
      <AttachmentPickerSheet
        {...attachmentSheet}
        attachedCount={attachments.value.length}
        onPick={addAttachments}
        onBusyChange={setIsAttaching}
      />
      <SavedReplyPickerSheet
        {...replySheet}
        channel={isSms ? 'sms' : 'chat'}
        customerName={conversation.customerName}
        onSelect={(reply) => text.onChange(insertText(text.value, reply))}
      />
      <UnseenMessagesSheet {...guard.sheet} onSend={sendMessage} />
    </Stack>
  )
}

const styles = StyleSheet.create({
  composer: { padding: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
  attachments: { maxHeight: 2.5 * sizes.largeTile, marginBottom: spacing.xs },
  controls: { alignItems: 'flex-end' },
  inputFrame: { marginRight: spacing.sm },
  input: { maxHeight: 3 * sizes.control },
})
