import { screen } from '@testing-library/react-native'
import { runCommand } from '@dev/client/callables'
import { readStoredRecord } from '@dev/client/database'
import { waitUntil } from '@dev/waitUntil'
import { memberCollection } from '@domain/members/records'
import { createTestBusiness, createTestEmail } from '../support/builders'
import { fillField, openSection, pressAlertButton, pressControl } from '../support/interactions'
import {
  createTestInvoice,
  readInvoice,
  runInvoiceCommand,
  waitForInvoice,
} from '../support/invoices'
import { fillInvoiceLine, launchIntoInvoice } from '../support/invoiceScreens'
import { listCaughtMail, waitForMail } from '../support/mailCatcher'
import { createTestMember } from '../support/members'

const COLLEAGUE_LINES = [{ name: 'Vase', qty: 1, unitPrice: 83_250 }]

let business
let member
let invoiceId
let phone

async function sendInvoice() {
  await pressControl('Send invoice')
  await pressAlertButton('Send')
}

function updateElsewhere(changes) {
  return runInvoiceCommand(business, 'updateInvoice', invoiceId, { changes })
}

async function openMemberEditor() {
  await pressControl('Maria Member')
  await pressControl('Edit member')
}

beforeEach(async () => {
  business = await createTestBusiness()
  member = await createTestMember(business, { phone: '+12025550143', tags: ['Trade', 'VIP'] })
  invoiceId = await createTestInvoice(business, { memberId: member.id })
  phone = await launchIntoInvoice(business.owner)
})

it('mails a draft that changed after it was sent offline only on Send anyway', async () => {
  await phone.goOffline()
  await sendInvoice()
  await updateElsewhere({ lines: COLLEAGUE_LINES })
  await phone.goOnline()
  await screen.findByText('What changed')
  expect((await readInvoice(invoiceId)).status).toBe('draft')

  await pressControl(/^Send anyway/)

  expect((await waitForMail(member.email)).text).toContain('$999.00')
})

it('mails nothing for an invoice that was sent and then voided offline', async () => {
  await phone.goOffline()
  await sendInvoice()
  await pressControl('Void invoice')
  await pressAlertButton('Void')

  await phone.goOnline()

  expect((await waitForInvoice(invoiceId, ({ status }) => status === 'void')).delivery).toBeNull()
  expect(await listCaughtMail(member.email)).toEqual([])
})

it('holds an invoice whose address correction was refused', async () => {
  await openMemberEditor()
  await phone.goOffline()
  const { email } = await createTestMember(business, { name: 'Other Member' })
  await fillField('Email', email)
  await pressControl('Save')
  await pressControl('Back')
  await sendInvoice()
  await phone.goOnline()
  await screen.findAllByText(`Other Member already has the address ${email}.`)
  expect((await readInvoice(invoiceId)).status).toBe('draft')

  await pressControl('Maria Member')
  await pressControl(/^Discard/)
  await pressAlertButton('Discard')
  await pressControl('Back')

  await screen.findByText('Goes to')
  expect((await readInvoice(invoiceId)).status).toBe('draft')
})

it('attaches an invoice for a member that was added offline to the one that exists', async () => {
  const email = createTestEmail()
  await phone.goOffline()
  await createTestMember(business, { name: 'Nora Existing', email })
  await pressControl('Back')
  await openSection('Members')
  await pressControl('New member')
  await fillField('Name', 'Nora New')
  await fillField('Email', email)
  await pressControl('Save')
  await openSection('Sales', 'Invoices')
  await pressControl('New invoice')
  await pressControl('Member')
  await pressControl('Nora New')
  await fillInvoiceLine(1, 'Vase', '2', '40')
  await fillField('Tax (%)', '10')
  await pressControl('Save')
  await sendInvoice()

  await phone.goOnline()

  expect((await waitForMail(email)).text).toMatch(
    /^Hello Nora Existing,\s+Attached is invoice INV-0002 for \$88\.00/,
  )
})

it('keeps a colleague’s lines when an open form saves another field', async () => {
  await pressControl('Edit invoice')
  await updateElsewhere({ lines: COLLEAGUE_LINES })

  await fillField('Notes', 'PO 4471')
  await pressControl('Save')

  expect((await waitForInvoice(invoiceId, ({ notes }) => notes !== '')).lines).toEqual(
    COLLEAGUE_LINES,
  )
})

it('shows a colleague’s lines instead of overwriting them from an open form', async () => {
  await pressControl('Edit invoice')
  await updateElsewhere({ lines: COLLEAGUE_LINES })

  await fillField('Line 1 quantity', '3')
  await pressControl('Save')

  expect(await screen.findByText('1 × Vase at $832.50')).toBeOnTheScreen()
})

it('saves the refused edit of an invoice that was sent meanwhile as a new draft', async () => {
  await phone.goOffline()
  await pressControl('Edit invoice')
  await fillField('Line 1 quantity', '3')
  await pressControl('Save')
  await runInvoiceCommand(business, 'markInvoiceSent', invoiceId)
  await phone.goOnline()
  await screen.findByRole('button', { name: 'Mark as paid' })

  await pressControl(/^Edit/)
  await pressControl('Save')

  await screen.findByRole('heading', { name: 'INV-0002' })
  expect(screen.getByLabelText('Total: $42.00')).toBeOnTheScreen()
})

it('keeps a colleague’s edit of a member when an open form saves another field', async () => {
  const changes = { phone: '+12025550199', tags: ['Retail'] }
  await openMemberEditor()
  await runCommand(business.owner, business.id, 'updateMember', { memberId: member.id, changes })

  await fillField('Company', 'Quay Hotels')
  await pressControl('Save')

  await waitUntil(async () => (await readStoredRecord(memberCollection, member.id)).company)
  expect(await readStoredRecord(memberCollection, member.id)).toMatchObject(changes)
})
