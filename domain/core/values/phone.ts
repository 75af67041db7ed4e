import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min'

/**
 * Returns `text` in E.164, or null if it is not a phone number. A number in national form is read
 * as one of `country` (ISO 3166-1 alpha-2).
 */
export function parsePhone(text: string, country: string | null): string | null {
  // The parser throws and catches an error for empty text, which is slow.
  if (text === '') return null
  const defaultCountry = country !== null && isSupportedCountry(country) ? country : undefined
  const phoneNumber = parsePhoneNumberFromString(text, defaultCountry)
  return phoneNumber?.isPossible() ? phoneNumber.number : null
}

export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone
}
