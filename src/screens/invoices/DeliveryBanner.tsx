import type { ReactElement } from 'react'
import { formatDay } from '@domain/core/values/timeFormat'
import { DELIVERY_KIND_LABELS, hasFailedDelivery } from '@domain/invoices/delivery'
import { retryInvoiceDelivery } from '@domain/invoices/mailCommands'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Row, Stack } from '@/components/Stack'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { useInvoiceMail, type InvoiceProps } from './useInvoiceMail'

/** The state of the latest mail to the customer. */
export function DeliveryBanner({ invoice, member }: InvoiceProps): ReactElement | null {
  const navigation = useAppNavigation()
  const queueCommand = useQueueCommand()
  const mail = useInvoiceMail({ invoice, member })
  if (!invoice.delivery) return null
  const { kind, status, recipient, error, date } = invoice.delivery
  const label = DELIVERY_KIND_LABELS[kind]
  switch (status) {
    case 'sending': {
      const delayText = error === null ? '' : ` ${error} Tilldesk will try again.`
      return (
        <Banner tone="blue" icon="paper-plane" message={`Sending to ${recipient}…${delayText}`} />
      )
    }
    case 'sent':
      return (
        <Banner
          tone="neutral"
          icon="checkmark-circle"
          message={`${label} sent to ${recipient} on ${formatDay(date)}`}
        />
      )
    case 'cancelled':
      return (
        <Banner
          tone="neutral"
          icon="close-circle"
          message={`The email to ${recipient} was cancelled.`}
        />
      )
    case 'failed': {
      const canRetry = hasFailedDelivery(invoice)
      const retryText =
        canRetry && mail.recipient !== recipient ? ` Retry sends it to ${mail.recipient}.` : ''
      return (
        <Stack gap="sm">
          <Banner tone="red" message={`${label} not sent to ${recipient}. ${error}${retryText}`} />
          {canRetry && (
            <Row isWrapping>
              <Button
                variant="secondary"
                label="Retry"
                isFlexible
                onPress={() => queueCommand(retryInvoiceDelivery, mail.payload)}
              />
              {member && (
                <Button
                  variant="secondary"
                  label="Correct address"
                  isFlexible
                  onPress={() => navigation.navigate('MemberEditor', { id: member.id })}
                />
              )}
            </Row>
          )}
        </Stack>
      )
    }
  }
}
