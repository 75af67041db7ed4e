import type { ConnectionSettings } from '@domain/connections/settings'
import type { OrderAction } from '@domain/orders/orderAction'
import type { Order, StorefrontKind } from '@domain/orders/records'
import type { ServerAdapters } from '@functions/core/server'
import type { OrderEvent } from '@functions/orders/orderEvent'

export type FulfilRequest = Pick<OrderAction<'fulfil'>, 'id' | 'trackingNumber' | 'carrier'> & {
  trackingUrl: string | null
  /** False for an unpaid order that must stay unpaid. */
  shouldComplete: boolean
}
export type CancelRequest = Pick<OrderAction, 'id'>
export type RefundRequest = Pick<
  OrderAction<'refund'>,
  'id' | 'amount' | 'lines' | 'shippingAmount' | 'reason' | 'shouldRestock' | 'isManual'
>
export type AddressRequest = Pick<OrderAction<'updateAddress'>, 'id' | 'lines' | 'fields'>

/** Staff see `reason`. */
export type ActionOutcome =
  /** `event` is the order as it now stands, or null if it could not be read. */
  | { status: 'confirmed'; event: OrderEvent | null }
  | { status: 'refused'; reason: string }
  /** The storefront may or may not have applied the request. */
  | { status: 'unknown'; reason: string }
  /** The request was certainly not applied. It is tried again unless `isPermanent`. */
  | { status: 'unsent'; reason: string; isPermanent?: boolean }

/** Writes to one storefront. After an `unknown` outcome, a request is repeated with the same `id`. */
export interface StorefrontWriter {
  /** If false, a refund is never repeated. */
  isRefundIdempotent: boolean
  /** Null if the storefront has deleted the order. Throws a `JobFailure` if it cannot be read. */
  readOrder?(order: Order): Promise<OrderEvent | null>
  fulfilOrder(order: Order, request: FulfilRequest): Promise<ActionOutcome>
  cancelOrder(order: Order, request: CancelRequest): Promise<ActionOutcome>
  refundOrder(order: Order, request: RefundRequest): Promise<ActionOutcome>
  updateOrderAddress(order: Order, request: AddressRequest): Promise<ActionOutcome>
}

export interface StorefrontWriterFactory<Settings extends ConnectionSettings = ConnectionSettings> {
  kind: StorefrontKind
  /** Undefined if `settings` allow no writes. It makes no request. */
  createWriter(settings: Settings, server: ServerAdapters): StorefrontWriter | undefined
}

export function defineStorefrontWriter<Kind extends StorefrontKind>(
  kind: Kind,
  createWriter: StorefrontWriterFactory<ConnectionSettings<Kind>>['createWriter'],
): StorefrontWriterFactory {
  return { kind, createWriter }
}

declare module '@functions/core/area' {
  interface ServerArea {
    storefrontWriters?: StorefrontWriterFactory[]
  }
}
