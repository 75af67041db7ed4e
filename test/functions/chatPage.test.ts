import { once } from 'node:events'
import { readFile } from 'node:fs/promises'
import { createServer } from 'node:http'
import { getEmulatedFunctionsOrigin, LOOPBACK_HOST } from '@dev/addresses'
import { createChatVisitor, sendVisitorMessage } from '@dev/client/chatPage'
import { insertStoredRecords, listStoredRecords } from '@dev/client/database'
import { launchBrowser } from '@dev/screenshots/launchBrowser'
import { waitUntil } from '@dev/waitUntil'
import { getChatPageUrl, getEmbedTag } from '@domain/chat/chatPageUrl'
import { chatMessageCollection, conversationCollection } from '@domain/chat/records'
import { createTestBusiness } from '../support/builders'
import { buildHistory, listMessageTexts, readConversation, sendStaffMessage } from '../support/chat'

let browser
let shopServer
let business
let page

beforeAll(async () => {
  browser = await launchBrowser()
  // The shop's site, on an origin of its own. The path is the business id.
  shopServer = createServer((request, response) => {
    const embedTag = getEmbedTag(getEmulatedFunctionsOrigin(), request.url.slice(1))
    response.setHeader('Content-Type', 'text/html').end(`<!doctype html><h1>Shop</h1>${embedTag}`)
  })
  await once(shopServer.listen(0, LOOPBACK_HOST), 'listening')
})

afterAll(async () => {
  await browser.close()
  shopServer.close()
})

beforeEach(async () => {
  business = await createTestBusiness({ name: 'Mugs & <More>' })
  page = await browser.newPage({ locale: 'en-US', timezoneId: 'UTC' })
})

afterEach(() => page.close())

function openChatPage(fragment = '') {
  return page.goto(getChatPageUrl(getEmulatedFunctionsOrigin(), business.id) + fragment)
}

async function openEmbeddedChat() {
  await page.goto(`http://${LOOPBACK_HOST}:${shopServer.address().port}/${business.id}`)
  await page.getByRole('button', { name: 'Chat with us' }).click()
  return page.frameLocator('iframe')
}

async function waitForConversationId() {
  const fields = { businessId: business.id }
  return waitUntil(async () => (await listStoredRecords(conversationCollection, fields))[0]?.id)
}

async function startChat(chat, text) {
  await chat.getByLabel('Your name').fill('Vera Visitor')
  await chat.getByLabel('Your message').fill(text)
  await chat.getByRole('button', { name: 'Start chat' }).click()
  await waitForTexts(chat, 1)
  return waitForConversationId()
}

async function waitForTexts(chat, count) {
  const bubbles = chat.getByRole('log').locator('.bubble')
  await bubbles.nth(count - 1).waitFor()
  return bubbles.allTextContents()
}

it('reports the reply that it has shown as read', async () => {
  await openChatPage()
  const conversationId = await startChat(page, 'Hello')
  await sendStaffMessage(business, conversationId, 'Hi')
  const readAt = await waitUntil(
    async () => (await readConversation(conversationId)).lastReadReplyAt,
  )

  expect(readAt).toBe((await readConversation(conversationId)).lastReplyAt)
})

it('shows markup as text in both directions of an embedded chat', async () => {
  const chat = await openEmbeddedChat()
  const conversationId = await startChat(chat, '<script>alert(1)</script>')
  await sendStaffMessage(business, conversationId, '<script>alert(2)</script><img src=x>')

  expect(await waitForTexts(chat, 2)).toEqual([
    '<script>alert(1)</script>',
    '<script>alert(2)</script><img src=x>',
  ])
  expect(await chat.getByRole('log').locator('script, img').count()).toBe(0)
})

it('shows markup in the business name as text', async () => {
  await openChatPage()

  expect(await page.getByRole('heading', { level: 1 }).textContent()).toBe('Mugs & <More>')
})

it('runs no script but its own', async () => {
  await openChatPage()

  await expect(page.addScriptTag({ content: 'document.title = "changed"' })).rejects.toThrow(
    /TrustedScript|Content Security Policy/,
  )
})

it('announces a reply on the visitor’s next page, and keeps the history', async () => {
  const conversationId = await startChat(await openEmbeddedChat(), 'Is it in stock?')
  await page.frameLocator('iframe').getByRole('button', { name: 'Close chat' }).click()
  await page.getByRole('button', { name: 'Chat with us' }).waitFor()
  await sendStaffMessage(business, conversationId, 'It is.')
  await page.reload()
  await page.getByRole('button', { name: '1 new message' }).click()

  expect(await waitForTexts(page.frameLocator('iframe'), 2)).toEqual(['Is it in stock?', 'It is.'])
})

it('loads earlier messages of a linked conversation on request', async () => {
  const visitor = await createChatVisitor(business.id, { name: 'Vera Visitor' })
  await sendVisitorMessage(visitor, 'Newest')
  const history = buildHistory(business, await waitForConversationId(), 34)
  await insertStoredRecords(chatMessageCollection, history)
  await openChatPage(`#${visitor.token}`)
  await page.getByRole('button', { name: 'Show earlier messages' }).click()
  const texts = await waitForTexts(page, 35)

  expect([texts[0], texts[33], texts[34]]).toEqual(['Message 1', 'Message 34', 'Newest'])
})

it('sends a file and downloads it again', async () => {
  await openChatPage()
  await startChat(page, 'Here is my receipt')
  const file = { name: 'reçu.txt', mimeType: 'text/plain', buffer: Buffer.from('Order 1042') }
  await page.locator('input[type=file]').setInputFiles(file)
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Download reçu.txt' }).click(),
  ])

  expect(await readFile(await download.path(), 'utf8')).toBe('Order 1042')
})

it('links a web address and nothing else', async () => {
  await openChatPage()
  await startChat(page, 'See https://shop.example/mug. Not javascript:alert(1)')

  expect(await page.getByRole('link').allTextContents()).toEqual(['https://shop.example/mug'])
})

describe('a message that failed offline', () => {
  let conversationId

  beforeEach(async () => {
    await openChatPage()
    conversationId = await startChat(page, 'First')
    await page.context().setOffline(true)
    await page.getByRole('textbox', { name: 'Message' }).fill('Second')
    await page.keyboard.press('Enter')
    await page.getByText('Not sent. No connection.').waitFor()
    await page.context().setOffline(false)
  })

  it('is sent on Retry', async () => {
    await page.getByRole('button', { name: 'Retry' }).click()
    await waitForTexts(page, 2)

    expect(await listMessageTexts(conversationId)).toEqual(['First', 'Second'])
  })

  it('returns to the composer after a reload', async () => {
    await page.reload()

    expect(await page.getByRole('textbox', { name: 'Message' }).inputValue()).toBe('Second')
  })
})

it('offers a new chat when a link no longer works', async () => {
  await openChatPage('#expired')
  await page.getByRole('button', { name: 'Start chat' }).waitFor()

  expect(await page.getByRole('alert').textContent()).toBe(
    'This conversation is no longer available. You can start a new one.',
  )
})
