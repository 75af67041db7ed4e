import { screen } from '@testing-library/react-native'
import { createTestAgent, createTestBusiness, createTestEmail } from '../support/builders'
import { fillField, pressAlertButton, pressControl } from '../support/interactions'
import { runOwnerCommand } from '../support/mail'
import { listCaughtMail, waitForMail } from '../support/mailCatcher'
import { launchIntoBusiness } from '../support/TestPhone'
import {
  changeTicket,
  createTestTicket,
  deleteTestTicket,
  deliverCustomerReply,
  readTicket,
  sendTicketReply,
} from '../support/tickets'
import { openReplyComposer, sendReply } from '../support/ticketScreens'
import { extendUndoWindow } from '../support/undo'

const SUPPLIER = 'pat@supplier.example'

let business
let ticket
let phone

beforeEach(async () => {
  business = await createTestBusiness()
  ticket = await createTestTicket(business)
  phone = await launchIntoBusiness(business.owner)
  await openReplyComposer()
})

function deliverSupplierReply() {
  return deliverCustomerReply(business, ticket, { from: SUPPLIER, text: 'Our cost is $2.' })
}

function findRecipients(text) {
  return screen.findByRole('button', { name: 'Recipients', value: { text } })
}

it('addresses a supplier alone, and the customer on request', async () => {
  await deliverSupplierReply()
  await findRecipients(SUPPLIER)

  await pressControl('Write to them')

  expect(await findRecipients(ticket.customerEmail)).toBeOnTheScreen()
})

it('keeps a draft’s recipients and status when someone else writes', async () => {
  await fillField('Message', 'For Casey only')
  await pressControl('Recipients')
  await pressControl('Closed', 'radio')
  await deliverSupplierReply()
  await phone.restart()
  await openReplyComposer()
  await screen.findByText('Our cost is $2.')
  expect(screen.getByText('Draft restored')).toBeOnTheScreen()

  await pressControl('Send')
  await pressControl('Send anyway')

  const { envelope, text } = await waitForMail(ticket.customerEmail)
  expect(envelope.to).toHaveLength(1)
  expect(text).not.toContain('Our cost')
  expect((await readTicket(ticket.id)).status).toBe('closed')
})

it('gives a version 1 draft the recipients that its author saw', async () => {
  await phone.quit()
  await deliverSupplierReply()
  const key = `tilldesk/${business.owner.id}/drafts/${business.id}/ticket/${ticket.id}/reply`
  const draft = { formatVersion: 1, values: { body: 'For Casey only' }, seenAt: ticket.createdAt }
  await phone.storage.setItem(key, JSON.stringify(draft))

  await phone.launch()
  await openReplyComposer()

  await screen.findByText('Our cost is $2.')
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('For Casey only')
  expect(await findRecipients(ticket.customerEmail)).toBeOnTheScreen()
})

it('offers a corrected address to a draft', async () => {
  await fillField('Message', 'Sorry!')
  const changes = { email: createTestEmail() }
  await runOwnerCommand(business, 'updateMember', { memberId: ticket.memberId, changes })

  await pressControl('Use it')

  expect(await findRecipients(changes.email)).toBeOnTheScreen()
})

it('returns a reply to the composer on Undo', async () => {
  extendUndoWindow()
  await phone.goOffline()
  await sendReply('Sorry!', 'Send and resolve')
  await screen.findByText('Queued until you are back online')
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('')

  await pressControl('Undo')

  expect(await screen.findByDisplayValue('Sorry!')).toBeOnTheScreen()
  expect(
    await screen.findByRole('button', { name: 'Status', value: { text: 'Open' } }),
  ).toBeOnTheScreen()
})

it('blocks Send while a variable has no value', async () => {
  await sendReply('Track it: {{tracking_link}}')

  expect(screen.getByText(/^{{tracking_link}} has no value/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Track it: {{tracking_link}}')
})

it('holds an offline reply back after a colleague’s answer, and reopens it', async () => {
  const agent = await createTestAgent(business)
  await phone.goOffline()
  await sendReply('No refund')
  await sendTicketReply(business, ticket, { body: 'Full refund', status: 'closed' }, agent)
  await waitForMail(ticket.customerEmail)

  await phone.goOnline()
  await screen.findByText('What changed')
  await pressControl('Edit')

  expect(await screen.findByDisplayValue('No refund')).toBeOnTheScreen()
  expect(await listCaughtMail(ticket.customerEmail)).toHaveLength(1)
  expect((await readTicket(ticket.id)).status).toBe('closed')
})

it('shows a follow-up that arrived while the reply was written', async () => {
  await fillField('Message', 'It ships today.')
  await changeTicket(business, ticket, { status: 'closed' })
  await deliverCustomerReply(business, ticket, { text: 'Cancel my order' })
  await screen.findByText('Continued in a newer ticket')

  await pressControl('Send')

  await screen.findByText('What changed')
  expect(screen.getByText('Cancel my order')).toBeOnTheScreen()
})

it('offers the reply to a deleted ticket as a new email', async () => {
  await phone.goOffline()
  await sendReply('Sorry!')
  await deleteTestTicket(business, ticket)
  await phone.goOnline()
  await screen.findByText(/You can send your reply as a new email/)

  await pressControl('Send')

  expect(await waitForMail(ticket.customerEmail)).toMatchObject({
    subject: 'Re: Broken mug',
    text: expect.stringContaining('Sorry!'),
  })
})

it('says that an unsent reply outlives its deleted ticket, and mails it', async () => {
  await phone.goOffline()
  await sendReply('Sorry!')

  await pressControl('More actions')
  await pressControl('Delete ticket')
  const { message } = await pressAlertButton('Delete')
  await phone.goOnline()

  expect(message).toContain('A reply that has not left yet will still be sent.')
  expect((await waitForMail(ticket.customerEmail)).text).toContain('Sorry!')
})

it('adds the Cc of the customer’s message to a draft that began before it loaded', async () => {
  const { customerEmail } = await createTestTicket(business, { cc: 'bob@example.com' })
  await pressControl('Back')
  await screen.findByRole('button', { name: /^Ticket #2:/ })
  await phone.goOffline()
  await pressControl(/^Ticket #2:/)
  await fillField('Message', 'Sorry!')
  await phone.goOnline()
  await screen.findByRole('button', { name: 'Reply to this message' })

  await pressControl('Send')

  expect((await waitForMail(customerEmail)).envelope.to).toHaveLength(2)
})

it('shows the subject that was typed for a deleted ticket', async () => {
  await phone.goOffline()
  await pressControl('More actions')
  await pressControl('Edit subject')
  await fillField('Subject', 'Chipped mug')
  await pressControl('Save')
  await deleteTestTicket(business, ticket)
  await phone.goOnline()
  await screen.findByText('Not saved')

  await pressControl('Edit')

  await screen.findByText(/your change cannot be saved/)
  expect(screen.getByText('Chipped mug')).toBeOnTheScreen()
})
