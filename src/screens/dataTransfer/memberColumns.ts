import { splitSearchWords } from '@domain/core/search/searchText'
import { unescapeCell } from '@domain/dataTransfer/formatCsv'
import type { ImportRow } from '@domain/dataTransfer/importRows'

/** Google Contacts puts it between several values in one cell. */
const ENTRY_SEPARATOR = ' ::: '

/** The headings of each field, most preferred first. Case, accents and punctuation do not matter. */
const HEADINGS_BY_FIELD = {
  email: [
    'email',
    'email address',
    'customer email',
    'billing email',
    'e-mail-adresse',
    'adresse e-mail',
    'correo electrónico',
    'e-mail 1 - value',
  ],
  name: ['name', 'full name', 'customer name', 'nom', 'nombre', 'nome', 'naam'],
  firstName: ['first name', 'given name', 'billing first name', 'vorname', 'prénom', 'voornaam'],
  lastName: [
    'last name',
    'family name',
    'surname',
    'billing last name',
    'nachname',
    'nom de famille',
    'achternaam',
    'apellidos',
    'apellido',
    'cognome',
    'sobrenome',
  ],
  phone: [
    'phone',
    'phone number',
    'mobile',
    'mobile phone',
    'telephone',
    'telefon',
    'teléfono',
    'telefoon',
    'telefoonnummer',
    'phone 1 - value',
    'default address phone',
    'billing phone',
  ],
  country: [
    'country code',
    'default address country code',
    'country / region',
    'billing country',
    'country',
    'address 1 - country',
    'land',
    'pays',
    'país',
  ],
  tags: ['tags', 'tag'],
  notes: ['notes', 'note'],
  company: [
    'company',
    'company name',
    'billing company',
    'default address company',
    'organization name',
  ],
  billingAddress: ['billing address'],
  taxId: ['tax id', 'vat id', 'vat number'],
}
export type ImportField = keyof typeof HEADINGS_BY_FIELD

/** The fields that combine all of their columns. */
const JOINED_FIELDS: ImportField[] = ['tags', 'notes', 'billingAddress']

export interface MemberColumn {
  field: ImportField
  index: number
}

export function getHeadingKey(heading: string): string {
  return splitSearchWords(heading).join('')
}

const KNOWN_HEADINGS = Object.entries(HEADINGS_BY_FIELD).flatMap(([field, headings]) =>
  // `Object.entries` widens the keys to strings.
  headings.map((heading) => ({ field: field as ImportField, key: getHeadingKey(heading) })),
)

/** The recognised columns among `headings`, most preferred first. */
export function recognizeColumns(headings: string[]): MemberColumn[] {
  const keys = headings.map(getHeadingKey)
  return KNOWN_HEADINGS.filter(({ key }) => keys.includes(key)).flatMap(({ field, key }) =>
    keys.flatMap((otherKey, index) => (otherKey === key ? [{ field, index }] : [])),
  )
}

/** Gives the column at `index` the meaning `field`, or none. Only a joined field keeps its others. */
export function assignColumn(
  columns: MemberColumn[],
  index: number,
  field: ImportField | null,
): MemberColumn[] {
  const others = columns.filter((column) => column.index !== index)
  if (field === null) return others
  const kept = JOINED_FIELDS.includes(field)
    ? others
    : others.filter((other) => other.field !== field)
  return [...kept, { field, index }]
}

/** Reads a row. Of several columns for a field, the most preferred one that is filled in is used. */
export function readMemberCells(
  columns: MemberColumn[],
  cells: string[],
): Omit<ImportRow, 'lineNumber' | 'isRagged'> {
  const values: Partial<Record<ImportField, string[]>> = {}
  for (const { field, index } of columns) {
    const value = cleanCell(cells[index] ?? '')
    if (value !== '') (values[field] ??= []).push(value)
  }
  const getValue = (field: ImportField): string => values[field]?.[0] ?? ''
  return {
    email: getFirstEntry(getValue('email')),
    name: joinName(getValue('firstName'), getValue('name'), getValue('lastName')),
    phone: getFirstEntry(getValue('phone')),
    country: getValue('country'),
    tags: values.tags?.map(normalizeTagList).join(',') ?? '',
    notes: values.notes?.join('\n') ?? '',
    company: getValue('company'),
    billingAddress: values.billingAddress?.join('\n') ?? '',
    taxId: getValue('taxId'),
  }
}

function getFirstEntry(cell: string): string {
  return cell.split(ENTRY_SEPARATOR)[0] ?? ''
}

/** Mailchimp quotes each tag within the cell. */
function normalizeTagList(cell: string): string {
  const isQuoted = /^"[^"]*"(?:, ?"[^"]*")*$/.test(cell)
  return isQuoted ? cell.replaceAll('"', '') : cell.replaceAll(ENTRY_SEPARATOR, ',')
}

function cleanCell(cell: string): string {
  // After a space, as in `a, "b"`, papaparse keeps the quotation marks.
  return unescapeCell(cell.replace(/^\s+"([^"]*)"\s*$/, '$1').trim())
}

/** Beside only a first or only a last name, a Name column holds either the other part or both. */
function joinName(firstName: string, name: string, lastName: string): string {
  if (name !== '' && firstName !== '' && lastName !== '') return name
  const omitIfIncluded = (part: string): string => (` ${name} `.includes(` ${part} `) ? '' : part)
  return [omitIfIncluded(firstName), name, omitIfIncluded(lastName)].filter(Boolean).join(' ')
}
