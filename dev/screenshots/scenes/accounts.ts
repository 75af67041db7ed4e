import { randomUUID } from 'node:crypto'
import { TEST_LOGINS, TEST_PASSWORD } from '../../testLogins'
import { fillField, pressControl, type Scene } from '../scene'

function pressInOrder(...labels: (string | RegExp)[]): Scene['open'] {
  return async (page) => {
    for (const label of labels) await pressControl(page, label)
  }
}

export const scenes: Scene[] = [
  { name: 'account-sign-in', login: 'none', open: pressInOrder() },
  {
    name: 'account-sign-in-error',
    login: 'none',
    async open(page) {
      await fillField(page, 'Email', 'maya@fernandclay.example')
      await fillField(page, 'Password', 'not-the-password')
      await pressControl(page, 'Sign in')
    },
  },
  { name: 'account-sign-up', login: 'none', open: pressInOrder('Create an account') },
  { name: 'account-password-reset', login: 'none', open: pressInOrder('Forgot your password?') },
  { name: 'account-profile', open: pressInOrder('Settings', 'Edit profile') },
  { name: 'account-password-change', open: pressInOrder('Settings', 'Change password') },
  { name: 'account-other-devices', open: pressInOrder('Settings', 'Sign out other devices') },
  { name: 'account-deletion-owner', open: pressInOrder('Settings', 'Delete account') },
  {
    name: 'account-deletion',
    login: 'empty',
    open: pressInOrder('Your account', 'Delete account'),
  },

  { name: 'business-picker', open: pressInOrder(/switch business/) },
  { name: 'business-picker-empty', login: 'empty', open: pressInOrder() },
  { name: 'business-new', login: 'empty', open: pressInOrder('Create a business') },
  { name: 'business-details', open: pressInOrder('Settings', 'Business details') },
  { name: 'business-time-zone', open: pressInOrder('Settings', 'Business details', 'Time zone') },
  { name: 'business-senders', open: pressInOrder('Settings', 'Sender addresses') },
  { name: 'business-deletion', open: pressInOrder('Settings', 'Delete business') },

  { name: 'settings', open: pressInOrder('Settings') },
  { name: 'settings-agent', login: 'agent', open: pressInOrder('Settings') },

  { name: 'staff', open: pressInOrder('Settings', 'Staff') },
  { name: 'staff-menu', open: pressInOrder('Settings', 'Staff', TEST_LOGINS.agent.displayName) },
  { name: 'staff-invite', open: pressInOrder('Settings', 'Staff', 'Invite someone') },
  { name: 'staff-invite-menu', needsRecords: true, open: pressInOrder('Settings', 'Staff', /@/) },

  { name: 'connections', open: pressInOrder('Settings', 'Connections') },
  { name: 'connection-shopify', open: pressInOrder('Settings', 'Connections', /^Shopify,/) },
  {
    name: 'connection-secret',
    open: pressInOrder('Settings', 'Connections', /^WooCommerce,/, 'Replace secret'),
  },
  {
    name: 'connection-test',
    async open(page) {
      await pressInOrder('Settings', 'Connections', /^Outgoing mail,/, 'Test connection')(page)
      await page.getByRole('alert').waitFor()
    },
  },
  {
    // The last scene without a login, because it signs up.
    name: 'connection-unverified',
    login: 'none',
    async open(page) {
      await pressControl(page, 'Create an account')
      await fillField(page, 'Name', 'Ida Berg')
      await fillField(page, 'Email', `ida-${randomUUID().slice(0, 4)}@tilldesk.test`)
      await fillField(page, 'Password', TEST_PASSWORD)
      await pressInOrder('Create account', 'Create a business')(page)
      await fillField(page, 'Business name', 'Berg Candles')
      await fillField(page, 'Sender address 1', 'hello@bergcandles.example')
      await pressInOrder('Create', 'Settings', 'Connections', 'Connect mailbox')(page)
    },
  },
]
