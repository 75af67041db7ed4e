import type { ReactElement } from 'react'
import type { Connection } from '@domain/connections/records'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { DetailRow } from '@/components/DetailRow'
import { Section } from '@/components/Section'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { CONNECTION_KINDS } from './connectionKinds'
import { formatSetting, SETTING_FIELDS } from './settingFields'
import { SetupSection } from './SetupSection'
import { WebhookAddressSection } from './WebhookAddressSection'

interface SettingsSectionsProps {
  connection: Connection
}

export function SettingsSections({ connection }: SettingsSectionsProps): ReactElement {
  const navigation = useAppNavigation()
  const { kind } = connection
  const { isWebhook } = CONNECTION_KINDS[kind]
  return (
    <>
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
            onPress={() => navigation.navigate('ConnectionEditor', { kind, isManual: isWebhook })}
          />
        </Card>
      </Section>
      <SetupSection kind={kind} />
    </>
  )
}
