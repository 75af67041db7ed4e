import type { ReactElement } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { ScrollView } from 'react-native'
import { KNOWN_CARRIERS } from '@domain/orders/tracking'
import { Chip } from '@/components/Chip'
import type { FormFieldProps } from '@/components/form/Field'
import { TextField } from '@/components/form/TextField'
import { Row, Stack } from '@/components/Stack'

/** Takes any name, and offers the carriers for which Tilldesk can build a tracking link. */
export function CarrierField<Values extends FieldValues, Output>(
  props: Pick<FormFieldProps<Values, Output>, 'control' | 'name'>,
): ReactElement {
  const { field } = useController(props)
  return (
    <Stack gap="xs">
      <TextField {...props} label="Carrier" autoCorrect={false} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <Row>
          {KNOWN_CARRIERS.map((carrier) => (
            <Chip
              key={carrier}
              role="radio"
              label={carrier}
              isSelected={carrier === field.value}
              onPress={() => field.onChange(carrier)}
            />
          ))}
        </Row>
      </ScrollView>
    </Stack>
  )
}
