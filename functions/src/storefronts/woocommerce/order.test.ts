import { buildWooOrder } from '../../../../test/support/storefronts'
import { parsePlatformJson } from '../platformFields'
import { wooOrderSchema } from './order'

it.each([
  ['pending', 'unpaid', 'new'],
  ['on-hold', 'unpaid', 'new'],
  ['failed', 'unpaid', 'new'],
  ['processing', 'paid', 'new'],
  ['completed', 'paid', 'shipped'],
  ['cancelled', 'unpaid', 'cancelled'],
  ['refunded', 'refunded', 'cancelled'],
])('reads the status %s as %s and %s', (status, paymentStatus, fulfilment) => {
  const body = Buffer.from(JSON.stringify(buildWooOrder({ status })))

  const { details } = wooOrderSchema.parse(parsePlatformJson(body))

  expect(details).toMatchObject({ paymentStatus, fulfilment })
})
