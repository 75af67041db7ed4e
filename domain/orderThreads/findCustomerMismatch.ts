import { formatDecimalAmount } from '@domain/core/values/money'
import type { CustomerFields } from '@domain/members/records'
import type { Order } from '@domain/orders/records'
import { getTrackingUrl } from '@domain/orders/tracking'
import { isOrderNamed } from './selectThreadOrder'

/** Who is on the other side of a ticket or a conversation. */
export interface Correspondent extends Pick<CustomerFields, 'memberId' | 'customerEmail'> {
  isUnverified?: boolean
  /** The addresses from which a ticket's mail came. Absent for a chat or an SMS thread. */
  senders?: string[]
}

/** A sentence that names how the correspondent or `recipients` differ from the order's customer. */
export function findCustomerMismatch(
  order: Order,
  { memberId, customerEmail, isUnverified, senders }: Correspondent,
  recipients: string[] = [],
): string | undefined {
  const isSameMember = memberId !== null && memberId === order.memberId
  const ownAddresses = [order.customerEmail, isSameMember ? customerEmail : null]
  const formatOthers = (addresses: string[] = []): string =>
    [...new Set(addresses)].filter((address) => !ownAddresses.includes(address)).join(', ')
  const otherSenders = formatOthers(senders)
  const otherRecipients = formatOthers(recipients)
  const differences = [
    isUnverified && 'This visitor has not proved who they are.',
    !isSameMember && !senders?.length && 'This conversation is with someone else.',
    otherSenders && `The message came from ${otherSenders}.`,
    otherRecipients && `Your reply goes to ${otherRecipients}.`,
  ].filter(Boolean)
  if (differences.length === 0) return undefined
  const owner = order.customerEmail ?? (order.customerName || 'a guest')
  return [`Order ${order.reference} belongs to ${owner}.`, ...differences].join(' ')
}

/** Whether `text` gives away the order's reference, total, tracking or address. */
export function hasOrderDetails(text: string, order: Order): boolean {
  const details = [
    ...[order, ...order.shipments].flatMap((parcel) => [
      parcel.trackingNumber,
      getTrackingUrl(parcel),
    ]),
    ...order.shippingAddress.filter((line) => /\d/.test(line)),
    formatDecimalAmount(order.total, order.currency),
  ]
  return isOrderNamed(order, text) || details.some((detail) => detail && text.includes(detail))
}
