import { screen, waitFor } from '@testing-library/react-native'
import { updateStoredRecord } from '@dev/client/database'
import { invoiceCollection } from '@domain/invoices/records'
import { shareFile } from '@/services/shareFile'
import { createTestAgent, createTestBusiness } from '../support/builders'
import { pressAlertButton, fillField, pressControl } from '../support/interactions'
import { createTestInvoice, readInvoice, waitForInvoice } from '../support/invoices'
import { launchIntoInvoice } from '../support/invoiceScreens'

jest.mock('@/services/shareFile', () => ({ shareFile: jest.fn() }))

let business

beforeEach(async () => {
  business = await createTestBusiness()
})

it('shows an invoice that was sent offline as sending, and then as sent', async () => {
  await createTestInvoice(business)
  const phone = await launchIntoInvoice(business.owner)
  await phone.goOffline()

  await pressControl('Send invoice')
  await pressAlertButton('Send')
  await screen.findByText(/^Sending to customer-/)
  await phone.goOnline()

  expect(await screen.findByText(/^Invoice sent to customer-/)).toBeOnTheScreen()
})

it('asks before sending a draft that is already past due', async () => {
  await createTestInvoice(business, { dueDate: '2020-01-31' })
  await launchIntoInvoice(business.owner)

  await pressControl('Send invoice')

  expect((await pressAlertButton('Cancel')).title).toBe('This invoice is already past due')
})

it('shows why a mail failed, and sends it on Retry', async () => {
  const invoiceId = await createTestInvoice(business, { status: 'sent' })
  const failure = { status: 'failed', recipient: 'typo@example.com', error: 'No such mailbox.' }
  await updateStoredRecord(invoiceCollection, invoiceId, {
    delivery: { kind: 'invoice', date: '2027-01-01', ...failure },
  })
  await launchIntoInvoice(business.owner)
  await screen.findByText(
    /^Invoice not sent to typo@example.com. No such mailbox. Retry sends it to customer-/,
  )

  await pressControl('Retry')

  expect(await screen.findByText(/^Invoice sent to customer-/)).toBeOnTheScreen()
})

it('offers no edit, void or delete once an overdue invoice is marked as paid', async () => {
  const invoiceId = await createTestInvoice(business, { status: 'sent', dueDate: '2020-01-01' })
  await launchIntoInvoice(business.owner)

  await pressControl('Mark as paid')
  await pressControl('Save')

  await waitForInvoice(invoiceId, ({ status }) => status === 'paid')
  expect(screen.queryAllByRole('button', { name: /^(Edit|Void|Delete) invoice$/ })).toEqual([])
})

it('lets an agent void an invoice, but not delete it', async () => {
  const invoiceId = await createTestInvoice(business)
  await launchIntoInvoice(await createTestAgent(business))

  await pressControl('Void invoice')
  await pressAlertButton('Void')

  await waitForInvoice(invoiceId, ({ status }) => status === 'void')
  expect(screen.queryByRole('button', { name: 'Delete invoice' })).toBeNull()
})

it('lets the owner delete an invoice', async () => {
  const invoiceId = await createTestInvoice(business)
  await launchIntoInvoice(business.owner)

  await pressControl('Delete invoice')
  await pressAlertButton('Delete')

  expect(await screen.findByText('No invoices yet')).toBeOnTheScreen()
  await waitFor(async () => expect(await readInvoice(invoiceId)).toBeUndefined())
})

it('shares the PDF from the server', async () => {
  await createTestInvoice(business, { status: 'sent' })
  await launchIntoInvoice(business.owner)

  await pressControl('Share PDF')

  await waitFor(() => expect(shareFile).toHaveBeenCalled())
  const [{ fileName, content, encoding }] = shareFile.mock.lastCall
  expect(fileName).toBe('INV-0001.pdf')
  expect(Buffer.from(content, encoding).toString('latin1', 0, 5)).toBe('%PDF-')
})

it('issues an invoice with the seller details that were saved just before, offline', async () => {
  const invoiceId = await createTestInvoice(business)
  const phone = await launchIntoInvoice(business.owner)
  await phone.goOffline()

  await pressControl('Edit your details')
  await fillField('Tax ID', 'DE123456789')
  await pressControl('Save')
  await pressControl('Mark as sent')
  await pressAlertButton('Mark as sent')
  await phone.goOnline()

  const { seller } = await waitForInvoice(invoiceId, ({ status }) => status === 'sent')
  expect(seller).toMatchObject({ legalName: 'Test Shop', taxId: 'DE123456789' })
})
