import { useMemo, type ReactElement } from 'react'
import { createEdit } from '@domain/core/commands/expectations'
import { formatDecimalAmount } from '@domain/core/values/money'
import { createDeal, dealFieldsSchema, deleteDeal, updateDeal } from '@domain/deals/commands'
import { dealCollection, type Deal } from '@domain/deals/records'
import { DeleteRecordButton } from '@/components/DeleteRecordButton'
import { EditorScreen } from '@/components/EditorScreen'
import { ChipsField } from '@/components/form/ChipsField'
import { DayField, type DayPreset } from '@/components/form/DayField'
import { createMoneyInputSchema } from '@/components/form/moneyInput'
import { INPUT_PRESETS, TextField } from '@/components/form/TextField'
import { useDraftForm } from '@/components/form/useDraftForm'
import { WRAPPING_LINE } from '@/components/form/wrappingLine'
import { RecordUnavailableScreen } from '@/components/RecordUnavailableScreen'
import type { ScreenProps } from '@/navigation/routes'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { MemberField } from '@/screens/members/MemberField'
import { createId } from '@/services/createId'
import { showSuccess } from '@/services/notices'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useEditedRecord } from '@/store/hooks/useEditedRecord'
import { DealShortcuts } from './DealShortcuts'
import { STAGE_LABELS, STAGE_OPTIONS } from './stageLabels'

const CLOSE_DATE_PRESETS: DayPreset[] = [
  { label: 'In a week', daysFromToday: 7 },
  { label: 'In 30 days', daysFromToday: 30 },
  { label: 'In 90 days', daysFromToday: 90 },
]

export function DealEditorScreen({ route }: ScreenProps<'DealEditor'>): ReactElement {
  const { id } = route.params
  const draftKey = `deal/${id ?? 'new'}`
  const { record, unavailableStatus } = useEditedRecord(dealCollection, id, draftKey)
  if (unavailableStatus) return <RecordUnavailableScreen title="Deal" status={unavailableStatus} />
  return <DealForm key={draftKey} draftKey={draftKey} deal={record} />
}

interface DealFormProps {
  draftKey: string
  deal: Deal | undefined
}

function DealForm({ draftKey, deal }: DealFormProps): ReactElement {
  const navigation = useAppNavigation()
  const { currency } = useBusiness()
  const formSchema = useMemo(
    () => dealFieldsSchema.extend({ value: createMoneyInputSchema(currency) }),
    [currency],
  )
  const draft = useDraftForm(draftKey, formSchema, {
    title: deal?.title ?? '',
    memberId: deal?.memberId ?? null,
    value: deal ? formatDecimalAmount(deal.value, currency) : '',
    stage: deal?.stage ?? 'lead',
    expectedClose: deal?.expectedClose ?? null,
  })
  const { control, handleSubmit } = draft.form

  const saveDeal = handleSubmit(async (fields) => {
    if (deal) {
      const edit = createEdit(formSchema.parse(draft.initialValues), fields)
      const hasChanges = Object.keys(edit.changes).length > 0
      if (hasChanges) await draft.submitCommand(updateDeal, { dealId: deal.id, ...edit })
      else draft.discardDraft()
    } else {
      await draft.submitCommand(createDeal, { dealId: createId(), currency, ...fields })
      showSuccess(`Deal added to ${STAGE_LABELS[fields.stage].label}`)
    }
    navigation.goBack()
  })

  return (
    <EditorScreen title={deal ? 'Edit deal' : 'New deal'} draft={draft} onSubmit={saveDeal}>
      <TextField
        control={control}
        name="title"
        label="Title"
        autoFocus={!deal}
        {...WRAPPING_LINE}
      />
      <MemberField control={control} name="memberId" label="Member" isOptional />
      <TextField
        control={control}
        name="value"
        label={`Value (${currency})`}
        placeholder={formatDecimalAmount(0, currency)}
        {...INPUT_PRESETS.decimal}
      />
      <ChipsField control={control} name="stage" label="Stage" options={STAGE_OPTIONS} />
      <DayField
        control={control}
        name="expectedClose"
        label="Expected close date"
        presets={CLOSE_DATE_PRESETS}
        isOptional
      />
      {deal && (
        <>
          <DealShortcuts deal={deal} />
          <DeleteRecordButton
            noun={dealCollection.noun}
            onDelete={() => draft.submitCommand(deleteDeal, { dealId: deal.id })}
          />
        </>
      )}
    </EditorScreen>
  )
}
