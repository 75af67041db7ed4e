import type { ReactElement } from 'react'
import { recoveryMailFieldsSchema, sendCartRecovery } from '@domain/carts/commands'
import { cartCollection, type Cart } from '@domain/carts/records'
import { createRecoveryTemplate } from '@domain/carts/recoveryMail'
import { requireMailSender } from '@domain/mail/outgoingMail'
import { EditorScreen } from '@/components/EditorScreen'
import { Field } from '@/components/form/Field'
import { SelectField } from '@/components/form/SelectField'
import { TextField } from '@/components/form/TextField'
import { useDraftForm } from '@/components/form/useDraftForm'
import { RecordUnavailableScreen } from '@/components/RecordUnavailableScreen'
import { Text } from '@/components/Text'
import type { ScreenProps } from '@/navigation/routes'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { MissingSmtpBanner } from '@/screens/mail/MissingSmtpBanner'
import { useBusiness, useMembership } from '@/store/hooks/useBusiness'
import { useRecord } from '@/store/hooks/useRecord'

export function CartRecoveryScreen({ route }: ScreenProps<'CartRecovery'>): ReactElement {
  const { record, status } = useRecord(cartCollection, route.params.cartId)
  if (!record) return <RecordUnavailableScreen title="Recovery email" status={status} />
  return <RecoveryForm cart={record} />
}

function RecoveryForm({ cart }: { cart: Cart }): ReactElement {
  const navigation = useAppNavigation()
  const business = useBusiness()
  const names = { agentName: useMembership().displayName, businessName: business.name }
  const draft = useDraftForm(`cartRecovery/${cart.id}`, recoveryMailFieldsSchema, {
    from: business.senderAddresses[0] ?? '',
    ...createRecoveryTemplate(cart, names),
  })
  const { control, handleSubmit } = draft.form

  const sendMail = handleSubmit(async (mail) => {
    requireMailSender(business, mail.from)
    await draft.submitCommand(sendCartRecovery, { cartId: cart.id, ...mail })
    navigation.goBack()
  })

  return (
    <EditorScreen title="Recovery email" submitLabel="Send" draft={draft} onSubmit={sendMail}>
      <MissingSmtpBanner />
      <Field label="To">
        <Text variant="paragraph">{cart.email}</Text>
      </Field>
      <SelectField
        control={control}
        name="from"
        label="From"
        options={business.senderAddresses.map((address) => ({ value: address, label: address }))}
      />
      <TextField control={control} name="subject" label="Subject" />
      <TextField
        control={control}
        name="body"
        label="Message"
        hint="An unsubscribe link is added at the end."
        multiline
      />
    </EditorScreen>
  )
}
