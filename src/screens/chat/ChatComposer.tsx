import { useState, type ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { ScrollView, StyleSheet } from 'react-native'
import type { LocalAttachment } from '@domain/attachments/records'
import { getReplyMailSender } from '@domain/chat/replyMail'
import { Button } from '@/components/Button'
import { useTextInsertion } from '@/components/form/useTextInsertion'
import { IconButton } from '@/components/IconButton'
import { Input } from '@/components/Input'
import { Row, Stack } from '@/components/Stack'
import { useDisclosure } from '@/components/useDisclosure'
import { AttachmentList } from '@/screens/attachments/AttachmentList'
import { AttachmentPickerSheet } from '@/screens/attachments/AttachmentPickerSheet'
import { UnseenMessagesSheet } from '@/screens/composer/UnseenMessagesSheet'
import { SavedReplyPickerSheet } from '@/screens/savedReplies/SavedReplyPickerSheet'
import { useBusiness } from '@/store/hooks/useBusiness'
import { colors, sizes, spacing } from '@/theme'
import { ComposerCaption } from './ComposerCaption'
import { useColleagueGuard } from './useColleagueGuard'
import type { ConversationState } from './useConversationState'
import { useMessageDraft, type SendOptions } from './useMessageDraft'

interface ChatComposerProps {
  state: ConversationState
}

export function ChatComposer({ state }: ChatComposerProps): ReactElement {
  const { conversation, messages, recipient } = state
  const isSms = conversation.kind === 'sms'
  const { draftKey, form, sendMessage } = useMessageDraft(state)
  const { field: text, fieldState } = useController({ control: form.control, name: 'text' })
  const { field: attachments } = useController({ control: form.control, name: 'attachments' })
  const guard = useColleagueGuard(draftKey, conversation, messages)
  const { onSelectionChange, insertText } = useTextInsertion()
  const attachmentSheet = useDisclosure()
  const replySheet = useDisclosure()
  const [isAttaching, setIsAttaching] = useState(false)
  const [guardedOptions, setGuardedOptions] = useState({ shouldMail: false })
  const hasAttachments = attachments.value.length > 0
  const canSend = !isAttaching && (text.value.trim() !== '' || hasAttachments)
  const canMail = getReplyMailSender(useBusiness()) !== undefined && recipient !== undefined

  async function sendUnlessGuarded(options: SendOptions): Promise<void> {
    if (guard.showUnseenMessages()) setGuardedOptions(options)
    else await sendMessage(options)
  }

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
          isDisabled={!canSend}
          onPress={() => sendUnlessGuarded({ shouldMail: false })}
        />
      </Row>
      {conversation.isUnverified && canMail && canSend && (
        <Button
          variant="plain"
          icon="mail-outline"
          label="Send by email too"
          onPress={() => sendUnlessGuarded({ shouldMail: true })}
        />
      )}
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
        order={state.pinned.variables}
        customerName={conversation.customerName}
        onSelect={(reply) => text.onChange(insertText(text.value, reply))}
      />
      <UnseenMessagesSheet {...guard.sheet} onSend={() => sendMessage(guardedOptions)} />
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
