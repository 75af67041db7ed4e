import { STAND_IN_ORIGIN } from '@dev/addresses'
import { buildInvoice, buildLines } from '@test/support/invoices'
import { requireNatively } from '@test/support/requireNatively'
import { buildInvoiceDocument } from './invoiceDocument'
import { loadPdfmake, renderInvoicePdf } from './renderInvoicePdf'

jest.mock('pdfmake', () => requireNatively('pdfmake'))

const BUSINESS = { currency: 'USD' }

function serializeContent(overrides, currency = 'USD') {
  const invoice = buildInvoice(overrides)
  return JSON.stringify(buildInvoiceDocument(invoice, invoice.seller, currency).content)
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

it.each([
  [2, 1],
  [60, 3],
])('lays %d lines out on %d page(s)', async (lineCount, expectedPageCount) => {
  const { content } = await renderInvoicePdf(
    buildInvoice({ lines: buildLines(lineCount) }),
    BUSINESS,
  )
  expect(content.toString('latin1').match(/\/Type \/Page\n/g)).toHaveLength(expectedPageCount)
})

it('renders the same bytes after the invoice has become overdue', async () => {
  const invoice = buildInvoice()
  const sentPdf = await renderInvoicePdf(invoice, BUSINESS)
  const overduePdf = await renderInvoicePdf({ ...invoice, status: 'overdue' }, BUSINESS)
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
