import { randomUUID } from 'node:crypto'
import { screen } from '@testing-library/react-native'
import { createTestBusiness, createTestEmail } from '../support/builders'
import { fillField, openSection, pressControl } from '../support/interactions'
import { receiveMail, runOwnerCommand } from '../support/mail'
import { waitForMail } from '../support/mailCatcher'
import { launchIntoBusiness } from '../support/TestPhone'
import { listTicketMessages } from '../support/tickets'

let business
let address

beforeEach(async () => {
  business = await createTestBusiness()
  address = createTestEmail()
})

async function openInbox() {
  const phone = await launchIntoBusiness(business.owner)
  await openSection('Support', 'Inbox')
  return phone
}

async function sendNewEmail() {
  await pressControl('New email')
  await fillField('To', address)
  await fillField('Subject', 'Back in stock')
  await fillField('Message', 'Your mug is back.')
  await pressControl('Send')
}

it('sends a new email and files it under Sent', async () => {
  await openInbox()

  await sendNewEmail()

  await pressControl('Sent', 'radio')
  expect(await screen.findByRole('button', { name: 'Back in stock' })).toBeOnTheScreen()
  expect((await waitForMail(address)).subject).toBe('Back in stock')
})

it('replies to all, with Reply-To in place of the sender', async () => {
  await receiveMail(business, { replyTo: address, cc: 'bob@example.com' })
  await openInbox()
  await pressControl('Broken mug')

  await pressControl('Reply all')
  await fillField('Message', 'Sorry about that.')
  await pressControl('Send')

  const { envelope } = await waitForMail(address)
  expect(envelope.to.map((recipient) => recipient.address)).toEqual([address, 'bob@example.com'])
})

it('forwards a mail with its attachment', async () => {
  await receiveMail(business, { attachments: [{ filename: 'receipt.pdf', content: 'PDF' }] })
  await openInbox()
  await pressControl('Broken mug')

  await pressControl('Forward')
  await fillField('To', address)
  await pressControl('Send')

  expect(await waitForMail(address)).toMatchObject({
    subject: 'Fwd: Broken mug',
    text: expect.stringContaining('My mug arrived broken.'),
    attachments: [{ filename: 'receipt.pdf' }],
  })
})

it('shows an offline reply as queued, and as sent after reconnecting', async () => {
  await receiveMail(business)
  const phone = await openInbox()
  await pressControl('Broken mug')
  await screen.findByText('From: ana@example.com')
  await phone.goOffline()

  await fillField('Message', 'Sorry about that.')
  await pressControl('Send')
  expect(await screen.findByText('Queued until you are back online')).toBeOnTheScreen()

  await phone.goOnline()
  expect(await screen.findByText('Sent')).toBeOnTheScreen()
})

it('says that there is no SMTP connection, and keeps the draft', async () => {
  await runOwnerCommand(business, 'removeConnection', { kind: 'smtp' })
  await openInbox()

  await sendNewEmail()

  expect(
    await screen.findByText('Outgoing mail is not set up, so nothing was sent.'),
  ).toBeOnTheScreen()
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Your mug is back.')
})

it('sends a draft to the ticket that a colleague has made of its thread', async () => {
  const { threadId } = await receiveMail(business, { from: address })
  await openInbox()
  await pressControl('Broken mug')
  await screen.findByText(`From: ${address}`)
  await fillField('Message', 'Sorry about that.')
  const ticketId = randomUUID()
  await runOwnerCommand(business, 'convertEmailThread', { threadId, ticketId })
  await screen.findByText('This conversation is now a ticket. Your reply goes there.')

  await pressControl('Send')

  await waitForMail(address)
  expect((await listTicketMessages(ticketId))[1].body).toBe('Sorry about that.')
})

it('ends a mail with the signature that the owner has saved', async () => {
  await openInbox()
  await pressControl('Settings')
  await pressControl('Email signature')
  await fillField('Signature', '{{agent}} at {{business}}')
  await pressControl('Save')
  await pressControl('Back')

  await sendNewEmail()

  expect((await waitForMail(address)).text).toContain('Olive Owner at Test Shop')
})

it('sends a version 1 reply to all to the people that its author saw', async () => {
  const message = await receiveMail(business, { from: address, cc: 'bob@example.com' })
  const { threadId, createdAt, internetMessageId } = message
  await receiveMail(business, { from: 'eve@example.com', inReplyTo: internetMessageId })
  const phone = await launchIntoBusiness(business.owner)
  await phone.quit()
  const key = `tilldesk/${business.owner.id}/drafts/${business.id}/emailReply/${threadId}/all`
  const draft = { formatVersion: 1, values: { body: 'Sorry!' }, seenAt: createdAt }
  await phone.storage.setItem(key, JSON.stringify(draft))
  await phone.launch()
  await openSection('Support', 'Inbox')
  await pressControl('Broken mug')
  await screen.findByDisplayValue('Sorry!')

  await pressControl('Send')
  await pressControl('Send anyway')

  const { envelope } = await waitForMail(address)
  expect(envelope.to.map((recipient) => recipient.address)).toEqual([address, 'bob@example.com'])
})
