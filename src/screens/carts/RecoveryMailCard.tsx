import type { ReactElement } from 'react'
import { sendCartRecovery } from '@domain/carts/commands'
import type { Cart, RecoveryMail } from '@domain/carts/records'
import { findRecoveryRefusal } from '@domain/carts/recoveryMail'
import { formatAge } from '@domain/core/values/timeFormat'
import { Badge, type BadgeProps } from '@/components/Badge'
import { Banner } from '@/components/Banner'
import { Card } from '@/components/Card'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useNow } from '@/store/hooks/useNow'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { useRecipient } from './useRecipient'

const DELIVERY_BADGES: Record<RecoveryMail['deliveryStatus'], BadgeProps> = {
  sending: { label: 'Sending', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'green' },
  failed: { label: 'Not delivered', tone: 'red' },
}

interface RecoveryMailCardProps {
  cart: Cart
  mail: RecoveryMail
}

export function RecoveryMailCard({ cart, mail }: RecoveryMailCardProps): ReactElement {
  const queueCommand = useQueueCommand()
  const now = useNow()
  const { from, subject, body } = mail
  const recipient = useRecipient(cart)
  const canRetry = mail.deliveryStatus === 'failed' && !findRecoveryRefusal(cart, now)
  const retryAction = {
    label: 'Retry',
    onPress: () =>
      queueCommand(sendCartRecovery, {
        cartId: cart.id,
        memberId: cart.memberId,
        expectedRecipient: recipient,
        lastSeenMailAt: mail.queuedAt,
        from,
        subject,
        body,
      }),
  }
  return (
    <Card>
      <Row>
        <Stack gap="none" isFlexible>
          <Text variant="label">{subject}</Text>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {formatAge(mail.queuedAt, now)} · {from}
          </Text>
          {mail.to !== null && (
            <Text variant="caption" color="secondary" numberOfLines={1}>
              To {mail.to}
            </Text>
          )}
        </Stack>
        <Badge {...DELIVERY_BADGES[mail.deliveryStatus]} />
      </Row>
      {mail.deliveryError !== null && (
        <Banner
          tone="red"
          message={mail.deliveryError}
          action={canRetry ? retryAction : undefined}
        />
      )}
      {canRetry && recipient !== mail.to && <Text>Retry sends it to {recipient}.</Text>}
      <Text color="secondary" selectable>
        {body}
      </Text>
    </Card>
  )
}
