import { z } from 'zod'
import { pickChanges } from '@domain/core/records/pickChanges'
import type { FulfilmentChangeInput } from '@domain/orderActions/fulfilmentCommand'
import {
  getIntendedOrder,
  isOrderWritable,
  isPaidOnCompletion,
  isAwaitingShipment,
} from '@domain/orderActions/orderState'
import { fulfilmentSchema, type Order } from '@domain/orders/records'
import { carrierSchema, trackingNumberSchema } from '@domain/orders/tracking'
import { getSeenFields, type UnansweredThread } from '@domain/orderThreads/unansweredThreads'
import { createId } from '@/services/createId'
import { confirmAction } from '@/services/notices'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useSession } from '@/store/hooks/useSession'
import { askChoice } from './askChoice'
import { listAwaitedPaths, useUnansweredThreads } from './useUnansweredThreads'

export const shipmentFormSchema = z.object({
  trackingNumber: trackingNumberSchema,
  carrier: carrierSchema,
  /** The status when the form was opened. */
  fulfilment: fulfilmentSchema,
})
export type ShipmentValues = z.infer<typeof shipmentFormSchema>

export function getShipmentDraftKey(orderId: string): string {
  return `orderShipment/${orderId}`
}

export function getShipmentValues(order: Order): ShipmentValues {
  const { trackingNumber, carrier, fulfilment } = getIntendedOrder(order)
  return { trackingNumber: trackingNumber ?? '', carrier: carrier ?? '', fulfilment }
}

type PayloadFactory = (
  order: Order,
  initialValues: ShipmentValues,
  values: ShipmentValues,
) => FulfilmentChangeInput

interface ShipmentControls {
  listThreads: (order: Order) => UnansweredThread[]
  /** Asks about unanswered messages and unpaid orders. Undefined if the user goes back. */
  confirmShipment: () => Promise<PayloadFactory | undefined>
}

export function useShipment(orders: Order[]): ShipmentControls {
  const session = useSession()
  const business = useBusiness()
  const listThreads = useUnansweredThreads(orders)

  async function confirmShipment(): Promise<PayloadFactory | undefined> {
    if (!(await confirmUnanswered(orders.filter((order) => listThreads(order).length > 0)))) {
      return undefined
    }
    const unpaidOrders = orders
      .filter((order) => isOrderWritable(order, business) && isPaidOnCompletion(order))
      .filter((order) => isAwaitingShipment(order))
    const shouldMarkPaid = await askCompletion(unpaidOrders)
    if (shouldMarkPaid === undefined) return undefined

    return (order, initialValues, values) => {
      const { trackingNumber, carrier } = pickChanges(initialValues, values)
      return {
        orderId: order.id,
        actionId: createId(),
        fulfilment: 'shipped',
        trackingNumber,
        carrier,
        previous: {
          fulfilment: initialValues.fulfilment,
          ...(trackingNumber !== undefined && {
            trackingNumber: initialValues.trackingNumber || null,
          }),
          ...(carrier !== undefined && { carrier: initialValues.carrier || null }),
        },
        shouldUpdateStorefront: isOrderWritable(order, business),
        shouldMarkPaid: shouldMarkPaid && unpaidOrders.includes(order),
        ...getSeenFields(listThreads(order)),
        awaitedPaths: listAwaitedPaths(session, order),
      }
    }
  }

  return { listThreads, confirmShipment }
}

function formatReferences(orders: Order[]): string {
  return orders.map(({ reference }) => reference).join(', ')
}

async function confirmUnanswered(orders: Order[]): Promise<boolean> {
  if (orders.length === 0) return true
  return confirmAction({
    title: 'Ship before answering?',
    message: `A customer has written and has no answer yet. The message may cancel or change ${formatReferences(orders)}.`,
    confirmLabel: 'Ship anyway',
  })
}

async function askCompletion(unpaidOrders: Order[]): Promise<boolean | undefined> {
  if (unpaidOrders.length === 0) return false
  return askChoice(
    'Has the money arrived?',
    `WooCommerce has no payment for ${formatReferences(unpaidOrders)}, and marks an order as paid when it is completed. You can send the tracking now and complete it later.`,
    [
      { text: 'Complete as paid', value: true },
      { text: 'Send tracking only', value: false },
    ],
  )
}
