import type { ReactElement } from 'react'
import { getSignInReturnAddress } from '@domain/connections/signInReturnAddress'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { PasswordField } from '@/components/form/PasswordField'
import { INPUT_PRESETS, TextField } from '@/components/form/TextField'
import { Text } from '@/components/Text'
import { useDependencies } from '@/dependencies'
import { copyText } from '@/services/clipboard'
import type { MailboxControl } from './mailboxForm'

interface OAuthClientFieldsProps {
  control: MailboxControl
  hasStoredSecret: boolean
}

export function OAuthClientFields({
  control,
  hasStoredSecret,
}: OAuthClientFieldsProps): ReactElement {
  const redirectAddress = getSignInReturnAddress(useDependencies().firebase.functionsOrigin)
  const textProps = { control, ...INPUT_PRESETS.verbatim, autoComplete: 'off' } as const
  return (
    <>
      <Card>
        <Text color="secondary">
          In your provider’s admin console, register a web app that may use IMAP and SMTP. Give it
          this redirect address:
        </Text>
        <Text selectable>{redirectAddress}</Text>
        <Button
          variant="secondary"
          icon="copy-outline"
          label="Copy address"
          onPress={() => copyText(redirectAddress)}
        />
      </Card>
      <TextField
        {...textProps}
        name="client.issuer"
        label="Issuer address"
        inputMode="url"
        placeholder="https://login.example.com"
      />
      <TextField
        {...textProps}
        name="client.scopes"
        label="Scopes"
        hint="Your provider’s scopes for IMAP, SMTP and offline access, with spaces between them."
      />
      <TextField {...textProps} name="client.clientId" label="Client ID" />
      <PasswordField
        {...textProps}
        name="client.clientSecret"
        label="Client secret"
        placeholder={hasStoredSecret ? 'Unchanged' : undefined}
      />
    </>
  )
}
