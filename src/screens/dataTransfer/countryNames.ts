// The package's Node entry would load every language.
import { getAlpha3Codes } from 'i18n-iso-countries/index'
import de from 'i18n-iso-countries/langs/de.json'
import en from 'i18n-iso-countries/langs/en.json'
import es from 'i18n-iso-countries/langs/es.json'
import fr from 'i18n-iso-countries/langs/fr.json'
import it from 'i18n-iso-countries/langs/it.json'
import nl from 'i18n-iso-countries/langs/nl.json'
import pt from 'i18n-iso-countries/langs/pt.json'
import { splitSearchWords } from '@domain/core/search/searchText'

const INFORMAL_NAMES = { GB: ['England', 'Scotland', 'Wales', 'Northern Ireland'], NL: 'Holland' }

let codesByName: Map<string, string> | undefined

function getNameKey(name: string): string {
  return splitSearchWords(name).join('')
}

function indexCountryNames(): Map<string, string> {
  const tables = [pt, nl, it, fr, es, de, en].map(({ countries }) => countries)
  const index = new Map<string, string>()
  for (const [code, names] of [...tables, INFORMAL_NAMES].flatMap((table) =>
    Object.entries(table),
  )) {
    for (const name of [names].flat()) index.set(getNameKey(name), code)
  }
  for (const [longCode, code] of Object.entries(getAlpha3Codes())) {
    index.set(getNameKey(longCode), code).set(getNameKey(code), code)
  }
  return index
}

/** The ISO 3166-1 alpha-2 code for a country's name or code, also as in `United States (US)`. */
export function findCountryCode(text: string): string | undefined {
  if (text === '') return undefined
  codesByName ??= indexCountryNames()
  return codesByName.get(getNameKey(text)) ?? codesByName.get(getNameKey(text.split('(')[0] ?? ''))
}
