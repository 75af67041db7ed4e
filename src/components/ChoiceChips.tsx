import type { ReactElement } from 'react'
import { Chip, ChipGroup } from './Chip'
import { Field } from './form/Field'
import type { Option } from './options'

interface ChoiceChipsProps<Value> {
  label: string
  hint?: string
  options: Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

/** Like `ChipsField`, for a value that is not part of a form. */
export function ChoiceChips<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </Field>
  )
}
