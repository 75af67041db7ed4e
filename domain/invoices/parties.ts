import type { Business } from '@domain/core/tenancy/business'
import { getCustomerFields } from '@domain/members/customer'
import type { Member } from '@domain/members/records'
import { findPrintError } from './printableText'
import type { Invoice, InvoiceSeller } from './records'

export type PrintedInvoice = Invoice & { seller: InvoiceSeller }

export function formatBillingDetails({ company, billingAddress, taxId }: Member): string {
  return [company, billingAddress, formatTaxId(taxId)].filter(Boolean).join('\n')
}

function formatTaxId(taxId: string): string {
  return taxId && `Tax ID: ${taxId}`
}

/** What issuing copies from the member. An invoice's own billing address takes precedence. */
export function getBillToFields(invoice: Invoice, member: Member): Partial<Invoice> {
  return {
    ...getCustomerFields(member),
    billingAddress: invoice.billingAddress || formatBillingDetails(member),
  }
}

/** The invoice with the details that it was issued with, or with the current ones before that. */
export function getPrintedInvoice(
  invoice: Invoice,
  business: Business,
  member?: Member,
): PrintedInvoice {
  if (invoice.seller) return { ...invoice, seller: invoice.seller }
  const seller = {
    ...business.seller,
    legalName: business.seller.legalName || business.name,
    email: business.senderAddresses[0] ?? '',
  }
  return { ...invoice, ...(member && getBillToFields(invoice, member)), seller }
}

/** The seller's name, followed by the lines below it. */
function listSellerLines({ legalName, address, email, taxId }: InvoiceSeller): string[] {
  return [legalName, address, getPrintedEmail(email), formatTaxId(taxId)].filter(Boolean)
}

/** The customer's name, which can itself be the email address, followed by the lines below it. */
function listCustomerLines(invoice: Invoice): string[] {
  const { billingName, customerName, billingAddress, customerEmail } = invoice
  const lines = [billingName || customerName, billingAddress, getPrintedEmail(customerEmail)]
  return [...new Set(lines)].filter(Boolean)
}

/** An email address has no other spelling, so one that cannot be printed is omitted. */
function getPrintedEmail(email: string | null): string {
  return email === null || findPrintError(email) ? '' : email
}

export interface PrintedText {
  label: string
  text: string
}

export function listPartyTexts(invoice: PrintedInvoice): PrintedText[] {
  return [
    { label: 'Bill to', text: listCustomerLines(invoice).join('\n') },
    { label: 'From', text: listSellerLines(invoice.seller).join('\n') },
  ]
}

export function listNoteTexts({ seller, notes }: PrintedInvoice): PrintedText[] {
  return [
    { label: 'Payment instructions', text: seller.paymentInstructions },
    { label: 'Notes', text: notes },
  ].filter(({ text }) => text !== '')
}

export function joinLineNames(lines: { name: string }[]): PrintedText {
  return { label: 'Lines', text: lines.map(({ name }) => name).join('\n') }
}

/** A message about the first of `texts` that cannot be printed, or undefined. */
export function findFirstPrintError(texts: PrintedText[]): string | undefined {
  for (const { label, text } of texts) {
    const error = findPrintError(text)
    if (error !== undefined) return `${label}: ${error}`
  }
  return undefined
}

export function findInvoicePrintError(invoice: PrintedInvoice): string | undefined {
  return findFirstPrintError([
    ...listPartyTexts(invoice),
    joinLineNames(invoice.lines),
    ...listNoteTexts(invoice),
  ])
}
