import { screen, waitFor } from '@testing-library/react-native'
import { File } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { unzipSync } from 'fflate'

import { readStoredRecord } from '@dev/client/database'
import { waitUntil } from '@dev/waitUntil'
import { businessCollection } from '@domain/core/tenancy/business'
import { createTestAgent, createTestBusiness } from '../support/builders'
import { openSection, pressAlertButton, pressControl } from '../support/interactions'
import { receiveMail, runOwnerCommand, SUPPORT_ADDRESS } from '../support/mail'
import { createTestMember } from '../support/members'
import { createTestOrder, readOrder } from '../support/orders'
import { mockFileTransfers } from '../support/phoneFiles'
import { launchIntoBusiness } from '../support/TestPhone'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const CUSTOMER = { name: 'Ana Lima', email: 'ana@example.com' }

let business
let member
let orderId

beforeEach(async () => {
  business = await createTestBusiness()
  member = await createTestMember(business, CUSTOMER)
  orderId = await createTestOrder(business, { customer: CUSTOMER })
  await receiveMail(business, {
    to: SUPPORT_ADDRESS,
    attachments: [{ filename: 'note.txt', content: 'Text' }],
  })
})

async function openMember() {
  const phone = await launchIntoBusiness(business.owner)
  await openSection('Members')
  await pressControl('Ana Lima')
  return phone
}

function listKeysWithCustomer({ storage }) {
  return [...storage.entries]
    .filter(([, text]) => /Ana Lima|ana@example|broken/i.test(text))
    .map(([key]) => key)
}

it('erases a member after saying that issued invoices stay', async () => {
  const phone = await openMember()

  await pressControl('Erase personal data')
  const { message } = await pressAlertButton('Erase')

  await waitUntil(async () => (await readOrder(orderId)).isAnonymous)
  await waitFor(() => expect(listKeysWithCustomer(phone)).toEqual([]))
  expect(message).toContain('Issued invoices stay')
  expect(await screen.findByText('No members yet')).toBeOnTheScreen()
})

it('removes the copies on a colleague’s phone that was offline', async () => {
  const agent = await createTestAgent(business)
  const phone = await launchIntoBusiness(agent)
  await openSection('Support', 'Tickets')
  await pressControl('Ticket #1: Broken mug')
  await waitFor(() => expect(listKeysWithCustomer(phone).join()).toContain('ticketMessages'))
  await phone.goOffline()
  const draft = JSON.stringify({ formatVersion: 2, values: CUSTOMER })
  await phone.storage.setItem(
    `tilldesk/${agent.id}/drafts/${business.id}/member/${member.id}`,
    draft,
  )
  await phone.restart()
  await runOwnerCommand(business, 'eraseMember', { memberId: member.id })
  await waitUntil(
    async () => (await readStoredRecord(businessCollection, business.id)).erasureCount,
  )

  await phone.goOnline()

  await waitFor(() => expect(listKeysWithCustomer(phone)).toEqual([]))
  await openSection('Sales', 'Orders')
  expect(await screen.findByRole('button', { name: /#1001/ })).toBeOnTheScreen()
})

it('shares a member’s records and attachments as a ZIP file', async () => {
  mockFileTransfers()
  await openMember()

  await pressControl('Export personal data')

  await waitFor(() => expect(shareAsync).toHaveBeenCalled())
  const paths = Object.keys(unzipSync(await new File(shareAsync.mock.lastCall[0]).bytes()))
  expect([...new Set(paths.map((path) => path.split('/')[0]))]).toEqual([
    'member.json',
    'orders',
    'tickets',
    'activities',
    'attachments',
  ])
})

it('merges the open member into another one', async () => {
  await createTestMember(business, { name: 'Ana Ortega', email: 'ortega@example.com' })
  await openMember()

  await pressControl('Merge with another member')
  await pressControl('Other member')
  await pressControl('Ana Ortega')
  await pressControl('Ana Ortega', 'radio')
  await pressControl('Merge')
  await pressAlertButton('Merge')

  expect(await screen.findByLabelText('Remove ana@example.com')).toBeOnTheScreen()
  expect(await screen.findByText('Order #1001 for $25.00')).toBeOnTheScreen()
})
