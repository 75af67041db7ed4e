import { screen, waitFor } from '@testing-library/react-native'
import { File } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { listStoredRecords } from '@dev/client/database'
import { memberCollection } from '@domain/members/records'
import { createTestBusiness } from '../support/builders'
import { openSection, pickDate, pressControl } from '../support/interactions'
import { createTestMember } from '../support/members'
import { createTestOrder } from '../support/orders'
import { mockPickedFiles } from '../support/phoneFiles'
import { launchIntoBusiness } from '../support/TestPhone'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const CSV = [
  'First Name;Last Name;E-Mail;City',
  'Ann;Park;ann@example.com;Oslo',
  'Zoë;Hart;zoe@example.com;Rome',
  'Bob;Ray;bob@example;Bern',
].join('\r\n')

let business
let phone

beforeEach(async () => {
  business = await createTestBusiness()
  await createTestMember(business, { name: 'ann@example.com', email: 'ann@example.com' })
  phone = await launchIntoBusiness(business.owner)
  await openSection('Members')
  await pressControl('Import or export')
})

describe('import', () => {
  async function chooseFile(content) {
    mockPickedFiles([{ name: 'customers.csv', content }])
    await pressControl('Import members')
    await pressControl('Choose a CSV file')
  }

  async function listMemberNames() {
    const members = await listStoredRecords(memberCollection, { businessId: business.id })
    return members.map(({ name }) => name).sort()
  }

  it('previews the columns and each row’s outcome without saving', async () => {
    await chooseFile(CSV)

    await pressControl('1 to skip', 'radio')

    expect(screen.getByLabelText('Last name: Last Name')).toBeOnTheScreen()
    expect(screen.getByText('Not imported: City')).toBeOnTheScreen()
    expect(screen.getByRole('radio', { name: '1 to add' })).toBeOnTheScreen()
    expect(screen.getByRole('radio', { name: '1 to update' })).toBeOnTheScreen()
    expect(screen.getByText('Line 4')).toBeOnTheScreen()
    expect(screen.getByText('Not a valid email address')).toBeOnTheScreen()
    expect(await listMemberNames()).toEqual(['ann@example.com'])
  })

  it('completes an import that a lost connection interrupted', async () => {
    await chooseFile(CSV)
    await screen.findByRole('radio', { name: '1 to add' })
    await phone.goOffline()
    await pressControl('Import 2 members')
    await screen.findByText('No connection. Check your network and try again.')

    await phone.goOnline()
    await pressControl('Import 2 remaining members')
    await pressControl('Show members')

    expect(await screen.findByRole('button', { name: 'Zoë Hart' })).toBeOnTheScreen()
    expect(await listMemberNames()).toEqual(['Ann Park', 'Zoë Hart'])
  })

  it('imports a column under the meaning that the owner gives it', async () => {
    await chooseFile('Kunde,Login\nZoë Hart,zoe@example.com')

    await pressControl('Change columns')
    await pressControl(/^Kunde/)
    await pressControl('Name', 'radio')
    await screen.findByText('Zoë Hart')
    await pressControl('Import 1 member')
    await screen.findByText('The import is complete.')

    expect(await listMemberNames()).toEqual(['Zoë Hart', 'ann@example.com'])
  })

  it('replaces a name only once the owner asks for it', async () => {
    await createTestMember(business, { name: 'Zoe Heart', email: 'zoe@example.com' })
    await chooseFile('Name,Email\nZoë Hart,zoe@example.com')
    await screen.findByText('This file changes nothing.')

    await pressControl('Replace existing details', 'switch')
    await pressControl('Import 1 member')
    await screen.findByText('The import is complete.')

    expect(await listMemberNames()).toEqual(['Zoë Hart', 'ann@example.com'])
  })

  it('says how to save a file that is not UTF-8', async () => {
    await chooseFile(Buffer.from(CSV, 'latin1'))

    expect(await screen.findByText(/^This file is not UTF-8 text/)).toBeOnTheScreen()
  })
})

describe('export', () => {
  beforeEach(() => {
    shareAsync.mockClear()
  })

  async function exportOrders(firstDay, lastDay) {
    await pressControl('Export members')
    await pressControl('Orders', 'radio')
    await pressControl('Choose dates', 'radio')
    await pickDate('First day', new Date(firstDay))
    await pickDate('Last day', new Date(lastDay))
    await pressControl('Export orders')
  }

  it('shares the orders of the chosen days', async () => {
    await createTestOrder(business, { number: 1, createdAt: '2025-03-10T12:00:00Z' })
    await createTestOrder(business, { number: 2, createdAt: '2025-04-10T12:00:00Z' })

    await exportOrders('2025-03-01', '2025-03-31')

    await waitFor(() => expect(shareAsync).toHaveBeenCalled())
    const file = new File(shareAsync.mock.lastCall[0])
    expect(file.name).toBe('Test Shop orders 2025-03-01 to 2025-03-31.csv')
    expect((await file.text()).match(/^#\d+/gm)).toEqual(['#1'])
  })

  it('shares no file for a period without records', async () => {
    await exportOrders('2025-03-01', '2025-03-31')

    expect(await screen.findByText('There are no orders in this period.')).toBeOnTheScreen()
    expect(shareAsync).not.toHaveBeenCalled()
  })

  it('refuses a last day before the first', async () => {
    await exportOrders('2025-03-31', '2025-03-01')

    expect(await screen.findByText('The last day cannot be before the first')).toBeOnTheScreen()
  })
})
