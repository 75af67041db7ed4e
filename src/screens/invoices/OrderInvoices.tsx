import type { ReactElement } from 'react'
import { orderInvoicesQuery } from '@domain/invoices/queries'
import type { Order } from '@domain/orders/records'
import { Button } from '@/components/Button'
import { Section } from '@/components/Section'
import { Text } from '@/components/Text'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useBusiness, useToday } from '@/store/hooks/useBusiness'
import { useRecordList } from '@/store/hooks/useRecordList'
import { InvoiceRow } from './InvoiceRow'

interface OrderInvoicesProps {
  order: Order
}

/** For an order's screen: its invoices, and the button that starts one. */
export function OrderInvoices({ order }: OrderInvoicesProps): ReactElement {
  const navigation = useAppNavigation()
  const today = useToday()
  const { id: businessId, currency } = useBusiness()
  const { records: invoices } = useRecordList(orderInvoicesQuery({ businessId, orderId: order.id }))
  const isInvoiced = invoices.some(({ status }) => status !== 'void')
  return (
    <Section title="Invoices">
      {invoices.map((invoice) => (
        <InvoiceRow key={invoice.id} invoice={invoice} today={today} />
      ))}
      {order.currency === currency ? (
        <Button
          variant="secondary"
          label={isInvoiced ? 'Invoice this order again' : 'Invoice this order'}
          icon="document-text-outline"
          onPress={() => navigation.navigate('InvoiceEditor', { orderId: order.id })}
        />
      ) : (
        <Text color="secondary">
          This order is in {order.currency}, and your invoices are in {currency}.
        </Text>
      )}
    </Section>
  )
}
