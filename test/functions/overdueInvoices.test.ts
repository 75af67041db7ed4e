import { runSchedule } from '@dev/backend/schedules'
import { insertStoredRecords, listStoredRecords } from '@dev/client/database'
import { invoiceCollection } from '@domain/invoices/records'
import { createTestBusiness } from '../support/builders'
import { buildInvoice, getRelativeDay } from '../support/invoices'
import { getMiddayTimeZone } from '../support/middayTimeZone'

async function createBusinessWithInvoices(timeZone, invoiceFields) {
  const { id: businessId } = await createTestBusiness({ timeZone })
  const invoices = invoiceFields.map((fields, index) =>
    buildInvoice({ businessId, createdAt: index, ...fields }),
  )
  await insertStoredRecords(invoiceCollection, invoices)
  return businessId
}

async function listStatuses(businessId) {
  return (await listStoredRecords(invoiceCollection, { businessId })).map(({ status }) => status)
}

it('marks only sent invoices that were due before today', async () => {
  const timeZone = getMiddayTimeZone()
  const yesterday = getRelativeDay(-1, timeZone)
  const businessId = await createBusinessWithInvoices(timeZone, [
    { status: 'sent', dueDate: yesterday },
    { status: 'sent', dueDate: getRelativeDay(0, timeZone) },
    { status: 'draft', dueDate: yesterday },
    { status: 'paid', dueDate: yesterday },
  ])

  await runSchedule('markOverdueInvoices')

  expect(await listStatuses(businessId)).toEqual(['overdue', 'sent', 'draft', 'paid'])
})

it('takes today from each business’s time zone', async () => {
  // UTC+14 is 25 hours ahead of UTC-11, where its yesterday has therefore not ended yet.
  const dueDate = getRelativeDay(-1, 'Pacific/Kiritimati')
  const easternId = await createBusinessWithInvoices('Pacific/Kiritimati', [{ dueDate }])
  const westernId = await createBusinessWithInvoices('Pacific/Pago_Pago', [{ dueDate }])

  await runSchedule('markOverdueInvoices')

  expect(await listStatuses(easternId)).toEqual(['overdue'])
  expect(await listStatuses(westernId)).toEqual(['sent'])
})

it('marks more invoices than fit in one page', async () => {
  const businessId = await createBusinessWithInvoices(
    'UTC',
    Array(70).fill({ dueDate: '2020-01-01' }),
  )

  await runSchedule('markOverdueInvoices')

  expect(await listStatuses(businessId)).toEqual(Array(70).fill('overdue'))
})

it('changes nothing on a second run', async () => {
  const businessId = await createBusinessWithInvoices('UTC', [{ dueDate: '2020-01-01' }])
  await runSchedule('markOverdueInvoices')
  const markedInvoices = await listStoredRecords(invoiceCollection, { businessId })

  await runSchedule('markOverdueInvoices')

  expect(await listStoredRecords(invoiceCollection, { businessId })).toEqual(markedInvoices)
})
