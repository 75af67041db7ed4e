import { splitSearchWords } from '@domain/core/search/searchText'
import { unescapeCell } from '@domain/dataTransfer/formatCsv'
import type { ImportRow } from '@domain/dataTransfer/importRows'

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
  ],
  name: ['name', 'full name', 'customer name', 'nom', 'nombre', 'nome', 'naam'],
  firstName: ['first name', 'given name', 'billing first name', 'vorname', 'prénom'],
  lastName: ['last name', 'family name', 'surname', 'billing last name', 'nachname'],
  phone: [
    'phone',
    'phone number',
    'mobile',
    'mobile phone',
    'telephone',
    'telefon',
    'teléfono',
    'default address phone',
    'billing phone',
  ],
  country: [
    'country code',
    'default address country code',
    'country / region',
    'billing country',
    'country',
  ],
  tags: ['tags', 'tag'],
  notes: ['notes', 'note'],
}
export type ImportField = keyof typeof HEADINGS_BY_FIELD

export interface MemberColumn {
  field: ImportField
  index: number
}

function getHeadingKey(heading: string): string {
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
    email: getValue('email'),
    name: joinName(getValue('firstName'), getValue('name'), getValue('lastName')),
    phone: getValue('phone'),
    country: getValue('country'),
    tags: values.tags?.join(',') ?? '',
    notes: values.notes?.join('\n') ?? '',
  }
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
