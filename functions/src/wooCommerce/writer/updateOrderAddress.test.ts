import { convertNetworkError } from '../api/ShopFailure'
import { updateOrderAddress } from './updateOrderAddress'

const PAID_BODY = {
  id: 7,
  total: '41.65',
  date_paid_gmt: '2027-01-04T09:00:00',
  shipping: { country: 'DE' },
}
const REQUEST = { fields: { line1: 'Seestrasse 1', city: 'Zürich', country: 'CH' } }

/** A client that loses the response to its first write, after which the order has `total`. */
function createLossyClient(total) {
  return {
    read: async () => ({ ...PAID_BODY, total }),
    write: jest.fn(async () => PAID_BODY).mockRejectedValueOnce(convertNetworkError(new Error())),
  }
}

it('restores the address if a write with a lost response changed the paid total', async () => {
  const client = createLossyClient('35.00')

  await expect(updateOrderAddress(client, PAID_BODY, 'USD', REQUEST)).rejects.toThrow(
    'from $41.65 to $35.00. The address was left as it was.',
  )
  expect(client.write.mock.lastCall[2]).toEqual({ shipping: { country: 'DE' } })
})

it('reports an unknown outcome if the total is unchanged after a lost response', async () => {
  const client = createLossyClient('41.65')

  await expect(updateOrderAddress(client, PAID_BODY, 'USD', REQUEST)).rejects.toMatchObject({
    details: { isOutcomeUnknown: true },
  })
})

it('fails without a retry if the total cannot be read after a lost response', async () => {
  const client = {
    ...createLossyClient(),
    read: () => Promise.reject(convertNetworkError(new Error())),
  }

  await expect(updateOrderAddress(client, PAID_BODY, 'USD', REQUEST)).rejects.toMatchObject({
    message: expect.stringContaining('Check the address and the total'),
    details: { isTemporary: false },
  })
})
