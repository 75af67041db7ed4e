import { useRef, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { useAsyncPress } from '@/components/useAsyncPress'
import { radii, sizes, spacing, tones } from '@/theme'
import { UnseenMessagesSheet } from './UnseenMessagesSheet'
import type { SendMail } from './useMailForm'
import type { ThreadReply } from './useThreadReply'

export interface SendHandlers {
  onSend: SendMail
  onSendAndResolve?: SendMail
}

interface SendButtonsProps extends SendHandlers, Pick<ThreadReply, 'submitForm'> {
  sheet: ThreadReply['unseenMessagesSheet']
}

export function SendButtons(props: SendButtonsProps): ReactElement {
  const { onSend, onSendAndResolve, submitForm } = props
  // "Send anyway" repeats the button that was pressed, and both buttons share one double-tap guard.
  const shouldResolve = useRef(false)
  const { isBusy, handlePress } = useAsyncPress(() =>
    submitForm((shouldResolve.current && onSendAndResolve) || onSend),
  )

  function sendReply(isResolving: boolean): void {
    shouldResolve.current = isResolving
    handlePress()
  }

  return (
    <>
      {onSendAndResolve && (
        <Touchable
          label="Send and resolve"
          disabled={isBusy}
          onPress={() => sendReply(true)}
          style={styles.resolveButton}
        >
          <Text variant="badge" color="green" isCentered>
            Send and resolve
          </Text>
        </Touchable>
      )}
      <IconButton
        label="Send"
        icon="arrow-up"
        isFilled
        isDisabled={isBusy}
        onPress={() => sendReply(false)}
      />
      <UnseenMessagesSheet {...props.sheet} onSend={handlePress} />
    </>
  )
}

const styles = StyleSheet.create({
  resolveButton: {
    width: sizes.logo,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: tones.green.tint,
  },
})
