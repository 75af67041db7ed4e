import { getCalendars, getLocales } from 'expo-localization'
import { businessDetailsSchema, type BusinessDetails } from '@domain/businesses/fields'

/** The phone's currency, time zone and country, as far as they are valid for a business. */
export function getDeviceRegion(): Omit<BusinessDetails, 'name'> {
  const [{ currencyCode, regionCode }] = getLocales()
  const [{ timeZone }] = getCalendars()
  const { shape } = businessDetailsSchema
  return {
    currency: shape.currency.catch('USD').parse(currencyCode),
    timeZone: shape.timeZone.catch('UTC').parse(timeZone),
    country: shape.country.catch(null).parse(regionCode),
  }
}
