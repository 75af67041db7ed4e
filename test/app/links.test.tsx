import { act, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { TEST_PASSWORD } from '@dev/testLogins'
import { createTestBusiness } from '../support/builders'
import { fillField, pressControl } from '../support/interactions'
import { launchApp, launchIntoBusiness } from '../support/TestPhone'
import { createTestTicket } from '../support/tickets'

const TICKET_TEXT = 'My mug arrived broken.'

let business

beforeEach(async () => {
  business = await createTestBusiness()
})

async function createTicketUrl(ticketBusiness) {
  const ticket = await createTestTicket(ticketBusiness)
  return `tilldesk://businesses/${ticketBusiness.id}/ticket/${ticket.id}`
}

describe('a link to a record', () => {
  const listeners = new Set()

  beforeAll(() => {
    Linking.addEventListener.mockImplementation((_, listener) => {
      listeners.add(listener)
      return { remove: () => listeners.delete(listener) }
    })
  })

  function receiveUrl(url) {
    return act(async () => listeners.forEach((listener) => listener({ url })))
  }

  it('opens it from a cold start', async () => {
    Linking.getInitialURL.mockResolvedValueOnce(await createTicketUrl(business))

    await launchApp(business.owner)

    expect(await screen.findByText(TICKET_TEXT)).toBeOnTheScreen()
  })

  it('opens it after signing in', async () => {
    await launchApp()
    await receiveUrl(await createTicketUrl(business))

    await fillField('Email', business.owner.email)
    await fillField('Password', TEST_PASSWORD)
    await pressControl('Sign in')

    expect(await screen.findByText(TICKET_TEXT)).toBeOnTheScreen()
  })

  it('switches to its business', async () => {
    await launchIntoBusiness(business.owner)

    await receiveUrl(await createTicketUrl(await createTestBusiness({ owner: business.owner })))

    expect(await screen.findByText(TICKET_TEXT)).toBeOnTheScreen()
  })

  it('says when the user is not on the staff of its business', async () => {
    await launchIntoBusiness(business.owner)

    await receiveUrl(await createTicketUrl(await createTestBusiness()))

    expect(await screen.findByText(/have access to that business/)).toBeOnTheScreen()
  })
})

describe('the operator’s pages', () => {
  beforeAll(() => {
    process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL = 'https://shop.example/privacy'
    process.env.EXPO_PUBLIC_ACCOUNT_DELETION_URL = 'https://shop.example/deletion'
  })
  beforeEach(() => {
    Linking.openURL.mockReset().mockResolvedValue(true)
  })

  it('opens the privacy policy before signing up', async () => {
    await launchApp()
    await pressControl('Create an account')

    await pressControl('Privacy policy')

    expect(Linking.openURL).toHaveBeenCalledWith('https://shop.example/privacy')
  })

  it.each([
    ['https://shop.example/privacy', ['Privacy policy']],
    ['https://shop.example/deletion', ['Delete account', 'What happens to my data?']],
  ])('opens %s from Settings', async (expectedUrl, labels) => {
    await launchIntoBusiness(business.owner)

    for (const label of ['Settings', ...labels]) await pressControl(label)

    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl)
  })
})
