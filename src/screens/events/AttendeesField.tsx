import type { ReactElement } from 'react'
import { useController, type Control } from 'react-hook-form'
import { PickerButton } from '@/components/form/PickerButton'
import { toggleValue } from '@/components/options'
import { OptionSheet } from '@/components/OptionSheet'
import { useAssigneeOptions } from '@/components/useAssigneeOptions'
import { useDisclosure } from '@/components/useDisclosure'
import { useStaffNames } from '@/components/useStaffNames'
import type { EventFormOutput, EventFormValues } from './eventForm'

interface AttendeesFieldProps {
  control: Control<EventFormValues, unknown, EventFormOutput>
}

export function AttendeesField({ control }: AttendeesFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'attendeeIds' })
  const sheet = useDisclosure()
  const getStaffName = useStaffNames()
  const options = useAssigneeOptions().filter(({ value }) => value !== null)
  // Someone who has left the team has no option to untick, so any change removes them.
  const selectedIds = field.value.filter((userId) => options.some(({ value }) => value === userId))
  return (
    <>
      <PickerButton
        label="Attendees"
        icon="people-outline"
        valueText={field.value.map(getStaffName).join(', ') || undefined}
        placeholder="Choose staff"
        error={fieldState.error?.message}
        onPress={sheet.onOpen}
      />
      <OptionSheet
        {...sheet}
        title="Attendees"
        isMultiple
        options={options}
        selectedValues={selectedIds}
        onSelect={(userId) => field.onChange(toggleValue(selectedIds, userId))}
      />
    </>
  )
}
