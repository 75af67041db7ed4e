import fc from 'fast-check'
import { mailMessageSchema } from '@domain/mail/records'
import { buildBounce, SUPPORT_ADDRESS } from '@test/support/mail'
import {
  buildMultipartMail,
  buildTnef,
  buildTnefPart,
  buildTnefProperty,
  buildTypedMail,
  FORWARD_TEXT,
} from '@test/support/rawMail'
import { identifySender } from './identifySender'
import { convertHtmlToText } from './parsing/convertHtmlToText'
import { extractReplyText } from './parsing/extractReplyText'
import { parseMail } from './parsing/parseMail'
import { parseTnef } from './parsing/parseTnef'
import { prepareMessage } from './prepareMessage'

const OPTIONS = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 300),
}
const OWN_ADDRESSES = { senderAddresses: [SUPPORT_ADDRESS], staffAddresses: ['ana@example.com'] }
const RECORD_FIELDS = { id: 'message', businessId: 'shop', createdAt: 1, updatedAt: 1 }

const TNEF = buildTnef([
  [0x9007, '\xe4\x04\0\0'],
  [0x9003, buildTnefProperty(0x1013, '<p>Hello</p>')],
  [0x9002, 'start'],
  [0x800f, 'PDF'],
  [0x9005, buildTnefProperty(0x3707, 'order.pdf')],
])
const SOURCES = [
  buildTypedMail('text/plain; charset=utf-16le; format=flowed', 'Hello'),
  buildTypedMail('text/plain', FORWARD_TEXT),
  buildTypedMail('text/html', '<p>Hi<img src="cid:a"><blockquote><ol start=2><li>Red?'),
  buildMultipartMail(['Content-Type: text/plain\n\nHi', buildTnefPart(TNEF)]),
  buildMultipartMail(['Content-Type: message/rfc822\n\nFrom: bob@example.com\n\nHi']),
  Buffer.from(buildBounce({ recipient: 'bob@example.com', returnedHeaders: 'Message-ID: <1@a>' })),
]
const FRAGMENTS = [
  ...[
    '',
    '\n',
    '\n\n',
    '\r',
    '\0',
    ':',
    ';',
    '"',
    '<',
    '>',
    '@',
    '\xff\xff\xff\xff',
    '\xed\xa0\xbd',
  ],
  ...['\nContent-Type:\n', '\nContent-ID:\n', '\nFrom:', '\nReply-To:', '\nX-Original-Sender:'],
  ...['\nContent-Type: multipart/mixed\n', '\nContent-Transfer-Encoding: base64\n', '\n--outer\n'],
  ...['\nContent-Disposition: inline\n', '=?utf-16be?B?2D0=?=', '=?x?Q?=?=', '&#xD83D;', '<!--'],
]

/** Replaces up to six short ranges of one of `sources` with `FRAGMENTS`. */
function createMutations(sources) {
  const edit = fc.tuple(fc.noBias(fc.nat()), fc.nat(20), fc.constantFrom(...FRAGMENTS))
  return fc
    .tuple(fc.constantFrom(...sources), fc.array(edit, { minLength: 1, maxLength: 6 }))
    .map(([source, edits]) =>
      Buffer.from(edits.reduce(applyEdit, source.toString('latin1')), 'latin1'),
    )
}

function applyEdit(text, [offset, deleteCount, fragment]) {
  const index = offset % (text.length + 1)
  return text.slice(0, index) + fragment + text.slice(index + deleteCount)
}

it('turns any mutated mail into a valid message', async () => {
  const property = fc.asyncProperty(createMutations(SOURCES), async (source) => {
    const mail = await identifySender(await parseMail(source), OWN_ADDRESSES)
    const { fields, files } = await prepareMessage(mail, 'message', source, {})
    mailMessageSchema.parse({ ...fields, ...RECORD_FIELDS })
    return files.every(({ fileName, mime }) => fileName.length > 0 && mime.length > 0)
  })

  await expect(fc.assert(property, OPTIONS)).resolves.toBeUndefined()
})

it('unpacks no more bytes than a mutated winmail.dat holds', async () => {
  const property = fc.asyncProperty(createMutations([TNEF]), async (tnef) => {
    const { files } = await parseTnef(tnef, true)
    return Buffer.concat(files.map(({ content }) => content)).length <= tnef.length
  })

  await expect(fc.assert(property, OPTIONS)).resolves.toBeUndefined()
})

it('keeps every word of HTML with any nesting', async () => {
  const tags = 'a blockquote body div font head html li ol p pre svg table td tr ul'.split(' ')
  const tagRun = fc
    .tuple(fc.constantFrom('<', '</'), fc.constantFrom(...tags), fc.constantFrom(1, 1, 2, 200))
    .map(([opening, name, count]) => `${opening}${name}>`.repeat(count))
  const property = fc.asyncProperty(fc.array(tagRun, { maxLength: 12 }), async (runs) => {
    const text = await convertHtmlToText(runs.map((run, index) => `${run}word${index}.`).join(''))
    return runs.every((_, index) => text.includes(`word${index}.`))
  })

  await expect(fc.assert(property, OPTIONS)).resolves.toBeUndefined()
})

it('never hides an unquoted sentence among quotes, greetings and signatures', () => {
  const lines = fc.array(
    fc.constantFrom(
      ...['', '> Red?', '>', '-- ', '________', 'Cheers,', 'Sent from my phone', 'From: Ana'],
      ...['On 4 Jan 2027 at 10:00, Shop wrote:', 'hello@shop.example> wrote:', 'Subject: Size'],
    ),
  )
  const property = fc.property(lines, lines, (above, below) => {
    const text = [...above, 'Cancel my order', ...below].join('\n')
    return extractReplyText(text, { subject: 'Re: Hi', references: [] }).includes('Cancel my order')
  })

  expect(() => fc.assert(property, OPTIONS)).not.toThrow()
})
