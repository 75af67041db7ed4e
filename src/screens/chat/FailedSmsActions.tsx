import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { getNewPhone } from '@domain/chat/access'
import { conversationCollection, type ChatMessage } from '@domain/chat/records'
import { dismissFailedSms, readdressSms, retrySms } from '@domain/chat/smsCommands'
import { formatPhone } from '@domain/core/values/phone'
import { memberCollection } from '@domain/members/records'
import { Button } from '@/components/Button'
import { Row } from '@/components/Stack'
import { useDisclosure } from '@/components/useDisclosure'
import { createId } from '@/services/createId'
import { useCollectionView } from '@/store/hooks/useCollectionView'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { PhoneNumberSheet } from './PhoneNumberSheet'

export function FailedSmsActions({ message }: { message: ChatMessage }): ReactElement {
  const queueCommand = useQueueCommand()
  const phoneSheet = useDisclosure()
  const { id: messageId, businessId, conversationId } = message
  const ids = { conversationId, messageId }
  const thread = useCollectionView(businessId, conversationCollection).find(conversationId)
  const member = useCollectionView(businessId, memberCollection).find(thread?.memberId ?? '')
  const newPhone = thread && getNewPhone(thread, member)

  function sendAgain(phone = thread?.phone): Promise<boolean> {
    return phone && phone !== thread?.phone
      ? queueCommand(readdressSms, { ...ids, phone, newMessageId: createId() })
      : queueCommand(retrySms, ids)
  }

  return (
    <Row isWrapping style={styles.actions}>
      {thread?.hasFailedMessage && (
        <Button
          variant="plain"
          label="Dismiss"
          onPress={() => queueCommand(dismissFailedSms, ids)}
        />
      )}
      <Button variant="plain" label="Other number" onPress={phoneSheet.onOpen} />
      <Button
        variant="secondary"
        label={newPhone ? `Send to ${formatPhone(newPhone)}` : 'Retry'}
        icon="refresh"
        onPress={() => sendAgain(newPhone)}
      />
      <PhoneNumberSheet {...phoneSheet} onSubmit={sendAgain} />
    </Row>
  )
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'flex-end' },
})
