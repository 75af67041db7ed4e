import { screen } from '@testing-library/react-native'
import { runCommand } from '@dev/client/callables'
import { createTestAgent, createTestBusiness } from '../support/builders'
import { pressAlertButton, fillField, pressControl } from '../support/interactions'
import { waitForMail } from '../support/mailCatcher'
import { createTestSavedReply } from '../support/savedReplies'
import { launchIntoBusiness } from '../support/TestPhone'
import {
  createTestTicket,
  deliverCustomerReply,
  listTicketMessages,
  readTicket,
  sendTicketReply,
} from '../support/tickets'
import { openReplyComposer } from '../support/ticketScreens'

let business
let ticket
let phone

beforeEach(async () => {
  business = await createTestBusiness()
  ticket = await createTestTicket(business, { messageId: '<first@customer.example>' })
  phone = await launchIntoBusiness(business.owner)
  await openReplyComposer()
  await fillField('Message', 'Sorry about that!')
})

function removeSmtpConnection() {
  return runCommand(business.owner, business.id, 'removeConnection', { kind: 'smtp' })
}

async function switchBusiness(name) {
  await pressControl(/switch business$/)
  await pressControl(name)
}

it('replies to a raw mail with the expected From and threading headers', async () => {
  await pressControl('Send')

  const mail = await waitForMail(ticket.customerEmail)
  expect(mail).toMatchObject({
    from: [{ address: 'support@shop.example' }],
    subject: 'Re: Broken mug',
    text: expect.stringContaining('Sorry about that!'),
    headers: {
      'in-reply-to': '<first@customer.example>',
      references: expect.arrayContaining(['<first@customer.example>']),
    },
  })
})

it('sends from the chosen address and sets the chosen status', async () => {
  await pressControl('Recipients')
  await pressControl('From')
  await pressControl('hello@shop.example', 'radio')
  await pressControl('Resolved', 'radio')
  await pressControl('Send')

  expect((await waitForMail(ticket.customerEmail)).from[0].address).toBe('hello@shop.example')
  expect((await readTicket(ticket.id)).status).toBe('resolved')
})

it('names the invalid address of a pasted list', async () => {
  await pressControl('Recipients')
  await fillField('To', '"Doe, Jane" <jane@example.com>; bob@example')
  await pressControl('Send')

  expect(await screen.findByText('“bob@example” is not an email address')).toBeOnTheScreen()
})

it('refuses to send an empty message', async () => {
  await fillField('Message', ' ')
  await pressControl('Send')

  expect(await screen.findByText('Write a message or attach a file')).toBeOnTheScreen()
})

it('searches only the saved replies of the ticket channel', async () => {
  await createTestSavedReply(business, { title: 'Refund by mail' })
  await createTestSavedReply(business, { title: 'Refund by text', channels: ['sms'] })
  await createTestSavedReply(business, { title: 'Shipping' })

  await pressControl('Saved replies')
  await screen.findByText('Shipping')
  await fillField('Search saved replies', 'refund')

  expect(await screen.findByText('Refund by mail')).toBeOnTheScreen()
  expect(screen.queryByText(/Refund by text|Shipping/)).not.toBeOnTheScreen()
})

describe('the draft', () => {
  it('stays with its business across a switch', async () => {
    await createTestTicket(await createTestBusiness({ owner: business.owner, name: 'Other Shop' }))
    await phone.restart()

    await switchBusiness('Other Shop')
    await openReplyComposer()
    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('')
    await pressControl('Back')
    await switchBusiness('Test Shop')
    await openReplyComposer()

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Sorry about that!')
  })

  it('is restored after a refusal', async () => {
    await phone.goOffline()
    await pressControl('Send')
    await screen.findByText('Queued until you are back online')
    await removeSmtpConnection()

    await phone.goOnline()
    await screen.findByText('Draft restored')

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Sorry about that!')
  })

  it('counts once in the sign-out confirmation', async () => {
    await phone.restart()

    await pressControl('Settings')
    await pressControl('Sign out')

    expect((await pressAlertButton('Cancel')).message).toBe('You will lose 1 draft on this phone.')
  })

  it('stays open without an SMTP connection', async () => {
    await removeSmtpConnection()
    await screen.findByText('Outgoing mail is not set up, so nothing can be sent yet.')

    await pressControl('Send')

    await screen.findByText('Outgoing mail is not set up, so nothing was sent.')
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Sorry about that!')
  })
})

describe('the guard against duplicate replies', () => {
  it('shows a customer’s new message, and sends only after a confirmation', async () => {
    await deliverCustomerReply(business, ticket, { text: 'Never mind, I glued it.' })
    await screen.findByText('Never mind, I glued it.')

    await pressControl('Send')
    await screen.findByText('New since you started writing')
    expect(await listTicketMessages(ticket.id)).toHaveLength(2)
    await pressControl('Send anyway')

    expect((await waitForMail(ticket.customerEmail)).text).toContain('Sorry about that!')
  })

  it('shows a colleague’s reply that was sent while the app was closed', async () => {
    await phone.quit()
    const agent = await createTestAgent(business)
    await sendTicketReply(business, ticket, { body: 'Refunded in full.' }, agent)
    await phone.launch()
    await openReplyComposer()
    await screen.findByText('Refunded in full.')

    await pressControl('Send')

    expect(await screen.findByText('Adam Agent replied')).toBeOnTheScreen()
  })
})
