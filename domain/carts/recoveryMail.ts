import { fillVariables } from '@domain/savedReplies/variables'
import type { Cart } from './records'
import { getCartStatus, type DerivedCartStatus } from './status'

const MAX_LISTED_LINE_COUNT = 10

const REFUSALS_BY_STATUS: Partial<Record<DerivedCartStatus, string>> = {
  shopping: 'The customer used this cart less than an hour ago.',
  recovered: 'This cart has already been recovered.',
  expired: 'This cart has expired.',
  closed: 'This cart is no longer abandoned.',
}

/** Why no recovery mail may be sent for `cart` at `now`, or undefined if one may. */
export function findRecoveryRefusal(cart: Cart, now: number): string | undefined {
  const statusRefusal = REFUSALS_BY_STATUS[getCartStatus(cart, now)]
  if (statusRefusal) return statusRefusal
  if (cart.email === null) return 'The customer left no email address.'
  return cart.isUnsubscribed ? 'The customer has unsubscribed from cart reminders.' : undefined
}

/** The text with which the recovery mail editor starts. */
export function createRecoveryTemplate(
  { customerName, lines, recoveryUrl }: Cart,
  names: { agentName: string; businessName: string },
): { subject: string; body: string } {
  const items = lines.slice(0, MAX_LISTED_LINE_COUNT).map(({ qty, name }) => `${qty} × ${name}`)
  if (lines.length > items.length) items.push(`and ${lines.length - items.length} more`)
  const paragraphs = [
    fillVariables('Hi {{customer}},', { ...names, customerName }),
    'We saved what you left in your cart:',
    items.join('\n'),
    recoveryUrl && `Pick up where you left off:\n${recoveryUrl}`,
    'If you have a question, just reply to this email.',
    `${names.agentName}\n${names.businessName}`,
  ]
  return {
    subject: `Your cart at ${names.businessName}`,
    body: paragraphs.filter(Boolean).join('\n\n'),
  }
}
