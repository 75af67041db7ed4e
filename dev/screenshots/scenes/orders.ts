import type { Page } from 'playwright-core'
import { openSection, pressControl, type Scene } from '../scene'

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

export const scenes: Scene[] = [
  createOrderScene('orders'),
  { name: 'orders-today', open: (page) => pressControl(page, 'Today') },
  createOrderScene('orders-filter', 'Filter orders'),
  createOrderScene('order-detail', 'Order #1052'),
  createOrderScene('order-detail-other-currency', 'Order #1049'),
  createOrderScene('order-detail-refund', 'Order #1047'),
  createOrderScene('order-fulfilment', 'Order #1047', 'Fulfilment status'),
  createOrderScene('order-shipment', 'Order #1052', 'Mark shipped'),
]
