import type { ReactElement } from 'react'
import { listConnectionWarnings } from '@domain/connections/health'
import { connectionsQuery } from '@domain/connections/queries'
import { storefrontKindSchema } from '@domain/orders/records'
import { Banner } from '@/components/Banner'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { CONNECTION_KINDS } from '@/screens/connections/connectionKinds'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useNow } from '@/store/hooks/useNow'
import { useRecordList } from '@/store/hooks/useRecordList'

/** Tells the owner about each storefront whose orders the figures may lack. */
export function StorefrontNotices(): ReactElement[] {
  const navigation = useAppNavigation()
  const now = useNow()
  const { records } = useRecordList(connectionsQuery({ businessId: useBusiness().id }))
  return records.flatMap((connection) => {
    const { kind, isBroken, sync } = connection
    if (!storefrontKindSchema.safeParse(kind).success) return []
    const { label } = CONNECTION_KINDS[kind]
    const action = {
      label: 'View',
      accessibilityLabel: `View the ${label} connection`,
      onPress: () => navigation.navigate('ConnectionDetail', { kind }),
    }
    if (isBroken || listConnectionWarnings(connection, now).length > 0) {
      const message = `${label}: orders may be missing.`
      return <Banner key={kind} tone="amber" message={message} action={action} />
    }
    if (sync?.activity !== 'importingOrders') return []
    const message = `${label}: your orders are being imported.`
    return <Banner key={kind} tone="blue" icon="sync" message={message} action={action} />
  })
}
