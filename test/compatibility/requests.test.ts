import { setUpLoopbackServer } from '../support/isolatedShop'
import {
  EARLIER_REQUESTS,
  LATER_REQUESTS,
  replayRequests,
  restoreDocuments,
  runBackfills,
} from './recording'

const server = setUpLoopbackServer()

afterEach(() => jest.restoreAllMocks())

describe('the commands and webhooks of version 1.0', () => {
  it('work on a new business', async () => {
    expect(await replayRequests(server, [...EARLIER_REQUESTS, ...LATER_REQUESTS])).toEqual([])
  })

  it('work on its documents before the backfills have run', async () => {
    await restoreDocuments(server)

    expect(await replayRequests(server, LATER_REQUESTS)).toEqual([])
  })

  it('add no record when they repeat one that it has handled', async () => {
    const shop = await restoreDocuments(server)
    await runBackfills(server)
    const repeats = EARLIER_REQUESTS.filter(
      ({ webhook, command }) => webhook || command === 'createTask',
    )

    expect(await replayRequests(server, repeats)).toEqual([])

    const expectedCounts = {
      orders: 4,
      carts: 2,
      members: 4,
      ticketMessages: 4,
      emailMessages: 2,
      messages: 4,
      tasks: 1,
    }
    const counts = {}
    for (const name in expectedCounts) counts[name] = (await shop.listRecords(name)).length
    expect(counts).toEqual(expectedCounts)
  })
})
