import { useState, type ReactElement } from 'react'
import type { Connection } from '@domain/connections/records'
import { Button } from '@/components/Button'
import { PasswordField } from '@/components/form/PasswordField'
import { SubmitButton } from '@/components/form/SubmitButton'
import { INPUT_PRESETS, TextField } from '@/components/form/TextField'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useConnectShop } from './useConnectShop'

const KEY_PROPS = { ...INPUT_PRESETS.verbatim, autoComplete: 'off' } as const

interface WooCommerceEditorProps {
  connection: Connection | undefined
}

export function WooCommerceEditor({ connection }: WooCommerceEditorProps): ReactElement {
  const navigation = useAppNavigation()
  const [storedUrl] = useState(String(connection?.publicSettings.baseUrl ?? ''))
  const [hasOwnKeys, setHasOwnKeys] = useState(false)
  const { control, submission } = useConnectShop(storedUrl, hasOwnKeys)
  return (
    <Screen
      title="WooCommerce"
      leading={<Button variant="plain" label="Cancel" onPress={() => navigation.goBack()} />}
    >
      <ScrollContent>
        <Text color="secondary">
          Tilldesk imports all your orders and customers and keeps them up to date. You can then
          ship, cancel and refund from here.
        </Text>
        <TextField
          {...INPUT_PRESETS.url}
          control={control}
          name="baseUrl"
          label="Shop address"
          placeholder="myshop.com"
          hint={storedUrl ? 'For a second shop, add another business.' : undefined}
          onSubmitEditing={hasOwnKeys ? undefined : submission.submit}
        />
        {hasOwnKeys && (
          <>
            <TextField
              {...KEY_PROPS}
              control={control}
              name="consumerKey"
              label="Consumer key"
              hint="In WordPress, open WooCommerce › Settings › Advanced › REST API, and add a key with Read/Write permission."
            />
            <PasswordField
              {...KEY_PROPS}
              control={control}
              name="consumerSecret"
              label="Consumer secret"
            />
          </>
        )}
        <SubmitButton
          label={hasOwnKeys ? 'Connect' : 'Approve in your shop'}
          submission={submission}
        />
        <Stack gap="xs">
          <Button
            variant="plain"
            label={hasOwnKeys ? 'Approve in the browser instead' : 'Paste API keys instead'}
            onPress={() => setHasOwnKeys(!hasOwnKeys)}
          />
          <Button
            variant="plain"
            label="Set up webhooks by hand"
            onPress={() => navigation.setParams({ isManual: true })}
          />
        </Stack>
      </ScrollContent>
    </Screen>
  )
}
