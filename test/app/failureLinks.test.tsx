import { randomUUID } from 'node:crypto'
import { act, screen } from '@testing-library/react-native'
import { insertStoredRecords } from '@dev/client/database'
import { failureCollection } from '@domain/failures/records'
import { createTestBusiness } from '../support/builders'
import { createTestPhone, receiveSms } from '../support/chat'
import { openSection, pressControl } from '../support/interactions'
import { createTestOrder } from '../support/orders'
import { launchIntoBusiness } from '../support/TestPhone'

describe.each([
  ['connection', () => 'woocommerce', 'WooCommerce'],
  ['chat', (business) => receiveSms(business, createTestPhone(), 'Hello'), /^(Today|Yesterday)$/],
  ['order', createTestOrder, /^Order #?1001$/],
])('a failure of a %s', (refKind, createItem, expectedHeading) => {
  it('opens its screen from Needs me and from its push', async () => {
    const business = await createTestBusiness()
    const link = { businessId: business.id, refKind, refId: await createItem(business) }
    const notice = { id: randomUUID(), userId: business.owner.id, title: 'It failed', reason: 'No' }
    await insertStoredRecords(failureCollection, [{ ...link, ...notice }])
    const phone = await launchIntoBusiness(business.owner)
    await openSection('Home', 'Needs me')

    await pressControl(/^It failed, /)
    await screen.findByRole('heading', { name: expectedHeading })
    await pressControl('Back')
    expect(screen.queryByRole('heading', { name: expectedHeading })).toBeNull()
    await act(async () => phone.pushGateway.emitOpen({ type: 'deliveryFailure', ...link }))

    expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen()
  })
})
