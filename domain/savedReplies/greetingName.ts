import { collapseWhitespace } from '@domain/core/values/text'

/** As in "Hi there". */
const FALLBACK_NAME = 'there'

const TITLE = /^(dr|prof|mr|mrs|ms|miss|mx|sir|dame|rev|herr|frau|mme|mlle|sra)\.?$/i
/** What follows a comma without being a given name. */
const SUFFIX =
  /^(jr|sr|ii|iii|iv|ph\.?d|m\.?d|dds|esq|mba|cpa|rn|c[eft]o|owner|founder|purchasing|marketing)\.?$|(manager|director)$/i
const INITIALS = /^([A-Za-z]|(\p{L}\.)+)$/u
const ORGANIZATION_NAME =
  /^the\s|[@\d]|\s&\s|(^|[\s,])(inc|llc|llp|ltd|limited|gmbh|plc|corp|company|team|support|sales|billing|accounts|services?|info|shop|store|studio|no-?reply)\.?($|[\s,])/i

/** The name for "Hi …": a person's given name, else their title and surname, else "there". */
export function getGreetingName(displayName: string): string {
  const name = collapseWhitespace(displayName.replace(/\([^()]*\)|["“”]/g, ' '))
  if (ORGANIZATION_NAME.test(name)) return FALLBACK_NAME
  const parts = name.split(/ ?, ?/).filter((part) => part !== '' && !SUFFIX.test(part))
  // "Doe, Jane" names the surname first.
  const words = parts.slice(0, 2).reverse().join(' ').split(' ')
  const title = words.find((word) => TITLE.test(word))
  const nameWords = words.filter((word) => !TITLE.test(word) && /\p{L}/u.test(word))
  const [firstWord] = nameWords
  if (firstWord === undefined) return FALLBACK_NAME
  const hasGivenName = !INITIALS.test(firstWord) && (title === undefined || nameWords.length > 1)
  if (hasGivenName) return normalizeCase(firstWord)
  return title ? `${title} ${normalizeCase(nameWords.at(-1) ?? firstWord)}` : FALLBACK_NAME
}

/** Leaves mixed case, as in "DeShawn", and two capitals, as in "AJ", unchanged. */
function normalizeCase(word: string): string {
  const isUniform = word === word.toLowerCase() || (word === word.toUpperCase() && word.length > 2)
  if (!isUniform) return word
  return word.toLowerCase().replace(/(^|-)\p{L}/gu, (match) => match.toUpperCase())
}
