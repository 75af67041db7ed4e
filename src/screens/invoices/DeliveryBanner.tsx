import type { ReactElement } from 'react'
import { formatDay } from '@domain/core/values/timeFormat'
import type { Invoice, InvoiceDelivery } from '@domain/invoices/records'
import { retryInvoiceDelivery } from '@domain/invoices/statusCommands'
import { Banner } from '@/components/Banner'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'

const KIND_LABELS = { invoice: 'Invoice', reminder: 'Reminder' }

interface DeliveryBannerProps {
  invoice: Invoice
  delivery: InvoiceDelivery
}

/** The state of the latest mail to the customer. */
export function DeliveryBanner({ invoice, delivery }: DeliveryBannerProps): ReactElement {
  const queueCommand = useQueueCommand()
  const { kind, status, recipient, error, date } = delivery
  const label = KIND_LABELS[kind]
  switch (status) {
    case 'sending':
      return <Banner tone="blue" icon="paper-plane" message={`Sending to ${recipient}…`} />
    case 'sent':
      return (
        <Banner
          tone="neutral"
          icon="checkmark-circle"
          message={`${label} sent to ${recipient} on ${formatDay(date)}`}
        />
      )
    case 'failed':
      return (
        <Banner
          tone="red"
          message={`${label} not sent to ${recipient}. ${error}`}
          action={{
            label: 'Retry',
            onPress: () =>
              queueCommand(retryInvoiceDelivery, {
                invoiceId: invoice.id,
                memberId: invoice.memberId,
              }),
          }}
        />
      )
  }
}
