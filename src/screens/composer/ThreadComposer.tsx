import { useState, type ReactElement, type ReactNode } from 'react'
import { useController, useFormState } from 'react-hook-form'
import { ScrollView, StyleSheet } from 'react-native'
import {
  fillVariables,
  findVariableError,
  type OrderVariables,
} from '@domain/savedReplies/variables'
import { RestoredDraftBanner } from '@/components/form/RestoredDraftBanner'
import { useTextInsertion } from '@/components/form/useTextInsertion'
import { IconButton } from '@/components/IconButton'
import { Input } from '@/components/Input'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useDisclosure } from '@/components/useDisclosure'
import { AttachmentPickerSheet } from '@/screens/attachments/AttachmentPickerSheet'
import { MissingSmtpBanner } from '@/screens/mail/MissingSmtpBanner'
import { SavedReplyPickerSheet } from '@/screens/savedReplies/SavedReplyPickerSheet'
import { useBusiness, useMembership } from '@/store/hooks/useBusiness'
import { colors, sizes, spacing } from '@/theme'
import { AddressFields } from './AddressFields'
import { RecipientsLine } from './RecipientsLine'
import { SendButtons, type SendHandlers } from './SendButtons'
import { SignaturePreview } from './SignaturePreview'
import { useComposerAttachments } from './useComposerAttachments'
import type { SendMail } from './useMailForm'
import type { ThreadReply } from './useThreadReply'

const ADDRESS_FIELDS = ['from', 'to', 'cc', 'bcc'] as const

interface ThreadComposerProps extends SendHandlers {
  reply: ThreadReply
  customerName: string
  order?: OrderVariables
  /** Rows above the input. */
  notices?: ReactNode
  /** Fields that are shown with the addresses. */
  details?: ReactNode
  /** `IconButton`s after Attach and Saved replies. */
  tools?: ReactNode
}

/** The composer under a ticket's or an inbox thread's messages. */
export function ThreadComposer(props: ThreadComposerProps): ReactElement {
  const { reply, customerName, order } = props
  const { draft, inputRef, isAttaching, submitForm, unseenMessagesSheet } = reply
  const { control } = draft.form
  const { field: body, fieldState } = useController({ control, name: 'body' })
  const { errors } = useFormState({ control, name: ADDRESS_FIELDS })
  const [isExpanded, setIsExpanded] = useState(false)
  if (!isExpanded && ADDRESS_FIELDS.some((name) => errors[name])) setIsExpanded(true)
  const attachments = useComposerAttachments(reply)
  const { onSelectionChange, insertText } = useTextInsertion()
  const attachmentSheet = useDisclosure()
  const savedReplySheet = useDisclosure()

  // An order that is pinned after a saved reply was inserted still fills its variables.
  const filledBody = fillVariables(body.value, {
    customerName,
    order,
    agentName: useMembership().displayName,
    businessName: useBusiness().name,
  })
  const error = findVariableError(filledBody) ?? fieldState.error?.message

  function sendReply(send: SendMail): Promise<void> {
    body.onChange(filledBody)
    return submitForm((mail, submit) => {
      setIsExpanded(false)
      return send(mail, submit)
    })
  }

  return (
    <Stack gap="none" style={styles.composer}>
      <RecipientsLine
        control={control}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.details}
        contentContainerStyle={styles.detailsContent}
      >
        {isExpanded && <AddressFields control={control} hasCopyFields />}
        {isExpanded && props.details}
        {isExpanded && <SignaturePreview />}
        <MissingSmtpBanner />
        <RestoredDraftBanner draft={draft} />
        {props.notices}
        {attachments.list}
        {/* Adds a gap below the last row, and none without a row. */}
        <Stack />
      </ScrollView>
      <Input
        ref={inputRef}
        label="Message"
        placeholder="Write a reply"
        multiline
        value={body.value}
        onChangeText={body.onChange}
        onSelectionChange={onSelectionChange}
        hasError={error !== undefined}
        style={[styles.input, body.value.includes('\n') && styles.tallInput]}
      />
      {error !== undefined && (
        <Text role="alert" variant="caption" color="red" style={styles.error}>
          {error}
        </Text>
      )}
      <Row style={styles.toolbar}>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
        >
          <IconButton
            label="Saved replies"
            icon="flash-outline"
            color="secondary"
            onPress={savedReplySheet.onOpen}
          />
          <IconButton
            label="Attach"
            icon="attach"
            color="secondary"
            isDisabled={isAttaching}
            onPress={attachmentSheet.onOpen}
          />
          {props.tools}
        </ScrollView>
        <SendButtons {...props} sheet={unseenMessagesSheet} submitForm={sendReply} />
      </Row>
      <AttachmentPickerSheet {...attachmentSheet} {...attachments.pickerOptions} />
      <SavedReplyPickerSheet
        {...savedReplySheet}
        channel="ticket"
        customerName={customerName}
        order={order}
        onSelect={(text) => body.onChange(insertText(body.value, text))}
      />
    </Stack>
  )
}

const styles = StyleSheet.create({
  composer: {
    flexShrink: 0,
    maxHeight: '100%',
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  details: { flexGrow: 0 },
  detailsContent: { gap: spacing.sm },
  input: { maxHeight: 3 * sizes.control },
  tallInput: { minHeight: 2.5 * sizes.control },
  error: { flexShrink: 0, paddingTop: spacing.xs },
  toolbar: { marginLeft: -spacing.sm, paddingVertical: spacing.sm },
})
