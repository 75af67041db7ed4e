import type { ReactElement } from 'react'
import { FormProvider } from 'react-hook-form'
import { updateBusiness } from '@domain/businesses/commands'
import { businessDetailsSchema } from '@domain/businesses/fields'
import { createEdit } from '@domain/core/commands/expectations'
import { dealCollection } from '@domain/deals/records'
import { invoiceCollection } from '@domain/invoices/records'
import { EditorScreen } from '@/components/EditorScreen'
import { useDraftForm } from '@/components/form/useDraftForm'
import type { ScreenProps } from '@/navigation/routes'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useCollectionView } from '@/store/hooks/useCollectionView'
import { BusinessDetailsFields } from './BusinessDetailsFields'

export function BusinessEditorScreen({ navigation }: ScreenProps<'BusinessEditor'>): ReactElement {
  const business = useBusiness()
  const { name, currency, timeZone, country } = business
  const deals = useCollectionView(business.id, dealCollection).list()
  const invoices = useCollectionView(business.id, invoiceCollection).list()
  // A queued deal or invoice locks the currency as soon as it reaches the server.
  const isCurrencyLocked = business.isCurrencyLocked || deals.length + invoices.length > 0
  const draft = useDraftForm('business/details', businessDetailsSchema, {
    name,
    currency,
    timeZone,
    country,
  })

  const saveDetails = draft.form.handleSubmit(async (details) => {
    const { changes, previous } = createEdit(draft.initialValues, details)
    // A draft from before the lock can hold a currency that the form no longer shows.
    if (isCurrencyLocked) delete changes.currency
    await draft.submitCommand(updateBusiness, { changes, previous })
    navigation.goBack()
  })

  return (
    <EditorScreen title="Business details" draft={draft} onSubmit={saveDetails}>
      <FormProvider {...draft.form}>
        <BusinessDetailsFields business={{ ...business, isCurrencyLocked }} />
      </FormProvider>
    </EditorScreen>
  )
}
