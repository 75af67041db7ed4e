import { useState, type ReactElement } from 'react'
import type { FieldValues } from 'react-hook-form'
import { IconButton } from '../IconButton'
import { INPUT_PRESETS, TextField, type TextFieldProps } from './TextField'

export function PasswordField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false)
  return (
    <TextField
      icon="lock-closed-outline"
      {...INPUT_PRESETS.verbatim}
      {...props}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          label={`${isRevealed ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          color="secondary"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  )
}
