import fc from 'fast-check'
import { evaluateQuery } from '@domain/core/query/evaluateQuery'
import { HOUR_MS } from '@domain/core/values/time'
import { createDayMarkQuery } from './calendarQueries'
import { filterDaysWithEvents } from './eventDays'

const SCOPE = { businessId: 'shop', timeZone: 'Asia/Tokyo' }
const DAY = '2027-03-10'
const MIDNIGHT = Date.parse('2027-03-10T00:00+09:00')
/** Coarse, so that many generated events start or end exactly at midnight. */
const STEP_MS = 12 * HOUR_MS

const eventArbitrary = fc
  .tuple(fc.uuid(), fc.integer({ min: -3, max: 3 }), fc.nat(3))
  .map(([id, startStep, stepCount]) => ({
    id,
    businessId: SCOPE.businessId,
    start: MIDNIGHT + startStep * STEP_MS,
    end: MIDNIGHT + (startStep + stepCount) * STEP_MS,
  }))

it('marks a day from one document exactly if any event shows on it', () => {
  const query = createDayMarkQuery(SCOPE, DAY)
  fc.assert(
    fc.property(fc.array(eventArbitrary, { maxLength: 4 }), (events) => {
      const page = evaluateQuery(query, events).slice(0, query.limit)
      expect(filterDaysWithEvents([DAY], page, SCOPE.timeZone)).toEqual(
        filterDaysWithEvents([DAY], events, SCOPE.timeZone),
      )
    }),
    { seed: 1, numRuns: 1000 },
  )
})
