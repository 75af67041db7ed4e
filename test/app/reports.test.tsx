import { screen } from '@testing-library/react-native'
import { createTestBusiness } from '../support/builders'
import { createTestCart, getPastTime } from '../support/carts'
import { expectAccessibilityValue, listRowLabels } from '../support/dashboard'
import { openSection, pickDate, pressControl } from '../support/interactions'
import { createTestInvoice } from '../support/invoices'
import { getMiddayTimeZone } from '../support/middayTimeZone'
import { createTestOrder } from '../support/orders'
import { launchApp, launchIntoBusiness } from '../support/TestPhone'
import { changeTicket, createTestTicket } from '../support/tickets'

let business

beforeEach(async () => {
  business = await createTestBusiness({ timeZone: getMiddayTimeZone() })
})

async function launchIntoReports() {
  const phone = await launchIntoBusiness(business.owner)
  await openSection('Home', 'Reports')
  return phone
}

it('compares revenue with the period before, and opens its orders', async () => {
  await createTestOrder(business, { number: 1, total: 2000, createdAt: getPastTime(40 * 24) })
  await createTestOrder(business, { number: 2 })
  await launchIntoReports()

  await expectAccessibilityValue('Revenue', '$25.00, Was $20.00, up 25%')
  await pressControl('Revenue')

  await screen.findByRole('button', { name: 'Order #2' })
  expect(listRowLabels(/^Order #/)).toEqual(['Order #2'])
})

it('opens the records behind refunds, a product and the value recovered', async () => {
  await createTestCart(business)
  await createTestOrder(business, { number: 1, refundedAmount: 500 })
  await createTestOrder(business, { number: 2, lines: [{ name: 'Vase', qty: 1, unitPrice: 2500 }] })
  await launchIntoReports()
  await expectAccessibilityValue('Refunds', '$5.00, Was $0.00')

  for (const [figure, expectedRow, expectedValue] of [
    ['Refunds', 'Order #1', /^\$5\.00/],
    ['Best sellers: Vase', 'Order #2', /^1 sold/],
    ['Value recovered', 'Terracotta planter', /^\$25\.00/],
  ]) {
    await pressControl(figure)
    await expectAccessibilityValue(expectedRow, expectedValue)
    const rowLabels = listRowLabels(/^(Order #|Terracotta)/)
    await pressControl('Back')
    expect(rowLabels).toEqual([expectedRow])
  }
})

it('opens the tickets that an agent resolved', async () => {
  const ticket = await createTestTicket(business, { subject: 'Question answered' })
  await createTestTicket(business, { subject: 'Question open' })
  await changeTicket(business, ticket, { status: 'resolved', assigneeId: business.owner.id })
  await launchIntoReports()

  await pressControl('Support', 'radio')
  await expectAccessibilityValue('Unassigned: New tickets', '1, Was 0')
  await pressControl('Olive Owner: Resolved tickets')

  await screen.findByRole('button', { name: 'Question answered' })
  expect(listRowLabels(/^Question/)).toEqual(['Question answered'])
})

it('opens the unpaid invoices of one age', async () => {
  await createTestInvoice(business, { status: 'sent' })
  await createTestInvoice(business, { status: 'sent', dueDate: '2020-01-31' })
  await launchIntoReports()

  await pressControl('Unpaid invoices', 'radio')
  await pressControl('Amount due by age: Over 90 days overdue')

  await screen.findByRole('button', { name: 'INV-0002' })
  expect(listRowLabels(/^INV-/)).toEqual(['INV-0002'])
})

it('shows each business in its own currency, and opens the records of another one', async () => {
  const otherBusiness = await createTestBusiness({
    owner: business.owner,
    name: 'Tokyo Tea',
    currency: 'JPY',
  })
  await createTestOrder(business)
  await createTestOrder(otherBusiness, { number: 7, currency: 'JPY', refundedAmount: 500 })
  await launchApp(business.owner)
  await pressControl(/Test Shop/)
  await openSection('Home', 'Reports')

  await pressControl('Report options')
  await pressControl('All businesses', 'radio')
  await pressControl('Show report')

  await expectAccessibilityValue('Revenue: Test Shop', '$25.00, Was $0.00')
  await expectAccessibilityValue('Revenue: Tokyo Tea', '¥2,000, Was ¥0')
  await pressControl('Refunds: Tokyo Tea')
  await expectAccessibilityValue('Order #7', /^¥500/)
})

it('refuses a period of more than three years', async () => {
  await launchIntoReports()
  await pressControl('Report options')
  await pressControl('Choose dates', 'radio')

  await pickDate('First day', new Date('2020-01-15T12:00:00'))

  expect(await screen.findByText('Choose at most three years.')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Show report' })).toBeDisabled()
})

it('opens a report that was seen before after a restart offline', async () => {
  await createTestOrder(business)
  const phone = await launchIntoReports()
  await expectAccessibilityValue('Revenue', '$25.00, Was $0.00')

  await phone.goOffline()
  await phone.restart()
  await openSection('Home', 'Reports')

  await expectAccessibilityValue('Revenue', '$25.00, Was $0.00')
  expect(screen.getByText(/figures from /i)).toBeOnTheScreen()
})

it('compares today with yesterday up to the same time on the dashboard', async () => {
  await createTestOrder(business, { total: 2000, createdAt: getPastTime(25) })
  await createTestOrder(business, { total: 9000, createdAt: getPastTime(22) })
  await createTestOrder(business)
  await launchIntoBusiness(business.owner)

  await expectAccessibilityValue('Today', '$25.00, 1 order, up 25% vs yesterday')
})
