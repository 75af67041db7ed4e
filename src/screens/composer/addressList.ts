import { createTextSchema, MAX_NOTES_LENGTH, truncateText } from '@domain/core/values/text'
import { recipientListSchema } from '@domain/mail/outgoingMail'
import { isValidAddress } from '@domain/mail/replyAddresses'

const MAX_QUOTED_LENGTH = 60

/** The text up to the next separator that is outside quotes and parentheses. */
const ENTRY = /(?:["“][^"“”\n]*["”]|\([^()\n]*\)|[^,;\n])+/g
const QUOTED_NAME = /["“][^"“”]*["”](?=\s*<)/g
const COMMENT = /\([^()]*\)/g
/** Outlook copies `Doe, Jane <jane@example.com>` without quotes. */
const UNQUOTED_SURNAME = /(^|[;\n])[^,;\n@.<"“(]+,(?= [^,;\n@<"“]+<)/g
const ADDRESS_PREFIX = /^[<"“']*(mailto:)?/i
/** The leading group keeps the match from starting again at each character of a run. */
const ADDRESS_SUFFIX = /(^|[^>"”'])[>"”']+$/

/** Splits a typed or pasted list into addresses. An entry that holds none is returned as it is. */
export function splitAddressList(text: string): string[] {
  const entries = text.replace(UNQUOTED_SURNAME, '$1').match(ENTRY) ?? []
  return entries.map((entry) => entry.trim()).flatMap(extractAddresses)
}

function extractAddresses(entry: string): string[] {
  if (entry === '') return []
  const text = entry.replace(QUOTED_NAME, '').replace(COMMENT, '')
  const words = text.match(/<[^<>]*>|[^\s<]+/g) ?? []
  const candidates = words.filter((word) => /^<|@/.test(word))
  // Without angle brackets, other words are not a name but part of a mistyped address.
  const hasBrackets = candidates.some((word) => word.startsWith('<'))
  if (candidates.length === 0 || (!hasBrackets && candidates.length < words.length)) return [entry]
  return candidates.map((word) =>
    word.replace(ADDRESS_PREFIX, '').replace(ADDRESS_SUFFIX, '$1').trim(),
  )
}

/** Parses the text of an address field into distinct addresses in lower case. */
export const addressListSchema = createTextSchema(MAX_NOTES_LENGTH)
  .transform(splitAddressList)
  .superRefine((addresses, context) => {
    const invalidAddress = addresses.find((address) => !isValidAddress(address))
    if (invalidAddress === undefined) return
    const quotedText = truncateText(invalidAddress, MAX_QUOTED_LENGTH)
    context.addIssue({ code: 'custom', message: `“${quotedText}” is not an email address` })
  })
  .pipe(recipientListSchema)
