import type { ReactElement } from 'react'
import { FormProvider } from 'react-hook-form'
import { updateBusiness } from '../../../domain/businesses/commands'
import { businessDetailsSchema } from '../../../domain/businesses/fields'
import { pickChanges } from '../../../domain/records/pickChanges'
import { EditorScreen } from '../../components/EditorScreen'
import { useDraftForm } from '../../components/form/useDraftForm'
import type { ScreenProps } from '../../navigation/routes'
import { useBusiness } from '../../store/hooks/useBusiness'
import { BusinessDetailsFields } from './BusinessDetailsFields'

export function BusinessEditorScreen({ navigation }: ScreenProps<'BusinessEditor'>): ReactElement {
  const business = useBusiness()
  const { name, currency, timeZone, country } = business
  const draft = useDraftForm('business/details', businessDetailsSchema, {
    name,
    currency,
    timeZone,
    country,
  })

  const saveDetails = draft.form.handleSubmit(async (details) => {
    const changes = pickChanges(draft.initialValues, details)
    // A draft from before the lock can hold a currency that the form no longer shows.
    if (business.isCurrencyLocked) delete changes.currency
    await draft.submitCommand(updateBusiness, { changes })
    navigation.goBack()
  })

  return (
    <EditorScreen title="Business details" draft={draft} onSubmit={saveDetails}>
      <FormProvider {...draft.form}>
        <BusinessDetailsFields business={business} />
      </FormProvider>
    </EditorScreen>
  )
}
