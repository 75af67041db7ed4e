import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { formatAge } from '@domain/core/values/timeFormat'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Sheet } from '@/components/Sheet'
import { Row } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useAfterDismissal } from '@/components/useAfterDismissal'
import type { PressHandler } from '@/components/useAsyncPress'
import { useNow } from '@/store/hooks/useNow'
import { spacing } from '@/theme'
import type { DuplicateReplyGuard, GuardedMessage } from './useDuplicateReplyGuard'

type UnseenMessagesSheetProps = DuplicateReplyGuard['sheet'] & { onSend: PressHandler }

export function UnseenMessagesSheet({
  messages,
  isOpen,
  onClose,
  onSend,
}: UnseenMessagesSheetProps): ReactElement {
  const { closeAndRun, onDismissed } = useAfterDismissal(onClose)
  return (
    <Sheet
      title="New since you started writing"
      isOpen={isOpen}
      onClose={onClose}
      onDismissed={onDismissed}
    >
      <ScrollView contentContainerStyle={styles.messages}>
        <Text color="secondary">Your message has not been sent yet.</Text>
        {messages.map((message) => (
          <UnseenMessageCard key={message.id} message={message} />
        ))}
      </ScrollView>
      <Row isWrapping style={styles.buttons}>
        <Button
          variant="secondary"
          label="Send anyway"
          isFlexible
          onPress={() => closeAndRun(onSend)}
        />
        <Button label="Keep editing" isFlexible onPress={onClose} />
      </Row>
    </Sheet>
  )
}

function UnseenMessageCard({ message }: { message: GuardedMessage }): ReactElement {
  return (
    <Card edge="blue">
      <Row>
        <Text variant="label" numberOfLines={2} isFlexible>
          {message.authorName}
        </Text>
        <Text variant="caption" color="secondary">
          {formatAge(message.createdAt, useNow())}
        </Text>
      </Row>
      <Text selectable>{message.text || 'Sent an attachment.'}</Text>
    </Card>
  )
}

const styles = StyleSheet.create({
  messages: { gap: spacing.md, paddingHorizontal: spacing.lg },
  buttons: { alignItems: 'stretch', paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
})
