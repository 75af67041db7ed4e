import type { Page } from 'playwright-core'
import { openSection, pressControl, pressFirst, type Scene } from '../scene'

/** Opens the list, and then presses each control in turn. */
function createOrderScene(name: string, ...labels: string[]): Scene {
  return {
    name,
    needsRecords: labels.length > 0,
    async open(page: Page) {
      await openSection(page, 'Sales', 'Orders')
      for (const label of labels) await pressControl(page, label)
    },
  }
}

/** Opens a ticket whose customer has an order, and then presses each control in turn. */
function createPinnedOrderScene(name: string, ...labels: (string | RegExp)[]): Scene {
  return {
    name,
    needsRecords: true,
    async open(page: Page) {
      await openSection(page, 'Support', 'Tickets')
      await pressFirst(page, /^Ticket #\d+: My order arrived cracked/)
      await page.getByLabel('Order actions').waitFor()
      for (const label of labels) await pressControl(page, label)
    },
  }
}

export const scenes: Scene[] = [
  createPinnedOrderScene('order-pinned-actions', 'Order actions'),
  createPinnedOrderScene('order-pinned-picker', 'Order actions', 'Pin another order'),
  createPinnedOrderScene('order-reply-choices', 'Refund or cancel'),
  createPinnedOrderScene('order-reply-refund', 'Refund or cancel', /^Refund 1 ×/),
  createOrderScene('orders'),
  { name: 'orders-today', open: (page) => pressControl(page, 'Today') },
  createOrderScene('orders-filter', 'Filter orders', 'Choose dates'),
  createOrderScene('order-detail', 'Order #1052'),
  createOrderScene('order-detail-other-currency', 'Order #1049'),
  createOrderScene('order-detail-refund', 'Order #1047'),
  createOrderScene('order-detail-failure', 'Order #1050'),
  {
    name: 'order-history',
    needsRecords: true,
    async open(page) {
      await createOrderScene('', 'Order #1047').open(page)
      await page.getByLabel('Add a task').scrollIntoViewIfNeeded()
    },
  },
  createOrderScene('order-fulfilment', 'Order #1052', 'Fulfilment status'),
  createOrderScene('order-shipment', 'Order #1052', 'Ship order'),
  createOrderScene('order-refund', 'Order #1052', 'Refund', 'Refund everything'),
  createOrderScene('order-address', 'Order #1052', 'Change address'),
  createOrderScene('orders-selection', 'Select orders to ship', 'Order #1052'),
  createOrderScene(
    'orders-shipment',
    'Select orders to ship',
    'Order #1052',
    'Order #1051',
    'Ship selected',
  ),
  {
    name: 'order-refund-limit',
    async open(page) {
      for (const label of ['Settings', 'Refund limit']) await pressControl(page, label)
    },
  },
]
