import { getGreetingName } from './greetingName'

export const REPLY_VARIABLES = [
  { token: '{{customer}}', label: 'Customer’s first name' },
  { token: '{{agent}}', label: 'Your name' },
  { token: '{{business}}', label: 'Business name' },
  { token: '{{order}}', label: 'Order number' },
  { token: '{{tracking_number}}', label: 'Tracking number' },
  { token: '{{tracking_link}}', label: 'Tracking link' },
]

const TOKEN_PATTERN = /\{\{\s*(\w+)\s*\}\}/g

/** The fields of a conversation's pinned order. */
export interface OrderVariables {
  reference: string
  trackingNumber: string | null
  trackingUrl: string | null
}

export interface ReplyVariables {
  customerName: string
  agentName: string
  businessName: string
  order?: OrderVariables
}

/** Replaces the variables in `body`. One that is unknown or has no value stays as it was typed. */
export function fillVariables(body: string, variables: ReplyVariables): string {
  const values = new Map([
    ['customer', getGreetingName(variables.customerName)],
    ['agent', variables.agentName],
    ['business', variables.businessName],
    ['order', variables.order?.reference],
    ['tracking_number', variables.order?.trackingNumber],
    ['tracking_link', variables.order?.trackingUrl],
  ])
  return body.replace(
    TOKEN_PATTERN,
    (token, name: string) => values.get(name.toLowerCase()) || token,
  )
}

/** The message that blocks Send while `text` still holds a variable. */
export function findVariableError(text: string): string | undefined {
  const typedTokens = new Set(
    text.match(TOKEN_PATTERN)?.map((token) => token.replace(/\s/g, '').toLowerCase()),
  )
  const tokens = REPLY_VARIABLES.flatMap(({ token }) => (typedTokens.has(token) ? token : []))
  if (tokens.length === 0) return undefined
  return tokens.length === 1
    ? `${tokens[0]} has no value. Replace or remove it.`
    : `${tokens.join(', ')} have no value. Replace or remove them.`
}
