import { screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { createTestBusiness } from '../support/builders'
import { fillField, openSection, pressControl } from '../support/interactions'
import { receiveMail, runOwnerCommand, sendTestMail } from '../support/mail'
import { launchIntoBusiness } from '../support/TestPhone'
import { TestSmtpServer } from '../support/TestSmtpServer'

let business

beforeEach(async () => {
  business = await createTestBusiness()
})

async function openMail(overrides) {
  const message = await receiveMail(business, overrides)
  await launchIntoBusiness(business.owner)
  await openSection('Support', 'Inbox')
  await pressControl('Broken mug')
  return message
}

async function findWebViewProps() {
  return (await screen.findByLabelText('Message content')).props
}

it('collapses quoted history until it is asked for', async () => {
  await openMail({
    text: 'Yes, please.\n\nOn 4 Jan 2027, Shop <hello@shop.example> wrote:\n> A new one?',
  })
  await screen.findByRole('button', { name: 'Show quoted text' })
  expect(screen.queryByText(/A new one/)).toBeNull()

  await pressControl('Show quoted text')

  expect(screen.getByText(/A new one/)).toBeOnTheScreen()
})

it('labels an automatic reply', async () => {
  await openMail({ headers: { 'Auto-Submitted': 'auto-replied' } })

  expect(await screen.findByText('Automatic reply')).toBeOnTheScreen()
})

it('shows HTML with scripts disabled', async () => {
  await openMail({ html: '<img src="https://example.com/pixel.png">' })

  await pressControl('View original')

  expect((await findWebViewProps()).javaScriptEnabled).toBe(false)
})

it('loads remote images only on request', async () => {
  await openMail({ html: '<img src="https://example.com/pixel.png">' })
  await pressControl('View original')
  expect((await findWebViewProps()).source.html).toContain('img-src data:"')

  await pressControl('Show images')

  expect((await findWebViewProps()).source.html).toContain('img-src data: https: http:"')
})

it('opens a link of an HTML mail outside the app', async () => {
  Linking.openURL.mockResolvedValue(true)
  await openMail({ html: '<a href="https://example.com">Shop</a>' })
  await pressControl('View original')
  const { onShouldStartLoadWithRequest } = await findWebViewProps()

  expect(onShouldStartLoadWithRequest({ url: 'https://example.com' })).toBe(false)
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com')
})

it('opens a web address in the text', async () => {
  Linking.openURL.mockResolvedValue(true)
  await openMail({ text: 'See https://example.com/photo.' })

  await pressControl('https://example.com/photo', 'link')

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/photo')
})

it('shows the end of an oversized body on request', async () => {
  await openMail({ text: `${'A line of a log.\n'.repeat(10_000)}The <last> line` })

  await pressControl('Show whole message')

  expect((await findWebViewProps()).source.html).toContain('The &lt;last> line')
})

describe('a failed delivery', () => {
  const smtp = new TestSmtpServer()
  afterEach(() => smtp.stop())

  beforeEach(async () => {
    await smtp.start()
    await runOwnerCommand(business, 'saveConnection', smtp.settings)
    const { threadId } = await openMail()
    smtp.refusedRecipients = ['ana@example.com']
    await sendTestMail(business, 'replyToEmail', { threadId })
    await screen.findByText(/The mail server refused ana@example.com/)
  })

  it('can be sent to another address', async () => {
    await pressControl('Change recipients')
    await fillField('To', 'ana@home.example')
    await pressControl('Send')

    await screen.findByText('Sent')
    expect(smtp.deliveries.at(-1).recipients).toEqual(['ana@home.example'])
  })

  it('is sent by Retry', async () => {
    smtp.refusedRecipients = []

    await pressControl('Retry')

    expect(await screen.findByText('Sent')).toBeOnTheScreen()
  })
})
