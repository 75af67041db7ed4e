import { createCustomerShop } from './isolatedCustomers'
import { INBOX_ADDRESS } from './mail'
import { buildWooOrder } from './storefronts'

export const PERSON = {
  name: 'Ottilie Quarrington',
  email: 'oq77@example.com',
  phone: '+12025550143',
}
export const SENDER = `${PERSON.name} <${PERSON.email}>`
export const OTHER = { name: 'Bo Park', email: 'bo@example.com' }
export const PAST = '2026-01-05T10:00:00Z'
export const BILLING = {
  first_name: 'Ottilie',
  last_name: 'Quarrington',
  address_1: '12 Larkspur Lane',
  country: 'US',
  ...PERSON,
}
export const WOO_ORDER = buildWooOrder({
  billing: BILLING,
  customer_note: 'No peanuts',
  refunds: [{ id: 1, total: '-1.00', reason: 'Peanut allergy' }],
})
export const MAIL = {
  from: SENDER,
  text: 'No peanuts',
  messageId: '<first@example.com>',
  date: new Date(PAST),
  attachments: [{ filename: 'note.txt', content: 'Peanut allergy' }],
}
const EVENTS = [
  { type: 'member', id: 'account', updatedAt: PAST },
  { type: 'chatMessage', id: 'chat', text: 'No peanuts' },
  { type: 'ticket', id: 'form', subject: 'Peanuts', body: 'None, please' },
]

/** A shop in which `PERSON` is the member with the id "person". */
export async function createShopWithPerson(server) {
  const shop = await createCustomerShop(server)
  await shop.createMember('person', { ...PERSON, notes: 'Peanut allergy' })
  return shop
}

/** Receives a record of `PERSON` through each channel. */
export async function receiveEverything(shop) {
  await shop.sendMail(MAIL)
  await shop.sendMail({ ...MAIL, to: INBOX_ADDRESS, messageId: '<second@example.com>' })
  await shop.sendWoo('order.updated', WOO_ORDER)
  await shop.sendCart({ id: 'cart', customer: PERSON })
  for (const event of EVENTS) await shop.sendEvent({ ...event, customer: PERSON })
  await shop.sendSms(PERSON.phone, 'text')
}
