import { callChatApi, createChatVisitor, sendVisitorMessage } from '@dev/client/chatPage'
import { listStoredRecords } from '@dev/client/database'
import { conversationCollection } from '@domain/chat/records'
import { createTestBusiness } from '../support/builders'
import { receiveChatMessage } from '../support/chat'
import { createTestMember } from '../support/members'

const GUEST = { name: 'Vera Visitor', email: 'vera@example.com' }

let business
let visitor

beforeEach(async () => {
  business = await createTestBusiness()
  visitor = await createChatVisitor(business.id, GUEST)
})

async function listVisibleTexts(reader) {
  const { messages } = await (await callChatApi(reader, 'messages')).json()
  return messages.map(({ text }) => text)
}

function postFile(content, mime = 'text/plain') {
  return callChatApi(visitor, `files?id=1&fileName=note.txt&mime=${mime}`, content)
}

async function uploadAndGetResource(mime) {
  const { message } = await (await postFile(Buffer.from('<script></script>'), mime)).json()
  return `files?messageId=${message.id}&attachmentId=${message.attachments[0].id}`
}

it('shows no history to a visitor who types a customer’s address', async () => {
  await receiveChatMessage(business, 'My door code is 1234', GUEST)
  await sendVisitorMessage(visitor, 'From the first browser')
  const secondVisitor = await createChatVisitor(business.id, GUEST)
  await sendVisitorMessage(secondVisitor, 'Hello')

  expect(await listVisibleTexts(secondVisitor)).toEqual(['Hello'])
})

it('marks a typed address as unverified and links no member', async () => {
  await createTestMember(business, GUEST)
  await sendVisitorMessage(visitor, 'Hello')

  expect(
    await listStoredRecords(conversationCollection, { businessId: business.id }),
  ).toMatchObject([{ customerEmail: 'vera@example.com', isUnverified: true, memberId: null }])
})

it('refuses an altered token', async () => {
  const response = await callChatApi({ ...visitor, token: visitor.token.slice(4) }, 'messages')

  expect(response.status).toBe(401)
})

it('refuses a token of another business', async () => {
  const { id: businessId } = await createTestBusiness()

  expect((await sendVisitorMessage({ ...visitor, businessId }, 'Hello')).status).toBe(401)
})

it('stores a retried message once', async () => {
  await sendVisitorMessage(visitor, 'Hello', 'same-id')
  await sendVisitorMessage(visitor, 'Hello', 'same-id')

  expect(await listVisibleTexts(visitor)).toEqual(['Hello'])
})

it('serves an uploaded page as bytes that a browser does not run', async () => {
  const response = await callChatApi(visitor, await uploadAndGetResource('text/html'))

  expect(response.headers.get('Content-Type')).toBe('application/octet-stream')
})

it('hides a file from the visitor of another conversation', async () => {
  const resource = await uploadAndGetResource('text/plain')
  const otherVisitor = await createChatVisitor(business.id, GUEST)

  expect((await callChatApi(otherVisitor, resource)).status).toBe(404)
})

it.each([
  [10_001, 400],
  [70_000, 413],
])('responds to a text of %i characters with %i', async (length, expectedStatus) => {
  expect((await sendVisitorMessage(visitor, 'a'.repeat(length))).status).toBe(expectedStatus)
})

it('refuses a file over 20 MB', async () => {
  expect((await postFile(Buffer.alloc(20 * 1024 * 1024 + 1))).status).toBe(413)
})

it('refuses the 31st message within five minutes', async () => {
  for (let count = 0; count < 30; count++) await sendVisitorMessage(visitor, 'Hello')

  expect((await sendVisitorMessage(visitor, 'Hello')).status).toBe(429)
})

it('refuses the 11th conversation of one client within an hour', async () => {
  for (let count = 1; count < 10; count++) await createChatVisitor(business.id, GUEST)

  expect((await callChatApi(visitor, 'visitors', GUEST)).status).toBe(429)
})
