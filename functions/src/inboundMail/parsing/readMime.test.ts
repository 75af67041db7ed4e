import {
  buildMultipartMail,
  buildTnef,
  buildTnefPart,
  buildTnefProperty,
  buildTypedMail,
  joinMimeParts,
} from '@test/support/rawMail'
import { readMime } from './readMime'

const TEXT_PART = 'Content-Type: text/plain\n\nCancel my order'
const FILE_PART = 'Content-Type: application/pdf; name=order.pdf\n\nPDF'
const FILE_ATTRIBUTES = [
  [0x9002, 'start'],
  [0x8010, 'ORDER~1.PDF\0'],
  [0x800f, 'PDF'],
]

function readHtmlMail(html) {
  return readMime(buildTypedMail('text/html', html))
}

it.each([
  ['an empty Content-Type', buildMultipartMail(['Content-Type:\n\nCancel my order'])],
  ['an invalid Content-Type', buildTypedMail('text', 'Cancel my order')],
  ['lines that end in CR', Buffer.from('From: ana@example.com\r\rCancel my order')],
  ['a blank first line', Buffer.from('\ufeff\nFrom: ana@example.com\n\nCancel my order')],
  [
    'a preamble',
    buildTypedMail('multipart/mixed; boundary=a', `MIME\n${joinMimeParts('a', [TEXT_PART])}`),
  ],
])('reads a mail with %s', async (_, source) => {
  expect(await readMime(source)).toMatchObject({ text: 'Cancel my order', isDamaged: false })
})

it('keeps a named part with an empty Content-Type as a file', async () => {
  const part = 'Content-Type:\nContent-Disposition: attachment; filename=scan\n\nScan'

  expect((await readMime(buildMultipartMail([TEXT_PART, part]))).files).toMatchObject([
    { fileName: 'scan', mime: 'application/octet-stream' },
  ])
})

it.each([
  [
    'is wrong',
    buildTypedMail('multipart/mixed; boundary=a', joinMimeParts('b', [TEXT_PART, FILE_PART])),
  ],
  [
    'is not declared',
    buildTypedMail('multipart/mixed', joinMimeParts('b', [TEXT_PART, FILE_PART])),
  ],
  [
    'is wrong in an inner part',
    buildMultipartMail([
      `Content-Type: multipart/alternative; boundary=a\n\n${joinMimeParts('b', [TEXT_PART])}`,
      FILE_PART,
    ]),
  ],
  [
    'is wrong above the first part',
    buildTypedMail(
      'multipart/mixed; boundary=a',
      `--b\n${TEXT_PART}\n${joinMimeParts('a', [FILE_PART])}`,
    ),
  ],
])('recovers the parts if the boundary %s', async (_, source) => {
  expect(await readMime(source)).toMatchObject({
    text: expect.stringMatching(/^Cancel my order/),
    files: [{ fileName: 'order.pdf' }],
    isDamaged: true,
  })
})

it('reads a multipart without parts as text', async () => {
  const source = buildTypedMail('multipart/mixed; boundary=a', 'Cancel my order')

  expect(await readMime(source)).toMatchObject({ text: 'Cancel my order', isDamaged: true })
})

it('reads only the headers of a mail with too many parts', async () => {
  expect(await readMime(buildMultipartMail(Array(1001).fill(TEXT_PART)))).toMatchObject({
    parsedMail: { subject: 'Order' },
    isDamaged: true,
  })
})

it('reports text in an undeclared charset as damaged', async () => {
  const source = Buffer.from('Subject: Hi\n\n\xcf\xf0\xe8\xe2\xe5\xf2', 'latin1')

  expect((await readMime(source)).isDamaged).toBe(true)
})

it('reads an HTML part above a text footer', async () => {
  const source = buildMultipartMail(['Content-Type: text/html\n\n<p>Hello</p>', TEXT_PART])

  expect((await readMime(source)).text).toBe('Hello\n\nCancel my order')
})

it('keeps an HTML reply above a quoted document', async () => {
  const quote = '<html><head><title>Order</title></head><body>It has shipped</body></html>'

  expect((await readHtmlMail(`Cancel it${quote}`)).text).toBe('Cancel it\n\nIt has shipped')
})

it('keeps every line below 250 unclosed tags', async () => {
  const lines = Array.from({ length: 250 }, (_, index) => `Line ${index + 1}`)

  const { text } = await readHtmlMail(lines.map((line) => `<font size=2>${line}<br>`).join(''))

  expect(text).toBe(lines.join('\n'))
})

it('keeps the blocks, links and entities of deeply nested HTML, without its styles', async () => {
  const content =
    '<style>p {}</style>Tea &amp; <b>mugs</b><p>1 < 2 <a href="https://a.example">Go</a>'

  expect((await readHtmlMail('<div>'.repeat(20_000) + content)).text).toBe(
    'Tea & mugs\n1 < 2 Go [https://a.example]',
  )
})

it('prefixes deeply nested quotes with two levels', async () => {
  expect((await readHtmlMail(`${'<blockquote>'.repeat(190)}One<br>Two`)).text).toBe(
    '> > One\n> > Two',
  )
})

describe('winmail.dat', () => {
  function readTnefMail(attributes, textParts = [TEXT_PART]) {
    return readMime(buildMultipartMail([...textParts, buildTnefPart(buildTnef(attributes))]))
  }

  it('is replaced by its files, under their long names', async () => {
    const longName = [0x9005, buildTnefProperty(0x3707, 'Købsordre 12.pdf')]

    expect((await readTnefMail([...FILE_ATTRIBUTES, longName])).files).toMatchObject([
      { fileName: 'Købsordre 12.pdf', mime: 'application/pdf', content: Buffer.from('PDF') },
    ])
  })

  it('gives the text of a mail that has no other, in its code page', async () => {
    const attributes = [
      [0x9007, '\xe3\x04\0\0'],
      [0x800c, '\xc4\xe0\0'],
    ]

    expect((await readTnefMail(attributes, [])).text).toBe('Да')
  })

  it('counts as damaged if its only text is RTF', async () => {
    const rtfBody = [0x9003, buildTnefProperty(0x1009, 'LZFu')]

    expect((await readTnefMail([rtfBody], [])).isDamaged).toBe(true)
  })

  it('keeps the files above a cut', async () => {
    const tnef = buildTnef([...FILE_ATTRIBUTES, ...FILE_ATTRIBUTES]).subarray(0, -4)

    expect(await readMime(buildMultipartMail([buildTnefPart(tnef)]))).toMatchObject({
      files: [{ fileName: 'ORDER~1.PDF' }],
      isDamaged: true,
    })
  })
})
