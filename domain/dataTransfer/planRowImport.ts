import { pickChanges } from '@domain/core/records/pickChanges'
import { splitSearchWords } from '@domain/core/search/searchText'
import { parsePhone } from '@domain/core/values/phone'
import { MAX_NAME_LENGTH, truncateText } from '@domain/core/values/text'
import { memberBillingSchema, memberFieldsSchema } from '@domain/members/memberFields'
import type { MemberBilling, MemberProfile } from '@domain/members/records'
import { createSkippedResult, type ImportRow, type RowResult } from './importRows'
import { normalizeLineEnds } from './parseCsv'

const MAX_QUOTED_LENGTH = 40
const FIELD_NOUNS: Record<string, string> = { billingAddress: 'billing address', taxId: 'tax ID' }
/** A phone number that a spreadsheet has saved as a number: `4.91511E+12` or `15123456789.0`. */
const FLOAT_PATTERN = /\de[+-]?\d|^\d+[.,]0+$/i

const profileSchema = memberFieldsSchema
  .pick({ name: true, tags: true, notes: true })
  .extend(memberBillingSchema.partial().shape)

type ImportedProfile = MemberProfile & Partial<MemberBilling>

export interface RowPlan {
  result: RowResult
  /** What to store. Undefined if the row is skipped or changes nothing. */
  profile?: ImportedProfile
}

/**
 * Merges `row` into `member`, which is undefined for a new address. It fills only empty fields.
 * With `shouldOverwrite`, it replaces the others too, and adds to the tags and notes.
 */
export function planRowImport(
  fileRow: ImportRow,
  member: ImportedProfile | undefined,
  businessCountry: string | null,
  { shouldOverwrite = false } = {},
): RowPlan {
  const row = member && !shouldOverwrite ? omitFilledFields(fileRow, member) : fileRow
  const { lineNumber, email, company, billingAddress, taxId } = row
  // A member without a name has the address as name, which must not replace a real one.
  const importedName = row.name.toLowerCase() === email ? '' : row.name
  const { data: fields, error } = profileSchema.safeParse({
    name: importedName || (member?.name ?? truncateText(email, MAX_NAME_LENGTH)),
    tags: [...(member?.tags ?? []), row.tags],
    notes: mergeNotes(member?.notes ?? '', row.notes),
    ...(company && { company }),
    ...(billingAddress && { billingAddress }),
    ...(taxId && { taxId }),
  })
  if (error) {
    const reasons = error.issues.map(({ path, message }) => `${message} (${String(path[0])})`)
    return { result: createSkippedResult(row, reasons.join('; ')) }
  }

  const phone = readPhone(row, businessCountry)
  const profile = {
    ...fields,
    email: member?.email ?? email,
    phone: phone ?? member?.phone ?? null,
  }
  const result = {
    lineNumber,
    email,
    name: profile.name,
    reason: '',
    warnings: listWarnings(row, phone),
  }
  if (!member) return { result: { ...result, outcome: 'added' }, profile }
  const changedFields = Object.keys(pickChanges(member, profile))
  if (changedFields.length === 0) return { result: { ...result, outcome: 'unchanged' } }
  const reason = `New ${changedFields.map((field) => FIELD_NOUNS[field] ?? field).join(', ')}`
  return { result: { ...result, outcome: 'updated', reason }, profile }
}

function omitFilledFields(row: ImportRow, member: ImportedProfile): ImportRow {
  return {
    ...row,
    name: member.name === member.email ? row.name : '',
    phone: member.phone ? '' : row.phone,
    tags: member.tags.length > 0 ? '' : row.tags,
    notes: member.notes ? '' : row.notes,
    company: member.company ? '' : row.company,
    billingAddress: member.billingAddress ? '' : row.billingAddress,
    taxId: member.taxId ? '' : row.taxId,
  }
}

function mergeNotes(storedNotes: string, importedNotes: string): string {
  const storedText = normalizeLineEnds(storedNotes)
  const importedText = normalizeLineEnds(importedNotes).trim()
  if (storedText.includes(importedText)) return storedNotes
  return importedText.includes(storedText) ? importedText : `${storedNotes}\n\n${importedText}`
}

/** A number in national form belongs to the row's country, or without one to the business's. */
function readPhone({ phone, country }: ImportRow, businessCountry: string | null): string | null {
  if (FLOAT_PATTERN.test(phone)) return null
  const countryCode = splitSearchWords(country).join('').toUpperCase()
  return parsePhone(phone, countryCode || businessCountry)
}

function listWarnings(row: ImportRow, phone: string | null): string[] {
  const warnings: string[] = []
  if (row.phone !== '' && phone === null) {
    const quotedPhone = truncateText(row.phone, MAX_QUOTED_LENGTH)
    warnings.push(`The phone number “${quotedPhone}” is left out. Write it like +1 202 555 0143.`)
  }
  if (row.isRagged) warnings.push('The number of cells differs from the number of column names.')
  return warnings
}
