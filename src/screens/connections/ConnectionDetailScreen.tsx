import type { ReactElement } from 'react'
import { removeConnection } from '@domain/connections/commands'
import type { Connection } from '@domain/connections/records'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import type { ScreenProps } from '@/navigation/routes'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { confirmAction, showSuccess } from '@/services/notices'
import { useSession } from '@/store/hooks/useSession'
import { CONNECTION_KINDS } from './connectionKinds'
import { ConnectionsLoader } from './ConnectionsLoader'
import { ConnectionStatusCard } from './ConnectionStatusCard'
import { SettingsSections } from './SettingsSections'
import { ShopSections } from './wooCommerce/ShopSections'

export function ConnectionDetailScreen({
  navigation,
  route,
}: ScreenProps<'ConnectionDetail'>): ReactElement {
  const { kind } = route.params
  const { label } = CONNECTION_KINDS[kind]
  return (
    <ConnectionsLoader title={label}>
      {(connections) => {
        const connection = connections.get(kind)
        if (connection) return <ConnectionDetail connection={connection} />
        return (
          <Screen title={label}>
            <EmptyState
              icon="link-outline"
              title="Not connected"
              explanation="This connection has been removed."
              action={{
                label: 'Set up again',
                onPress: () => navigation.navigate('ConnectionEditor', { kind }),
              }}
            />
          </Screen>
        )
      }}
    </ConnectionsLoader>
  )
}

function ConnectionDetail({ connection }: { connection: Connection }): ReactElement {
  const navigation = useAppNavigation()
  const session = useSession()
  const { businessId, kind } = connection
  const { label } = CONNECTION_KINDS[kind]

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Remove this connection?',
      message: 'It stops working at once and its settings are deleted. Your records stay.',
      confirmLabel: 'Remove',
    })
    if (!isConfirmed) return
    await session.executeCommand(businessId, removeConnection, { kind })
    showSuccess('Connection removed')
    if (navigation.isFocused()) navigation.goBack()
  }

  return (
    <Screen title={label}>
      <ScrollContent>
        <ConnectionStatusCard connection={connection} />
        {'issuer' in connection.publicSettings && connection.firstErrorAt !== null && (
          <Button
            variant="secondary"
            icon="log-in-outline"
            label="Sign in again"
            onPress={() => navigation.navigate('ConnectionEditor', { kind })}
          />
        )}
        {kind === 'woocommerce' && <ShopSections connection={connection} />}
        {kind === 'shopify' && (
          <Button
            variant="secondary"
            icon="download-outline"
            label="Import order history"
            onPress={() => navigation.navigate('OrderImport')}
          />
        )}
        {!connection.sync && <SettingsSections connection={connection} />}
        <Button variant="destructive" label="Remove connection" onPress={confirmRemoval} />
      </ScrollContent>
    </Screen>
  )
}
