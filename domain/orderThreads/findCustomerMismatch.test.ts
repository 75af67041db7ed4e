import { buildOrder } from '@test/support/orderRecords'
import { findCustomerMismatch, hasOrderDetails } from './findCustomerMismatch'

const ORDER = buildOrder({ trackingNumber: '1Z999', shippingAddress: ['Casey', '7 Birch Road'] })
const CASEY = { memberId: 'casey', customerEmail: 'casey@example.com' }

it.each([
  [
    'a mail from and to the order’s address',
    { ...CASEY, senders: ['casey@example.com'] },
    ['casey@example.com'],
  ],
  [
    'the member’s corrected address',
    { ...CASEY, customerEmail: 'new@example.com' },
    ['new@example.com'],
  ],
  ['the member’s own chat', CASEY, []],
])('finds no mismatch in %s', (_, correspondent, recipients) => {
  expect(findCustomerMismatch(ORDER, correspondent, recipients)).toBeUndefined()
})

it.each([
  ['The message came from eve@example.com.', { ...CASEY, senders: ['eve@example.com'] }, []],
  ['Your reply goes to eve@example.com.', CASEY, ['casey@example.com', 'eve@example.com']],
  ['This visitor has not proved who they are.', { ...CASEY, isUnverified: true }, []],
  ['This conversation is with someone else.', { memberId: 'eve', customerEmail: null }, []],
])('names the difference: %s', (expectedDifference, correspondent, recipients) => {
  expect(findCustomerMismatch(ORDER, correspondent, recipients)).toBe(
    `Order #1001 belongs to casey@example.com. ${expectedDifference}`,
  )
})

it.each([
  ['Order #1001 left today.', true],
  ['It is parcel 1Z999.', true],
  ['It goes to 7 Birch Road.', true],
  ['You paid $25.00.', true],
  ['Hi Casey, we open at 9.', false],
])('finds order details in “%s”: %s', (text, expected) => {
  expect(hasOrderDetails(text, ORDER)).toBe(expected)
})
