import { useState, type ReactElement } from 'react'
import { FormProvider } from 'react-hook-form'
import { createBusiness } from '@domain/businesses/commands'
import { businessDetailsSchema } from '@domain/businesses/fields'
import { Refusal } from '@domain/core/refusal'
import { EditorScreen } from '@/components/EditorScreen'
import { useDraftForm } from '@/components/form/useDraftForm'
import { Section } from '@/components/Section'
import { createId } from '@/services/createId'
import { getDeviceRegion } from '@/services/deviceRegion'
import { useSession } from '@/store/hooks/useSession'
import { BusinessDetailsFields } from './BusinessDetailsFields'
import { SenderFields } from './SenderFields'
import { createSenderFormValues, getSenderAddresses, senderFormSchema } from './senderForm'

const newBusinessSchema = businessDetailsSchema.extend(senderFormSchema.shape)

export function NewBusinessScreen(): ReactElement {
  const session = useSession()
  // It is also the command id, so a retry after a lost response creates no second business.
  const [businessId, setBusinessId] = useState(createId)
  const draft = useDraftForm('business/new', newBusinessSchema, {
    name: '',
    ...getDeviceRegion(),
    ...createSenderFormValues(),
  })

  const saveBusiness = draft.form.handleSubmit(async ({ senders, ...details }) => {
    const payload = { ...details, ...getSenderAddresses(senders) }
    try {
      await session.executeCommand(businessId, createBusiness, payload, businessId)
    } catch (error) {
      // The server would respond to the same command id with the same refusal.
      if (error instanceof Refusal) setBusinessId(createId())
      throw error
    }
    draft.discardDraft()
    session.selectBusiness(businessId)
  })

  return (
    <EditorScreen title="New business" submitLabel="Create" draft={draft} onSubmit={saveBusiness}>
      <FormProvider {...draft.form}>
        <BusinessDetailsFields />
        <Section title="Sender addresses">
          <SenderFields />
        </Section>
      </FormProvider>
    </EditorScreen>
  )
}
