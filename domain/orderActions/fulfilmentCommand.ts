import { z } from 'zod'
import { defineCommand, type CommandContext } from '@domain/core/commands/command'
import { previousValuesSchema, requireUnchangedFields } from '@domain/core/commands/expectations'
import { businessCollection } from '@domain/core/tenancy/business'
import { idSchema, newIdSchema } from '@domain/core/values/ids'
import { fulfilmentSchema, orderCollection, type Order } from '@domain/orders/records'
import { carrierSchema, trackingNumberSchema } from '@domain/orders/tracking'
import { FULFILMENT_LABELS } from './describeAction'
import { nestConflict } from './nestConflict'
import { getIntendedOrder, getTrackingChanges, isUnfulfilled } from './orderState'
import { refundSchema, requestRefund } from './refundCommand'
import { appendAction, requestAction } from './saveAction'

const MAX_SEEN_THREAD_COUNT = 300

const fulfilmentChangeSchema = z
  .object({
    orderId: idSchema,
    actionId: newIdSchema.optional(),
    fulfilment: fulfilmentSchema,
    /** Like `carrier`: undefined keeps the stored value, and an empty string removes it. */
    trackingNumber: trackingNumberSchema.optional(),
    carrier: carrierSchema.optional(),
    /** Sends `shipped` or `cancelled` to the storefront. Any other change stays in Tilldesk. */
    shouldUpdateStorefront: z.boolean().default(false),
    shouldMarkPaid: z.boolean().default(false),
    /** Follows a cancellation that the storefront has confirmed. */
    refund: refundSchema.optional(),
    previous: previousValuesSchema,
    /** The customer's unanswered threads that the author saw. Another one is a conflict. */
    seenThreadIds: z.array(idSchema).max(MAX_SEEN_THREAD_COUNT).optional(),
    /** When the customer last wrote in those threads. A later message is a conflict too. */
    lastSeenMessageAt: z.number().min(0).optional(),
    /** The threads whose queued replies the shipment must not overtake. */
    awaitedPaths: z.array(z.string()).max(MAX_SEEN_THREAD_COUNT).default([]),
  })
  .refine(
    ({ refund, fulfilment, shouldUpdateStorefront }) =>
      !refund || (fulfilment === 'cancelled' && shouldUpdateStorefront),
    { path: ['refund'], error: 'Requires fulfilment "cancelled" and shouldUpdateStorefront' },
  )
export type FulfilmentChangeInput = z.input<typeof fulfilmentChangeSchema>
type FulfilmentChange = z.output<typeof fulfilmentChangeSchema>
type Delivery = Pick<Order, 'fulfilment' | 'trackingNumber' | 'carrier'>

export const setOrderFulfilment = defineCommand({
  type: 'setOrderFulfilment',
  permission: 'editRecords',
  payloadSchema: fulfilmentChangeSchema,
  describe: ({ fulfilment, trackingNumber }) => ({
    title: `Mark order as ${fulfilment}`,
    text: trackingNumber || undefined,
  }),
  listTargets: ({ orderId }) => [[orderCollection, orderId]],
  listReads: (_, businessId) => [[businessCollection, businessId]],
  listAwaitedPaths: ({ awaitedPaths }) => awaitedPaths,
  apply(change, context) {
    const { orderId, fulfilment, trackingNumber, carrier, shouldUpdateStorefront } = change
    const order = getIntendedOrder(context.records.get(orderCollection, orderId))
    const delivery = {
      fulfilment,
      trackingNumber: (trackingNumber ?? order.trackingNumber) || null,
      carrier: (carrier ?? order.carrier) || null,
    }
    requireUnchangedDelivery(order, delivery, change)
    if (shouldUpdateStorefront && fulfilment === 'shipped') {
      requestShipment(context, order, delivery, change)
    } else if (shouldUpdateStorefront && fulfilment === 'cancelled') {
      requestCancellation(context, change)
    } else {
      saveLocalChange(context, delivery, change)
    }
  },
})

/** A colleague's change between New and Processing is no conflict. */
function requireUnchangedDelivery(
  order: Order,
  changes: Delivery,
  { previous }: FulfilmentChange,
): void {
  const fulfilment = isUnfulfilled(order) ? previous?.fulfilment : order.fulfilment
  requireUnchangedFields({ ...order, fulfilment }, { changes, previous }, () => ({
    fulfilment: { label: 'Fulfilment status', text: FULFILMENT_LABELS[order.fulfilment] },
    trackingNumber: { label: 'Tracking number', text: order.trackingNumber ?? 'None' },
    carrier: { label: 'Carrier', text: order.carrier ?? 'None' },
  }))
}

/** The storefront mails its customer for each shipment, so the same tracking is sent only once. */
function requestShipment(
  context: CommandContext,
  order: Order,
  { trackingNumber, carrier }: Delivery,
  { actionId, shouldMarkPaid }: FulfilmentChange,
): void {
  const lastShipment = order.actions
    .filter((action) => action.type === 'fulfil')
    .findLast(({ status }) => status === 'requested' || status === 'confirmed')
  const isRepeated =
    order.fulfilment === 'shipped' &&
    [order, lastShipment].every(
      (sent) => sent?.trackingNumber === trackingNumber && sent.carrier === carrier,
    )
  if (isRepeated && (!shouldMarkPaid || lastShipment?.shouldMarkPaid)) return
  const tracking = isRepeated
    ? { trackingNumber: null, carrier: null }
    : { trackingNumber, carrier }
  requestAction(context, order.id, { type: 'fulfil', id: actionId, shouldMarkPaid, ...tracking })
}

function requestCancellation(
  context: CommandContext,
  { orderId, actionId, refund }: FulfilmentChange,
): void {
  const { id } = requestAction(context, orderId, { type: 'cancel', id: actionId })
  if (!refund) return
  nestConflict(
    () => requestRefund(context, orderId, refund, id),
    (override) => ({ refund: { ...refund, ...override } }),
  )
}

function saveLocalChange(
  context: CommandContext,
  delivery: Delivery,
  { orderId, actionId, trackingNumber, carrier }: FulfilmentChange,
): void {
  const order = context.records.get(orderCollection, orderId)
  const hasTracking = (trackingNumber ?? carrier) !== undefined
  context.records.update(orderCollection, orderId, {
    fulfilment: delivery.fulfilment,
    ...(hasTracking && getTrackingChanges(order, delivery)),
  })
  appendAction(context, orderId, {
    ...delivery,
    type: 'localChange',
    id: actionId,
    status: 'confirmed',
  })
}
