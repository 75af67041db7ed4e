import type { ReactElement } from 'react'
import { removeConnection } from '@domain/connections/commands'
import type { Connection } from '@domain/connections/records'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { DetailRow } from '@/components/DetailRow'
import { EmptyState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { Section } from '@/components/Section'
import type { ScreenProps } from '@/navigation/routes'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { confirmAction, showSuccess } from '@/services/notices'
import { useSession } from '@/store/hooks/useSession'
import { CONNECTION_KINDS } from './connectionKinds'
import { ConnectionsLoader } from './ConnectionsLoader'
import { ConnectionStatusCard } from './ConnectionStatusCard'
import { formatSetting, SETTING_FIELDS } from './settingFields'
import { SetupSection } from './SetupSection'
import { WebhookAddressSection } from './WebhookAddressSection'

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
  const { label, isWebhook } = CONNECTION_KINDS[kind]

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
        {(isWebhook || kind === 'sms') && <WebhookAddressSection kind={kind} />}
        <Section title="Settings">
          <Card>
            {SETTING_FIELDS[kind].map((field) => (
              <DetailRow
                key={field.name}
                label={field.label}
                value={formatSetting(connection, field.name)}
              />
            ))}
            {kind === 'storefront' && (
              <Button
                variant="secondary"
                label="Edit action URL"
                onPress={() =>
                  navigation.navigate('ConnectionEditor', { kind, shouldKeepSecret: true })
                }
              />
            )}
            <Button
              variant="secondary"
              label={isWebhook ? 'Replace secret' : 'Edit settings'}
              onPress={() => navigation.navigate('ConnectionEditor', { kind })}
            />
          </Card>
        </Section>
        <SetupSection kind={kind} />
        <Button variant="destructive" label="Remove connection" onPress={confirmRemoval} />
      </ScrollContent>
    </Screen>
  )
}
