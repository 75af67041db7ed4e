import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import type { ThreadMessage } from '@domain/mailThreads/threadMessage'
import { Banner } from '@/components/Banner'
import { Icon, type IconName } from '@/components/Icon'
import { Row } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useIsOnline, useSession } from '@/store/hooks/useSession'
import { isPending } from '@/store/outbox/outboxEntry'
import { sizes } from '@/theme'
import { DeliveryFailure } from './DeliveryFailure'

interface DeliveryStateProps {
  message: ThreadMessage
}

/** Where an outbound message or a note is: in the outbox, with the mail server, sent or failed. */
export function DeliveryState({ message }: DeliveryStateProps): ReactElement | null {
  const { outbox } = useSession()
  const isOnline = useIsOnline()
  const entry = useStore(outbox.state, ({ entries }) =>
    entries.find(
      (candidate) =>
        isPending(candidate) && outbox.listTargets(candidate).some(([, id]) => id === message.id),
    ),
  )

  if (entry?.status === 'failed') {
    return (
      <Banner
        tone="red"
        message={`Sending failed. ${entry.errorMessage ?? ''}`.trim()}
        action={{ label: 'Retry', onPress: () => outbox.retry(entry.id) }}
      />
    )
  }
  if (entry && !isOnline) {
    return renderStatus('cloud-offline-outline', 'Queued until you are back online')
  }
  switch (message.deliveryStatus) {
    case 'failed':
      return <DeliveryFailure message={message} />
    case 'sending':
      if (message.isHeld)
        return renderStatus('hourglass-outline', 'Waiting for the shop to confirm')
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
