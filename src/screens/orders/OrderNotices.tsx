import type { ReactElement } from 'react'
import { formatMoney } from '@domain/core/values/money'
import { getReservedAmount } from '@domain/orderActions/refundAmounts'
import { getAmountOwed } from '@domain/orders/amounts'
import type { Order } from '@domain/orders/records'
import { Banner } from '@/components/Banner'
import { ActionNotices } from '@/screens/orderActions/ActionNotices'
import type { OrderProps } from '@/screens/orderActions/OrderLoader'
import { UnansweredNotice } from '@/screens/orderActions/UnansweredNotice'
import { useUnansweredThreads } from '@/screens/orderActions/useUnansweredThreads'
import { UnsentChangeNotices } from '@/screens/outbox/UnsentChangeNotices'
import { useBusiness } from '@/store/hooks/useBusiness'

function findExclusionNotice(order: Order, businessCurrency: string): string | undefined {
  if (order.isTest) return 'This is a test order, so it counts in none of your figures.'
  if (order.currency === businessCurrency) return undefined
  return `This order is in ${order.currency}, so it is not part of your ${businessCurrency} revenue.`
}

export function OrderNotices({ order }: OrderProps): ReactElement {
  const listThreads = useUnansweredThreads([order])
  const exclusionNotice = findExclusionNotice(order, useBusiness().currency)
  const owedAmount = getAmountOwed(order) - getReservedAmount(order)
  return (
    <>
      <UnsentChangeNotices recordId={order.id} />
      <ActionNotices order={order} />
      <UnansweredNotice threads={listThreads(order)} />
      {owedAmount > 0 && (
        <Banner
          tone="amber"
          message={`You owe the customer ${formatMoney(owedAmount, order.currency)}.`}
        />
      )}
      {exclusionNotice !== undefined && (
        <Banner tone="blue" icon="information-circle" message={exclusionNotice} />
      )}
    </>
  )
}
