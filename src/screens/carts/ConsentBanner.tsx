import type { ReactElement } from 'react'
import type { Cart } from '@domain/carts/records'
import { Banner } from '@/components/Banner'

interface ConsentBannerProps {
  cart: Cart
}

export function ConsentBanner({ cart }: ConsentBannerProps): ReactElement | null {
  if (cart.hasMarketingConsent !== false) return null
  return <Banner tone="amber" message="The customer did not agree to marketing email." />
}
