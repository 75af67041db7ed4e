import { listBuriedMessages, listUnintendedMails } from './shopInvariants'

// Rendering would take most of the time, and the mail's text has the same amount.
jest.doMock('@functions/invoices/pdf/renderPdf', () => ({
  renderPdf: async () => ({ fileName: 'invoice.pdf', content: Buffer.from('PDF') }),
}))
const { setUpLoopbackServer } = require('@test/support/isolatedShop')
const { runShopRound } = require('./runShopRound')

/** The emulator's queries slow down as a collection grows, so each round has a database of its own. */
const COMMANDS_PER_ROUND = 250

const seed = Number(process.env.SIMULATION_SEED ?? 1)
const roundCount = Math.ceil(Number(process.env.SIMULATION_COMMANDS ?? 1) / COMMANDS_PER_ROUND)
const roundSeeds = Array.from({ length: roundCount }, (_, index) => seed * 1000 + index)

const server = setUpLoopbackServer()

it.each(roundSeeds)('does only what each author saw and meant, with seed %i', async (roundSeed) => {
  const round = await runShopRound(server, { seed: roundSeed, commandCount: COMMANDS_PER_ROUND })

  expect(round.deliveries.length).toBeGreaterThan(10)
  expect(round.clients[0].conflictCount).toBeGreaterThan(0)
  expect({
    unintendedMails: listUnintendedMails(round),
    buriedMessages: await listBuriedMessages(round),
    lostEntries: round.clients.flatMap(({ lostEntries }) => lostEntries),
  }).toEqual({ unintendedMails: [], buriedMessages: [], lostEntries: [] })
})
