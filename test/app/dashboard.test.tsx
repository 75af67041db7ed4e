import { act, fireEvent, screen } from '@testing-library/react-native'
import { runCommand } from '@dev/client/callables'
import { deliverWebhook } from '@dev/client/webhooks'
import { createTestBusiness } from '../support/builders'
import { getPastTime } from '../support/carts'
import { listRowLabels, expectAccessibilityValue } from '../support/dashboard'
import { pressControl } from '../support/interactions'
import { createTestInvoice } from '../support/invoices'
import { getMiddayTimeZone } from '../support/middayTimeZone'
import { createTestOrder } from '../support/orders'
import { createTestTask, getRelativeDay } from '../support/tasks'
import { launchIntoBusiness } from '../support/TestPhone'

let business

beforeEach(async () => {
  business = await createTestBusiness({ timeZone: getMiddayTimeZone() })
})

function submitContactForm(subject) {
  const customer = { email: 'casey@example.com' }
  const event = { type: 'ticket', id: subject, customer, subject, body: 'Hello' }
  return deliverWebhook(business.id, 'storefront', event)
}

it('adds up sent and overdue invoices, as their list does', async () => {
  await createTestInvoice(business, { status: 'sent' })
  await createTestInvoice(business, { status: 'sent', dueDate: '2020-01-31' })
  await createTestInvoice(business, { status: 'paid' })
  await createTestInvoice(business, { status: 'draft' })
  await launchIntoBusiness(business.owner)

  await expectAccessibilityValue('Unpaid invoices', '$60.00, 2 invoices')
  await pressControl('Unpaid invoices')

  expect(await screen.findByLabelText('2 invoices: $60.00')).toBeOnTheScreen()
})

it('counts a ticket that is created while it is open, as the list does', async () => {
  const ticketId = await submitContactForm('Answered')
  const changes = { status: 'pending' }
  await runCommand(business.owner, business.id, 'updateTicket', { ticketId, changes })
  await launchIntoBusiness(business.owner)
  await expectAccessibilityValue('Open tickets', '0, Nobody is waiting')

  await submitContactForm('Unanswered')

  await expectAccessibilityValue('Open tickets', '1, Awaiting a reply')
  await pressControl('Open tickets')
  await screen.findByRole('button', { name: 'Ticket #2: Unanswered' })
  expect(listRowLabels(/^Ticket #\d:/)).toEqual(['Ticket #2: Unanswered'])
})

it('counts everyone’s overdue tasks, as their list does', async () => {
  const dueDate = getRelativeDay(business, -1)
  await createTestTask(business, { title: 'Task late', dueDate, assigneeId: null })
  await createTestTask(business, { title: 'Task done', dueDate, status: 'done' })
  await createTestTask(business, { title: 'Task due', dueDate: getRelativeDay(business, 0) })
  await launchIntoBusiness(business.owner)

  await expectAccessibilityValue('Overdue tasks', '1, Across the team')
  await pressControl('Overdue tasks')

  await screen.findByRole('button', { name: 'Task late' })
  expect(listRowLabels(/^Task /)).toEqual(['Task late'])
})

it('keeps an order on its day after a change of time zone, as the list does', async () => {
  const createdAt = `${getRelativeDay(business, 0)}T12:00:00Z`
  const setTimeZone = (timeZone) =>
    runCommand(business.owner, business.id, 'updateBusiness', { changes: { timeZone } })
  await setTimeZone('Pacific/Kiritimati')
  await createTestOrder(business, { number: 1, total: 1000, createdAt })
  await setTimeZone(business.timeZone)
  await createTestOrder(business, { number: 2, total: 2500 })
  await launchIntoBusiness(business.owner)

  await expectAccessibilityValue('Today', '$25.00, 1 order')
  await pressControl('Today')

  await screen.findByRole('button', { name: 'Order #2' })
  expect(await screen.findByText('1 order · $25.00 revenue')).toBeOnTheScreen()
  expect(listRowLabels(/^Order #/)).toEqual(['Order #2'])
})

it('shows the figures of the touched day', async () => {
  await createTestOrder(business, { total: 1000, createdAt: getPastTime(24) })
  await createTestOrder(business, { total: 2500 })
  await launchIntoBusiness(business.owner)
  await expectAccessibilityValue('Daily revenue', 'Last 30 days, $35.00, 2 orders', 'slider')
  const plot = screen.getByRole('slider')

  await act(async () => {
    fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 300 } } })
    fireEvent(plot, 'responderGrant', { nativeEvent: { locationX: 285 } })
  })

  await expectAccessibilityValue('Daily revenue', /, \$10\.00, 1 order$/, 'slider')
})

it('opens Needs me from the attention count', async () => {
  await createTestOrder(business)
  await launchIntoBusiness(business.owner)

  await pressControl('1 needs attention')

  expect(await screen.findByRole('tab', { name: /^Needs me/, selected: true })).toBeOnTheScreen()
})

it('keeps its figures after a restart offline', async () => {
  await createTestOrder(business)
  await submitContactForm('Unanswered')
  const phone = await launchIntoBusiness(business.owner)
  await expectAccessibilityValue('Today', '$25.00, 1 order')
  await expectAccessibilityValue('Open tickets', '1, Awaiting a reply')

  await phone.goOffline()
  await phone.restart()

  await expectAccessibilityValue('Today', '$25.00, 1 order')
  await expectAccessibilityValue('Open tickets', '1, Awaiting a reply')
})
