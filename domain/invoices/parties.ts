import type { Business } from '@domain/core/tenancy/business'
import type { Invoice, InvoiceSeller } from './records'

/** The details that the invoice was sent with, or the business's current ones before that. */
export function getInvoiceSeller(invoice: Invoice, business: Business): InvoiceSeller {
  return (
    invoice.seller ?? {
      ...business.seller,
      legalName: business.seller.legalName || business.name,
      email: business.senderAddresses[0] ?? '',
    }
  )
}

/** What the invoice prints below the seller's name. */
export function listSellerLines({ address, email, taxId }: InvoiceSeller): string[] {
  return [address, email, taxId && `Tax ID: ${taxId}`].filter((line) => line !== '')
}

/** What the invoice prints below the customer's name, which can itself be the email address. */
export function listCustomerLines({
  customerName,
  customerEmail,
  billingAddress,
}: Invoice): string[] {
  return [billingAddress, customerEmail ?? ''].filter(
    (line) => line !== '' && line !== customerName,
  )
}
