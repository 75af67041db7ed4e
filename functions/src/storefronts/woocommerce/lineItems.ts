import type { OrderLine } from '@domain/orders/records'
import { convertToMinorUnits, formatVariation, omitEmptyFields } from '../platformFields'
import { htmlTextSchema } from './fields'
import type { WooOrder } from './orderBody'

type LineItem = WooOrder['line_items'][number]

/** The name holds up to two attributes, as in `Shirt - Red, L`. From three on, it holds none. */
function getVariation({ name, parent_name: parentName, meta_data }: LineItem): string {
  const namedValues = name === parentName ? [] : name.split(' - ').slice(1).join(' - ').split(', ')
  const options = meta_data
    .filter(({ key }) => !key.startsWith('_'))
    .map((entry) => ({
      name: entry.display_key || entry.key.replace(/^pa_/, ''),
      value: entry.display_value || (htmlTextSchema.safeParse(entry.value).data ?? ''),
    }))
  return formatVariation(options.filter(({ value }) => !namedValues.includes(value)))
}

export function convertLineItem(item: LineItem, currency: string): OrderLine {
  const total = convertToMinorUnits(item.subtotal ?? item.total, currency)
  return {
    name: item.name,
    qty: item.quantity,
    unitPrice: item.quantity === 0 ? 0 : Math.round(total / item.quantity),
    total,
    ...omitEmptyFields({
      id: item.id,
      // A deleted product has the id 0.
      productId: item.product_id === '0' ? '' : item.product_id,
      sku: item.sku,
      variation: getVariation(item),
      discount: total - convertToMinorUnits(item.total, currency),
      tax: convertToMinorUnits(item.total_tax, currency),
    }),
  }
}
