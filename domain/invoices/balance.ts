import { formatMoney } from '@domain/core/values/money'
import { deriveBalance, type Invoice, type InvoiceLine, type TaxGroup } from './records'
import { calculateTaxGroups, mergeTaxGroups, negateTaxGroup } from './totals'

/** What the customer has paid beyond what the invoice now charges. */
export function calculateAmountOwedToCustomer(invoice: Invoice): number {
  const charge = invoice.status === 'void' ? 0 : invoice.total - invoice.amountCredited
  return Math.max(0, invoice.amountPaid - charge)
}

/** The invoice's amounts less those of its credit notes. */
export function listUncreditedTaxGroups({ lines, taxPercent, credits }: Invoice): TaxGroup[] {
  return mergeTaxGroups([
    ...calculateTaxGroups(lines, taxPercent),
    ...credits.flatMap(({ taxGroups }) => taxGroups.map(negateTaxGroup)),
  ])
}

/** The credit of the rest of a rate takes the rest of its tax, so rounding leaves no remainder. */
export function calculateCreditTaxGroups(invoice: Invoice, lines: InvoiceLine[]): TaxGroup[] {
  const uncreditedGroups = listUncreditedTaxGroups(invoice)
  return calculateTaxGroups(lines, invoice.taxPercent).map(
    (group) =>
      uncreditedGroups.find(
        ({ taxPercent, subtotal }) =>
          taxPercent === group.taxPercent && subtotal === group.subtotal,
      ) ?? group,
  )
}

/** The message for a credit note whose `total` is not allowed, or undefined. */
export function findCreditError(
  invoice: Invoice,
  total: number,
  currency: string,
): string | undefined {
  const creditableAmount = invoice.total - invoice.amountCredited
  if (total <= 0) return 'A credit note needs an amount'
  if (total <= creditableAmount) return undefined
  return `At most ${formatMoney(creditableAmount, currency)} of this invoice can still be credited`
}

/** The message for a payment of more than is due, or undefined. */
export function findPaymentError(
  { amountDue }: Invoice,
  amount: number,
  currency: string,
): string | undefined {
  return amount > amountDue ? `Only ${formatMoney(amountDue, currency)} is still due` : undefined
}

/** The message for a repayment of more than is owed, or undefined. */
export function findRepaymentError(
  invoice: Invoice,
  amount: number,
  currency: string,
): string | undefined {
  const owedAmount = calculateAmountOwedToCustomer(invoice)
  return amount > owedAmount ? `You owe only ${formatMoney(owedAmount, currency)}` : undefined
}

/** An issued invoice as it stood at the end of `day`. */
export function getInvoiceOnDay(invoice: Invoice, day: string): Invoice {
  const closingDate = invoice.paidDate ?? invoice.voidDate
  const isClosedLater = closingDate !== null && closingDate > day
  return deriveBalance({
    ...invoice,
    ...(isClosedLater && { status: 'sent', paidDate: null, voidDate: null }),
    payments: invoice.payments.filter(({ date }) => date <= day),
    credits: invoice.credits.filter(({ date }) => date <= day),
  })
}
