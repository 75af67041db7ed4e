import type { ButtonProps } from '@/components/Button'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useBusiness, usePermission } from '@/store/hooks/useBusiness'
import { hasStorefrontConnection } from './hasStorefrontConnection'

/** The action of an empty list that a storefront fills, for an owner who has connected none. */
export function useConnectStorefrontAction(): ButtonProps | undefined {
  const navigation = useAppNavigation()
  const business = useBusiness()
  const canConnect = usePermission('manageConnections')
  if (!canConnect || hasStorefrontConnection(business)) return undefined
  return { label: 'Connect your storefront', onPress: () => navigation.navigate('Connections') }
}
