import type { Page } from 'playwright-core'
import { fillField, openSection, pressControl, pressFirst, type Scene } from '../scene'

function openInvoices(page: Page): Promise<void> {
  return openSection(page, 'Sales', 'Invoices')
}

/** A scene that presses the controls `labels` in turn, starting from the list. */
function createScene(name: string, labels: string[], finish?: Scene['open']): Scene {
  return {
    name,
    needsRecords: labels.some((label) => label.includes('INV-')),
    async open(page) {
      await openInvoices(page)
      for (const label of labels) await pressControl(page, label)
      await finish?.(page)
    },
  }
}

function scrollTo(label: string): Scene['open'] {
  return (page) => page.getByLabel(label, { exact: true }).scrollIntoViewIfNeeded()
}

export const scenes: Scene[] = [
  createScene('invoices', []),
  createScene('invoices-unpaid', ['Unpaid']),
  createScene('invoice-void', ['Invoice INV-0001']),
  createScene('invoice-overdue', ['Invoice INV-0002']),
  createScene('invoice-payments', ['Invoice INV-0002'], scrollTo('CN-0001')),
  createScene('invoice-payment-editor', ['Invoice INV-0002', 'Record payment']),
  createScene('invoice-mark-paid', ['Invoice INV-0002', 'Mark as paid']),
  createScene('invoice-credit-note', ['Invoice INV-0002', 'CN-0001']),
  createScene(
    'invoice-credit-note-editor',
    ['Invoice INV-0002', 'Create credit note'],
    scrollTo('Line 3 tax'),
  ),
  createScene('invoice-bounced', ['Invoice INV-0006']),
  createScene('invoice-paid', ['Invoice INV-0003']),
  createScene('invoice-sent', ['Invoice INV-0004']),
  createScene('invoice-draft', ['Invoice INV-0005']),
  createScene('invoice-draft-end', ['Invoice INV-0005'], scrollTo('Delete invoice')),
  createScene('invoice-editor', ['Invoice INV-0005', 'Edit invoice']),
  createScene('invoice-editor-end', ['Invoice INV-0004', 'Duplicate'], scrollTo('Tax (%)')),
  createScene('invoice-editor-errors', ['New invoice'], async (page) => {
    await fillField(page, 'Line 1 quantity', '0')
    await fillField(page, 'Line 1 unit price', '1.234')
    await pressControl(page, 'Save')
  }),
  createScene('invoice-seller-details', ['Settings', 'Invoice details']),
  createScene('invoice-numbering', ['Settings', 'Invoice details'], scrollTo('Days to pay')),
  createScene('invoice-month-end', ['Settings', 'Month-end export']),
  {
    name: 'invoice-from-order',
    needsRecords: true,
    async open(page) {
      await openSection(page, 'Sales', 'Orders')
      await pressFirst(page, /^Order #/)
      await pressControl(page, 'Invoice this order')
      await fillField(page, 'Line 1 quantity', '9')
      await scrollTo('Tax (%)')(page)
    },
  },
  // Last, because the first of these voids a sample invoice.
  createScene('invoice-owed', ['Invoice INV-0002', 'Void invoice'], scrollTo('Record repayment')),
  createScene('invoice-repayment-editor', ['Invoice INV-0002', 'Record repayment']),
  createScene(
    'invoice-repaid',
    ['Invoice INV-0002', 'Record repayment', 'Save'],
    scrollTo('CN-0001'),
  ),
]
