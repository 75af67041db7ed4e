import { sendWebhook } from '@dev/client/webhooks'

export function sendShopifyWebhook(business, topic, content) {
  return sendWebhook(business.id, 'shopify', content, { headers: { 'X-Shopify-Topic': topic } })
}

export function sendWooWebhook(business, topic, content) {
  const headers = { 'X-WC-Webhook-Topic': topic }
  return sendWebhook(business.id, 'woocommerce', content, { headers })
}

/** A paid order of 61.43 USD, placed on 2026-03-10 at 15:00 UTC. */
export function buildShopifyOrder(overrides = {}) {
  return {
    id: 5001,
    name: '#1042',
    order_number: 1042,
    email: 'Robin@Example.com',
    checkout_token: null,
    created_at: '2026-03-10T11:00:00-04:00',
    updated_at: '2026-03-10T11:00:05-04:00',
    cancelled_at: null,
    currency: 'USD',
    financial_status: 'paid',
    fulfillment_status: null,
    line_items: [{ name: 'Mug - Blue', title: 'Mug', quantity: 2, price: '28.00' }],
    shipping_lines: [{ price: '6.95' }],
    total_discounts: '5.60',
    total_tax: '4.08',
    taxes_included: false,
    total_price: '61.43',
    customer: { first_name: 'Robin', last_name: 'Park', email: 'robin@example.com', phone: null },
    shipping_address: {
      first_name: 'Robin',
      last_name: 'Park',
      address1: '418 Alder Street',
      address2: null,
      city: 'Portland',
      province: 'Oregon',
      zip: '97204',
      country: 'United States',
    },
    fulfillments: [],
    refunds: [],
    ...overrides,
  }
}

/** A refund of one mug of that order. `payment` overrides fields of its transaction of 20.00 USD. */
export function buildShopifyRefund(payment = {}) {
  return {
    id: 7001,
    order_id: 5001,
    refund_line_items: [{ quantity: 1, line_item: { name: 'Mug - Blue' } }],
    transactions: [
      { kind: 'refund', status: 'success', amount: '20.00', currency: 'USD', ...payment },
    ],
  }
}

export function buildShopifyCheckout(overrides = {}) {
  return {
    token: 'c0ffee',
    email: 'robin@example.com',
    updated_at: '2026-03-10T08:00:00-04:00',
    completed_at: null,
    currency: 'USD',
    total_price: '60.48',
    line_items: [{ title: 'Mug', variant_title: 'Blue', quantity: 2, price: '28.00' }],
    abandoned_checkout_url: 'https://shop.example/checkouts/c0ffee/recover',
    ...overrides,
  }
}

/** A paid order of 31.50 USD, placed on 2026-03-10 at 23:30 UTC. */
export function buildWooOrder(overrides = {}) {
  return {
    id: 815,
    number: 'WC-2026-15',
    status: 'processing',
    currency: 'USD',
    date_created_gmt: '2026-03-10T23:30:00',
    date_modified_gmt: '2026-03-10T23:30:01',
    date_paid_gmt: '2026-03-10T23:30:01',
    date_completed_gmt: null,
    billing: {
      first_name: 'Siobh&aacute;n',
      last_name: 'O&#039;Neill',
      address_1: '3 Quay Street',
      city: 'Galway',
      state: '',
      postcode: 'H91 X2',
      country: 'IE',
      email: 'siobhan@example.com',
      phone: '',
    },
    shipping: { first_name: '', last_name: '', address_1: '', city: '' },
    line_items: [{ name: 'Salt &amp; pepper', quantity: 3, subtotal: '25.00', total: '25.00' }],
    fee_lines: [{ total: '1.50' }],
    shipping_total: '5.00',
    discount_total: '0.00',
    total_tax: '0.00',
    total: '31.50',
    refunds: [],
    ...overrides,
  }
}
