import { fillField, openSection, pressControl } from './interactions'
import { launchIntoBusiness } from './TestPhone'

export async function fillInvoiceLine(lineNumber, description, quantity, unitPrice) {
  await fillField(`Line ${lineNumber} description`, description)
  await fillField(`Line ${lineNumber} quantity`, quantity)
  await fillField(`Line ${lineNumber} unit price`, unitPrice)
}

/** Starts the app on the detail screen of the business's first invoice. */
export async function launchIntoInvoice(user) {
  const phone = await launchIntoBusiness(user)
  await openSection('Sales', 'Invoices')
  await pressControl('Invoice INV-0001')
  return phone
}
