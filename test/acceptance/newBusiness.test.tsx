import { screen } from '@testing-library/react-native'
import { createTestUser } from '../support/builders'
import { expectAccessibilityValue } from '../support/dashboard'
import { fillField, openSection, pressControl } from '../support/interactions'
import { openSavedReplies } from '../support/savedReplies'
import { launchApp } from '../support/TestPhone'

jest.mock('expo-localization', () => ({
  getLocales: () => [{ currencyCode: 'USD', regionCode: 'US' }],
  getCalendars: () => [{ timeZone: 'America/New_York' }],
}))

const EMPTY_LISTS = [
  { tab: 'Home', section: 'Dashboard', title: 'No activity yet' },
  { tab: 'Home', section: 'Needs me', title: 'Nothing needs you right now' },
  { tab: 'Support', section: 'Tickets', filter: 'All', title: 'No tickets yet' },
  { tab: 'Support', section: 'Inbox', title: 'Your inbox is empty' },
  { tab: 'Support', section: 'Chat', title: 'No member chats yet' },
  { tab: 'Support', section: 'Chat', filter: 'Team', title: 'No team chats yet' },
  { tab: 'Support', section: 'Chat', filter: 'SMS', title: 'No text messages yet' },
  { tab: 'Sales', section: 'Orders', title: 'No orders yet' },
  { tab: 'Sales', section: 'Carts', title: 'No abandoned carts' },
  { tab: 'Sales', section: 'Invoices', title: 'No invoices yet' },
  { tab: 'Sales', section: 'Pipeline', title: 'No deals yet' },
  { tab: 'Members', title: 'No members yet' },
  { tab: 'Work', section: 'Tasks', title: 'No tasks for you' },
  { tab: 'Work', section: 'Tasks', filter: 'All', title: 'No open tasks' },
  { tab: 'Work', section: 'Events', title: 'No events on this day' },
  { tab: 'Work', section: 'AI Center', title: 'No results yet' },
]
const TABS = [...new Set(EMPTY_LISTS.map(({ tab }) => tab))]

beforeEach(async () => {
  await launchApp(await createTestUser())
  await pressControl('Create a business')
  await fillField('Business name', 'Test Shop')
  await fillField('Sender address 1', 'support@test-shop.example')
  await pressControl('Create')
})

it('shows every dashboard figure at zero', async () => {
  await expectAccessibilityValue('Today', '$0.00, 0 orders')
  await expectAccessibilityValue('This month', '$0.00, 0 orders')
  await expectAccessibilityValue('Unpaid invoices', '$0.00, 0 invoices')
  await expectAccessibilityValue('Active carts', '$0.00, 0 carts')
  await expectAccessibilityValue('Open tickets', '0, Nobody is waiting')
  await expectAccessibilityValue('Overdue tasks', '0, Nothing is late')
  await expectAccessibilityValue('Daily revenue', 'Last 30 days, $0.00, 0 orders', 'slider')
})

it.each(TABS)('shows the empty state of every list in the %s tab', async (tab) => {
  for (const { section, filter, title } of EMPTY_LISTS.filter((list) => list.tab === tab)) {
    await openSection(tab, section)
    if (filter) await pressControl(filter, 'radio')
    expect((await screen.findAllByText(title))[0]).toBeOnTheScreen()
  }
})

it('shows the empty state of the saved replies', async () => {
  await openSavedReplies()

  expect(await screen.findByText('No saved replies yet')).toBeOnTheScreen()
})

it('shows the set-up checklist above the figures', async () => {
  await expectAccessibilityValue('Today', '$0.00, 0 orders')

  const [firstControl] = screen.getAllByRole('button', {
    name: /^(Today|Connect your storefront)$/,
  })
  expect(firstControl).toHaveAccessibleName('Connect your storefront')
})

it('leads from the set-up checklist to the connections', async () => {
  await pressControl('Connect your storefront')

  expect(await screen.findByRole('heading', { name: 'Connections' })).toBeOnTheScreen()
})
