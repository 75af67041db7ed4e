import { HOUR_MS } from '@domain/core/values/time'
import { runCommand } from '../../client/callables'
import { deliverWebhook } from '../../client/webhooks'
import { SAMPLE_CUSTOMERS, type SampleCustomer } from '../sampleBusinesses'
import { buildSampleCart } from '../sampleEvents'
import type { Seeder } from '../seeder'

const { amara, chloe, hotel, marcus } = SAMPLE_CUSTOMERS

export const seed: Seeder = async (business) => {
  function deliverCart(
    customer: SampleCustomer,
    number: number,
    ageHours: number,
  ): Promise<string> {
    const event = buildSampleCart(business, customer, number, Date.now() - ageHours * HOUR_MS)
    const hasMarketingConsent = customer !== hotel
    return deliverWebhook(business.id, 'storefront', { ...event, hasMarketingConsent })
  }

  await deliverCart(marcus, 301, 2.5)
  await deliverCart(hotel, 302, 7)
  await deliverCart(chloe, 303, 52)
  // Today's newest sample order recovers this one.
  await deliverCart(amara, 1052, 20)
  await deliverCart({ name: 'Ingrid Solberg', email: 'ingrid.solberg@example.org' }, 304, 33 * 24)
  await runCommand(business.agent, business.id, 'sendCartRecovery', {
    cartId: await deliverCart({ name: 'Noor Haddad', email: 'noor.haddad@example.org' }, 305, 27),
    from: business.inboxAddress,
    subject: `Your cart at ${business.details.name}`,
    body: 'Hi Noor,\n\nWe saved your cart, and shipping is on us if you order this week.',
  })
}
