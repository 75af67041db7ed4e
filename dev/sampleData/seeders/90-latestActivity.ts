import { deliverWebhook } from '../../client/webhooks'
import { SAMPLE_CUSTOMERS } from '../sampleBusinesses'
import { buildSampleOrder } from '../sampleEvents'
import type { Seeder } from '../seeder'

/** Runs last, so that the dashboard's recent activity starts with a ticket and an order. */
export const seed: Seeder = async (business) => {
  await deliverWebhook(business.id, 'storefront', {
    type: 'ticket',
    id: 'contact-form-gift-note',
    customer: SAMPLE_CUSTOMERS.sofia,
    subject: 'Can you add a gift note?',
    body: 'It’s a birthday present for my sister. Could you leave the prices out of the box?',
  })
  await deliverWebhook(
    business.id,
    'storefront',
    buildSampleOrder(business, SAMPLE_CUSTOMERS.yuki, 1053, Date.now()),
  )
}
