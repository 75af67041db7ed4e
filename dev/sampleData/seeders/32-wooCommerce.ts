import { formatDecimalAmount } from '@domain/core/values/money'
import { DAY_MS, HOUR_MS } from '@domain/core/values/time'
import { runCommand } from '../../client/callables'
import { createShopResource, getStandInShop } from '../../client/wooCommerce'
import { TEST_GATEWAY } from '../../standIns/wooCommerce/refunds'
import { formatGmtTime } from '../../standIns/wooCommerce/shopState'
import { SAMPLE_CUSTOMERS, SAMPLE_PROFILES } from '../sampleBusinesses'
import { selectCyclically } from '../sampleEvents'
import type { Seeder } from '../seeder'

const CARD_PAYMENT = { payment_method: TEST_GATEWAY, payment_method_title: 'Credit card' }
/** Overrides of the default completed order, by index from the newest. */
const EXCEPTIONS = [
  { status: 'processing', customer_note: 'Please leave it with the neighbour at number 12.' },
  { status: 'processing', payment_method: 'cod', payment_method_title: 'Cash on delivery' },
]

/** Gives the second business a stand-in shop with a history, and connects it. */
export const seed: Seeder = async ({ id, owner, details, products }) => {
  if (details !== SAMPLE_PROFILES[1].details) return
  const { currency } = details
  const shop = getStandInShop(id)
  const productIds = await Promise.all(
    products.map(({ name, unitPrice }) =>
      createShopResource(shop, 'products', {
        name,
        regular_price: formatDecimalAmount(unitPrice, currency),
      }),
    ),
  )
  const { hotel, ...customers } = SAMPLE_CUSTOMERS
  for (const [index, { name, email }] of [...Object.values(customers).entries()].reverse()) {
    const [first_name, last_name] = name.split(' ')
    const address = {
      first_name,
      last_name,
      address_1: `Lindenallee ${10 + index}`,
      city: 'Hamburg',
      postcode: '20259',
      country: 'DE',
    }
    await createShopResource(shop, 'orders', {
      currency,
      status: 'completed',
      date_created_gmt: formatGmtTime(Date.now() - HOUR_MS - index * index * DAY_MS),
      billing: { ...address, email },
      shipping: address,
      line_items: [{ product_id: selectCyclically(productIds, index), quantity: 1 + (index % 2) }],
      shipping_lines: [{ method_title: 'DHL Paket', total: '4.90' }],
      ...CARD_PAYMENT,
      ...EXCEPTIONS[index],
    })
  }
  await runCommand(owner, id, 'saveConnection', { kind: 'woocommerce', ...shop })
}
