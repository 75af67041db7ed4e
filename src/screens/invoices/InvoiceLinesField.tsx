import type { ReactElement } from 'react'
import { useFieldArray, useFormContext } from 'react-hook-form'
import { MAX_LINE_COUNT } from '@domain/invoices/fields'
import { Button } from '@/components/Button'
import { Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { InvoiceLineCard } from './InvoiceLineCard'
import { EMPTY_LINE_VALUES, type LinesFormValues } from './lineValues'

/** Edits the `lines` of the form in the nearest `FormProvider`. */
export function InvoiceLinesField(): ReactElement {
  const { control } = useFormContext<LinesFormValues>()
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' })
  return (
    <Stack>
      {fields.map(({ id }, index) => (
        <InvoiceLineCard
          key={id}
          control={control}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < MAX_LINE_COUNT ? (
        <Button
          variant="secondary"
          label="Add line"
          icon="add"
          onPress={() => append(EMPTY_LINE_VALUES)}
        />
      ) : (
        <Text variant="caption" color="secondary">
          An invoice can have at most {MAX_LINE_COUNT} lines.
        </Text>
      )}
    </Stack>
  )
}
