import { sendMail } from '@functions/mail/sendMail'
import { createIsolatedShop, setUpLoopbackServer } from '../support/isolatedShop'
import { startTestMailbox } from '../support/testMailbox'

const SES_ID = '0102018c3e5f7a1b-1b2c3d4e-5f60-4a7b-8c9d-0e1f2a3b4c5d-000000'

const server = setUpLoopbackServer()
let mailbox
let shop

afterEach(() => mailbox.close())

async function connectServer(smtpOptions, changes) {
  mailbox = await startTestMailbox({ smtpOptions })
  shop = await createIsolatedShop(server)
  await shop.runCommand('saveConnection', { ...mailbox.smtpSettings, ...changes })
}

/** The smtp-server option that refuses at `step`, such as `onRcptTo`. */
function createRefusal(step, responseCode, text) {
  const error = Object.assign(new Error(text), { responseCode })
  if (step !== 'onData') return { [step]: (_, __, done) => done(error) }
  return { onData: (stream, _, done) => stream.resume().on('end', () => done(error)) }
}

function sendTestMail() {
  const mail = { from: 'support@shop.example', to: ['ana@example.com'], subject: 'Hi', text: 'Hi' }
  return sendMail({ server, businessId: shop.id }, { ...mail, headers: { 'Message-ID': '<a@b>' } })
}

it.each(['onMailFrom', 'onRcptTo', 'onData'])(
  'fails the test of a server that demands a sign-in at %s',
  async (step) => {
    const refusal = createRefusal(step, 530, 'Authentication Required')
    await connectServer({ authOptional: true, ...refusal }, { username: '', password: '' })

    await expect(shop.runAction('testConnection', { kind: 'smtp' })).rejects.toThrow(
      'needs a secure sign-in. The server said: “Authentication Required”',
    )
    expect((await shop.readConnection('smtp')).lastSuccessAt).toBeNull()
  },
)

it('sends the test message to the owner', async () => {
  await connectServer()

  expect(await shop.runAction('testConnection', { kind: 'smtp' })).toEqual({
    message: 'Connected to 127.0.0.1. A test message was sent to owner@example.com.',
  })
})

it('greets with the sender’s domain', async () => {
  const onMailFrom = jest.fn((_, __, done) => done())
  await connectServer({ onMailFrom })

  await sendTestMail()

  expect(onMailFrom.mock.lastCall[1].hostNameAppearsAs).toBe('shop.example')
})

it('learns the Message-ID that Amazon SES assigns', async () => {
  const onData = (stream, _, done) => stream.resume().on('end', () => done(null, `Ok ${SES_ID}`))
  // The test's host policy resolves this name to the stand-in.
  await connectServer({ onData }, { host: 'email-smtp.eu-west-1.amazonaws.com' })

  expect((await sendTestMail()).providerMessageId).toBe(`<${SES_ID}@eu-west-1.amazonses.com>`)
})

it.each([
  ['5.7.1 Relay access denied', ['Mail cannot be sent']],
  ['5.1.1 No such user', []],
])('after "%s" reports the connection failures %j', async (reply, expectedTitles) => {
  await connectServer(createRefusal('onRcptTo', 550, reply))

  await expect(sendTestMail()).rejects.toThrow('refused ana@example.com')

  expect((await shop.listRecords('failures')).map(({ title }) => title)).toEqual(expectedTitles)
})

it('deletes the file of a sent copy once it is in the mailbox', async () => {
  await connectServer()
  await shop.runCommand('saveConnection', mailbox.imapSettings)
  await sendTestMail()
  expect(server.attachmentStore.files.size).toBe(1)

  await shop.runJobs('saveSentCopy')
  await shop.runJobs('deleteFiles')

  expect(server.attachmentStore.files.size).toBe(0)
})
