import { useState, type ReactElement } from 'react'
import { saveConnection } from '@domain/connections/commands'
import type { Connection } from '@domain/connections/records'
import type { ConnectionKind } from '@domain/core/tenancy/connectionKind'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { useValidatedForm } from '@/components/form/useValidatedForm'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { SwitchRow } from '@/components/SwitchRow'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { copyText } from '@/services/clipboard'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useSession } from '@/store/hooks/useSession'
import { createConnectionFormSchema, createConnectionFormValues } from './connectionForm'
import { CONNECTION_KINDS } from './connectionKinds'
import { SETTING_FIELDS } from './settingFields'
import { SettingInput } from './SettingInput'
import { SetupSection } from './SetupSection'
import { useUnsavedSettings } from './useUnsavedSettings'
import { WebhookAddressSection } from './WebhookAddressSection'

interface SettingsEditorProps {
  kind: ConnectionKind
  connection: Connection | undefined
  shouldKeepSecret: boolean
}

/** It holds secrets, so it keeps no draft and its command bypasses the outbox. */
export function SettingsEditor({
  kind,
  shouldKeepSecret,
  ...props
}: SettingsEditorProps): ReactElement {
  const navigation = useAppNavigation()
  const session = useSession()
  const businessId = useBusiness().id
  const { label, isWebhook } = CONNECTION_KINDS[kind]
  const [connection] = useState(props.connection)
  const [initialValues] = useState(() =>
    createConnectionFormValues(kind, connection, shouldKeepSecret),
  )
  const [needsNoKey, setNeedsNoKey] = useState(false)
  const fields = SETTING_FIELDS[kind]
    .filter(({ isGenerated }) => !isGenerated || !shouldKeepSecret)
    .filter(({ name }) => name !== 'apiKey' || !needsNoKey)
  const hasNewSecret = isWebhook && !shouldKeepSecret
  const form = useValidatedForm(
    createConnectionFormSchema(kind, connection, { needsNoKey }),
    initialValues,
  )
  const { isDirty } = form.formState
  const [hasCopiedSecret, setHasCopiedSecret] = useState(false)
  const openSavedConnection = useUnsavedSettings(kind, isDirty || hasCopiedSecret || needsNoKey)

  const saveSettings = form.handleSubmit(async (settings) => {
    await session.executeCommand(businessId, saveConnection, settings)
    openSavedConnection()
  })

  async function copySecret(): Promise<void> {
    await copyText(form.getValues('secret'))
    setHasCopiedSecret(true)
  }

  return (
    <Screen
      title={label}
      leading={<Button variant="plain" label="Cancel" onPress={() => navigation.goBack()} />}
      actions={<Button variant="plain" label="Save" onPress={saveSettings} />}
    >
      <ScrollContent>
        {hasNewSecret && connection && (
          <Banner tone="amber" message="The current secret stops working when you save." />
        )}
        {!connection && <SetupSection kind={kind} />}
        {hasNewSecret && <WebhookAddressSection kind={kind} />}
        {fields.map((field) => (
          <SettingInput
            key={field.name}
            control={form.control}
            field={field}
            hasStoredSecret={connection !== undefined && !isWebhook}
            onCopySecret={copySecret}
          />
        ))}
        {kind === 'ai' && (
          <SwitchRow label="This server needs no key" value={needsNoKey} onChange={setNeedsNoKey} />
        )}
      </ScrollContent>
    </Screen>
  )
}
