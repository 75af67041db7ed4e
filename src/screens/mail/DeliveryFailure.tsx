import type { ReactElement } from 'react'
import { retryMailDelivery } from '@domain/mailThreads/commands'
import {
  getMessageLink,
  getThreadLink,
  type ThreadMessage,
} from '@domain/mailThreads/threadMessage'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Row } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { confirmAction, type Confirmation } from '@/services/notices'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { useCurrentRecipients } from './useCurrentRecipients'

const HELD_REPLY_CONFIRMATION: Confirmation = {
  title: 'Send the reply alone?',
  message: 'The shop has not confirmed the order change that this reply was waiting for.',
  confirmLabel: 'Send',
}

interface DeliveryFailureProps {
  message: ThreadMessage
}

export function DeliveryFailure({ message }: DeliveryFailureProps): ReactElement {
  const navigation = useAppNavigation()
  const queueCommand = useQueueCommand()
  const recipients = useCurrentRecipients(message)
  const link = getMessageLink(message)
  const { isHeld, deliveryError, to, cc } = message
  const correctedAddress = [...recipients.to, ...recipients.cc].find(
    (address) => ![...to, ...cc].includes(address),
  )

  async function retryDelivery(): Promise<void> {
    if (isHeld && !(await confirmAction(HELD_REPLY_CONFIRMATION))) return
    await queueCommand(retryMailDelivery, {
      ...link,
      threadId: getThreadLink(message).id,
      recipients,
    })
  }

  return (
    <>
      <Banner
        tone="red"
        message={`${isHeld ? 'Not sent.' : 'Sending failed.'} ${deliveryError ?? ''}`.trim()}
      />
      {correctedAddress && (
        <Text variant="caption" color="secondary">
          Retry sends it to the corrected address, {correctedAddress}.
        </Text>
      )}
      <Row isWrapping>
        <Button
          variant="secondary"
          label={isHeld ? 'Send reply' : 'Retry'}
          onPress={retryDelivery}
        />
        {!isHeld && (
          <Button
            variant="secondary"
            label="Change recipients"
            onPress={() => navigation.navigate('MailRecipients', link)}
          />
        )}
      </Row>
    </>
  )
}
