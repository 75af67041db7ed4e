import type { Ticket } from './records'

const MAX_FORMER_EMAIL_COUNT = 5

/** The addresses that the ticket's customer had before `currentEmail`. */
export function listFormerEmails(
  { formerCustomerEmails, customerEmail }: Pick<Ticket, 'formerCustomerEmails' | 'customerEmail'>,
  currentEmail: string,
): string[] {
  return [...new Set([...formerCustomerEmails, customerEmail ?? currentEmail])]
    .filter((address) => address !== currentEmail)
    .slice(-MAX_FORMER_EMAIL_COUNT)
}

/** `addresses` with each former address of the ticket's customer replaced by `currentEmail`. */
export function correctAddresses(
  addresses: string[],
  ticket: Pick<Ticket, 'formerCustomerEmails' | 'customerEmail'>,
  currentEmail = ticket.customerEmail,
): string[] {
  if (currentEmail === null) return addresses
  const formerEmails = listFormerEmails(ticket, currentEmail)
  const corrected = addresses.map((address) =>
    formerEmails.includes(address) ? currentEmail : address,
  )
  return [...new Set(corrected)]
}
