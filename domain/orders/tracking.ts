import { createLineSchema } from '@domain/core/values/text'

const MAX_TRACKING_NUMBER_LENGTH = 100
const MAX_CARRIER_LENGTH = 100

export const trackingNumberSchema = createLineSchema(MAX_TRACKING_NUMBER_LENGTH)
export const carrierSchema = createLineSchema(MAX_CARRIER_LENGTH)

/** Each carrier's tracking page, to which the tracking number is appended. */
const TRACKING_URL_PREFIXES: Record<string, string> = {
  DHL: 'https://www.dhl.com/global-en/home/tracking.html?tracking-id=',
  UPS: 'https://www.ups.com/track?tracknum=',
  FedEx: 'https://www.fedex.com/fedextrack/?trknbr=',
  USPS: 'https://tools.usps.com/go/TrackConfirmAction?tLabels=',
  DPD: 'https://tracking.dpd.de/status/en_US/parcel/',
  GLS: 'https://gls-group.eu/EU/en/parcel-tracking?match=',
  'Royal Mail': 'https://www.royalmail.com/track-your-item#/tracking-results/',
  'Canada Post': 'https://www.canadapost-postescanada.ca/track-reperage/en#/search?searchFor=',
  'Australia Post': 'https://auspost.com.au/mypost/track/details/',
  'La Poste': 'https://www.laposte.fr/outils/suivre-vos-envois?code=',
}

export const KNOWN_CARRIERS = Object.keys(TRACKING_URL_PREFIXES)

interface Tracking {
  trackingNumber: string | null
  carrier: string | null
  trackingUrl?: string | null
}

/** The storefront's own link, or else the page of a known carrier. */
export function getTrackingUrl({ trackingNumber, carrier, trackingUrl }: Tracking): string | null {
  if (trackingUrl) return trackingUrl
  const name = KNOWN_CARRIERS.find((known) => known.toLowerCase() === carrier?.toLowerCase())
  if (!name || !trackingNumber) return null
  return `${TRACKING_URL_PREFIXES[name]}${encodeURIComponent(trackingNumber)}`
}
