import type { Order, StorefrontKind } from '@domain/orders/records'

export const SOURCE_NAMES: Record<StorefrontKind, string> = {
  storefront: 'Storefront',
  shopify: 'Shopify',
  woocommerce: 'WooCommerce',
}

/** The name of the order's storefront inside a sentence. */
export function getShopName({ source }: Order): string {
  return source === 'storefront' ? 'your shop' : SOURCE_NAMES[source]
}

export function describeLocalChange(order: Order): string {
  return `This changes the order only in Tilldesk: ${getShopName(order)} does not learn of it, and the customer is not told.`
}

/** The sentence of a confirmation that says whether money moves. */
export function describeRefundPayment(
  order: Order,
  formattedAmount: string,
  isManual: boolean | undefined,
): string {
  const customer = order.customerName || 'the customer'
  if (isManual) {
    return `No money moves: ${getShopName(order)} only records the refund. Pay ${formattedAmount} to ${customer} yourself.`
  }
  const method = order.paymentMethod || 'the original payment method'
  return `${formattedAmount} is paid back to ${customer} through ${method}. This cannot be undone.`
}

/** Shopify's CSV does not name the shop, so its orders link to the admin without one. */
export function getAdminUrl({ adminUrl, source, sourceId }: Order): string | null {
  if (adminUrl || source !== 'shopify' || !sourceId) return adminUrl
  return `https://admin.shopify.com/orders/${encodeURIComponent(sourceId)}`
}
