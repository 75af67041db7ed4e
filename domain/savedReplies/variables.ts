import { getFirstName } from '@domain/core/values/text'

export const REPLY_VARIABLES = [
  { token: '{{customer}}', label: 'Customer’s first name' },
  { token: '{{agent}}', label: 'Your name' },
  { token: '{{business}}', label: 'Business name' },
]

interface ReplyNames {
  customerName: string
  agentName: string
  businessName: string
}

/** Replaces the variables in a saved reply's `body`. An unknown variable stays as it was typed. */
export function fillVariables(body: string, names: ReplyNames): string {
  const values = new Map([
    ['customer', getSalutationName(names.customerName)],
    ['agent', names.agentName],
    ['business', names.businessName],
  ])
  return body.replace(
    /\{\{\s*(\w+)\s*\}\}/g,
    (token, name: string) => values.get(name.toLowerCase()) ?? token,
  )
}

/** A customer who is known only by an address or a number is greeted as in "Hi there". */
function getSalutationName(customerName: string): string {
  const firstName = getFirstName(customerName)
  return firstName === '' || /[@\d]/.test(firstName) ? 'there' : firstName
}
