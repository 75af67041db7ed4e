import type { ReactElement } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { memberCollection } from '@domain/members/records'
import type { FormFieldProps } from '@/components/form/Field'
import { PickerButton } from '@/components/form/PickerButton'
import { useDisclosure } from '@/components/useDisclosure'
import { useRecord } from '@/store/hooks/useRecord'
import { MemberPickerSheet } from './MemberPickerSheet'

interface MemberFieldProps<Values extends FieldValues, Output> extends FormFieldProps<
  Values,
  Output
> {
  isOptional?: boolean
}

/** Edits a member id, which is null while no member is chosen. */
export function MemberField<Values extends FieldValues, Output>({
  control,
  name,
  isOptional,
  ...buttonProps
}: MemberFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name })
  const sheet = useDisclosure()
  const { record: member, status } = useRecord(memberCollection, field.value)
  const fallbackName = status === 'missing' ? 'Deleted member' : 'Selected member'
  return (
    <>
      <PickerButton
        {...buttonProps}
        icon="person-outline"
        valueText={field.value ? (member?.name ?? fallbackName) : undefined}
        placeholder="Choose a member"
        error={fieldState.error?.message}
        onPress={sheet.onOpen}
        onClear={isOptional ? () => field.onChange(null) : undefined}
      />
      <MemberPickerSheet {...sheet} onSelect={({ id }) => field.onChange(id)} />
    </>
  )
}
