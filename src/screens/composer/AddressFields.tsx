import { useState, type ReactElement } from 'react'
import { useWatch, type Control } from 'react-hook-form'
import { Button } from '@/components/Button'
import { SelectField } from '@/components/form/SelectField'
import { INPUT_PRESETS, TextField } from '@/components/form/TextField'
import { useBusiness } from '@/store/hooks/useBusiness'
import type { ComposerOutput, ComposerValues } from './composerForm'

interface AddressFieldsProps {
  control: Control<ComposerValues, unknown, ComposerOutput>
  hasCopyFields?: boolean
}

/** From and To. Cc and Bcc appear on request, and whenever one of them holds an address. */
export function AddressFields({
  control,
  hasCopyFields = false,
}: AddressFieldsProps): ReactElement {
  const { senderAddresses } = useBusiness()
  const [isExpanded, setIsExpanded] = useState(hasCopyFields)
  const hasCopies = useWatch({ control, compute: ({ cc, bcc }) => cc !== '' || bcc !== '' })
  if (hasCopies && !isExpanded) setIsExpanded(true)

  const fieldProps = { control, ...INPUT_PRESETS.email }
  const expandButton = (
    <Button
      variant="plain"
      label="Cc/Bcc"
      accessibilityLabel="Add Cc or Bcc"
      onPress={() => setIsExpanded(true)}
    />
  )
  return (
    <>
      <SelectField
        control={control}
        name="from"
        label="From"
        hint={senderAddresses.length === 0 ? 'The owner adds addresses in Settings.' : undefined}
        options={senderAddresses.map((address) => ({ value: address, label: address }))}
      />
      <TextField {...fieldProps} name="to" label="To" trailing={!isExpanded && expandButton} />
      {isExpanded && <TextField {...fieldProps} name="cc" label="Cc" />}
      {isExpanded && <TextField {...fieldProps} name="bcc" label="Bcc" />}
    </>
  )
}
