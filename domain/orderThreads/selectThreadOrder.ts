import type { Order } from '@domain/orders/records'

/** Firestore's limit on the values of an `in` condition. */
const MAX_REFERENCE_COUNT = 30
const MAX_SCANNED_LENGTH = 5000
/** A shorter number is more likely a quantity, unless `#` or "order" precedes it. */
const MIN_UNMARKED_LENGTH = 3
const REFERENCE_PATTERN =
  /(# ?|\border |[$€£¥] ?)?([a-z\d]+(?:[-/_.,][a-z]*\d[a-z\d]*|-[a-z]+(?=-\d))*)/gi

/** The words of `texts` that could be an order's reference, in upper case and without `#`. */
function listMentions(texts: string[]): string[] {
  const matches = texts.flatMap((text) => [
    ...text.slice(0, MAX_SCANNED_LENGTH).normalize('NFKC').matchAll(REFERENCE_PATTERN),
  ])
  const mentions = matches.flatMap(([, prefix = '', word = '']) => {
    const isPrice = /[$€£¥]/.test(prefix)
    const isPlausible = prefix !== '' || word.length >= MIN_UNMARKED_LENGTH
    if (isPrice || !isPlausible || !/\d/.test(word)) return []
    return [word.toUpperCase(), word.replace(/^(no|nr|order)[.-]?(?=\d)/i, '').toUpperCase()]
  })
  return [...new Set(mentions)]
}

function isReferenceOf(order: Order, mention: string): boolean {
  return order.reference.replace(/^#/, '').toUpperCase() === mention
}

export function isOrderNamed(order: Order, text: string): boolean {
  return listMentions([text]).some((mention) => isReferenceOf(order, mention))
}

/** The `reference` values of `namedOrdersQuery`. */
export function listNamedReferences(texts: string[]): string[] {
  return listMentions(texts)
    .flatMap((mention) => [mention, `#${mention}`])
    .slice(0, MAX_REFERENCE_COUNT)
}

/** Of the customer's own orders, the first that `texts` name, or else the latest. */
export function selectThreadOrder(ownOrders: Order[], texts: string[]): Order | undefined {
  const namedOrders = listMentions(texts).flatMap((mention) =>
    ownOrders.filter((order) => isReferenceOf(order, mention)),
  )
  return (
    namedOrders[0] ?? [...ownOrders].sort((first, second) => second.placedAt - first.placedAt)[0]
  )
}
