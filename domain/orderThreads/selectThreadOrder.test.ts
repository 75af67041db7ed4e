import { buildOrder } from '@test/support/orderRecords'
import { listNamedReferences, selectThreadOrder } from './selectThreadOrder'

const ORDERS = ['#2', '#1042', 'WC-2027-15', '#1100'].map((reference, placedAt) =>
  buildOrder({ reference, placedAt }),
)

it.each([
  ['Where is #1042?', '#1042'],
  ['about order 1042.', '#1042'],
  ['Bestellung Nr.1042, bitte', '#1042'],
  ['注文１０４２の返品について', '#1042'],
  ['my order wc-2027-15 is late', 'WC-2027-15'],
  ['Order 2 is late', '#2'],
  ['2 mugs are broken', '#1100'],
  ['I paid $1042 or 1042.50', '#1100'],
  ['My postcode is 10420', '#1100'],
  ['Send me the details of #7777', '#1100'],
])('selects for “%s” the order %s', (text, expectedReference) => {
  expect(selectThreadOrder(ORDERS, [text]).reference).toBe(expectedReference)
})

it('prefers the order of the newest text', () => {
  expect(selectThreadOrder(ORDERS, ['Sorry, I meant #2', 'Where is #1042?']).reference).toBe('#2')
})

it('lists no more references than one query takes', () => {
  const text = Array.from({ length: 100 }, (_, index) => `#${index}`).join(' ')

  expect(listNamedReferences([text])).toHaveLength(30)
})
