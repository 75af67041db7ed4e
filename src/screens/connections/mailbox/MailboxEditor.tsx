import { useState, type ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { normalizeEmail } from '@domain/core/values/email'
import { suggestMailServers } from '@domain/mailbox/commands'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { SubmitButton } from '@/components/form/SubmitButton'
import { INPUT_PRESETS, TextField } from '@/components/form/TextField'
import { useAwaitedSubmit } from '@/components/form/useAwaitedSubmit'
import { useValidatedForm } from '@/components/form/useValidatedForm'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { Section } from '@/components/Section'
import { SwitchRow } from '@/components/SwitchRow'
import { Text } from '@/components/Text'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { showSuccess } from '@/services/notices'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useSession } from '@/store/hooks/useSession'
import { sizes } from '@/theme'
import { useUnsavedSettings } from '../useUnsavedSettings'
import {
  createMailboxFormSchema,
  createMailboxFormValues,
  createServerValues,
  type StoredMailSettings,
} from './mailboxForm'
import { MailboxLoginFields } from './MailboxLoginFields'
import { MailServerFields } from './MailServerFields'
import { useConnectMailbox } from './useConnectMailbox'

const LOOKUP_BANNERS = {
  found: {
    tone: 'green',
    icon: 'checkmark-circle',
    message: 'Your domain names its mail servers. Check them below before you connect.',
  },
  missing: {
    tone: 'blue',
    icon: 'information-circle',
    message: 'Enter the mail servers below. Your provider lists them in its help pages.',
  },
} as const

/** It holds secrets, so it keeps no draft. */
export function MailboxEditor(stored: StoredMailSettings): ReactElement {
  const navigation = useAppNavigation()
  const session = useSession()
  const business = useBusiness()
  const [initialValues] = useState(() => createMailboxFormValues(business, stored))
  const form = useValidatedForm(createMailboxFormSchema(initialValues), initialValues)
  const { control } = form
  const [method, shouldSend] = useWatch({ control, name: ['method', 'shouldSend'] })
  const [lookup, setLookup] = useState<keyof typeof LOOKUP_BANNERS>()
  const isFirstStep = lookup === undefined && initialValues.username === ''
  const openSavedConnection = useUnsavedSettings('imap', !isFirstStep && form.formState.isDirty)
  const connectMailbox = useConnectMailbox()

  const submission = useAwaitedSubmit(form, async (request) => {
    if (!(await connectMailbox(request))) return
    showSuccess('Mailbox connected')
    openSavedConnection()
  })

  async function findServers(): Promise<void> {
    if (!(await form.trigger('address'))) return
    const address = normalizeEmail(form.getValues('address'))
    const { imap, smtp } = await session.runAction(business.id, suggestMailServers, { address })
    form.setValue('username', address)
    form.setValue('imap', createServerValues('imap', imap))
    form.setValue('smtp', createServerValues('smtp', smtp))
    setLookup(imap && smtp ? 'found' : 'missing')
  }

  return (
    <Screen
      title="Connect mailbox"
      leading={<Button variant="plain" label="Cancel" onPress={() => navigation.goBack()} />}
      actions={<View style={styles.headerSpacer} />}
    >
      <ScrollContent>
        {isFirstStep && (
          <Text color="secondary">
            Tilldesk fetches new mail from this mailbox and sends your replies through it. You can
            keep using your other mail apps.
          </Text>
        )}
        <TextField
          {...INPUT_PRESETS.email}
          control={control}
          name="address"
          label="Mailbox address"
          placeholder="support@example.com"
        />
        {isFirstStep ? (
          <>
            <Button label="Continue" onPress={findServers} />
            {!stored.smtp && (
              <Button
                variant="plain"
                label="Set up outgoing mail only"
                onPress={() =>
                  navigation.replace('ConnectionEditor', { kind: 'smtp', isOutgoingOnly: true })
                }
              />
            )}
          </>
        ) : (
          <>
            {lookup && <Banner {...LOOKUP_BANNERS[lookup]} />}
            <MailboxLoginFields
              control={control}
              hasStoredSecret={initialValues.method === 'oauth'}
            />
            <Section title="Incoming mail">
              <MailServerFields control={control} kind="imap" />
            </Section>
            <Section title="Outgoing mail">
              <SwitchRow
                label="Send through this mailbox"
                description={
                  shouldSend ? 'You will get a test message.' : 'Outgoing mail stays as it is.'
                }
                value={shouldSend}
                onChange={(value) => form.setValue('shouldSend', value, { shouldDirty: true })}
              />
              {shouldSend && <MailServerFields control={control} kind="smtp" />}
            </Section>
            <SubmitButton
              label={method === 'oauth' ? 'Sign in and connect' : 'Connect'}
              submission={submission}
            />
          </>
        )}
      </ScrollContent>
    </Screen>
  )
}

const styles = StyleSheet.create({
  headerSpacer: { width: sizes.largeTile },
})
