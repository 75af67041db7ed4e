import type { Page } from 'playwright-core'
import { SAMPLE_CUSTOMERS } from '../../sampleData/sampleBusinesses'
import { openSection, pressControl, type Scene } from '../scene'

async function openCart(page: Page, customerName: string): Promise<void> {
  await openSection(page, 'Sales', 'Carts')
  await pressControl(page, `Cart of ${customerName}`)
}

export const scenes: Scene[] = [
  { name: 'carts', open: (page) => openSection(page, 'Sales', 'Carts') },
  { name: 'cart-detail', needsRecords: true, open: (page) => openCart(page, 'Marcus Bell') },
  { name: 'cart-contacted', needsRecords: true, open: (page) => openCart(page, 'Noor Haddad') },
  {
    name: 'cart-without-consent',
    needsRecords: true,
    open: (page) => openCart(page, SAMPLE_CUSTOMERS.hotel.name),
  },
  {
    name: 'cart-recovery',
    needsRecords: true,
    async open(page) {
      await openCart(page, 'Marcus Bell')
      await pressControl(page, 'Send recovery email')
    },
  },
]
