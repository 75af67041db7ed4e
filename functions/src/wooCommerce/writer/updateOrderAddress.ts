import { formatMoney } from '@domain/core/values/money'
import type { AddressRequest } from '@functions/orderActions/storefrontWriter'
import { convertToMinorUnits } from '@functions/storefronts/platformFields'
import type { ShopClient, ShopResource } from '../api/ShopClient'
import { ShopFailure } from '../api/ShopFailure'
import { getOrderPath, readOrderBody } from '../api/shopOrders'

const UNCONFIRMED_MESSAGE =
  'WooCommerce stopped answering during this change. Check the address and the total there.'

/**
 * WooCommerce recalculates the tax for a new address. If that changes the total of a paid order, the
 * total would no longer be what the customer paid, so the previous address is restored.
 */
export async function updateOrderAddress(
  client: ShopClient,
  body: ShopResource,
  currency: string,
  { fields }: AddressRequest,
): Promise<void> {
  if (!fields) {
    const message = 'WooCommerce needs the street, city, postcode and country in separate fields.'
    throw new ShopFailure(message, { isTemporary: false })
  }
  const path = getOrderPath(body.id)
  const shipping = {
    first_name: fields.firstName,
    last_name: fields.lastName,
    company: fields.company,
    address_1: fields.line1,
    address_2: fields.line2,
    city: fields.city,
    state: fields.region,
    postcode: fields.postalCode,
    country: fields.country,
  }
  const changedBody = await client
    .write('PUT', path, { shipping })
    .catch(async (error: unknown) => {
      // After a lost response, a retry would read the recalculated total as the paid total.
      const isOutcomeUnknown = error instanceof ShopFailure && error.details.isOutcomeUnknown
      if (!isOutcomeUnknown || !body.date_paid_gmt) throw error
      const currentBody = await readOrderBody(client, String(body.id)).catch(() => {
        throw new ShopFailure(UNCONFIRMED_MESSAGE, { isTemporary: false })
      })
      if (!currentBody || currentBody.total === body.total) throw error
      return currentBody
    })
  if (!body.date_paid_gmt || changedBody.total === body.total) return

  const restoredBody = await client
    .write('PUT', path, { shipping: body.shipping })
    .catch(() => null)
  const [paidTotal, newTotal] = [body, changedBody].map(({ total }) =>
    formatMoney(convertToMinorUnits(String(total), currency), currency),
  )
  const advice =
    restoredBody?.total === body.total
      ? 'The address was left as it was. Change it in WooCommerce.'
      : 'That could not be undone. Check the address and the total in WooCommerce.'
  throw new ShopFailure(
    `With this address, WooCommerce changes the tax and the paid total from ${paidTotal} to ${newTotal}. ${advice}`,
    { isTemporary: false },
  )
}
