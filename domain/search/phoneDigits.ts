import { parsePhoneNumberFromString } from 'libphonenumber-js'
import { parsePhone } from '../values/phone'

/**
 * The digits that every spelling of a phone number shares: its national number without leading
 * zeros. For a partial number, or a national one outside `country`, only the zeros are removed.
 */
export function getSignificantDigits(text: string, country: string | null): string {
  const phone = parsePhone(text, country)
  const nationalNumber = phone && parsePhoneNumberFromString(phone)?.nationalNumber
  return (nationalNumber ?? text.replace(/\(0\)|\D/g, '')).replace(/^0+/, '')
}
