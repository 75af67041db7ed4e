import type { ReactElement } from 'react'
import { z } from 'zod'
import { recoveryMailFieldsSchema, sendCartRecovery } from '@domain/carts/commands'
import { cartCollection, type Cart } from '@domain/carts/records'
import { createRecoveryTemplate } from '@domain/carts/recoveryMail'
import { requireMailSender } from '@domain/mail/outgoingMail'
import { EditorScreen } from '@/components/EditorScreen'
import { Field } from '@/components/form/Field'
import { SelectField } from '@/components/form/SelectField'
import { TextField } from '@/components/form/TextField'
import { useDraftForm } from '@/components/form/useDraftForm'
import { Text } from '@/components/Text'
import type { ScreenProps } from '@/navigation/routes'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { MissingSmtpBanner } from '@/screens/mail/MissingSmtpBanner'
import { UnsavedRecordScreen } from '@/screens/outbox/UnsavedRecordScreen'
import { useBusiness, useMembership } from '@/store/hooks/useBusiness'
import { useRecord } from '@/store/hooks/useRecord'
import { ConsentBanner } from './ConsentBanner'
import { useRecipient } from './useRecipient'

/** The draft keeps which mail its author had seen when it began. */
const formSchema = recoveryMailFieldsSchema.extend({ lastSeenMailAt: z.int().nullable() })

export function CartRecoveryScreen({ route }: ScreenProps<'CartRecovery'>): ReactElement {
  const { record, status } = useRecord(cartCollection, route.params.cartId)
  if (!record)
    return (
      <UnsavedRecordScreen recordId={route.params.cartId} title="Recovery email" status={status} />
    )
  return <RecoveryForm cart={record} />
}

function RecoveryForm({ cart }: { cart: Cart }): ReactElement {
  const navigation = useAppNavigation()
  const business = useBusiness()
  const recipient = useRecipient(cart)
  const names = { agentName: useMembership().displayName, businessName: business.name }
  const draft = useDraftForm(`cartRecovery/${cart.id}`, formSchema, {
    lastSeenMailAt: cart.recoveryMail?.queuedAt ?? null,
    from: business.senderAddresses[0] ?? '',
    ...createRecoveryTemplate(cart, names),
  })
  const { control, handleSubmit } = draft.form

  const sendMail = handleSubmit(async (mail) => {
    requireMailSender(business, mail.from)
    await draft.submitCommand(sendCartRecovery, {
      ...mail,
      cartId: cart.id,
      memberId: cart.memberId,
      expectedRecipient: recipient,
    })
    navigation.goBack()
  })

  return (
    <EditorScreen title="Recovery email" submitLabel="Send" draft={draft} onSubmit={sendMail}>
      <MissingSmtpBanner />
      <ConsentBanner cart={cart} />
      <Field label="To">
        <Text variant="paragraph">{recipient}</Text>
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
