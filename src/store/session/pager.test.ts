import { getCursor } from '@domain/core/query/query'
import { buildReply, REPLIES_QUERY } from '@test/support/fakeSession'
import { createPager } from './pager'

const [FIRST_CURSOR, SECOND_CURSOR] = ['a', 'b'].map((id) =>
  getCursor(REPLIES_QUERY, buildReply(id)),
)

let listeners
let pager

beforeEach(() => {
  listeners = []
  function watchList(query, observer) {
    const unsubscribe = jest.fn()
    listeners.push({ query, observer, unsubscribe })
    return unsubscribe
  }
  pager = createPager({ watchList }, REPLIES_QUERY)
  pager.watchPages()
  pager.addPage(FIRST_CURSOR)
})

function listBounds(items) {
  return items.map(({ query }) => [query.startAfter, query.endAt])
}

it('attaches listeners only to the last two pages when a page is added', () => {
  listeners.length = 0

  pager.addPage(SECOND_CURSOR)

  expect(listBounds(listeners)).toEqual([
    [FIRST_CURSOR, SECOND_CURSOR],
    [SECOND_CURSOR, undefined],
  ])
})

it('adds a page once for a repeated cursor', () => {
  pager.addPage(FIRST_CURSOR)

  expect(pager.state.getState().pages).toHaveLength(2)
})

it('continues from the start of a bounded page that has become full', () => {
  const { query, observer } = listeners[1]

  observer.next({ records: Array.from({ length: query.limit }, () => buildReply('a')) })

  expect(listBounds(pager.state.getState().pages)).toEqual([[undefined, undefined]])
})

it('attaches a listener again on a reset after an error', () => {
  listeners.at(-1).observer.error(new Error('permission-denied'))
  listeners.length = 0

  pager.resetPages()

  expect(listBounds(listeners)).toEqual([[undefined, undefined]])
})
