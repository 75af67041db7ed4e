import { act, screen, waitFor } from '@testing-library/react-native'
import { AppState, Linking } from 'react-native'
import { listStoredRecords } from '@dev/client/database'
import { TEST_PASSWORD } from '@dev/testLogins'
import { waitUntil } from '@dev/waitUntil'
import { deviceTokenCollection, notificationPrefCollection } from '@domain/push/records'
import { createTestBusiness } from '../support/builders'
import { receiveChatMessage } from '../support/chat'
import { fillField, pickDate, pressControl } from '../support/interactions'
import { waitForDeviceToken } from '../support/push'
import { launchApp, launchIntoBusiness } from '../support/TestPhone'
import { createTestTicket } from '../support/tickets'

let business

beforeEach(async () => {
  business = await createTestBusiness()
})

function tapNotification(phone, payload) {
  return act(async () =>
    phone.pushGateway.emitOpen({
      type: 'newTicket',
      businessId: business.id,
      refId: 'gone',
      ...payload,
    }),
  )
}

describe('a tapped notification', () => {
  it('opens its item from a cold start, with its list behind it', async () => {
    const phone = await launchIntoBusiness(business.owner)
    await phone.quit()

    await tapNotification(phone, { refId: (await createTestTicket(business)).id })
    await phone.launch()

    expect(await screen.findByText('My mug arrived broken.')).toBeOnTheScreen()
    await pressControl('Back')
    expect(await screen.findByRole('tab', { name: 'Tickets' })).toBeSelected()
  })

  it('opens its item after signing in', async () => {
    const phone = await launchApp()
    await tapNotification(phone, { refId: (await createTestTicket(business)).id })

    await fillField('Email', business.owner.email)
    await fillField('Password', TEST_PASSWORD)
    await pressControl('Sign in')

    expect(await screen.findByText('My mug arrived broken.')).toBeOnTheScreen()
  })

  it.each(['chat', 'newTicket', 'paidOrder', 'taskAssigned'])(
    'of type %s says when its item is deleted',
    async (type) => {
      await tapNotification(await launchIntoBusiness(business.owner), { type })

      expect(await screen.findByText('Item no longer exists')).toBeOnTheScreen()
    },
  )

  it('says when the phone is offline', async () => {
    const phone = await launchIntoBusiness(business.owner)
    await phone.goOffline()

    await tapNotification(phone)

    expect(await screen.findByText('Not available offline')).toBeOnTheScreen()
  })

  it('says when the user has lost access to its business', async () => {
    await tapNotification(await launchIntoBusiness(business.owner), { businessId: 'lost' })

    expect(await screen.findByText('You no longer have access to that business.')).toBeOnTheScreen()
  })
})

it('shows a banner for every conversation but the open one', async () => {
  const payload = {
    type: 'chat',
    businessId: business.id,
    refId: await receiveChatMessage(business, 'Hello'),
  }
  const phone = await launchIntoBusiness(business.owner)

  await tapNotification(phone, payload)
  await screen.findByRole('heading', { name: 'Maria Member' })

  expect(phone.pushGateway.emitReceive(payload)).toBe(false)
  expect(phone.pushGateway.emitReceive({ ...payload, refId: 'other' })).toBe(true)
})

it('removes the device token on reconnect after signing out offline', async () => {
  const phone = await launchIntoBusiness(business.owner)
  const token = await waitForDeviceToken(phone)
  await phone.goOffline()
  await pressControl('Settings')
  await pressControl('Sign out')
  await screen.findByLabelText('Password')

  await phone.goOnline()

  await waitFor(async () =>
    expect(await listStoredRecords(deviceTokenCollection, { token })).toEqual([]),
  )
})

describe('notification settings', () => {
  async function openSettings({ isDenied = false } = {}) {
    AppState.addEventListener.mockClear()
    const phone = await launchIntoBusiness(business.owner)
    phone.pushGateway.isDenied = isDenied
    await pressControl('Settings')
    await pressControl('Notifications')
    return phone
  }

  it('link to the system settings while permission is denied', async () => {
    await openSettings({ isDenied: true })

    await pressControl('Open settings')

    expect(Linking.openSettings).toHaveBeenCalledTimes(1)
  })

  it('check the permission again on return to the app', async () => {
    const phone = await openSettings({ isDenied: true })
    await screen.findByText('Open settings')

    phone.pushGateway.isDenied = false
    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
    )

    expect(screen.queryByText('Open settings')).toBeNull()
  })

  it('save quiet hours with the phone’s time zone', async () => {
    await openSettings()

    await pressControl('Quiet hours', 'switch')
    await pickDate('From', new Date('2000-01-01T21:30:00Z'))

    const { quietHours } = await waitUntil(async () => {
      const prefs = await listStoredRecords(notificationPrefCollection, { businessId: business.id })
      return prefs.find((pref) => pref.quietHours.from !== '22:00')
    })
    expect(quietHours).toEqual({ from: '21:30', to: '07:00', timeZone: 'UTC' })
  })
})
