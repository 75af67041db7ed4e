import { parsePhoneNumberFromString } from 'libphonenumber-js/min'
import { parsePhone } from '../values/phone'

/**
 * The digits that every spelling of a phone number shares: its national number without leading
 * zeros. For a national number that is partial or outside `country`, only the zeros are removed.
 */
export function getSignificantDigits(text: string, country: string | null): string {
  const internationalText = parsePhone(text, country) ?? text.replace(/^\D*00/, '+')
  const nationalNumber = parsePhoneNumberFromString(internationalText)?.nationalNumber
  return (nationalNumber ?? text.replace(/\(0\)|\D/g, '')).replace(/^0+/, '')
}
