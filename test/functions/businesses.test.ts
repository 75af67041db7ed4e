import { runCommand } from '@dev/client/callables'
import { readStoredRecord, updateStoredRecord } from '@dev/client/database'
import { businessCollection } from '@domain/core/tenancy/business'
import { createTestBusiness } from '../support/builders'
import { createTestOrder } from '../support/orders'

let business

beforeEach(async () => {
  business = await createTestBusiness()
})

function updateBusiness(changes) {
  return runCommand(business.owner, business.id, 'updateBusiness', { changes })
}

it('changes the currency while there is no money on record', async () => {
  await updateBusiness({ currency: 'eur' })

  expect(await readStoredRecord(businessCollection, business.id)).toMatchObject({
    currency: 'EUR',
    country: 'US',
  })
})

it('refuses another currency after the first order', async () => {
  await createTestOrder(business)

  await expect(updateBusiness({ currency: 'EUR' })).rejects.toThrow(
    'The currency cannot be changed, because there are already amounts in USD.',
  )
})

it('ignores fields that only the server sets', async () => {
  await updateStoredRecord(businessCollection, business.id, { isCurrencyLocked: true })

  await updateBusiness({ timeZone: 'Asia/Tokyo', ownerId: 'someone', isCurrencyLocked: false })

  expect(await readStoredRecord(businessCollection, business.id)).toMatchObject({
    timeZone: 'Asia/Tokyo',
    ownerId: business.owner.id,
    isCurrencyLocked: true,
  })
})

it.each([{ name: ' ' }, { timeZone: 'Mars/Olympus' }, { currency: 'EURO' }, { country: '49' }])(
  'refuses the change %j',
  async (changes) => {
    await expect(updateBusiness(changes)).rejects.toMatchObject({ code: 'invalid-argument' })
  },
)

it.each(['createBusiness', 'setSenderAddresses'])(
  'refuses %s with a ticket address that is no sender address',
  async (type) => {
    const payload = { ...business, owner: undefined, ticketAddresses: ['other@shop.example'] }

    await expect(runCommand(business.owner, business.id, type, payload)).rejects.toThrow(
      'Each ticket address must be a sender address',
    )
  },
)
