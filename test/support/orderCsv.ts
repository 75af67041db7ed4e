import Papa from 'papaparse'

/** The first row of the order that `buildShopifyOrder` describes. */
export function buildCsvOrder(overrides = {}) {
  return {
    Name: '#1042',
    Email: 'robin@example.com',
    'Financial Status': 'paid',
    'Paid at': '2026-03-10 11:00:01 -0400',
    'Fulfillment Status': 'unfulfilled',
    'Fulfilled at': '',
    Currency: 'USD',
    Subtotal: '50.40',
    Shipping: '6.95',
    Taxes: '4.08',
    Total: '61.43',
    'Discount Amount': '5.60',
    'Shipping Method': 'Standard',
    'Created at': '2026-03-10 11:00:00 -0400',
    'Lineitem quantity': '2',
    'Lineitem name': 'Mug - Blue',
    'Lineitem price': '28.00',
    'Lineitem sku': 'MUG-B',
    'Billing Name': 'Robin Park',
    'Billing Country': 'US',
    'Billing Phone': '(202) 555-0143',
    'Shipping Name': 'Robin Park',
    'Shipping Address1': '418 Alder Street',
    'Shipping City': 'Boston',
    'Shipping Zip': "'02138",
    'Shipping Province': 'MA',
    'Shipping Country': 'US',
    Notes: '',
    'Cancelled at': '',
    'Payment Method': 'Shopify Payments',
    'Refunded Amount': '0.00',
    'Outstanding Balance': '0.00',
    Id: '5001',
    ...overrides,
  }
}

/** A further row of that order. */
export function buildCsvItem(overrides = {}) {
  return {
    Name: '#1042',
    'Lineitem quantity': '1',
    'Lineitem name': 'Tea towel',
    'Lineitem price': '9.00',
    ...overrides,
  }
}

export function formatOrderCsv(rows, options = {}) {
  return Papa.unparse(rows, { columns: Object.keys(buildCsvOrder()), ...options })
}
