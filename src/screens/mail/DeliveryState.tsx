import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { retryMailDelivery } from '@domain/mailThreads/commands'
import { getMessageLink, type ThreadMessage } from '@domain/mailThreads/threadMessage'
import { Banner } from '@/components/Banner'
import { Icon, type IconName } from '@/components/Icon'
import { Row } from '@/components/Stack'
import { Text } from '@/components/Text'
import type { PressHandler } from '@/components/useAsyncPress'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { useIsOnline, useSession } from '@/store/hooks/useSession'
import { isPending } from '@/store/outbox/outboxEntry'
import { sizes } from '@/theme'

interface DeliveryStateProps {
  message: ThreadMessage
}

/** Where an outbound message or a note is: in the outbox, with the mail server, sent or failed. */
export function DeliveryState({ message }: DeliveryStateProps): ReactElement | null {
  const { outbox } = useSession()
  const isOnline = useIsOnline()
  const queueCommand = useQueueCommand()
  const entry = useStore(outbox.state, ({ entries }) =>
    entries.find(
      (candidate) =>
        isPending(candidate) && outbox.listTargets(candidate).some(([, id]) => id === message.id),
    ),
  )

  if (entry?.status === 'failed') {
    return renderFailure(entry.errorMessage, () => outbox.retry(entry.id))
  }
  if (entry && !isOnline) {
    return renderStatus('cloud-offline-outline', 'Queued until you are back online')
  }
  switch (message.deliveryStatus) {
    case 'failed':
      return renderFailure(message.deliveryError, () =>
        queueCommand(retryMailDelivery, getMessageLink(message)),
      )
    case 'sending':
      return renderStatus(
        'time-outline',
        message.deliveryError ? `Still sending. ${message.deliveryError}` : 'Sending…',
      )
    case 'sent':
      return renderStatus('checkmark', 'Sent')
    case null:
      return null
  }
}

function renderStatus(icon: IconName, label: string): ReactElement {
  return (
    <Row gap="xs">
      <Icon name={icon} size={sizes.smallIcon} />
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </Row>
  )
}

function renderFailure(reason: string | null, onRetry: PressHandler): ReactElement {
  const message = `Sending failed. ${reason ?? ''}`.trim()
  return <Banner tone="red" message={message} action={{ label: 'Retry', onPress: onRetry }} />
}
