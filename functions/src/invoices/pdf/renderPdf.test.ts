import { STAND_IN_ORIGIN } from '@dev/addresses'
import { buildInvoice, buildLines } from '@test/support/invoices'
import { requireNatively } from '@test/support/requireNatively'
import { getDocumentContent } from './documentContent'
import { buildDocumentDefinition } from './documentLayout'
import { loadPdfmake, renderPdf } from './renderPdf'

jest.mock('pdfmake', () => requireNatively('pdfmake'))
jest.mock('fontkit', () => requireNatively('fontkit'))

const TWO_RATE_LINES = [
  { name: 'Mug', qty: 2, unitPrice: 1000 },
  { name: 'Book', qty: 1, unitPrice: 500, taxPercent: 7 },
]

function serializeContent(overrides, currency = 'USD', creditNote = undefined) {
  const source = { business: { currency }, invoice: buildInvoice(overrides), creditNote }
  const definition = buildDocumentDefinition(getDocumentContent(source), (text) => [{ text }])
  return JSON.stringify(definition.content)
}

/** The texts from the subtotal to the end of the document. */
function listClosingTexts(serializedContent) {
  const texts = [...serializedContent.matchAll(/"text":"([^"]*)"/g)].map(([, text]) => text)
  return texts.slice(texts.indexOf('Subtotal')).join(' | ')
}

function renderInvoicePdf(invoice) {
  return renderPdf(getDocumentContent({ business: { currency: 'USD' }, invoice }))
}

it.each(['Fern & Clay LLC', '48 Kiln Street', 'Tax ID: DE123456789', 'IBAN DE89'])(
  'prints the seller’s %s',
  (expectedText) => {
    const seller = {
      legalName: 'Fern & Clay LLC',
      address: '48 Kiln Street',
      taxId: 'DE123456789',
      paymentInstructions: 'IBAN DE89',
      email: '',
    }
    expect(serializeContent({ seller })).toContain(expectedText)
  },
)

it('prints no label for a detail that the seller left out', () => {
  expect(serializeContent({})).not.toMatch(/Tax ID|Payment instructions|Notes/)
})

it.each([
  ['USD', 'USD 30.00'],
  ['JPY', 'JPY 3,000'],
  ['KWD', 'KWD 3.000'],
])('prints a total of 3000 minor units of %s as %s', (currency, expectedText) => {
  expect(serializeContent({}, currency)).toContain(`"${expectedText}"`)
})

it.each([
  ['draft', 'DRAFT'],
  ['paid', 'PAID'],
  ['void', 'VOID'],
])('stamps a %s invoice with %s', (status, expectedText) => {
  expect(serializeContent({ status })).toContain(expectedText)
})

it('lists the tax by rate, each payment and the amount due', () => {
  const payments = [{ id: 'deposit', amount: 1000, date: '2026-12-20' }]

  expect(listClosingTexts(serializeContent({ lines: TWO_RATE_LINES, payments }))).toBe(
    'Subtotal | 25.00 | Tax (7%) on 5.00 | 0.35 | Tax (20%) on 20.00 | 4.00 | Total | USD 29.35 | Paid Dec 20, 2026 | -10.00 | Amount due | USD 19.35',
  )
})

it('prints the payments of a void invoice as owed to the customer', () => {
  const payments = [{ id: 'deposit', amount: 1000, date: '2026-12-20' }]

  expect(listClosingTexts(serializeContent({ status: 'void', payments }))).toContain(
    'Amount due | USD 0.00 | Owed to you | USD 10.00',
  )
})

it('prints a repayment, after which nothing is owed', () => {
  const payments = [
    { id: 'deposit', amount: 1000, date: '2026-12-20' },
    { id: 'repayment', amount: -1000, date: '2026-12-22' },
  ]

  expect(listClosingTexts(serializeContent({ status: 'void', payments }))).toMatch(
    /Paid back Dec 22, 2026 \| 10\.00 \| Amount due \| USD 0\.00$/,
  )
})

it('prints a credit note’s own amounts and its reason', () => {
  const creditNote = {
    number: 'CN-0001',
    issueDate: '2027-01-05',
    lines: [TWO_RATE_LINES[1]],
    taxGroups: [{ taxPercent: 7, subtotal: 500, tax: 35 }],
    total: 535,
    reason: 'Torn cover',
  }

  expect(listClosingTexts(serializeContent({ lines: TWO_RATE_LINES }, 'USD', creditNote))).toBe(
    'Subtotal | 5.00 | Tax (7%) | 0.35 | Total credited | USD 5.35 | Reason | Torn cover',
  )
})

it.each([
  ['Chloé Παπαδοπούλου Щербакова', []],
  ['王小明', ['SC']],
  ['さくら商店', ['JP']],
  ['김민준', ['KR']],
  ['さくら 贸易', ['JP', 'SC']],
])('embeds for the name %s the Noto fonts %j', async (customerName, expectedFonts) => {
  const { content } = await renderInvoicePdf(buildInvoice({ customerName }))

  const fonts = [...content.toString('latin1').matchAll(/NotoSans(\w\w)/g)].map(([, font]) => font)
  expect([...new Set(fonts)].sort()).toEqual(expectedFonts)
})

it.each([
  [2, 1],
  [60, 3],
])('lays %d lines out on %d page(s)', async (lineCount, expectedPageCount) => {
  const { content } = await renderInvoicePdf(buildInvoice({ lines: buildLines(lineCount) }))
  expect(content.toString('latin1').match(/\/Type \/Page\n/g)).toHaveLength(expectedPageCount)
})

it('renders the same bytes after the invoice has become overdue', async () => {
  const invoice = buildInvoice()
  const sentPdf = await renderInvoicePdf(invoice)
  const overduePdf = await renderInvoicePdf({ ...invoice, status: 'overdue' })
  expect(overduePdf.content.equals(sentPdf.content)).toBe(true)
})

it('refuses a document that names a local file', async () => {
  const pdf = (await loadPdfmake()).createPdf({ content: { image: 'assets/logo.png' } })
  await expect(pdf.getBuffer()).rejects.toThrow('Access to local file denied')
})

it('refuses a document that names a URL', async () => {
  const images = { logo: `${STAND_IN_ORIGIN}/logo.png` }
  const pdf = (await loadPdfmake()).createPdf({ content: { image: 'logo' }, images })
  await expect(pdf.getBuffer()).rejects.toThrow('Access to URL denied')
})
