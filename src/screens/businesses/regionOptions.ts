import timeZones from '@vvo/tzdb/raw-time-zones.json'
import { data as currencies } from 'currency-codes'
import { formatTimeZone } from '@domain/core/values/timeFormat'
import type { Option } from '@/components/options'

/** ISO 4217 codes of funds, metals and units of account, in which no shop sells. */
const NON_TENDER_CODE = /^(BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW|X(?!AF|CD|CG|OF|PF)..)$/

/** Sorts by label, with `current` first. It is added if `options` lack its value. */
function sortOptions(options: Option<string>[], current?: Option<string>): Option<string>[] {
  const otherOptions = options
    .filter(({ value }) => value !== current?.value)
    .sort((first, second) => (first.label < second.label ? -1 : 1))
  if (!current) return otherOptions
  return [options.find(({ value }) => value === current.value) ?? current, ...otherOptions]
}

export function listCurrencyOptions(currentCode: string): Option<string>[] {
  const options = currencies
    .filter(({ code }) => !NON_TENDER_CODE.test(code))
    .map(({ code, currency }) => ({ value: code, label: `${currency} (${code})` }))
  return sortOptions(options, { value: currentCode, label: currentCode })
}

export function listTimeZoneOptions(currentName: string): Option<string>[] {
  const options = timeZones.map(({ name, alternativeName, countryName, mainCities }) => ({
    value: name,
    label: `${formatTimeZone(name)} (${alternativeName})`,
    description: `${countryName} · ${mainCities.join(', ')}`,
  }))
  return sortOptions([...options, { value: 'UTC', label: 'UTC' }], {
    value: currentName,
    label: formatTimeZone(currentName),
  })
}

export function listCountryOptions(currentCode: string | null | undefined): Option<string>[] {
  const namesByCode = new Map(timeZones.map((zone) => [zone.countryCode, zone.countryName]))
  const options = [...namesByCode].map(([value, label]) => ({ value, label }))
  return sortOptions(
    options,
    options.find(({ value }) => value === currentCode),
  )
}
