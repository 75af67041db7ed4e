import { savedReplyCollection } from '@domain/savedReplies/records'
import {
  buildReply,
  BUSINESS_ID,
  listVisibleReplies,
  openFakeSession,
  REPLIES_QUERY,
} from '@test/support/fakeSession'
import { CONFIRMATION_TIMEOUT_MS } from './watchStoredList'

jest.useFakeTimers()

const REPLY = buildReply('reply')

describe('after an outcome has added a record that the last snapshot lacks', () => {
  let session
  let listObserver
  let recordObservers
  let unsubscribe

  beforeEach(async () => {
    session = (await openFakeSession()).session
    recordObservers = new Map()
    session.backend.watchQuery = (_query, observer) => {
      listObserver = observer
      return () => undefined
    }
    session.backend.watchRecord = (_collection, id, observer) => {
      recordObservers.set(id, observer)
      return () => recordObservers.delete(id)
    }
    unsubscribe = session.watchList(REPLIES_QUERY)
    listObserver.next({ records: [] })
    session.records.storeRecords(BUSINESS_ID, savedReplyCollection, [REPLY])
  })

  it('removes the record if it has been deleted', () => {
    jest.advanceTimersByTime(CONFIRMATION_TIMEOUT_MS)
    recordObservers.get(REPLY.id).next(undefined)

    expect(listVisibleReplies(session)).toEqual([])
  })

  it('keeps the record while the server does not respond', () => {
    jest.advanceTimersByTime(10 * CONFIRMATION_TIMEOUT_MS)

    expect(listVisibleReplies(session)).toEqual([REPLY])
  })

  it('does not read the record if a snapshot confirms it in time', () => {
    listObserver.next({ records: [REPLY] })
    jest.advanceTimersByTime(CONFIRMATION_TIMEOUT_MS)

    expect(recordObservers.size).toBe(0)
  })

  it('removes the record’s listener with that of the list', () => {
    jest.advanceTimersByTime(CONFIRMATION_TIMEOUT_MS)
    unsubscribe()

    expect(recordObservers.size).toBe(0)
  })
})
