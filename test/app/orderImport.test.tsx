import { screen } from '@testing-library/react-native'
import { createTestBusiness } from '../support/builders'
import { pressControl } from '../support/interactions'
import { buildCsvItem, buildCsvOrder, formatOrderCsv } from '../support/orderCsv'
import { readSalesByDay } from '../support/orders'
import { mockPickedFiles } from '../support/phoneFiles'
import { launchIntoBusiness } from '../support/TestPhone'

let business

beforeEach(async () => {
  const rows = [buildCsvOrder(), buildCsvItem(), buildCsvOrder({ Name: '#7', Id: '7', Total: '' })]
  mockPickedFiles([{ name: 'orders_export.csv', content: formatOrderCsv(rows) }])
  business = await createTestBusiness()
  await launchIntoBusiness(business.owner)
  await pressControl('Settings')
  await pressControl('Import Shopify orders')
  await pressControl('Choose a CSV file')
})

it('previews each order’s outcome without saving', async () => {
  await pressControl('1 to skip', 'radio')

  expect(screen.getByText('2 orders in 3 rows')).toBeOnTheScreen()
  expect(screen.getByText('Total is empty')).toBeOnTheScreen()
  expect(await readSalesByDay(business)).toEqual({})
})

it('counts the imported orders on the days on which they were placed', async () => {
  await pressControl('Import 1 order')

  await screen.findByText('The import is complete.')
  expect(await readSalesByDay(business)).toEqual({ '2026-03-10': { orderCount: 1, revenue: 6143 } })
})
