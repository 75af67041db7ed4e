import type { ReactElement } from 'react'
import { FormProvider } from 'react-hook-form'
import { setSenderAddresses } from '@domain/businesses/commands'
import { EditorScreen } from '@/components/EditorScreen'
import { useDraftForm } from '@/components/form/useDraftForm'
import type { ScreenProps } from '@/navigation/routes'
import { useBusiness } from '@/store/hooks/useBusiness'
import { SenderFields } from './SenderFields'
import { createSenderFormValues, getSenderAddresses, senderFormSchema } from './senderForm'

export function SenderAddressesScreen({
  navigation,
}: ScreenProps<'SenderAddresses'>): ReactElement {
  const business = useBusiness()
  const draft = useDraftForm('business/senders', senderFormSchema, createSenderFormValues(business))

  const saveAddresses = draft.form.handleSubmit(async ({ senders }) => {
    // The form of a business without addresses starts with one empty row.
    const previous = getSenderAddresses(
      draft.initialValues.senders.filter(({ address }) => address),
    )
    await draft.submitCommand(setSenderAddresses, { ...getSenderAddresses(senders), previous })
    navigation.goBack()
  })

  return (
    <EditorScreen title="Sender addresses" draft={draft} onSubmit={saveAddresses}>
      <FormProvider {...draft.form}>
        <SenderFields />
      </FormProvider>
    </EditorScreen>
  )
}
