import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min'

/**
 * Returns `text` in E.164, or null if it is not a phone number. A number in national form is read
 * as one of `country` (ISO 3166-1 alpha-2).
 */
export function parsePhone(text: string, country: string | null): string | null {
  // The parser throws and catches an error for empty text, which is slow.
  if (text === '') return null
  const defaultCountry = country !== null && isSupportedCountry(country) ? country : undefined
  const phoneNumber = parsePhoneNumberFromString(normalizePhoneText(text), defaultCountry)
  return phoneNumber?.isPossible() ? phoneNumber.number : null
}

/** A number that is copied from a contact or a web page has direction marks and typographic spaces. */
function normalizePhoneText(text: string): string {
  return text
    .replace(/[\u00ad\u061c\u180e\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .replace('\uff0b', '+')
}

export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone
}

/** The source of a regular expression for the E.164 number `phone`, however it is written. */
export function createPhonePattern(phone: string): string {
  const { countryCallingCode = '', nationalNumber = phone.slice(1) } =
    parsePhoneNumberFromString(phone) ?? {}
  const separator = String.raw`[\s()./-]{0,3}`
  const prefix = String.raw`(?:(?:\+|00)?${countryCallingCode}${separator})?\(?(?:0${separator})?`
  return String.raw`(?<!\d)${prefix}${[...nationalNumber].join(separator)}(?!\d)`
}
