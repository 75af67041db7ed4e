import type { ConnectionSettings } from './settings'

/** Whether order actions can be sent with `settings`. */
export function isWritableStorefront(settings: ConnectionSettings): boolean {
  if (settings.kind === 'storefront') return settings.actionUrl !== ''
  return settings.kind === 'woocommerce' && settings.consumerKey !== ''
}
