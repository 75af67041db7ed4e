import type { Page } from 'playwright-core'
import { fillField, pressControl, type Scene } from '../scene'

async function openConnection(page: Page): Promise<void> {
  for (const label of ['Settings', 'Connections', /^WooCommerce,/]) await pressControl(page, label)
}

export const scenes: Scene[] = [
  { name: 'woocommerce-by-hand', open: openConnection },
  {
    name: 'woocommerce-connect',
    async open(page) {
      await openConnection(page)
      await pressControl(page, 'Give access')
    },
  },
  {
    name: 'woocommerce-keys',
    async open(page) {
      await openConnection(page)
      await pressControl(page, 'Give access')
      await fillField(page, 'Shop address', 'fernandclay.example')
      await pressControl(page, 'Paste API keys instead')
      await pressControl(page, 'Connect')
    },
  },
  {
    name: 'woocommerce-connected',
    needsRecords: true,
    async open(page) {
      await pressControl(page, /switch business/)
      await pressControl(page, /^Northbound Coffee/)
      await openConnection(page)
      await page.getByText('Last sync').waitFor()
    },
  },
]
