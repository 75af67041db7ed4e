import { matchesFilters } from '@domain/core/query/evaluateQuery'
import { DAY_MS } from '@domain/core/values/time'
import { createCartsQuery, createHourlyCartsQuery } from './cartFilters'
import { getCartStatus } from './status'

const NOW = Date.parse('2027-01-07T10:25:00Z')
const FILTERS = ['all', 'active', 'contacted', 'recovered', 'expired']

describe.each([
  ['active', -1, 'shopping', []],
  ['active', 0, 'active', ['all', 'active']],
  ['active', 30 * DAY_MS - 1, 'active', ['all', 'active']],
  ['active', 30 * DAY_MS, 'expired', ['all', 'expired']],
  ['contacted', DAY_MS, 'contacted', ['all', 'contacted']],
  ['contacted', 31 * DAY_MS, 'expired', ['all', 'expired']],
  ['recovered', 31 * DAY_MS, 'recovered', ['all', 'recovered']],
  ['closed', DAY_MS, 'closed', []],
])(
  'a cart stored as %s, %d ms after abandonedAt',
  (status, ageMs, expectedStatus, expectedFilters) => {
    const cart = { businessId: 'shop', status, abandonedAt: NOW - ageMs }
    const listMatchingFilters = (createQuery) =>
      FILTERS.filter((filter) => matchesFilters(createQuery('shop', filter, NOW), cart))

    it(`has the status ${expectedStatus}`, () => {
      expect(getCartStatus(cart, NOW)).toBe(expectedStatus)
    })

    it('matches the filters of that status', () => {
      expect(listMatchingFilters(createCartsQuery)).toEqual(expectedFilters)
    })

    it('is in the hourly queries of those filters', () => {
      expect(listMatchingFilters(createHourlyCartsQuery)).toEqual(
        expect.arrayContaining(expectedFilters),
      )
    })
  },
)
