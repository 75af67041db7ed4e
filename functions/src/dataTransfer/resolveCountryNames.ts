import { splitSearchWords } from '@domain/core/search/searchText'
import type { ImportRow } from '@domain/dataTransfer/importRows'

/** Of two countries with one name, the later language decides. */
const LANGUAGES = ['pt', 'nl', 'it', 'fr', 'es', 'de', 'en']
const INFORMAL_NAMES = { GB: ['England', 'Scotland', 'Wales', 'Northern Ireland'], NL: ['Holland'] }

let codesByName: Promise<Map<string, string>> | undefined

function getNameKey(name: string): string {
  return splitSearchWords(name).join('')
}

async function indexCountryNames(): Promise<Map<string, string>> {
  const { default: countries } = await import('i18n-iso-countries')
  const tables = LANGUAGES.map((language) => countries.getNames(language, { select: 'all' }))
  const index = new Map<string, string>()
  for (const table of [...tables, INFORMAL_NAMES]) {
    for (const [code, names] of Object.entries(table)) {
      for (const name of names) index.set(getNameKey(name), code)
    }
  }
  for (const [longCode, code] of Object.entries(countries.getAlpha3Codes())) {
    index.set(getNameKey(longCode), code).set(getNameKey(code), code)
  }
  return index
}

/** Replaces each known country name, also as in `United States (US)`, with its alpha-2 code. */
export async function resolveCountryNames(rows: ImportRow[]): Promise<ImportRow[]> {
  codesByName ??= indexCountryNames()
  const index = await codesByName
  return rows.map((row) => {
    const [name = ''] = row.country.split('(')
    const code = index.get(getNameKey(row.country)) ?? index.get(getNameKey(name))
    return { ...row, country: code ?? row.country }
  })
}
