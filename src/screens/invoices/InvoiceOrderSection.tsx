import type { ReactElement } from 'react'
import { formatMoney } from '@domain/core/values/money'
import type { Invoice } from '@domain/invoices/records'
import { orderCollection } from '@domain/orders/records'
import { Banner } from '@/components/Banner'
import { ListGroup } from '@/components/ListGroup'
import { ListItem } from '@/components/ListItem'
import { Section } from '@/components/Section'
import { openRecord } from '@/navigation/links'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useRecord } from '@/store/hooks/useRecord'
import { OrderDifferenceBanner } from './OrderDifferenceBanner'

interface InvoiceOrderSectionProps {
  invoice: Invoice
}

/** The order from which the invoice was started. */
export function InvoiceOrderSection({ invoice }: InvoiceOrderSectionProps): ReactElement | null {
  const navigation = useAppNavigation()
  const { record: order } = useRecord(orderCollection, invoice.orderId)
  if (!order) return null
  return (
    <Section title="Order">
      <ListGroup>
        <ListItem
          title={`Order ${order.reference}`}
          subtitle={formatMoney(order.total, order.currency)}
          onPress={() => openRecord(navigation, { kind: 'order', id: order.id })}
        />
      </ListGroup>
      <OrderDifferenceBanner order={order} invoiceTotal={invoice.total} />
      {order.paymentStatus === 'paid' && invoice.amountDue > 0 && (
        <Banner
          tone="blue"
          icon="information-circle"
          message="The order is already paid. Record that payment here, so that the invoice does not ask for it again."
        />
      )}
    </Section>
  )
}
