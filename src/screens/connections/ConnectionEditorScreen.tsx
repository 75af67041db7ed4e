import { usePreventRemove } from '@react-navigation/native'
import { useEffect, useState, type ReactElement } from 'react'
import { saveConnection } from '@domain/connections/commands'
import type { Connection } from '@domain/connections/records'
import type { ConnectionKind } from '@domain/core/tenancy/connectionKind'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { useValidatedForm } from '@/components/form/useValidatedForm'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import type { ScreenProps } from '@/navigation/routes'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { copyText } from '@/services/clipboard'
import { confirmAction } from '@/services/notices'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useSession } from '@/store/hooks/useSession'
import { createConnectionFormSchema, createConnectionFormValues } from './connectionForm'
import { CONNECTION_KINDS } from './connectionKinds'
import { ConnectionsLoader } from './ConnectionsLoader'
import { SETTING_FIELDS } from './settingFields'
import { SettingInput } from './SettingInput'
import { SetupSection } from './SetupSection'
import { WebhookAddressSection } from './WebhookAddressSection'

export function ConnectionEditorScreen({ route }: ScreenProps<'ConnectionEditor'>): ReactElement {
  const { kind, shouldKeepSecret = false } = route.params
  return (
    <ConnectionsLoader title={CONNECTION_KINDS[kind].label}>
      {(connections) => (
        <ConnectionForm
          kind={kind}
          connection={connections.get(kind)}
          shouldKeepSecret={shouldKeepSecret}
        />
      )}
    </ConnectionsLoader>
  )
}

interface ConnectionFormProps {
  kind: ConnectionKind
  connection: Connection | undefined
  shouldKeepSecret: boolean
}

/** It holds secrets, so it keeps no draft and its command bypasses the outbox. */
function ConnectionForm({ kind, shouldKeepSecret, ...props }: ConnectionFormProps): ReactElement {
  const navigation = useAppNavigation()
  const session = useSession()
  const businessId = useBusiness().id
  const { label, isWebhook } = CONNECTION_KINDS[kind]
  const [connection] = useState(props.connection)
  const [initialValues] = useState(() =>
    createConnectionFormValues(kind, connection, shouldKeepSecret),
  )
  const fields = SETTING_FIELDS[kind].filter(({ isGenerated }) => !isGenerated || !shouldKeepSecret)
  const hasNewSecret = isWebhook && !shouldKeepSecret
  const form = useValidatedForm(createConnectionFormSchema(kind, connection), initialValues)
  const { isDirty } = form.formState
  const [hasCopiedSecret, setHasCopiedSecret] = useState(false)
  const [isSaved, setIsSaved] = useState(false)

  usePreventRemove((isDirty || hasCopiedSecret) && !isSaved, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: 'Leave without saving?',
      message: 'These settings are not in use until you save them.',
      confirmLabel: 'Discard',
    })
    if (isConfirmed) navigation.dispatch(data.action)
  })

  // An effect, so that it runs after the guard above has been disabled.
  useEffect(() => {
    if (isSaved) navigation.popTo('ConnectionDetail', { kind })
  }, [isSaved, navigation, kind])

  const saveSettings = form.handleSubmit(async (settings) => {
    await session.executeCommand(businessId, saveConnection, settings)
    setIsSaved(true)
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
      </ScrollContent>
    </Screen>
  )
}
