import { WriteBatch } from 'firebase-admin/firestore'
import { setUpIsolatedStorefronts } from '../support/isolatedStorefronts'
import { buildOrderEvent } from '../support/orders'

const shop = setUpIsolatedStorefronts()

it('stores a new customer’s paid order with one read request and eight writes', async () => {
  // The first order also locks the business's currency.
  await shop.sendEvent(buildOrderEvent())
  const getAll = jest.spyOn(shop.server.firestore, 'getAll')
  const commit = jest.spyOn(WriteBatch.prototype, 'commit')

  await shop.sendEvent(buildOrderEvent({ customer: { email: 'new@example.com' } }))

  const commits = await Promise.all(commit.mock.results.map(({ value }) => value))
  expect(getAll).toHaveBeenCalledTimes(1)
  expect(commits.map((writeResults) => writeResults.length)).toEqual([8])
})
